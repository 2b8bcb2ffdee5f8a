import { setTimeout as sleep } from 'node:timers/promises';

import { answerNext, expect, expectConversation, expectHearing, expectNothingOpen, test } from './fixtures';

const OUTAGE_MS = 10_000;
/** A recovery that only looks right falls silent after 6 s. */
const LISTEN_MS = 10_000;

test('caller, callee and conference member outlast a new address and an outage', async ({
  asterisk,
  newOutsideLine,
  newRoamingExtension,
}) => {
  const roles = {
    caller: (phone, far) => phone.call(far.number),
    callee(phone, far) {
      far.dial(phone.number);
      return answerNext(phone);
    },
    member(phone, far) {
      far.dial('8001');
      return phone.call('8001');
    },
  };
  const sides = await Promise.all(
    Object.keys(roles).map(() => Promise.all([newRoamingExtension({ delayMs: 100 }), newOutsideLine()])),
  );

  const endure = async ([role, begin], at) => {
    const [phone, far] = sides[at];
    const callId = await begin(phone, far);
    const expectBack = async () => {
      await phone.next({ callId, reconnecting: false });
      await expectConversation(phone, far);
    };
    await expectConversation(phone, far);

    phone.roaming.drop('ip version 4');
    await sleep(OUTAGE_MS);
    phone.roaming.drop();
    await expectBack();

    phone.roaming.changeAddress();
    await expectBack();
    const invites = phone.sent(/^INVITE/).length;
    await sleep(LISTEN_MS);
    await expectConversation(phone, far);
    expect(phone.sent(/^INVITE/)).toHaveLength(invites);

    if (role === 'member') {
      expect(await asterisk.cli('confbridge list')).toMatch(/longcord-8001 +2 /);
      await asterisk.cli('confbridge kick longcord-8001 all');
    } else far.hangUp();
    await phone.next({ callId, type: 'ended', reason: 'peer_hung_up' });
    expect(phone.seen({ type: 'peerChanged' })).toEqual([]);
    await expectNothingOpen(phone);
  };
  await Promise.all(Object.entries(roles).map(endure));
});

test('a transcoded call is heard both ways after each of several new addresses', async ({
  asterisk,
  newOutsideLine,
  newRoamingExtension,
}) => {
  const [ada, client] = await Promise.all([newRoamingExtension(), newOutsideLine()]);
  await ada.call(client.number);
  await expectConversation(ada, client);
  // Each peer connection numbers its packets from a random start, so one change proves little.
  for (let changes = 0; changes < 4; changes++) {
    ada.roaming.changeAddress();
    await ada.next({ reconnecting: false });
    await expectConversation(ada, client);
  }
  const [channel] = (await asterisk.channels())
    .find((each) => each.startsWith(`PJSIP/${ada.number}`))
    .split('!');
  await expect.poll(() => asterisk.cli(`core show channel ${channel}`)).toContain('NativeFormats: (opus)');
});

test('a dropped socket costs no sound, key, hold or hang-up', async ({ newExtension, newOutsideLine }) => {
  const [ada, client] = await Promise.all([newExtension(), newOutsideLine()]);
  const withoutSocket = async (meanwhile) => {
    ada.network.refuses = () => true;
    ada.network.cut();
    await ada.next({ reconnecting: true });
    await meanwhile();
    ada.network.reset();
  };

  const placed = await ada.call(client.number);
  await expectConversation(ada, client);
  await withoutSocket(async () => {
    await expectConversation(ada, client);
    await ada.sendDtmf(placed, '12');
    await ada.mute(placed, true);
    await ada.hold(placed, true);
  });
  await ada.next({ type: 'hold', held: true });
  await expect.poll(client.keys).toBe('12');

  // A held call has no packets to show that its media lives, so it moves to a new peer connection.
  await withoutSocket(() => expectHearing(client, []));
  await ada.hold(placed, false);
  await ada.next({ type: 'hold', held: false });
  await expectHearing(ada, [client]);
  expect(await client.hears()).toEqual([]);
  await ada.mute(placed, false);
  await expectConversation(ada, client);

  // This key arrives, but its response does not.
  ada.network.stall(undefined, ['received']);
  await ada.sendDtmf(placed, '34');
  await expect.poll(client.keys).toBe('123');
  ada.network.cut();
  await ada.next({ reconnecting: true });
  await expect.poll(client.keys).toBe('1234');
  await expect.poll(() => ada.seen({ reconnecting: false })).toHaveLength(3);
  client.hangUp();
  await ada.next({ callId: placed, reason: 'peer_hung_up' });

  for (const adaHangsUp of [true, false]) {
    client.dial(ada.number);
    const callId = await answerNext(ada);
    await expectConversation(ada, client);
    await withoutSocket(() => (adaHangsUp ? ada.hangup(callId) : client.hangUp()));
    await ada.next({ callId, type: 'ended' });
    await client.reaches('idle');
  }

  client.dial('8001');
  const member = await ada.call('8001');
  await expectConversation(ada, client);
  ada.network.cut();
  await ada.next({ callId: member, reconnecting: false });
  await expectConversation(ada, client);
});

test('a call that is still ringing outlasts a new address or socket', async ({
  newExtension,
  newRoamingExtension,
}) => {
  const [ada, bruno] = await Promise.all([newRoamingExtension(), newExtension()]);
  const talkAndEnd = async (callId) => {
    await expectConversation(ada, bruno);
    await bruno.hangup(callId);
    await ada.next({ type: 'ended', reason: 'peer_hung_up' });
  };

  await test.step('the answer goes to our old address', async () => {
    await ada.next({ callId: await ada.call(bruno.number), type: 'ringing' });
    ada.roaming.changeAddress();
    await talkAndEnd(await answerNext(bruno));
  });

  await test.step('we answer from a new address', async () => {
    const callId = await bruno.call(ada.number);
    await bruno.next({ callId, type: 'ringing' });
    ada.roaming.changeAddress();
    await answerNext(ada);
    await talkAndEnd(callId);
  });

  await test.step('the socket drops while the far end rings', async () => {
    const callId = await bruno.call(ada.number);
    await Promise.all([bruno.next({ callId, type: 'ringing' }), ada.next({ type: 'incoming' })]);
    bruno.network.cut();
    await ada.next({ type: 'ended', reason: 'caller_hung_up' });
    await answerNext(ada);
    await talkAndEnd(callId);
  });

  await test.step('the socket drops while we ring, and no ghost rings on', async () => {
    const placed = await ada.call(bruno.number);
    const { callId } = await bruno.next({ type: 'incoming' });
    await bruno.setOffline(true);
    await ada.hangup(placed);
    await bruno.setOffline(false);
    await bruno.next({ callId, type: 'ended', reason: 'caller_hung_up' });
  });
});
