import { writeFileSync } from 'node:fs';

import { test as base, expect } from '@playwright/test';

import { PHONE_TONES } from '../tones';
import { launchHandset } from './handset';
import { openPhone } from './phone';

async function keepEvidence({ page, log }, file: string) {
  writeFileSync(`${file}.log`, log());
  if (page.isClosed()) return;
  writeFileSync(`${file}.yml`, await page.locator('body').ariaSnapshot());
  await page.screenshot({ path: `${file}.png` });
}

export const test = base.extend({
  /** A worker's Chromiums start when first needed, and serve all of its tests. */
  handsetAt: [
    async ({}, use) => {
      const handsets = [];
      await use((index) => (handsets[index] ??= launchHandset(PHONE_TONES[index])));
      await Promise.all(handsets.map(async (handset) => (await handset).stop()));
    },
    { scope: 'worker' },
  ],

  /** Each call gives another phone, with the next tone. With `launch`, it gets a Chromium started that way. */
  newPhone: async ({ handsetAt }, use, testInfo) => {
    const [phones, ownHandsets] = [[], []];
    let count = 0;
    await use(async ({ launch, ...options } = {}) => {
      const index = count++;
      expect(index, 'phones in one test').toBeLessThan(PHONE_TONES.length);
      const handset = await (launch ? launchHandset(PHONE_TONES[index], launch) : handsetAt(index));
      if (launch) ownHandsets.push(handset);
      return (phones[index] = await openPhone(handset, options));
    });

    if (testInfo.status !== testInfo.expectedStatus) {
      await Promise.allSettled(
        phones.map((phone, at) => keepEvidence(phone, testInfo.outputPath(`phone-${at + 1}`))),
      );
    }
    const faults = phones.flatMap((phone) => phone.faults);
    await Promise.all(phones.map((phone) => phone.close()));
    await Promise.all(ownHandsets.map((handset) => handset.stop()));
    expect(faults).toEqual([]);
  },
});
