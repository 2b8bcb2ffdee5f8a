import { paths } from '@/contracts/paths';
import { devContext } from '@/dev/emulators/dev-context';
import { addSampleData } from '@/dev/seed/seed-lived-in';
import { synced } from '@/functions/src/core/documents';

import { test as withStandIn } from '../acceptance/fixtures';
import { reportFontScale } from '../support/app/large-text';
import { photograph, saveSideBySide } from '../support/app/looks';

const COLLEAGUES_PRESENCE = ['available', 'on_call', 'away', 'dnd'];

export const test = withStandIn.extend({
  /** The language and the looks that a tour is made in. */
  edition: [null, { option: true }],

  company: async ({ company }, use) => {
    await addSampleData(company);
    const shown = devContext().db.collection(paths.shownPresence(company.company.id));
    for (const [place, state] of COLLEAGUES_PRESENCE.entries()) {
      const id = company.people[place + 1].uid;
      await shown.doc(id).set(synced({ id, state, updatedAt: Date.now() }));
    }
    await use(company);
  },

  /** A new phone with the edition's `words`. `stop` waits for a text, and saves the screen's pictures. */
  tourist: async ({ freshInstall, signedIn, edition, company, pbx }, use) => {
    const { locale, words, looks } = edition;
    const phone = await freshInstall({
      locale,
      permissions: ['microphone'],
      viewport: { width: 400, height: 844 },
    });
    const { page, context } = phone;
    await reportFontScale(context);
    await phone.open();

    const pictures = {};
    async function stop(name: string, text: string | RegExp, { wide = false, arrange = undefined } = {}) {
      await page.getByText(text).and(page.locator(':visible:not([inert] *)')).first().waitFor();
      pictures[name] = await photograph(page, wide ? [...looks.phone, ...looks.wide] : looks.phone, arrange);
      await saveSideBySide(page, pictures[name], `${locale}/${name}.png`);
    }
    const press = (name: string | RegExp) => phone.button(name).last().click();
    await use({ ...phone, company, pbx, signedIn, words, pictures, stop, press });
  },
});
