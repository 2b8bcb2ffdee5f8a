import { seedCompany } from '@/dev/seed/seed-company';

import { test as withPhones } from '../browser/fixtures';
import { withApp } from './app-phone';
import { sharedService } from './shared-service';

const SLOW_START = { scope: 'worker', timeout: 900_000 };

/** Each suite says in `phoneSystem` which one its companies use. */
export const test = withPhones.extend({
  phoneSystem: null,

  emulators: [async ({}, use) => use(await sharedService('emulators')), SLOW_START],

  appService: ['app', { scope: 'worker', option: true }],

  appUrl: [
    async ({ appService }, use) => {
      const [url] = await Promise.all([sharedService(appService), sharedService('emulators')]);
      await use(url);
    },
    SLOW_START,
  ],

  /** Options of `seedCompany`, for `test.use`. */
  seed: [{}, { option: true }],

  /** A company that no other test knows, with the people of dev/logins.json. */
  company: async ({ emulators: _started, phoneSystem, seed }, use) => {
    const company = await seedCompany({ socketUrl: phoneSystem.socketUrl, ...seed });
    await use(company);
  },

  /** Each call gives another phone, at the License screen. */
  freshInstall: async ({ appUrl, newPhone }, use) => {
    await use(async (options) => {
      const phone = withApp(await newPhone(options), appUrl);
      await phone.open();
      return phone;
    });
  },

  /** Takes a new phone through the first run as one of `company.people`, or the one at that index. */
  signedIn: async ({ freshInstall, company }, use) => {
    await use(async (who = 0, options) => {
      const person = typeof who === 'number' ? company.people[who] : who;
      const phone = await freshInstall(options);
      await phone.button('Accept').click();
      await phone.submitSetup({ domain: company.domain, ...person });
      await phone.finishSetup();
      return { ...phone, ...person };
    });
  },
});
