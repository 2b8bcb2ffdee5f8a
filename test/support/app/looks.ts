import path from 'node:path';

import AxeBuilder from '@axe-core/playwright';
import { expect } from '@playwright/test';

import { scaleText } from './large-text';

const FOLDER = path.join(__dirname, '../../../test-results/screens');
const WCAG_AA = ['wcag2a', 'wcag2aa', 'wcag21a', 'wcag21aa', 'wcag22aa'];

const SHEETS = {
  phone: [
    [390, 844, 'light'],
    [390, 844, 'dark'],
    [320, 640, 'light'],
  ],
  wide: [
    [768, 800, 'dark'],
    [1200, 800, 'light'],
  ],
};

/** Until React has drawn a change, and what moves because of it has come to rest. */
const settle = (page) =>
  page.evaluate(async () => {
    for (let frame = 0; frame < 6; frame++) await new Promise(requestAnimationFrame);
    const passing = document.getAnimations().filter(({ effect }) => effect.getTiming().iterations < Infinity);
    await Promise.allSettled([document.fonts.ready, ...passing.map(({ finished }) => finished)]);
  });

export async function expectAccessible(page) {
  const found = [];
  for (const colorScheme of ['dark', 'light']) {
    await page.emulateMedia({ colorScheme });
    await settle(page);
    const { violations } = await new AxeBuilder({ page })
      .setLegacyMode()
      .options({ resultTypes: ['violations'] })
      .withTags(WCAG_AA)
      .analyze();
    for (const { id, nodes } of violations) {
      found.push(
        ...nodes.map((node) => `${colorScheme} ${id}: ${node.html.slice(0, 300)} ${node.failureSummary}`),
      );
    }
  }
  expect.soft(found, 'WCAG AA violations').toEqual([]);
}

/** Gives a picture, as a data URL, for each look: `[width, height, colorScheme, fontScale?]`. */
export async function photograph(page, looks, arrange?: () => Promise<void>) {
  const usualSize = page.viewportSize();
  const show = async (width, height, colorScheme, fontScale = 1) => {
    await page.evaluate((scale) => (globalThis.fontScale = scale), fontScale);
    await Promise.all([page.setViewportSize({ width, height }), page.emulateMedia({ colorScheme })]);
    if (fontScale > 1) await settle(page);
    await page.evaluate(scaleText, fontScale);
    await settle(page);
  };

  const pictures = [];
  for (const look of looks) {
    await show(...look);
    await arrange?.();
    pictures.push(`data:image/png;base64,${(await page.screenshot()).toString('base64')}`);
  }
  await show(usualSize.width, usualSize.height, 'light');
  return pictures;
}

export async function saveSideBySide(
  page,
  pictures: string[],
  file: string,
  css = 'main { background: grey }',
) {
  const sheet = await page.context().browser().newPage();
  await sheet.setContent(
    `<style>main { display: inline-flex; align-items: start; gap: 12px } ${css}</style>
    <main>${pictures.map((picture) => `<img src="${picture}">`).join('')}</main>`,
  );
  await sheet.locator('main').screenshot({ path: path.resolve(FOLDER, file), omitBackground: true });
  await sheet.close();
}

/** With SCREENSHOTS=1, saves the screen's looks side by side in test-results/screens. */
export async function saveScreenshots(page, name: string, { wide = false } = {}) {
  if (!process.env.SCREENSHOTS) return;
  for (const kind of wide ? ['phone', 'wide'] : ['phone']) {
    await saveSideBySide(page, await photograph(page, SHEETS[kind]), `${name}.${kind}.png`);
  }
}
