import { writeFileSync } from 'node:fs';

import { test as base } from '@playwright/test';

import { OUTSIDE_TONES } from '../tones';
import { startOutsideLine } from './outside-line';
import { startAsterisk } from './start-asterisk';

export const test = base.extend({
  workerAsterisk: [
    async ({}, use) => {
      const asterisk = await startAsterisk();
      await use(asterisk);
      await asterisk.stop();
    },
    { scope: 'worker' },
  ],

  /** The worker's Asterisk, with its usual configuration and no call left from another test. */
  asterisk: async ({ workerAsterisk: asterisk }, use, testInfo) => {
    const loggedBefore = asterisk.log().length;
    await use(asterisk);
    if (testInfo.status !== testInfo.expectedStatus) {
      writeFileSync(testInfo.outputPath('asterisk.log'), asterisk.log().slice(loggedBefore));
    }
    await asterisk.reset();
  },

  /** Each call gives another outside telephone, with the next tone and number. */
  newOutsideLine: async ({ asterisk }, use) => {
    const lines = [];
    await use((options = {}) => {
      const usual = { tone: OUTSIDE_TONES[lines.length], number: `+1415555017${lines.length}` };
      lines.push(startOutsideLine(asterisk, { ...usual, ...options }));
      return lines.at(-1);
    });
    await Promise.all(lines.map(async (line) => (await line).stop()));
  },

  /** The same telephone on a desk in the office. Its extension then serves no app. */
  newDeskPhone: async ({ asterisk, newOutsideLine }, use) => {
    const deskPhones = [];
    await use(async ({ extension, password }, options = {}) => {
      deskPhones.push(extension);
      await asterisk.configure({ deskPhones });
      return newOutsideLine({ number: extension, password, ...options });
    });
  },
});
