// First, since it sets the SDK up.
import { runPhone } from './running-phone';

import { randomUUID } from 'node:crypto';

import { Timestamp } from 'firebase-admin/firestore';

import { CLIENT_FIELDS } from '@/contracts/clients';
import { DAY_MS, MINUTE_MS } from '@/contracts/limits';
import { conversationIdOf } from '@/contracts/messages';
import { paths } from '@/contracts/paths';
import { revokeDevice } from '@/functions/src/devices/device.service';
import { selectCompany, selectSignInLost, selectStage } from '@/src/domains/account/account.selectors';
import { sessionSettled } from '@/src/domains/account/account.slice';
import { selectUnreadTotal } from '@/src/domains/messaging/messaging.selectors';
import { loadOlder, sendMessage } from '@/src/domains/messaging/messaging.service';
import { conversationOpened } from '@/src/domains/messaging/messaging.slice';
import {
  selectCalls,
  selectChosenPresence,
  selectClients,
  selectColleagues,
  selectConferences,
  selectConversations,
  selectNotices,
  selectSettings,
} from '@/src/domains/mirror/mirror.selectors';
import { selectOutboxItems } from '@/src/domains/outbox/outbox.selectors';
import { enqueue } from '@/src/domains/outbox/outbox.service';
import { selectLatestAlert } from '@/src/domains/shared/alerts.slice';
import { ACCOUNT_KEY_PREFIX } from '@/src/domains/shared/storage-keys';

import { aCall } from '../../support/sample-calls';
import { aClient } from '../../support/sample-people';
import { bindPhone } from '../../support/bind-phone';
import { context, newCompany } from '../support/server';

let company;
beforeEach(async () => {
  company = await newCompany();
});

const phonesOf = (...people: number[]) =>
  Promise.all(people.map((at) => runPhone(company, company.people[at].extension)));

async function store(phone, ...writes) {
  await phone.dispatch(enqueue(writes));
  await phone.until((state) => selectOutboxItems(state).every(({ status }) => status === 'failed'));
  expect(phone.read(selectOutboxItems)).toEqual([]);
}

test('every kind of write passes the rules, and follows the user to a second device', async () => {
  const [phone, second] = await phonesOf(0, 0);
  const client = aClient('Acme', ['+12025550111'], { ownerId: phone.uid });
  const missed = aCall('call-1', { ownerId: phone.uid });
  const answered = { ...missed, state: 'ended', reason: 'hung_up', answeredAt: 1500 };
  expect(Object.keys(phone.read(selectColleagues))).toHaveLength(company.people.length);

  await store(phone, { kind: 'client', client, changed: [...CLIENT_FIELDS] }, { kind: 'call', call: missed });
  await Promise.all([
    store(phone, { kind: 'client', client: { ...client, note: 'One' }, changed: ['note'] }),
    store(
      second,
      { kind: 'client', client: { ...client, company: 'Two' }, changed: ['company'] },
      { kind: 'call', call: answered },
    ),
  ]);
  await store(
    phone,
    { kind: 'call', call: missed },
    { kind: 'presence', state: 'dnd' },
    { kind: 'settings', changes: { notifyMessages: false } },
  );
  for (const one of [phone, second]) {
    await one.until(
      (state) => selectClients(state)[client.id]?.note && selectClients(state)[client.id].company,
    );
    await one.until(
      (state) => selectChosenPresence(state) === 'dnd' && !selectSettings(state).notifyMessages,
    );
    await one.until((state) => selectCalls(state)['call-1'].reason === 'hung_up');
  }

  await store(
    phone,
    { kind: 'delete', collection: 'clients', id: client.id },
    { kind: 'delete', collection: 'calls', id: 'call-1' },
  );
  await second.until((state) => !selectClients(state)[client.id] && !selectCalls(state)['call-1']);
  await store(second, { kind: 'client', client, changed: ['name'] }, { kind: 'call', call: answered });
  expect([second.read(selectClients), second.read(selectCalls)]).toEqual([{}, {}]);
  expect((await context.db.collection(paths.clients(phone.uid)).get()).empty).toBe(true);
});

test('chat and conferences reach a colleague, and a refusal by the rules is marked and told', async () => {
  const [ada, bruno] = await phonesOf(0, 1);
  await ada.dispatch(sendMessage(bruno.uid, 'Hello'));
  await ada.until(() => ada.thread(bruno)[0].mark === 'delivered');
  await bruno.until((state) => Object.keys(selectConversations(state)).length === 1);
  expect([bruno.read(selectUnreadTotal), bruno.ports.push.notices[0].notice.body]).toEqual([1, 'Hello']);
  bruno.dispatch(conversationOpened(ada.uid));
  await ada.until(() => ada.thread(bruno)[0].mark === 'read');

  const plan = { id: randomUUID(), title: 'Plan', startAt: Date.now() + DAY_MS, durationMin: 30, pin: null };
  await store(ada, { kind: 'conference', plan: { ...plan, participants: [{ colleagueId: bruno.uid }] } });
  await bruno.until(
    (state) => selectConferences(state)[plan.id] && Object.keys(selectNotices(state)).length > 0,
  );
  await store(ada, {
    kind: 'conference',
    plan: { ...plan, participants: [{ colleagueId: company.people[2].uid }] },
  });
  await bruno.until((state) => !selectConferences(state)[plan.id]);
  await store(ada, { kind: 'cancelConference', id: plan.id }, { kind: 'cancelConference', id: randomUUID() });
  await ada.until((state) => selectConferences(state)[plan.id].status === 'cancelled');

  await context.db.doc(`${paths.directory(ada.tenantId)}/${bruno.uid}`).update({ active: false });
  await ada.dispatch(sendMessage(bruno.uid, 'Too late'));
  await ada.until(() => ada.thread(bruno)[1].mark === 'failed');
  expect(ada.read(selectLatestAlert).code).toBe('writeRefused');
});

test('a restart with nothing changed reads no clients, calls or messages, and a dropped thread is fetched again', async () => {
  const [{ uid }, peer] = company.people;
  const conversationId = conversationIdOf(uid, peer.uid);
  const then = Date.now() - 10 * MINUTE_MS;
  const batch = context.db.batch();
  for (let at = 0; at < 120; at += 1) {
    const [id, syncedAt] = [`record-${at}`, Timestamp.fromMillis(then + at)];
    const message = { id, conversationId, senderId: uid, body: id, createdAt: 1, sentAt: syncedAt };
    batch.set(context.db.doc(`${paths.clients(uid)}/${id}`), {
      ...aClient(id, ['+12025550111']),
      id,
      ownerId: uid,
      syncedAt,
    });
    batch.set(context.db.doc(`${paths.calls(uid)}/${id}`), {
      ...aCall(id, { ownerId: uid, startedAt: at }),
      syncedAt,
    });
    batch.set(context.db.doc(`${paths.messages(conversationId)}/${id}`), {
      ...message,
      memberIds: conversationId.split('_'),
    });
  }
  await batch.commit();
  const [phone] = await phonesOf(0);
  const held = () =>
    [Object.keys(phone.read(selectClients)), Object.keys(phone.read(selectCalls)), phone.thread(peer)].map(
      (list) => list.length,
    );
  expect(phone.reads).toMatchObject({ clients: 120, calls: 120, messages: 120 });

  await new Promise(setImmediate);
  await phone.restart();
  await phone.synced();
  expect(phone.reads).toMatchObject({ clients: 0, calls: 0, messages: 0 });
  expect(held()).toEqual([120, 120, 120]);

  await phone.kill();
  await phone.ports.storage.remove(
    (await phone.ports.storage.keys()).filter((key) => key.includes('/messages/')),
  );
  await phone.start();
  await phone.synced();
  await phone.dispatch(loadOlder(peer.uid));
  expect(phone.thread(peer)[0].body).toBe('record-20');
  await phone.dispatch(loadOlder(peer.uid));
  expect(held()).toEqual([120, 120, 120]);
  const calls = await phone.backend.sync.loadOlder(phone.identity, {
    collection: 'calls',
    part: '0',
    upTo: 5,
    count: 2,
  });
  expect(calls.map(({ id }) => id)).toEqual(['record-5', 'record-4']);
});

test("a plain heartbeat causes no read on a colleague's phone", async () => {
  const [ada, bruno] = await phonesOf(0, 1);
  const heard = [];
  let onHeard;
  const hears = (state) =>
    new Promise((resolve) => (onHeard = () => heard.at(-1) === state && resolve(state)));
  const stop = bruno.backend.presence.watch(bruno.identity, [ada.uid], (all) => {
    heard.push(...all.map(({ state }) => state));
    onHeard();
  });
  await hears('available');
  const reads = { ...bruno.reads };

  const onCall = hears('on_call');
  for (let beat = 0; beat < 5; beat += 1) await ada.backend.presence.beat(ada.identity, false);
  await ada.backend.presence.beat(ada.identity, true);
  await onCall;
  await Promise.all([hears('available'), ada.backend.presence.beat(ada.identity, false)]);
  stop();
  expect([heard, bruno.reads]).toEqual([['available', 'on_call', 'available'], reads]);
});

test('a lost sign-in wipes nothing, and what waited goes once the user has signed in again', async () => {
  const [ada, bruno] = await phonesOf(0, 1);
  expect(JSON.stringify([...ada.ports.storage.values])).not.toContain('refreshToken');
  expect(ada.ports.secrets.values.get('longcord.firebase.authUser')).toContain('refreshToken');
  await ada.kill();
  ada.ports.secrets.values.clear();
  await ada.start();
  await ada.until(selectSignInLost);
  await ada.dispatch(sendMessage(bruno.uid, 'Waited'));

  const { uid, ...claims } = ada.identity;
  await ada.backend.session.signIn(await context.auth.createCustomToken(uid, claims));
  ada.dispatch(sessionSettled(ada.read((state) => state.account.session)));
  await ada.until(() => ada.thread(bruno)[0].mark === 'delivered');
  await context.db.doc(paths.tenant(ada.tenantId)).update({ name: 'Renamed' });
  await ada.until((state) => selectCompany(state).name === 'Renamed');
  expect(ada.read(selectSignInLost)).toBe(false);
});

test('a revoked phone wipes itself, running or at its next start, and sends nothing as the next user', async () => {
  const [running, closed] = await phonesOf(0, 1);
  closed.ports.device.setOnline(false);
  await closed.dispatch(sendMessage(running.uid, 'Never sent'));
  const [{ write }] = closed.read(selectOutboxItems);
  await closed.kill();
  for (const { deviceId } of [running, closed]) await revokeDevice(context, deviceId);
  closed.ports.device.setOnline(true);
  await closed.start();

  for (const phone of [running, closed]) {
    await phone.until((state) => selectStage(state) === 'setup');
    expect(phone.read(selectLatestAlert).code).toBe('deviceRevoked');
    expect((await phone.ports.storage.keys()).filter((key) => key.startsWith(ACCOUNT_KEY_PREFIX))).toEqual(
      [],
    );
    expect(JSON.stringify([...phone.ports.secrets.values])).not.toContain('refreshToken');
  }

  const next = await bindPhone(company, company.people[2].extension);
  const { signal } = new AbortController();
  await closed.backend.session.signIn(next.customToken);
  await expect(closed.backend.send(closed.identity, write, signal)).rejects.toMatchObject({
    reason: 'signed_out',
  });
  await closed.backend.send(next.identity, { kind: 'presence', state: 'busy' }, signal);
  expect((await context.db.collection(paths.messages(write.message.conversationId)).get()).empty).toBe(true);
});
