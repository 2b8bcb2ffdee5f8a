import { randomUUID } from 'node:crypto';

import { connect } from '../../support/app/call-steps';
import { adminWith } from '../../support/run-admin';
import { test as base, expect, expectConversation } from '../fixtures';

const CLIENT = 'Confidential Client';
const MESSAGE = 'Only for my predecessor';

const test = base.extend({
  administrator: ({ company, asterisk }, use) => {
    async function run(words, input = '') {
      const result = await adminWith({ input })(...words, '--domain', company.domain, '--json');
      expect(result.code, result.stderr).toBe(0);
      return result;
    }
    /** Changes a password on the phone system, and imports it. */
    async function renewPassword(extension) {
      const password = randomUUID();
      const extensions = asterisk.logins.map((one) =>
        one.extension === extension ? { ...one, password } : one,
      );
      await asterisk.configure({ extensions });
      await run(['extensions', 'set', extension, '--password-stdin'], password);
      return { domain: company.domain, extension, password };
    }
    return use({ run, renewPassword });
  },
});

const storedOn = async (phone) => JSON.stringify(await phone.context.storageState({ indexedDB: true }));
const rowFor = (phone, name) => phone.button(new RegExp(`^${name}`));

async function openClients(phone) {
  await phone.openTab('Contacts');
  await phone.openTab('Clients');
}

/** Gives a phone a client and a chat, both of which have reached the server. */
async function settleIn(phone, colleague) {
  await openClients(phone);
  await phone.button('Add client').click();
  await phone.field('Name').fill(CLIENT);
  await phone.field('Phone').fill('415 555 0121');
  await phone.button('Save').click();
  await expect(rowFor(phone, CLIENT)).toBeVisible();

  await phone.openTab('Chat');
  await phone.button('New chat').click();
  await rowFor(phone, colleague.name).click();
  await phone.field('Message').fill(MESSAGE);
  await phone.button('Send').click();
  await colleague.openTab('Chat');
  await expect(rowFor(colleague, phone.name)).toContainText(MESSAGE);
  await expect.poll(() => storedOn(phone)).toContain(CLIENT);
}

async function expectWiped(phone, asterisk) {
  await expect(phone.page.getByText('Your administrator removed this phone')).toBeVisible();
  await expect(phone.button('Scan QR')).toBeVisible();
  await expect.poll(() => storedOn(phone)).not.toMatch(new RegExp([phone.uid, CLIENT, MESSAGE].join('|')));
  await expect.poll(() => asterisk.cli('pjsip show contacts')).not.toContain(` ${phone.extension}/`);
}

test('a revoked phone wipes itself, and its holder gets back in only with a new password', async ({
  signedIn,
  administrator,
  asterisk,
  company,
}) => {
  const [ada, bruno] = await Promise.all([signedIn(0), signedIn(1)]);
  await settleIn(ada, bruno);

  // A lost phone is often switched off, and learns of it only at its next start.
  await ada.kill();
  const [device] = (await administrator.run(['devices', 'list', ada.extension])).json();
  expect((await administrator.run(['devices', 'revoke', device.id])).stderr).toContain(
    'Change the SIP password',
  );
  await ada.open();
  await expectWiped(ada, asterisk);

  await ada.submitSetup({ ...ada, domain: company.domain });
  await expect(ada.page.getByText('password has to be renewed')).toBeVisible();
  await ada.submitSetup(await administrator.renewPassword(ada.extension));
  await ada.finishSetup();
  await openClients(ada);
  await expect(rowFor(ada, CLIENT)).toBeVisible();
});

test("a reassigned extension's new holder sees nothing of the last one's, even on the same phone", async ({
  signedIn,
  administrator,
  asterisk,
}) => {
  const [phone, bruno] = await Promise.all([signedIn(0), signedIn(1)]);
  await settleIn(phone, bruno);

  await administrator.run(['extensions', 'set', phone.extension, '--name', 'Nora Newcomer', '--reassign']);
  await expectWiped(phone, asterisk);

  await phone.submitSetup(await administrator.renewPassword(phone.extension));
  await phone.finishSetup();
  await openClients(phone);
  await expect(phone.page.getByText('Add your first client')).toBeVisible();
  await phone.openTab('Chat');
  await expect(phone.page.getByText('Start a chat with a colleague')).toBeVisible();
  await expect(rowFor(bruno, phone.name)).toContainText(MESSAGE);

  await connect(bruno, phone);
  await expect(bruno.page.getByRole('heading', { name: 'Nora Newcomer' })).toBeVisible();
  await expectConversation(bruno, phone);
});
