import { devContext } from '@/dev/emulators/dev-context';
import { issueHookKey } from '@/functions/src/companies/company.store';

import { HOOK_URL } from '../../support/hook-url';
import { sampleCompany } from '../../support/sample-session';
import { expect, test as base } from '../fixtures';

/** A company with every feature on, whose Asterisk asks the real hook function. */
export const test = base.extend({
  seed: { company: { features: sampleCompany.features } },

  company: async ({ company: seeded, asterisk }, use) => {
    const { company, domain } = seeded;
    const hookKey = await issueHookKey(devContext(), domain);
    await asterisk.configure({ company, domain, hookUrl: HOOK_URL, hookKey });
    // The emulator keeps no instance warm, as the deployed function does.
    const warmUp = await fetch(HOOK_URL, {
      method: 'POST',
      headers: { authorization: `Bearer ${hookKey}` },
      body: new URLSearchParams({ domain, event: 'ring', call: 'warm-up', extension: '201' }),
    });
    expect(await warmUp.json()).toEqual({ verdict: 'ring' });
    await use(seeded);
  },
});

/** Waits until a caller is being asked for keys by this application. */
export const untilAsked = (asterisk, application: 'Read' | 'ReadExten', prompt: string) =>
  expect
    .poll(asterisk.channels, { intervals: [100] })
    .toContainEqual(expect.stringMatching(`!${application}!.*${prompt}`));
