import {
  selectCallScreenShown,
  selectCurrentCall,
  selectOnCall,
} from '@/src/domains/calling/calling.selectors';
import {
  callEmergencyServices,
  hangUp,
  placeCall,
  sendKey,
  takeCall,
} from '@/src/domains/calling/calling.service';
import { happened } from '@/src/domains/calling/calling.slice';
import { enqueue } from '@/src/domains/outbox/outbox.service';

import { CLIENT_NUMBER, pass, startPhone } from '../../support/calling-phone';

let phone;
beforeEach(async () => {
  jest.useFakeTimers();
  phone = await startPhone({ company: { dialForm: 'national', outsidePrefix: '9' } });
});
afterEach(() => phone.stop());

test('Answer stops the ringing at once, and screens hear of it within 100 ms', async () => {
  const callId = phone.engine.incoming();
  await pass(1000);
  const screens = jest.fn();
  phone.store.subscribe(screens);
  expect(phone.sound()).toBe('ringtone');

  phone.dispatch(takeCall(callId));
  await pass(0);
  expect(selectCurrentCall(phone.store.getState()).state).toBe('active');
  expect(phone.sound()).toBe(null);
  expect(screens).not.toHaveBeenCalled();
  await pass(100);
  expect(screens).toHaveBeenCalledTimes(1);
});

describe('an outgoing call', () => {
  test('reaches the engine before the store, in wire form, with the caller ID only when external', () => {
    const dialledAtFirstChange = [];
    phone.store.watch(() => dialledAtFirstChange.push(phone.engine.dialled.length));
    for (const typed of ['(202) 555-0123', '201', '*97', ''])
      phone.dispatch(hangUp(phone.dispatch(placeCall(typed))));

    expect(dialledAtFirstChange[0]).toBe(1);
    expect(phone.engine.dialled).toMatchObject([
      { number: '92025550123', callerIdNumber: '+12025550104' },
      { number: '201', callerIdNumber: null },
      { number: '*97', callerIdNumber: null },
    ]);
  });

  test('has local ringback until early audio comes, and is timed from the answer', async () => {
    const callId = phone.dispatch(placeCall('2025550123'));
    phone.engine.ringing(callId);
    expect(phone.sound()).toBe('ringback');
    phone.engine.ringing(callId, true);
    expect(phone.sound()).toBe(null);
    await pass(5000);
    phone.engine.active(callId);
    for (const lossPercent of [1, 4]) {
      phone.engine.emit({ type: 'quality', callId, quality: { lossPercent, jitterMs: 10, roundTripMs: 80 } });
    }
    await pass(62_000);
    phone.engine.end(callId);

    expect(await phone.history()).toMatchObject([
      {
        direction: 'out',
        peerNumber: CLIENT_NUMBER,
        peerName: 'Nora Quill',
        state: 'ended',
        durationSec: 62,
        reason: 'peer_hung_up',
        quality: { lossPercent: 2.5, jitterMs: 10, roundTripMs: 80 },
      },
    ]);
    expect([phone.sound(), phone.audio.inCall]).toEqual(['ended', false]);
    await pass(1000);
    expect(phone.select(selectCallScreenShown)).toBe(false);
  });

  test.each([
    ['busy', 'busy'],
    ['unknown_number', 'failure'],
    ['unavailable', 'failure'],
    ['forbidden', 'failure'],
    ['service_down', 'failure'],
  ])('that fails as %s plays the %s tone and is logged once', async (reason, tone) => {
    phone.engine.fail(phone.dispatch(placeCall('201')), reason);
    expect(phone.sound()).toBe(tone);
    expect(await phone.history()).toMatchObject([{ state: 'failed', reason, durationSec: 0 }]);
  });

  test('that the engine refuses on the spot leaves no ghost', async () => {
    phone.engine.setStatus('off');
    phone.dispatch(placeCall('201'));
    expect(phone.select(selectOnCall)).toBe(false);
    expect(await phone.history()).toMatchObject([{ state: 'failed', reason: 'line_down' }]);
  });

  test('is placed once on a double tap, and not at all when invalid or offline', () => {
    expect([phone.dispatch(placeCall('555 0123')), phone.alert()]).toEqual([null, 'notANumber']);
    phone.dispatch(placeCall('201'));
    expect([phone.dispatch(placeCall('201')), phone.alert()]).toEqual([null, 'stillConnecting']);
    phone.device.setOnline(false);
    expect([phone.dispatch(placeCall('202')), phone.alert()]).toEqual([null, 'callOffline']);
    expect(phone.engine.dialled).toHaveLength(1);
  });

  test('sends its keys to the engine and keeps them nowhere', async () => {
    const callId = phone.dispatch(placeCall('8001,,*73914#'));
    phone.engine.active(callId);
    for (const key of '1123#') phone.dispatch(sendKey(callId, key));
    expect(phone.engine.calls.get(callId).keys).toBe(',,*73914#1123#');

    const everything = () => JSON.stringify([phone.store.getState(), [...phone.storage.values]]);
    await pass();
    expect(everything()).not.toMatch(/73914#|1123#/);
    phone.engine.fail(callId);
    expect(await phone.history()).toMatchObject([{ peerNumber: '8001' }]);
    expect(everything()).not.toMatch(/73914#|1123#/);
  });
});

describe('an emergency number', () => {
  test('goes to the dialler, without the prefix, offline and without the microphone', async () => {
    phone.device.setOnline(false);
    phone.permissions.set('microphone', 'denied');
    phone.device.region = 'GB';
    await pass();
    phone.dispatch(placeCall('9911'));
    phone.dispatch(placeCall('999'));
    await phone.dispatch(callEmergencyServices());
    expect(phone.device.dialled).toEqual(['911', '999', '112']);
    expect(phone.engine.dialled).toEqual([]);
  });

  test('goes to the phone system where there is no dialler, and the user is told', async () => {
    phone.device.hasDialler = false;
    phone.dispatch(placeCall('911'));
    await pass();
    expect(phone.engine.dialled).toMatchObject([{ number: '911', callerIdNumber: '+12025550104' }]);
    expect(phone.alert()).toBe('emergencyByPhoneSystem');

    phone.device.setOnline(false);
    await phone.dispatch(callEmergencyServices());
    expect(phone.alert()).toBe('emergencyUnreachable');
  });

  test('switches a paused line back on where there is no dialler', async () => {
    phone.stop();
    phone = await startPhone({ paused: true });
    phone.device.hasDialler = false;
    await phone.dispatch(callEmergencyServices());
    expect([phone.line(), phone.select(selectCurrentCall)?.peer.peerNumber]).toEqual(['connected', '911']);
  });
});

describe('an incoming call', () => {
  test('rings for 30 s and is then missed, under its reference', async () => {
    phone.engine.incoming({ number: '2025550123', name: 'WIRELESS CALLER' }, 'ref-1');
    await pass(29_999);
    expect([phone.sound(), phone.select(selectOnCall)]).toEqual(['ringtone', false]);
    await pass(1);
    expect([phone.sound(), phone.engine.calls.size]).toEqual([null, 0]);
    expect(await phone.history()).toMatchObject([
      {
        id: 'ref-1',
        peerNumber: CLIENT_NUMBER,
        peerName: 'Nora Quill',
        state: 'missed',
        reason: 'not_answered',
      },
    ]);
  });

  test('is not cut off by the ring timer once Answer is pressed', async () => {
    phone.engine.agrees = false;
    const callId = phone.engine.incoming();
    await pass(29_900);
    phone.dispatch(takeCall(callId));
    await pass(1000);
    phone.engine.active(callId);
    expect(phone.select(selectCurrentCall).state).toBe('active');
  });

  test.each([
    [3, 'declined', 'declined', 'declined'],
    [3, 'caller_hung_up', 'missed', 'caller_hung_up'],
    [29, 'caller_hung_up', 'missed', 'not_answered'],
    [29, 'answered_elsewhere', 'ended', 'answered_elsewhere'],
  ])('that ends after %i s as %s is logged as %s, %s', async (seconds, given, state, reason) => {
    const callId = phone.engine.incoming();
    await pass(seconds * 1000);
    phone.engine.end(callId, given);
    expect(await phone.history()).toMatchObject([{ state, reason, answeredAt: null, durationSec: 0 }]);
  });

  test('is missed without a sound or a notice under do-not-disturb, also just after a start', async () => {
    phone.device.setOnline(false);
    await phone.dispatch(enqueue({ kind: 'presence', state: 'dnd' }));
    phone.stop();
    await phone.engine.unregister();
    phone.engine.onLine(({ status }) => status === 'connected' && phone.engine.incoming());
    phone.device.setForeground(false);
    phone = await startPhone({ ports: phone.ports });

    expect(await phone.history()).toMatchObject([{ state: 'missed', reason: 'do_not_disturb' }]);
    expect(phone.audio.played.filter(Boolean)).toEqual([]);
    expect([phone.push.notices, phone.engine.calls.size]).toEqual([[], 0]);
  });

  test('with an outlandish name or reference is still logged', async () => {
    phone.engine.end(
      phone.engine.incoming({ number: '299', name: `"A" <b>\r\n${'😀'.repeat(99)}` }, '../x y'),
    );
    const [{ peerName }] = await phone.history();
    expect(peerName).toBe(`"A" <b> ${'😀'.repeat(56)}`);
  });
});

describe('hold', () => {
  let callId;
  const state = () => phone.select(selectCurrentCall).state;
  beforeEach(() => phone.dispatch(takeCall((callId = phone.engine.incoming()))));

  test('that is refused leaves the call active, tells the user, and can be tried again', () => {
    phone.engine.agrees = false;
    phone.dispatch(happened({ type: 'holdAsked', callId }));
    phone.engine.emit({ type: 'holdRefused', callId });
    expect([state(), phone.alert()]).toEqual(['active', 'holdRefused']);
    phone.engine.agrees = true;
    phone.dispatch(happened({ type: 'holdAsked', callId }));
    expect(state()).toBe('held');
  });

  test('follows an interruption, but its end does not undo a hold by the user', () => {
    phone.audio.interrupt(true);
    expect(state()).toBe('held');
    phone.audio.interrupt(false);
    expect(state()).toBe('active');
    phone.dispatch(happened({ type: 'holdAsked', callId }));
    phone.audio.interrupt(true);
    phone.audio.interrupt(false);
    expect(state()).toBe('held');
  });
});
