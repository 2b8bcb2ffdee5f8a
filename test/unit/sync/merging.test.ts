import {
  selectCalls,
  selectChosenPresence,
  selectClients,
  selectSettings,
} from '@/src/domains/mirror/mirror.selectors';
import { selectOutboxItems, selectUnsentFor } from '@/src/domains/outbox/outbox.selectors';
import { enqueue } from '@/src/domains/outbox/outbox.service';

import { aCall } from '../../support/sample-calls';
import { aClient } from '../../support/sample-people';
import { save, settle, startPhone } from './phone';

const acme = aClient('Acme', ['+12025550111']);
const deleteAcme = { kind: 'delete', collection: 'clients', id: acme.id } as const;

async function offlineWithAcme() {
  const phone = await startPhone();
  await phone.act(enqueue(save(acme)));
  await phone.setOnline(false);
  return phone;
}

test('edits of different fields on two devices are all kept', async () => {
  const phone = await offlineWithAcme();
  await phone.act(enqueue(save({ ...acme, note: 'Mine' }, ['note'])));
  await phone.act(enqueue(save({ ...acme, name: 'Acme Ltd' }, ['name'])));
  phone.server.apply(save({ ...acme, company: 'Theirs' }, ['company']));
  expect(phone.read(selectOutboxItems)).toHaveLength(1);

  await phone.setOnline(true);
  const merged = { ...acme, name: 'Acme Ltd', note: 'Mine', company: 'Theirs' };
  expect([phone.server.records('clients'), phone.read(selectClients)[acme.id]]).toEqual([[merged], merged]);
});

test('a delete wins over an edit, from this phone or another', async () => {
  for (const deleteOn of ['here', 'elsewhere']) {
    const phone = await offlineWithAcme();
    if (deleteOn === 'here') await phone.act(enqueue(deleteAcme));
    else phone.server.apply(deleteAcme);
    await phone.act(enqueue(save({ ...acme, note: 'Late' }, ['note'])));
    await phone.setOnline(true);
    expect([
      phone.server.records('clients'),
      phone.read(selectClients),
      phone.read(selectOutboxItems),
    ]).toEqual([[], {}, []]);
  }
});

test('a record whose delete was refused is shown again, marked', async () => {
  const phone = await offlineWithAcme();
  await phone.act(enqueue(deleteAcme));
  expect(phone.read(selectClients)).toEqual({});
  phone.server.failWrites('denied');
  await phone.setOnline(true);
  expect([phone.read(selectClients)[acme.id], phone.read(selectUnsentFor, acme.id).status]).toEqual([
    acme,
    'failed',
  ]);
});

test('an edit made while the last one is on its way is sent after it, and the row never shows an older one', async () => {
  const phone = await startPhone();
  const release = phone.server.holdWrites();
  await phone.act(enqueue(save(acme)));
  await phone.act(enqueue(save({ ...acme, note: 'Newer' }, ['note'])));
  const notes = new Set();
  phone.store().subscribe(() => notes.add(phone.read(selectClients)[acme.id]?.note));
  phone.server.setSync('silent');
  release();
  await settle();
  expect([...notes]).toEqual(['Newer']);
  expect([phone.server.records('clients')[0].note, phone.read(selectOutboxItems)]).toEqual(['Newer', []]);
});

test('a late reply does not hide what another device did meanwhile', async () => {
  const phone = await startPhone();
  const { send } = phone.server;
  phone.server.send = async (...request) => {
    const reply = await send(...request);
    phone.server.apply(deleteAcme);
    return reply;
  };
  await phone.act(enqueue(save(acme)));
  expect(phone.read(selectClients)).toEqual({});
});

const versions = [
  aCall('c', { reason: 'phone_unreachable' }),
  aCall('c'),
  aCall('c', { state: 'declined', reason: 'declined' }),
  aCall('c', { state: 'ended', reason: 'answered_elsewhere' }),
  aCall('c', { state: 'ended', reason: 'hung_up', answeredAt: 1500 }),
];

test.each(versions.slice(1).map((more, at) => [more.reason, versions[at].reason, more, versions[at]]))(
  'a call logged as %s wins over %s, wherever and in whatever order they meet',
  async (_more, _less, more, less) => {
    for (const [first, second] of [
      [more, less],
      [less, more],
    ]) {
      for (const firstOn of ['here', 'elsewhere']) {
        const phone = await startPhone();
        await phone.setOnline(false);
        if (firstOn === 'here') await phone.act(enqueue({ kind: 'call', call: first }));
        else phone.server.apply({ kind: 'call', call: first });
        await phone.act(enqueue({ kind: 'call', call: second }));
        await phone.setOnline(true);
        expect([phone.read(selectCalls).c, ...phone.server.records('calls')]).toEqual([more, more]);
      }
    }
  },
);

test('choices apply at once and offline, and what another device has seen stays seen', async () => {
  const phone = await startPhone();
  await phone.act(enqueue({ kind: 'presence', state: 'dnd' }));
  await phone.setOnline(false);
  await phone.act(enqueue({ kind: 'settings', changes: { notifyMessages: false } }));
  await phone.act(enqueue({ kind: 'settings', changes: { noticesSeenAt: 5 } }));
  phone.server.apply({ kind: 'settings', changes: { noticesSeenAt: 9, notifyConferences: false } });
  await phone.restart();
  expect(phone.read(selectChosenPresence)).toBe('dnd');
  expect(phone.read(selectSettings)).toMatchObject({
    notifyMessages: false,
    notifyConferences: true,
    noticesSeenAt: 5,
  });

  await phone.setOnline(true);
  expect(phone.read(selectSettings)).toMatchObject({
    notifyMessages: false,
    notifyConferences: false,
    noticesSeenAt: 9,
  });
});
