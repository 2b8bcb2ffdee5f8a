import { Failure } from '@/contracts/failures';
import { LIMITS, MINUTE_MS } from '@/contracts/limits';
import { sessionSettled } from '@/src/domains/account/account.slice';
import { signOut } from '@/src/domains/account/sign-out.service';
import { selectDraft } from '@/src/domains/messaging/messaging.selectors';
import { sendMessage } from '@/src/domains/messaging/messaging.service';
import { draftChanged } from '@/src/domains/messaging/messaging.slice';
import { selectClients } from '@/src/domains/mirror/mirror.selectors';
import { selectOutboxItems, selectUnsentCount, selectUnsentFor } from '@/src/domains/outbox/outbox.selectors';
import { discardWrite, enqueue, retryWrite } from '@/src/domains/outbox/outbox.service';
import { ACCOUNT_KEY_PREFIX } from '@/src/domains/shared/storage-keys';

import { aClient } from '../../support/sample-people';
import { sampleAccount, sampleSession } from '../../support/sample-session';
import { messageFrom, save, settle, startPhone, storedSize, times } from './phone';

const acme = aClient('Acme', ['+12025550111']);
const bodies = (writes) => writes.flatMap((write) => write.message?.body ?? []);

test('what is written offline waits without a try, outlives a restart, and then goes in order', async () => {
  const phone = await startPhone();
  await phone.setOnline(false);
  await phone.act(sendMessage('ana', 'one'));
  await phone.act(enqueue([save(acme), { kind: 'presence', state: 'busy' }]));
  await phone.restart(() => jest.setSystemTime(Date.now() - 10 * MINUTE_MS));
  await phone.act(sendMessage('ana', 'two'));
  await phone.restart(() => settle(10 * MINUTE_MS));

  expect(phone.thread('ana')).toEqual(['one: pending', 'two: pending']);
  expect(phone.read(selectClients)).toEqual({ [acme.id]: acme });
  expect(phone.read(selectUnsentCount)).toBe(3);
  expect(phone.server.tries).toEqual([]);

  await phone.setOnline(true);
  expect(bodies(phone.server.writes)).toEqual(['one', 'two']);
  expect(phone.thread('ana')).toEqual(['one: sent', 'two: sent']);
  expect(storedSize(phone.storage, '/outbox/')).toBe(0);
});

test('a message fails after three tries, holds nothing back, stays failed, and goes when retried', async () => {
  const phone = await startPhone();
  phone.server.failWrites((write) => (write.message?.body === 'one' ? 'unreachable' : null));
  await phone.act(sendMessage('ana', 'one'));
  await phone.act(sendMessage('ana', 'two'));
  expect(phone.thread('ana')).toEqual(['one: pending', 'two: pending']);

  await settle(MINUTE_MS);
  expect(phone.alert()).toBeUndefined();
  await phone.restart(() => phone.server.failWrites(null));
  expect(bodies(phone.server.tries)).toEqual(['one', 'one', 'one', 'two']);
  expect(phone.thread('ana')).toEqual(['two: sent', 'one: failed']);

  await phone.act(retryWrite(phone.read(selectOutboxItems)[0].id));
  expect(phone.thread('ana')).toEqual(['two: sent', 'one: sent']);
});

test('a failed message that the server turns out to hold becomes sent by itself', async () => {
  const phone = await startPhone();
  phone.server.setSync('silent');
  phone.server.failWrites((write) => phone.server.apply(write) && 'unreachable');
  await phone.act(sendMessage('ana', 'one'));
  await settle(MINUTE_MS);
  expect(phone.thread('ana')).toEqual(['one: failed']);

  await phone.restart(() => phone.server.setSync('up'));
  expect(phone.thread('ana')).toEqual(['one: sent']);
  expect(phone.read(selectOutboxItems)).toEqual([]);
});

test('an acknowledged message stays sent, across a restart, until the listener places it', async () => {
  const phone = await startPhone();
  phone.server.setSync('silent');
  await phone.act(sendMessage('ana', 'one'));
  await phone.restart();
  expect(phone.thread('ana')).toEqual(['one: sent']);
  expect([phone.read(selectUnsentCount), phone.server.tries.length]).toEqual([0, 1]);
});

test('a client waits for as long as the server is away', async () => {
  const phone = await startPhone();
  phone.server.failWrites('unreachable');
  await phone.act(enqueue(save(acme)));
  await settle(5 * MINUTE_MS);
  expect(phone.read(selectUnsentFor, acme.id).status).toBe('pending');

  phone.server.failWrites(null);
  await settle(MINUTE_MS);
  expect(phone.server.records('clients')).toEqual([acme]);
});

test('a denial is believed the second time: the item is marked, with a toast, until discarded', async () => {
  const phone = await startPhone();
  phone.server.failWrites(() => (phone.server.tries.length === 1 ? 'denied' : null));
  await phone.act(enqueue(save(acme)));
  expect([phone.read(selectOutboxItems), phone.alert()]).toEqual([[], undefined]);

  phone.server.failWrites('denied');
  await phone.act(enqueue(save({ ...acme, note: 'Refused' }, ['note'])));
  const item = phone.read(selectUnsentFor, acme.id);
  expect(item).toMatchObject({ status: 'failed', reason: 'denied' });
  expect([phone.server.tries.length, phone.alert()]).toEqual([4, 'writeRefused']);
  expect(phone.read(selectClients)[acme.id].note).toBe('Refused');

  await phone.act(discardWrite(item.id));
  expect(phone.read(selectClients)[acme.id]).toEqual(acme);
});

test('an edit to a client that the server would not delete is kept, in place of the delete', async () => {
  const phone = await startPhone();
  await phone.act(enqueue(save(acme)));
  phone.server.failWrites('denied');
  await phone.act(enqueue({ kind: 'delete', collection: 'clients', id: acme.id }));
  phone.server.failWrites(null);
  await phone.act(enqueue(save({ ...acme, note: 'Keep after all' }, ['note'])));
  expect(phone.server.records('clients')).toMatchObject([{ note: 'Keep after all' }]);
});

test("a callable's refusal is final at once, and keeps its reason", async () => {
  const phone = await startPhone();
  phone.server.answer('saveConference', () => Promise.reject(new Failure('no_room_free')));
  const plan = {
    id: 'c1',
    title: 'Plan',
    startAt: 5,
    durationMin: 30,
    participants: [{ colleagueId: 'ana' }],
    pin: null,
  };
  await phone.act(enqueue({ kind: 'conference', plan }));
  expect(phone.read(selectUnsentFor, 'c1')).toMatchObject({ status: 'failed', reason: 'no_room_free' });
  expect(phone.server.tries).toHaveLength(1);
});

test('a write that hangs holds up no other lane, and is given up when the network changes', async () => {
  const phone = await startPhone();
  phone.server.holdWrites((write) => write.kind === 'client' || write.message?.body === 'stuck');
  await phone.act(enqueue(save(acme)));
  await phone.act(sendMessage('ana', 'stuck'));
  await phone.act(sendMessage('bo', 'free'));
  expect([phone.thread('ana'), phone.thread('bo')]).toEqual([['stuck: pending'], ['free: sent']]);

  phone.server.holdWrites(() => false);
  await phone.setOnline(true);
  expect(phone.read(selectOutboxItems)).toEqual([]);
});

test('while the sign-in is lost nothing is tried, and all goes once it is back', async () => {
  const phone = await startPhone();
  phone.server.emitSession({ type: 'signInLost' });
  await phone.act(sendMessage('ana', 'one'));
  await settle(MINUTE_MS);
  expect(phone.server.tries).toEqual([]);
  await phone.act(sessionSettled(sampleSession));
  expect(phone.thread('ana')).toEqual(['one: sent']);
});

test('a write past a limit, malformed or by someone else is refused whole', async () => {
  const phone = await startPhone();
  await phone.setOnline(false);
  const refusal = (action) => phone.act(action).catch((error) => error.reason);
  expect(await refusal(enqueue([save(acme), save({ ...acme, id: 'other', phones: [] })]))).toBe(
    'invalid_request',
  );
  expect(await refusal(enqueue(save({ ...acme, ownerId: 'ana' })))).toBe('signed_out');
  expect(await refusal(sendMessage('ana', ' \n '))).toBe('invalid_request');
  expect(await refusal(sendMessage('ana', '😀'.repeat(LIMITS.messageLength / 2 + 1)))).toBe(
    'invalid_request',
  );
  expect(phone.read(selectOutboxItems)).toEqual([]);

  const mine = (at) => ({
    kind: 'message',
    message: { ...messageFrom('ana', `m${at}`, at), senderId: 'me' },
  });
  await phone.act(enqueue(times(LIMITS.unsentMessages, mine)));
  expect(await refusal(sendMessage('ana', 'One too many'))).toBe('limit_reached');
  expect(phone.read(selectDraft, 'ana')).toBe('One too many');
});

// Each turn of the microtask queue is another point at which sign-out can cut into storing and sending.
test.each(times(12, (at) => at * 4))(
  'a sign-out %i turns into a write leaves nothing for the next user',
  async (turns) => {
    const phone = await startPhone();
    const release = phone.server.holdWrites((write) => write.kind === 'client');
    const { dispatch } = phone.store();
    dispatch(draftChanged({ peerId: 'bo', text: 'Private' }));
    const writes = Promise.allSettled([
      dispatch(sendMessage('ana', 'Private')),
      dispatch(enqueue(save(acme))),
    ]);
    phone.server.put('messages', messageFrom('ana', 'Private', Date.now()));
    for (let turn = 0; turn < turns; turn += 1) await Promise.resolve();
    await phone.act(signOut());
    await writes;
    const tries = phone.server.tries.length;
    release();
    await settle(MINUTE_MS);

    expect(storedSize(phone.storage, ACCOUNT_KEY_PREFIX)).toBe(0);
    expect(JSON.stringify(phone.store().getState())).not.toMatch(/Private|Acme/);
    // The fake knows one account only, and would show it to the next.
    phone.server.setSync('silent');
    await phone.act(
      sessionSettled({ ...sampleSession, deviceId: 'device-2', account: { ...sampleAccount, id: 'next' } }),
    );
    await settle(MINUTE_MS);
    expect([phone.server.tries.length, phone.server.records('clients')]).toEqual([tries, []]);
  },
);
