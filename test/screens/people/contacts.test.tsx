import { screen } from '@testing-library/react-native';

import { aClient } from '../../support/sample-people';
import { bruno, happen, openPeople, press, type } from './open-people';

const ana = aClient('Ana Ruiz', ['+12025550123', '+442079460018'], { company: 'Acme' });

async function openClients(...clients) {
  const ports = await openPeople('Contacts', ({ server }) => server.put('clients', clients));
  await press('Clients', 'tab');
  return ports;
}

test('colleagues are searched, show their presence, and can be called while they are offline', async () => {
  const { server, engine, device } = await openPeople('Contacts');
  await happen(() => server.setPresence({ id: bruno.id, state: 'dnd', updatedAt: Date.now() }));
  await screen.findByRole('button', { name: 'Bruno Salcedo, Ext. 202, Do not disturb' });

  await type('Search colleagues', 'nobody');
  expect(screen.getByText('No matches')).toBeOnTheScreen();
  await type('Search colleagues', 'CHLOE');
  expect(screen.queryByText('Bruno Salcedo')).toBeNull();
  await press('Chloé Marchetti, Ext. 203, Offline');
  await press('Call');
  expect(engine.dialled).toMatchObject([{ number: '203' }]);

  await happen(() => device.setOnline(false));
  expect(screen.getByText('Not known right now')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Call' })).toBeDisabled();
});

test('a list that has not arrived is never called empty', async () => {
  const { server } = await openPeople('Contacts', (ports) => ports.server.setSync('silent'));
  await press('Clients', 'tab');
  expect(screen.getByLabelText('Loading')).toBeOnTheScreen();
  await happen(() => server.setSync('failing'));
  expect(screen.getByText('This list could not be loaded')).toBeOnTheScreen();
  await happen(() => server.setSync('up'));
  await press('Try again');
  expect(await screen.findByText('Add your first client')).toBeOnTheScreen();
});

test('the form names each problem, takes five phones, and allows a duplicate with a warning', async () => {
  const { server } = await openClients(ana);
  await press('Add client');
  for (let added = 1; added < 5; added++) await press('Add phone');
  expect(screen.queryByRole('button', { name: 'Add phone' })).toBeNull();
  await press('Save');
  expect(screen.getByText('A name is required')).toBeOnTheScreen();
  expect(screen.getByText('At least one phone')).toBeOnTheScreen();

  await type('Name', 'Ben Okafor');
  await type('Phone 3', '202.555.0123');
  expect(screen.queryByText('At least one phone')).toBeNull();
  expect(screen.getByText(/^Ana Ruiz already has this number/)).toBeOnTheScreen();
  await press('Remove phone 5');
  await press('Label: Home');
  await press('Other');
  await press('Save');

  expect(server.writes).toMatchObject([
    { client: { name: 'Ben Okafor', phones: [{ label: 'Other', number: '+12025550123' }] } },
  ]);
  expect(screen.getByRole('button', { name: 'Call Ben Okafor' })).toBeOnTheScreen();
});

test('a number from elsewhere starts a new client', async () => {
  await openPeople('Client', undefined, { number: '+12025550177' });
  expect(screen.getByLabelText('Phone')).toHaveDisplayValue('(202) 555-0177');
});

test('typed text outlasts a slip on Cancel, full storage, and an edit from another device', async () => {
  const { server, storage } = await openClients(ana);
  await press(/^Ana Ruiz/);
  await happen(() => server.put('clients', { ...ana, email: 'ana@example.com' }));
  expect(screen.getByLabelText('E-mail')).toHaveDisplayValue('ana@example.com');

  await type('Company', 'Globex');
  await happen(() => server.put('clients', { ...ana, note: 'From the tablet' }));
  await press('Cancel');
  await press('Keep editing');
  storage.capacity = 0;
  await press('Save');
  expect(await screen.findByText(/out of storage/)).toBeOnTheScreen();

  storage.capacity = Infinity;
  await press('Save');
  expect(await screen.findByText('Globex')).toBeOnTheScreen();
  expect(server.records('clients')).toMatchObject([{ company: 'Globex', note: 'From the tablet' }]);
});

test('deleting from a changed form asks only once, and leaves the list empty', async () => {
  const { server } = await openClients(ana);
  await press(/^Ana Ruiz/);
  await type('Note', 'Never mind');
  await press('Delete');
  expect(screen.getByText('Delete Ana Ruiz?')).toBeOnTheScreen();
  await press('Delete');
  expect(screen.getByText('Add your first client')).toBeOnTheScreen();
  expect(server.records('clients')).toEqual([]);
});

test('a client deleted elsewhere during an edit is saved as a new one', async () => {
  const { server } = await openClients(ana);
  await press(/^Ana Ruiz/);
  await type('Note', 'Still a client');
  await happen(() => server.remove('clients', ana.id));
  expect(screen.getByText(/no longer stored/)).toBeOnTheScreen();
  await press('Save');
  expect(server.records('clients')).toMatchObject([{ name: 'Ana Ruiz', note: 'Still a client' }]);
});

test.each([
  ['Try again', 'Globex'],
  ['Discard', 'Acme'],
])('a refused edit stays marked until "%s"', async (choice, company) => {
  const { server } = await openClients(ana);
  server.failWrites('denied');
  await press(/^Ana Ruiz/);
  await type('Company', 'Globex');
  await press('Save');
  await press(/Not saved/);

  server.failWrites(null);
  await press(choice);
  expect(screen.getByLabelText('Company')).toHaveDisplayValue(company);
  expect(server.records('clients')).toMatchObject([{ company }]);
  expect(screen.queryByRole('button', { name: 'Try again' })).toBeNull();
});

test('a row calls the chosen phone, and a long press deletes only after a confirmation', async () => {
  const { server, engine } = await openClients(ana);
  await press('Call Ana Ruiz');
  await press('Work · +44 20 7946 0018');
  expect(engine.dialled).toMatchObject([{ number: '+442079460018' }]);

  for (const [answer, left] of [
    ['Cancel', 1],
    ['Delete', 0],
  ]) {
    await press(/^Ana Ruiz/, 'button', 'longPress');
    await press('Delete');
    await press(answer);
    expect(server.records('clients')).toHaveLength(left);
  }
});
