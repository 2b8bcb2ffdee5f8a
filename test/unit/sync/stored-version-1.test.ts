import { COLLECTIONS } from '@/contracts/mirrored';
import { selectDraft, selectUnreadTotal } from '@/src/domains/messaging/messaging.selectors';
import {
  selectCalls,
  selectChosenPresence,
  selectClients,
  selectSettings,
  selectSyncState,
} from '@/src/domains/mirror/mirror.selectors';
import { selectOutboxItems } from '@/src/domains/outbox/outbox.selectors';

import { createFakePorts } from '../../fakes/fake-ports';
import { startPhone } from './phone';
import frozen from './stored-version-1.json';

// Phones hold data like this. If this test fails, teach the app to read the sample: never change the sample.
test('what version 1 stored opens whole', async () => {
  const ports = createFakePorts();
  Object.entries(frozen).forEach(([key, value]) => ports.storage.values.set(key, value));
  ports.device.setOnline(false);
  const phone = await startPhone(ports);

  expect(phone.alert()).toBeUndefined();
  expect(COLLECTIONS.filter((name) => phone.read(selectSyncState, name) !== 'cached')).toEqual([]);
  expect(
    phone
      .read(selectOutboxItems)
      .map(({ write }) => write.kind)
      .join(' '),
  ).toBe('message message receipt client delete call settings presence conference cancelConference');
  expect(phone.thread('ana')).toEqual([
    'Stored: read',
    '¿Qué tal? 😀',
    'Refused: failed',
    'Two\nlines: pending',
  ]);
  expect([phone.read(selectDraft, 'ana'), phone.read(selectUnreadTotal)]).toEqual(['Half a thought', 0]);
  expect(Object.values(phone.read(selectClients))).toMatchObject([{ name: 'Acme', note: 'Unsent note' }]);
  expect(Object.keys(phone.read(selectCalls))).toEqual(['stored', 'unsent']);
  expect(phone.read(selectSettings)).toMatchObject({ notifyConferences: false, notifyMessages: false });
  expect(phone.read(selectChosenPresence)).toBe('dnd');
});
