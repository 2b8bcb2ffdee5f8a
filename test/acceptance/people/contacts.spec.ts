import { TIMING } from '@/contracts/limits';
import { devContext } from '@/dev/emulators/dev-context';
import { showPresence } from '@/functions/src/presence/presence.service';

import { expect, test } from '../fixtures';

test('checks 6 and 7: a client is added, edited and deleted, offline too, and a second device follows', async ({
  signedIn,
}) => {
  const [phone, desk] = await Promise.all([
    signedIn(0),
    signedIn(0, { viewport: { width: 1200, height: 800 } }),
  ]);
  const openClients = async (device) => {
    await device.openTab('Contacts');
    await device.openTab('Clients');
  };
  const emptyState = (device) => device.page.getByText('Add your first client');
  await Promise.all([phone, desk].map(openClients));
  await expect(emptyState(phone)).toBeVisible();
  await expect(phone.button('Import')).toHaveCount(0);
  await phone.screenshots('clients-empty');

  await phone.button('Add client').click();
  await phone.field('Name').fill('Zoë Müller');
  await phone.button('Save').click();
  await expect(phone.page.getByRole('alert')).toHaveText('At least one phone');
  await expect(phone.field('Phone')).toBeFocused();
  await phone.screenshots('client-new', { wide: true });
  await phone.field('Phone').fill('(202) 555-0123');
  await phone.button('Save').click();
  await expect(phone.button('Zoë Müller (202) 555-0123')).toBeVisible();
  await desk.button(/^Zoë Müller/).click();

  await phone.setOffline(true);
  await phone.button(/^Zoë Müller/).click();
  await expect(phone.button('Call')).toBeDisabled();
  await phone.field('Company').fill('Globex');
  await Promise.all([phone.expectAccessible(), desk.expectAccessible()]);
  await phone.button('Save').click();
  await expect(phone.button('Zoë Müller Globex')).toBeVisible();
  await phone.restart();
  await openClients(phone);
  await phone.field('Search clients').fill('MULLER 0123');
  await expect(phone.button('Zoë Müller Globex')).toBeVisible();
  await phone.expectAccessible();
  await phone.setOffline(false);
  await expect(desk.button('Zoë Müller Globex')).toBeVisible();

  const { x, y, width } = await phone.button('Zoë Müller Globex').boundingBox();
  await phone.page.mouse.move(x + width - 10, y + 20);
  await phone.page.mouse.down();
  await phone.page.mouse.move(x + 60, y + 20, { steps: 5 });
  await phone.page.mouse.up();
  await phone.page
    .getByRole('dialog', { name: 'Delete Zoë Müller?' })
    .getByRole('button', { name: 'Delete' })
    .click();
  await expect(emptyState(phone)).toBeVisible();
  await expect(emptyState(desk)).toBeVisible();
});

test('check 8: a colleague is on a call until it ends, or until their killed app falls silent', async ({
  signedIn,
  company,
}) => {
  const [ada, bruno] = await Promise.all([signedIn(0), signedIn(1)]);
  const brunoAs = (state: string) => ada.button(`${bruno.name}, Ext. ${bruno.extension}, ${state}`);
  await ada.openTab('Contacts');
  await expect(brunoAs('Available')).toBeVisible();

  await bruno.dial('*43');
  await expect(brunoAs('On a call')).toBeVisible();
  await ada.expectAccessible();
  await bruno.button('End').click();
  await brunoAs('Available').click();
  await expect(ada.page.getByText(/^Today, /)).toBeVisible();
  await ada.screenshots('colleague');
  await ada.button('Back').click();

  await ada.setOffline(true);
  await expect(ada.button(`${bruno.name}, Ext. ${bruno.extension}`)).toBeVisible();
  await bruno.dial('*43');
  await ada.setOffline(false);
  await expect(brunoAs('On a call')).toBeVisible();

  await bruno.kill();
  // What the sweep does for him 90 s on. A whole sweep would reach other tests' companies.
  await showPresence(
    { ...devContext(), now: () => Date.now() + TIMING.offlineAfterMs },
    company.company.id,
    bruno.uid,
  );
  await expect(brunoAs('Offline')).toBeVisible();
});
