import assert from 'node:assert/strict';

async function placeCall({ phone, farEnd }) {
  const callId = await phone.call(farEnd.number);
  await farEnd.ring();
  await phone.next({ callId, type: 'ringing', earlyAudio: false });
  return callId;
}

async function talk(sides) {
  const callId = await placeCall(sides);
  await sides.farEnd.answer();
  await sides.phone.next({ callId, type: 'active' });
  return callId;
}

async function takeRing({ phone, farEnd }) {
  await farEnd.call();
  const { callId, peer } = await phone.next({ type: 'incoming' });
  assert.equal(peer.number, farEnd.number);
  return callId;
}

/** The call ends this way, once, with nothing after it, and lets go of the microphone. */
async function expectEnd({ phone, microphoneBecomes }, callId, type, reason) {
  const end = await phone.next({ callId, type });
  assert.equal(end.reason, reason);
  await giveEveryCommand(phone, callId);
  await microphoneBecomes(false);
  assert.equal(phone.seen({ callId }).at(-1), end);
}

async function giveEveryCommand(phone, callId) {
  await phone.answer(callId);
  await phone.hold(callId, true);
  await phone.mute(callId, true);
  await phone.sendDtmf(callId, '1');
  await phone.transfer(callId, { number: '*43' });
  await phone.hangup(callId);
  assert.equal(await phone.readAudio(callId), null);
}

/** What the app may count on from any CallEngine. Each case takes a registered `phone`, and leaves it so. */
export const CALL_ENGINE_CONTRACT = Object.entries({
  async 'an outgoing call rings, connects and is hung up'(sides) {
    const callId = await talk(sides);
    await sides.microphoneBecomes(true);
    assert.equal(typeof (await sides.phone.readAudio(callId)).receivedPackets, 'number');
    await sides.phone.hangup(callId);
    await expectEnd(sides, callId, 'ended', 'hung_up');
  },

  async 'an outgoing call is cancelled'(sides) {
    const callId = await placeCall(sides);
    await sides.phone.hangup(callId);
    await expectEnd(sides, callId, 'ended', 'cancelled');
  },

  async 'a call that the far end declines fails as busy'(sides) {
    const callId = await placeCall(sides);
    await sides.farEnd.decline();
    await expectEnd(sides, callId, 'failed', 'busy');
  },

  async 'an incoming call opens the microphone only when it is answered'(sides) {
    await sides.phone.prepare();
    const callId = await takeRing(sides);
    await sides.microphoneBecomes(false);
    await sides.phone.answer(callId);
    await sides.phone.answer(callId);
    await sides.phone.next({ callId, type: 'active' });
    await sides.microphoneBecomes(true);
    await sides.farEnd.hangUp();
    await expectEnd(sides, callId, 'ended', 'peer_hung_up');
    assert.equal(sides.phone.seen({ callId, type: 'active' }).length, 1);
  },

  async 'an incoming call is declined'(sides) {
    const callId = await takeRing(sides);
    await sides.phone.hangup(callId);
    await expectEnd(sides, callId, 'ended', 'declined');
  },

  async 'a caller gives up'(sides) {
    const callId = await takeRing(sides);
    await sides.farEnd.giveUp();
    await expectEnd(sides, callId, 'ended', 'caller_hung_up');
  },

  async 'hold is confirmed once each way, and registering again drops no call'(sides) {
    const { phone } = sides;
    const callId = await talk(sides);
    await phone.register({ ...phone.registration, displayName: 'Renamed' });
    for (const held of [true, false]) {
      await phone.hold(callId, held);
      await phone.hold(callId, held);
      await phone.next({ callId, type: 'hold', held });
    }
    await phone.hangup(callId);
    await expectEnd(sides, callId, 'ended', 'hung_up');
    assert.equal(phone.seen({ callId, type: 'hold' }).length, 2);
  },

  async 'a transfer ends the call'(sides) {
    const callId = await talk(sides);
    await sides.phone.transfer(callId, { number: '*43' });
    await expectEnd(sides, callId, 'ended', 'transferred');
    await sides.farEnd.hangUp();
  },

  async 'unregistering ends every call, and none can be placed until the line is back'(sides) {
    const { phone } = sides;
    const callId = await talk(sides);
    await phone.unregister();
    await expectEnd(sides, callId, 'ended', 'hung_up');
    await phone.next({ status: 'off' });
    await expectEnd(sides, await phone.call(sides.farEnd.number), 'failed', 'line_down');
    await phone.register(phone.registration);
    await phone.next({ status: 'connected' });
  },
});
