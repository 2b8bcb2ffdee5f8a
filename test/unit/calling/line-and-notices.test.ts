import { SECRET_KEYS } from '@/src/domains/account/account-keys';
import { sessionSettled } from '@/src/domains/account/account.slice';
import { changeSession } from '@/src/domains/account/session.service';
import { signOut } from '@/src/domains/account/sign-out.service';
import { selectOnCall } from '@/src/domains/calling/calling.selectors';
import { hangUp, placeCall, takeCall } from '@/src/domains/calling/calling.service';

import { CLIENT_NUMBER, pass, startPhone } from '../../support/calling-phone';
import { sampleSession } from '../../support/sample-session';

let phone;
beforeEach(async () => {
  jest.useFakeTimers();
  phone = await startPhone();
});
afterEach(() => phone.stop());

const change = (changes) => phone.dispatch(changeSession(changes)).then(() => pass());

describe('the line', () => {
  test('registers from the session, and follows a transfer only to a colleague', () => {
    const { registration } = phone.engine;
    expect(registration).toMatchObject({ extension: '204', username: '204', deviceId: 'device-1' });
    expect(['201', '299', CLIENT_NUMBER].map(registration.mayFollowTransfer)).toEqual([true, false, false]);
    expect([phone.line(), phone.push.awakeFor]).toEqual(['connected', 'line']);
  });

  test('takes up new settings and a new login, and is refused while there is none', async () => {
    await change({ line: { ...sampleSession.line, socketUrl: 'wss://new.example.com/ws' } });
    expect(phone.engine.registration.socketUrl).toBe('wss://new.example.com/ws');

    phone.secrets.values.delete(SECRET_KEYS.sipLogin);
    phone.dispatch(sessionSettled(sampleSession));
    await pass();
    expect(phone.line()).toBe('refused');

    const password = phone.device.newId();
    phone.secrets.values.set(SECRET_KEYS.sipLogin, JSON.stringify({ username: '204', password }));
    phone.dispatch(sessionSettled(sampleSession));
    await pass();
    expect([phone.line(), phone.engine.registration.password]).toEqual(['connected', password]);
  });

  test('tells the engine when the same password was entered again', async () => {
    const { loginVersion } = phone.engine.registration;
    phone.dispatch(sessionSettled(sampleSession));
    await pass();
    expect(phone.engine.registration.loginVersion).toBeGreaterThan(loginVersion);
  });

  test('keeps a call when new settings come while the secret store cannot be read', async () => {
    phone.dispatch(takeCall(phone.engine.incoming()));
    phone.secrets.get = () => Promise.reject(new Error('The keystore is busy.'));
    await change({ line: { ...sampleSession.line, iceServers: [{ urls: ['stun:pbx.example.com'] }] } });
    expect([phone.line(), phone.engine.calls.size]).toEqual(['connected', 1]);
  });

  test('that is refused off screen says so in a notice, since it will not ring again by itself', () => {
    const kinds = () => phone.push.notices.map(({ notice }) => notice.kind);
    phone.device.setForeground(false);
    phone.engine.setStatus('refused');
    expect([kinds(), phone.push.awakeFor]).toEqual([['line_refused'], null]);
    phone.device.setForeground(true);
    expect(kinds()).toEqual([]);
  });

  test('declines nobody for the user when a pause takes effect', async () => {
    const callId = phone.dispatch(placeCall('201'));
    await change({ paused: true });
    const waiting = phone.engine.incoming();
    phone.dispatch(hangUp(callId));
    phone.engine.end(waiting, 'caller_hung_up');
    expect(await phone.history()).toContainEqual(expect.objectContaining({ state: 'missed' }));
    expect(phone.line()).toBe('off');
  });

  test('is off while paused, once the call in progress has ended', async () => {
    const callId = phone.dispatch(placeCall('201'));
    await change({ paused: true });
    expect([phone.line(), phone.push.awakeFor]).toEqual(['connected', 'call']);
    phone.dispatch(hangUp(callId));
    await pass();
    expect([phone.line(), phone.engine.registration]).toEqual(['off', null]);
    await pass(3000);
    expect(phone.push.awakeFor).toBeNull();
    expect([phone.dispatch(placeCall('201')), phone.alert()]).toEqual([null, 'callLinePaused']);
    await change({ paused: false });
    expect(phone.line()).toBe('connected');
  });

  test.each(['end', 'fail'])('that goes off with a call stays awake for its last tone (%s)', async (how) => {
    const callId = phone.dispatch(placeCall('201'));
    await change({ paused: true });
    phone.device.setForeground(false);
    phone.engine[how](callId);
    await pass(2000);
    expect(phone.push.awakeFor).not.toBeNull();
    await pass(1000);
    expect(phone.push.awakeFor).toBeNull();
  });

  test('that is resumed during that tone stays awake', async () => {
    const callId = phone.dispatch(placeCall('201'));
    await change({ paused: true });
    phone.engine.end(callId);
    await change({ paused: false });
    await pass(60_000);
    expect(phone.push.awakeFor).toBe('line');
  });

  test('is checked on each change of network and each return, and is never "connected" offline', () => {
    const before = phone.engine.connectionChecks;
    phone.device.setOnline(true);
    phone.device.setForeground(false);
    phone.device.setForeground(true);
    phone.device.setOnline(false);
    expect([phone.engine.connectionChecks - before, phone.line()]).toEqual([3, 'retrying']);
  });

  test('leaves nothing ringing or awake after sign-out', async () => {
    phone.dispatch(takeCall(phone.engine.incoming()));
    phone.engine.incoming();
    await phone.dispatch(signOut());
    expect([phone.engine.calls.size, phone.sound(), phone.audio.inCall]).toEqual([0, null, false]);
    expect([phone.push.awakeFor, phone.device.overLockScreen, phone.alert()]).toEqual([
      null,
      false,
      undefined,
    ]);
  });
});

describe('the notice of an incoming call', () => {
  const shown = () =>
    phone.push.notices.map(({ notice }) => notice).filter(({ kind }) => kind === 'incoming_call');

  test.each([
    ['answer', true],
    ['decline', false],
  ])('shows off screen only, and can %s', (action, onCall) => {
    phone.engine.incoming({ number: '201' });
    expect(shown()).toEqual([]);
    phone.device.setForeground(false);
    expect(shown()).toMatchObject([{ caller: 'Ada Whitlock' }]);
    expect(phone.device.overLockScreen).toBe(true);
    phone.push.respond({ notice: shown()[0], action });
    expect([phone.select(selectOnCall), phone.engine.calls.size, shown()]).toEqual([
      onCall,
      Number(onCall),
      [],
    ]);
  });

  test.each([
    ['that call', 'ref-1', 5000, true],
    ['no other call', 'ref-2', 5000, false],
    ['nothing after a whole ring', 'ref-1', 31_000, false],
  ])('answered before the app is ready answers %s', async (_name, reference, delay, onCall) => {
    phone.device.setForeground(false);
    phone.engine.incoming({}, 'ref-1');
    const [notice] = shown();
    phone.stop();
    await phone.engine.unregister();
    phone.push.respond({ notice, action: 'answer' });

    phone = await startPhone({ ports: phone.ports });
    await pass(delay);
    phone.engine.incoming({}, reference);
    expect(phone.select(selectOnCall)).toBe(onCall);
  });
});
