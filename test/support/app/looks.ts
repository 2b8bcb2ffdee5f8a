import path from 'node:path';

import AxeBuilder from '@axe-core/playwright';
import { expect } from '@playwright/test';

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

/** With SCREENSHOTS=1, saves the screen's looks side by side in test-results/screens. */
export async function saveScreenshots(page, name: string, { wide = false } = {}) {
  if (!process.env.SCREENSHOTS) return;
  const usualSize = page.viewportSize();
  const sheet = await page.context().browser().newPage();
  for (const kind of wide ? ['phone', 'wide'] : ['phone']) {
    const pictures = [];
    for (const [width, height, colorScheme] of SHEETS[kind]) {
      await Promise.all([page.setViewportSize({ width, height }), page.emulateMedia({ colorScheme })]);
      await settle(page);
      pictures.push(`<img src="data:image/png;base64,${(await page.screenshot()).toString('base64')}">`);
    }
    await sheet.setContent(
      `<main style="display: inline-flex; align-items: start; gap: 12px; background: grey">${pictures.join('')}</main>`,
    );
    await sheet.locator('main').screenshot({ path: path.join(FOLDER, `${name}.${kind}.png`) });
  }
  await Promise.all([sheet.close(), page.setViewportSize(usualSize)]);
  await settle(page);
}
