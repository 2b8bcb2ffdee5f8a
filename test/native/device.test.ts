import { emit, expoModules, isAndroid, moveApp, phone, resetPhone, settled } from './support';

import AsyncStorage from '@react-native-async-storage/async-storage';
import { File } from 'expo-file-system';
import { Linking, PermissionsAndroid, Platform, Share } from 'react-native';

import { createDevicePorts } from '@/src/infrastructure/device/device-ports';

const fetchSpy = (globalThis.fetch = jest.fn());
const { addressBook, device, permissions, secrets, sharing, storage } = createDevicePorts();
const requestsAtStart = settled().then(() => [...fetchSpy.mock.calls]);
beforeAll(() => requestsAtStart);
beforeEach(resetPhone);

function collect(subscribe) {
  const values = [];
  return { values, stop: subscribe((value) => values.push(value)) };
}

test('a secret can be read on a locked phone, stays out of backups, and may have any key', async () => {
  await secrets.set('firebase:authUser:[DEFAULT]', 'token');
  expect([...phone.keychain.values()]).toEqual([
    { value: 'token', keychainAccessible: 'after first unlock, this device only' },
  ]);
  expect(await secrets.get('firebase:authUser:[DEFAULT]')).toBe('token');
  await secrets.remove('firebase:authUser:[DEFAULT]');
  expect(await secrets.get('firebase:authUser:[DEFAULT]')).toBeNull();
});

test('storage that refuses a value says that it is full, and keeps the old one', async () => {
  await storage.set('note', 'old');
  AsyncStorage.setItem.mockRejectedValueOnce(new Error('database or disk is full'));
  await expect(storage.set('note', 'new')).rejects.toMatchObject({ reason: 'storage_full' });
  expect(await storage.get('note')).toBe('old');

  const tooLargeToReadOnAndroid = 'é'.repeat(1_000_001);
  const refusal = await storage.set('note', tooLargeToReadOnAndroid).catch(({ reason }) => reason);
  expect(refusal).toBe(isAndroid ? 'storage_full' : undefined);

  await storage.remove(await storage.keys());
  expect(await storage.get('note')).toBeNull();
});

test.each(['microphone', 'notifications', 'contacts', 'camera'])(
  'only a request prompts for the %s',
  async (kind) => {
    for (const answer of ['granted', 'denied']) {
      Object.assign(phone, { answer, grants: { [kind]: 'undecided' } });
      expect(await permissions.check(kind)).toBe('undecided');
      expect(await permissions.request(kind)).toBe(answer);
      expect(await permissions.check(kind)).toBe(answer);
    }
  },
);

test('only Android asks for Bluetooth headsets with the microphone, and may be refused', async () => {
  jest.spyOn(Platform, 'Version', 'get').mockReturnValue(31);
  const request = jest.spyOn(PermissionsAndroid, 'request').mockResolvedValue('denied');
  expect(await permissions.request('microphone')).toBe('granted');
  expect(request.mock.calls).toEqual(isAndroid ? [['android.permission.BLUETOOTH_CONNECT']] : []);
});

test('a system prompt is not leaving the screen, and a return checks the permissions again', () => {
  const [foreground, changes] = [collect(device.onForeground), collect(permissions.onChange)];
  (['inactive', 'background', 'active'] as const).forEach(moveApp);
  expect(foreground.values).toEqual([true, false, true]);
  expect(changes.values).toHaveLength(1);
});

test('a change of network is reported, a change of signal is not, and nobody is probed', async () => {
  const network = collect(device.onNetwork);
  await settled();
  const change = (type, details) =>
    emit('netInfo.networkStatusDidChange', { type, details, isConnected: type !== 'none' });

  change('wifi', { ipAddress: '192.0.2.1', strength: 40 });
  expect(network.values).toEqual([true]);
  change('wifi', { ipAddress: '192.0.2.7' });
  change('cellular', {});
  change('none', null);
  await settled();
  network.stop();

  expect(network.values).toEqual([true, true, true, false]);
  expect([...(await requestsAtStart), ...fetchSpy.mock.calls]).toEqual([]);
});

test('a network that came back while the app was suspended is found on return', async () => {
  const network = collect(device.onNetwork);
  emit('netInfo.networkStatusDidChange', { type: 'none', details: null, isConnected: false });
  (['background', 'active'] as const).forEach(moveApp);
  await settled();
  network.stop();
  expect(network.values.slice(-2)).toEqual([false, true]);
});

test('the link that opened the app comes first, then later ones', async () => {
  Linking.getInitialURL.mockResolvedValueOnce('tel:201');
  const links = collect(device.onLink);
  await settled();
  Linking.addEventListener.mock.lastCall[1]({ url: 'tel:202' });
  emit('onWindowLink', { url: 'tel:203' });
  expect(links.values).toEqual(['tel:201', 'tel:202', ...(isAndroid ? ['tel:203'] : [])]);
});

test("an emergency number goes to the phone's own dialler, never by a link that Longcord opens", async () => {
  const dialler = isAndroid ? expoModules.LongcordHandset.openDialler : Linking.openURL;
  dialler.mockResolvedValueOnce(true);
  expect(await device.openDialler('911')).toBe(true);
  expect(dialler).toHaveBeenCalledWith(isAndroid ? '911' : 'tel:911');
  expect(Linking.openURL).toHaveBeenCalledTimes(isAndroid ? 0 : 1);
});

if (isAndroid) {
  test('a device where no app takes the number has no dialler', async () => {
    expoModules.LongcordHandset.openDialler.mockRejectedValueOnce(new Error('No activity found'));
    expect(await device.openDialler('911')).toBe(false);
  });
} else {
  test("Cancel on an iPhone's prompt is not a missing dialler, and an iPad has none", async () => {
    Linking.openURL.mockRejectedValueOnce(new Error('Unable to open URL'));
    expect(await device.openDialler('911')).toBe(true);
    jest.spyOn(Platform, 'isPad', 'get').mockReturnValueOnce(true);
    expect(await device.openDialler('911')).toBe(false);
  });
}

test('ids and secrets are random', () => {
  expect(device.platform).toBe(Platform.OS);
  expect(device.newSecret()).toMatch(/^[\da-f]{64}$/);
  expect(new Set([device.newSecret(), device.newSecret(), device.newId(), device.newId()]).size).toBe(4);
});

test('the address book is read as it is, gaps included', async () => {
  const phones = [{ label: 'work', number: '(202) 555-0147' }, { label: 'home' }, { number: '555' }];
  phone.contacts = [
    { id: '1', fullName: 'Ana Ruiz', company: 'Acme', emails: [{ address: 'ana@example.com' }], phones },
    { id: '2', fullName: null, company: '', emails: null, phones: null },
  ];
  expect(await addressBook.read()).toEqual([
    {
      id: '1',
      name: 'Ana Ruiz',
      company: 'Acme',
      email: 'ana@example.com',
      phones: [phones[0], { label: '', number: '555' }],
    },
    { id: '2', name: '', company: null, email: null, phones: [] },
  ]);
});

test('text and files go to the share sheet, and a file name cannot leave the cache', async () => {
  const share = jest.spyOn(Share, 'share').mockResolvedValue({ action: 'sharedAction' });
  expect(await sharing.shareText('Dial in')).toBe('shared');
  expect(share).toHaveBeenCalledWith({ message: 'Dial in' });

  for (const content of ['first', 'second']) {
    await sharing.shareFile({ name: '../Q3 plan.ics', mimeType: 'text/calendar', content });
  }
  const [address, options] = expoModules.ExpoSharing.shareAsync.mock.lastCall;
  expect(address).toMatch(/cache\/shared\/[^/]+\.ics$/);
  expect(options).toEqual({ mimeType: 'text/calendar' });
  expect(await new File(address).text()).toBe('second');

  for (let times = 0; times < 2; times++) await sharing.forgetFiles();
  expect(new File(address).exists).toBe(false);
});
