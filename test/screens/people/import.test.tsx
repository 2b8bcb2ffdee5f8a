import { screen } from '@testing-library/react-native';
import { Dimensions, StyleSheet } from 'react-native';

import { THEMES } from '@/constants/theme';

import { aClient, anEntry } from '../../support/sample-people';
import { happen, openPeople, press, type } from './open-people';

const entries = [
  anEntry('Ana Ruiz', ['(202) 555-0123', '202 555 0124']),
  anEntry('Ben Okafor', ['202-555-0150']),
  anEntry('Mum', ['202-555-0160']),
  anEntry('Voicemail', ['*86']),
  anEntry('', ['202-555-0170']),
];

test('only those picked are imported, and the report says what was merged and skipped', async () => {
  const { server } = await openPeople('Contacts', (ports) => {
    ports.addressBook.entries.push(...entries);
    ports.server.put('clients', aClient('Ana Ruiz', ['+12025550123']));
  });
  await press('Clients', 'tab');
  await press('Import');
  expect(screen.getByRole('button', { name: 'Import' })).toBeDisabled();

  await press('Select all');
  await type('Search the address book', '555-0160');
  await press(/Mum/, 'checkbox');
  expect(screen.getByText('4 selected')).toBeOnTheScreen();
  await press('Import');

  for (const line of ['1 client added', '1 repeat merged', 'No name', 'No valid phone', 'Voicemail · *86']) {
    expect(await screen.findByText(line)).toBeOnTheScreen();
  }
  await press('Done');
  expect(screen.getByText('2 clients')).toBeOnTheScreen();
  expect(server.records('clients').map(({ name, phones }) => [name, phones.length])).toEqual([
    ['Ana Ruiz', 2],
    ['Ben Okafor', 1],
  ]);
});

test('on a wide screen the report stays in the side panel', async () => {
  const widthAround = (node) =>
    node && (StyleSheet.flatten(node.props.style)?.width ?? widthAround(node.parent));
  await openPeople('ClientImport', (ports) => ports.addressBook.entries.push(...entries));
  await happen(() => Dimensions.set({ window: { width: 1200, height: 800, scale: 1, fontScale: 1 } }));
  await press('Select all');
  expect(widthAround(screen.getByText('Import clients'))).toBe(THEMES.light.size.panel);

  await press('Import');
  expect(widthAround(await screen.findByText('Import finished'))).toBe(THEMES.light.size.panel);
});

test('refused access is explained, a failed read can be retried, and the list then shows', async () => {
  const { permissions } = await openPeople('ClientImport', (ports) => {
    ports.addressBook.entries.push(...entries);
    jest.spyOn(ports.addressBook, 'read').mockRejectedValueOnce(new Error('busy'));
    ports.permissions.set('contacts', 'denied');
  });
  expect(screen.getByRole('button', { name: 'Open Settings' })).toBeOnTheScreen();
  await happen(() => permissions.set('contacts', 'granted'));
  await press('Try again');
  expect(await screen.findAllByRole('checkbox')).toHaveLength(entries.length);
});

test('a device with no address book offers no import', async () => {
  await openPeople('Contacts', ({ permissions }) => permissions.set('contacts', 'unavailable'));
  await press('Clients', 'tab');
  expect(screen.queryByRole('button', { name: 'Import' })).toBeNull();
});
