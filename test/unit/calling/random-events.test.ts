import fc from 'fast-check';

import { callRecordSchema, endReasonField } from '@/contracts/calls';
import { selectCurrentCall, selectLiveCalls, selectOnCall } from '@/src/domains/calling/calling.selectors';
import { hangUp, placeCall, takeCall } from '@/src/domains/calling/calling.service';
import { happened } from '@/src/domains/calling/calling.slice';
import { askFirst, completeTransfer, takeBack, transferNow } from '@/src/domains/calling/transfer.service';
import { enqueue } from '@/src/domains/outbox/outbox.service';

import { pass, startPhone } from '../../support/calling-phone';

/** Each step may name any call so far, also one that has ended. */
const STEPS = {
  dial: (phone) => phone.dispatch(placeCall('201')),
  ring: (phone, { flag }) => phone.engine.incoming({ number: flag ? '202' : null }),
  take: (phone, { callId }) => phone.dispatch(takeCall(callId)),
  hangUp: (phone, { callId }) => phone.dispatch(hangUp(callId)),
  askHold: (phone, { callId }) => phone.dispatch(happened({ type: 'holdAsked', callId })),
  mute: (phone, { callId, flag }) => phone.dispatch(happened({ type: 'muted', callId, muted: flag })),
  transferNow: (phone, { callId }) => phone.dispatch(transferNow(callId, '203')),
  askFirst: (phone, { callId }) => phone.dispatch(askFirst(callId, '203')),
  complete: (phone, { callId }) => phone.dispatch(completeTransfer(callId)),
  takeBack: (phone, { callId }) => phone.dispatch(takeBack(callId)),
  minimise: (phone, { flag }) => phone.dispatch(happened({ type: 'minimised', minimised: flag })),
  choosePresence: (phone, { flag }) =>
    phone.dispatch(enqueue({ kind: 'presence', state: flag ? 'dnd' : 'away' })),
  interrupt: (phone, { flag }) => phone.audio.interrupt(flag),
  background: (phone, { flag }) => phone.device.setForeground(flag),
  agree: (phone, { flag }) => (phone.engine.agrees = flag),
  ringing: (phone, { callId, flag }) => phone.engine.ringing(callId, flag),
  active: (phone, { callId }) => phone.engine.active(callId),
  held: (phone, { callId, flag }) => phone.engine.emit({ type: 'hold', callId, held: flag }),
  holdRefused: (phone, { callId }) => phone.engine.emit({ type: 'holdRefused', callId }),
  transferFailed: (phone, { callId, reason }) =>
    phone.engine.emit({ type: 'transferFailed', callId, reason }),
  reconnecting: (phone, { callId, flag }) =>
    phone.engine.emit({ type: 'reconnecting', callId, reconnecting: flag }),
  end: (phone, { callId, flag, reason }) =>
    phone.engine.emit({ type: flag ? 'ended' : 'failed', callId, reason }),
  lateEvent: (phone, { callId, flag, reason }) =>
    phone.engine.calls.has(callId) ||
    phone.dispatch(happened({ type: flag ? 'active' : 'failed', callId, reason })),
  wait: (_phone, { flag }) => pass(flag ? 16_000 : 0),
};

const step = fc.record({
  name: fc.constantFrom(...Object.keys(STEPS), 'dial', 'ring', 'ring', 'take', 'take', 'active', 'active'),
  callsAgo: fc.nat(3),
  flag: fc.boolean(),
  reason: fc.constantFrom(...endReasonField.options),
});

function expectSoundState(phone) {
  // Any action delivers the changes that were waiting for a frame.
  phone.dispatch({ type: 'frame' });
  const live = phone.select(selectLiveCalls);
  expect(live.map(({ id }) => id)).toEqual([...phone.engine.calls.keys()]);
  expect(phone.select(selectOnCall)).toBe(live.some(({ taken }) => taken));
  expect(phone.audio.inCall).toBe(phone.select(selectOnCall));
  const hearingUs = live.filter(({ id, taken }) => taken && !phone.engine.calls.get(id).muted);
  expect(hearingUs.filter((call) => call !== phone.select(selectCurrentCall))).toEqual([]);
}

test('in any order of events every call ends once, is logged once, and gives back presence and the microphone', async () => {
  jest.useFakeTimers();
  const run = async (steps) => {
    const phone = await startPhone();
    const callIds = [];
    phone.engine.onCall(({ type, callId }) => type === 'incoming' && callIds.push(callId));
    for (const { name, callsAgo, ...given } of steps) {
      await STEPS[name](phone, { ...given, callId: callIds.at(-1 - callsAgo) ?? callIds[0] ?? 'unknown' });
      callIds.push(...phone.engine.dialled.splice(0).map(({ callId }) => callId));
      expectSoundState(phone);
    }
    for (const { id, taken } of phone.select(selectLiveCalls)) if (taken) phone.dispatch(hangUp(id));
    await pass(31_000);

    expectSoundState(phone);
    expect(phone.select(selectLiveCalls)).toEqual([]);
    expect(phone.engine.isMicrophoneOpen()).toBe(false);
    expect(phone.server.beats.at(-1)).toMatchObject({ onCall: false });
    expect(phone.push.awakeFor).toBe('line');
    expect(phone.push.notices.filter(({ notice }) => notice.kind === 'incoming_call')).toEqual([]);
    expect(['ringtone', 'ringback', 'waiting']).not.toContain(phone.sound());

    const written = phone.server.writes.filter(({ kind }) => kind === 'call').map(({ call }) => call);
    expect(written).toHaveLength(callIds.length);
    expect(await phone.history()).toHaveLength(callIds.length);
    for (const call of written) {
      expect(['ended', 'missed', 'declined', 'failed']).toContain(callRecordSchema.parse(call).state);
      expect(call.durationSec).toBe(call.answeredAt ? (call.endedAt - call.answeredAt) / 1000 : 0);
    }
    phone.stop();
  };
  await fc.assert(fc.asyncProperty(fc.array(step, { minLength: 10, maxLength: 60, size: 'max' }), run), {
    seed: 9035,
    numRuns: 100,
  });
});
