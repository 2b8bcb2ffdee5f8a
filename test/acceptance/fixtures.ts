import devLogins from '@/dev/logins.json';
import { startPbx } from '@/dev/pbx/start-pbx';

import { test as withApp } from '../support/app/fixtures';
import { OUTSIDE_TONES } from '../support/tones';

export { expect } from '@playwright/test';
export { expectConversation, expectHearing } from '../support/hearing';

export const test = withApp.extend({
  /** The stand-in PBX. Its pretend outside line plays `tone`, and a test may change its `logins`. */
  pbx: async ({}, use) => {
    const [tone] = OUTSIDE_TONES;
    const logins = structuredClone(devLogins.logins);
    const pbx = await startPbx({ logins, outsideTune: [tone] });
    await use({ ...pbx, tone, logins });
    pbx.stop();
  },
  phoneSystem: ({ pbx }, use) => use(pbx),
});
