import { DAY_MS, MINUTE_MS } from '@/contracts/limits';
import { selectChatList, selectThread } from '@/src/domains/messaging/messaging.selectors';
import { loadOlder, sendMessage } from '@/src/domains/messaging/messaging.service';
import { conversationOpened } from '@/src/domains/messaging/messaging.slice';
import {
  selectCalls,
  selectClients,
  selectColleagues,
  selectConferences,
  selectNotices,
  selectOlderCalls,
  selectSyncState,
} from '@/src/domains/mirror/mirror.selectors';
import { loadOlderCalls } from '@/src/domains/mirror/mirror.service';
import { syncRetried } from '@/src/domains/mirror/mirror.slice';
import { enqueue } from '@/src/domains/outbox/outbox.service';

import { createFakePorts } from '../../fakes/fake-ports';
import { aCall } from '../../support/sample-calls';
import { aClient, aColleague } from '../../support/sample-people';
import { conversationEndingIn, messageFrom, save, settle, startPhone, storedSize, times } from './phone';

const someClients = (count: number) => times(count, (at) => aClient(`Client number ${at}`, ['+12025550111']));
const count = (records) => Object.keys(records).length;

test('a restart reads only what changed while the app was closed', async () => {
  const phone = await startPhone();
  const [kept, edited, deleted] = someClients(3);
  phone.server.put('clients', kept, edited, deleted);
  await phone.rest();

  await phone.restart(() => {
    phone.server.put('clients', { ...edited, note: 'Edited' });
    phone.server.remove('clients', deleted.id);
    phone.server.reads.clients = 0;
  });
  expect(phone.read(selectClients)).toEqual({ [kept.id]: kept, [edited.id]: { ...edited, note: 'Edited' } });
  expect(phone.server.reads.clients).toBe(2);
});

test('a phone that was away for longer than tombstones last loads afresh, whatever its own clock says', async () => {
  const phone = await startPhone();
  const [kept, deleted] = someClients(2);
  phone.server.put('clients', kept, deleted);
  phone.server.put('notices', { id: 'n', createdAt: Date.now(), kind: 'missed_call', call: aCall('c') });
  await phone.rest();
  await phone.restart(() => {
    phone.server.remove('clients', deleted.id);
    phone.server.passTime(100 * DAY_MS);
    phone.server.expireTombstones();
  });
  await phone.rest();
  await phone.rest();
  expect([phone.read(selectClients), phone.read(selectNotices)]).toEqual([{ [kept.id]: kept }, {}]);
});

test('a conference that the user was taken out of goes, though it left no tombstone', async () => {
  const phone = await startPhone();
  const plan = {
    id: 'c',
    title: 'Plan',
    startAt: 5,
    durationMin: 30,
    participants: [{ colleagueId: 'me' }],
    pin: null,
  };
  phone.server.put('conferences', {
    ...plan,
    tenantId: 't',
    hostId: 'ana',
    memberIds: ['ana', 'me'],
    channelId: '8001',
    status: 'ended',
  });
  await phone.setOnline(false);
  await phone.restart(() => {
    phone.server.remove('conferences', 'c');
    phone.server.expireTombstones();
  });
  expect(count(phone.read(selectConferences))).toBe(1);
  await phone.setOnline(true);
  expect(phone.read(selectConferences)).toEqual({});
});

test.each(['clients', 'conferences'])(
  '%s tell loading, failed, synced and cached apart',
  async (collection) => {
    const ports = createFakePorts();
    ports.server.setSync('silent');
    const phone = await startPhone(ports);
    const states = [phone.read(selectSyncState, collection)];
    for (const step of [
      () => phone.server.setSync('failing'),
      () => (phone.server.setSync('up'), phone.act(syncRetried())),
      () => phone.setOnline(false),
      () => phone.restart(),
      () => phone.restart(() => phone.storage.values.clear()),
      () => phone.setOnline(true),
    ]) {
      await step();
      await settle();
      states.push(phone.read(selectSyncState, collection));
    }
    expect(states).toEqual(['loading', 'failed', 'synced', 'cached', 'cached', 'failed', 'synced']);
  },
);

test('a first load that failed is tried again unasked', async () => {
  const ports = createFakePorts();
  ports.server.put('clients', someClients(2));
  ports.server.setSync('failing');
  const phone = await startPhone(ports);
  phone.server.setSync('up');
  await settle(MINUTE_MS);
  expect(count(phone.read(selectClients))).toBe(2);
});

test('scrolling reaches every call, also where hundreds share a millisecond', async () => {
  const ports = createFakePorts();
  ports.server.put(
    'calls',
    times(1500, (at) => aCall(`c${at}`, { startedAt: 1 + Math.floor(at / 350) })),
  );
  const phone = await startPhone(ports);
  await phone.setOnline(false);
  await phone.act(loadOlderCalls());
  expect(phone.read(selectOlderCalls)).toBe('failed');

  await phone.setOnline(true);
  for (let page = 0; page < 10; page += 1) await phone.act(loadOlderCalls());
  expect([count(phone.read(selectCalls)), phone.read(selectOlderCalls)]).toEqual([1500, 'none']);
});

test('with ten times the usual data the device keeps to its budget, and the rest comes back on scrolling', async () => {
  const phone = await startPhone();
  const threads = times(100, (peer) =>
    times(200, (at) => messageFrom(`peer${peer}`, `Message ${at} of the usual length`, 1 + peer * 200 + at)),
  );
  phone.server.put(
    'directory',
    times(2000, (at) => aColleague(`Colleague ${at}`, String(1000 + at))),
  );
  phone.server.put('clients', someClients(5000));
  phone.server.put(
    'calls',
    times(10_000, (at) => aCall(`c${at}`, { startedAt: 1 + at })),
  );
  phone.server.put('messages', threads.flat());
  phone.server.put(
    'conversations',
    threads.map((thread) => conversationEndingIn(thread.at(-1), 200)),
  );
  await phone.rest();
  expect(storedSize(phone.storage)).toBeLessThan(3_650_000);

  await phone.setOnline(false);
  await phone.restart();
  expect([count(phone.read(selectClients)), count(phone.read(selectColleagues))]).toEqual([5000, 2000]);
  expect(phone.read(selectCalls)).toHaveProperty('c9000');
  expect(phone.read(selectChatList).map(({ unread }) => unread)).toEqual(times(100, () => 200));
  expect([phone.thread('peer99').length, phone.thread('peer0').length]).toEqual([200, 1]);

  await phone.setOnline(true);
  const held = count(phone.read(selectCalls));
  await phone.act(loadOlderCalls());
  expect(
    Object.values(phone.read(selectCalls))
      .map((call) => call.startedAt)
      .sort((a, b) => b - a),
  ).toEqual(times(held + 100, (at) => 10_000 - at));
  await phone.act(conversationOpened('peer0'));
  expect(phone.thread('peer0')).toHaveLength(100);
  while (phone.read(selectThread, 'peer0').older === 'more') await phone.act(loadOlder('peer0'));
  expect(phone.thread('peer0')).toEqual(threads[0].map(({ body }) => body));

  const set = jest.spyOn(phone.storage, 'set');
  const clients = phone.read(selectClients);
  await phone.act(sendMessage('peer99', 'One more'));
  expect(set.mock.calls.reduce((sum, [, value]) => sum + value.length, 0)).toBeLessThan(200_000);
  expect(phone.read(selectClients)).toBe(clients);
});

test('an import ten times as large costs about ten times as much', async () => {
  async function costOf(size: number) {
    const phone = await startPhone();
    const set = jest.spyOn(phone.storage, 'set');
    const lists = new Set();
    phone.store().subscribe(() => lists.add(phone.read(selectClients)));
    await phone.act(enqueue(someClients(size).map((client) => save(client))));
    expect(phone.server.records('clients')).toHaveLength(size);
    return {
      rowsListed: lists.size * size,
      written: set.mock.calls.reduce((sum, [, value]) => sum + value.length, 0),
    };
  }
  const [small, large] = [await costOf(500), await costOf(5000)];
  expect(large.rowsListed / small.rowsListed).toBeLessThan(20);
  expect(large.written / small.written).toBeLessThan(20);
});
