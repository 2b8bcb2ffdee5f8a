import { selectCurrentCall, selectLiveCalls } from '@/src/domains/calling/calling.selectors';
import { hangUp, placeCall, takeCall } from '@/src/domains/calling/calling.service';
import { happened } from '@/src/domains/calling/calling.slice';
import { askFirst, completeTransfer, takeBack, transferNow } from '@/src/domains/calling/transfer.service';

import { CLIENT_NUMBER, startPhone } from '../../support/calling-phone';

let phone;
let first;
const atEngine = (callId) => phone.engine.calls.get(callId);
const current = () => phone.select(selectCurrentCall);

beforeEach(async () => {
  jest.useFakeTimers();
  phone = await startPhone();
  first = phone.engine.incoming({ number: CLIENT_NUMBER }, 'ref-1');
  phone.dispatch(takeCall(first));
});
afterEach(() => phone.stop());

describe('a second call', () => {
  test('beeps, and rings normally once the first has hung up', () => {
    phone.engine.incoming();
    expect(phone.sound()).toBe('waiting');
    phone.engine.end(first);
    expect([phone.sound(), phone.audio.inCall]).toEqual(['ringtone', false]);
  });

  test('holds the first when answered, and each keeps its own mute through a swap', () => {
    phone.dispatch(happened({ type: 'muted', callId: first, muted: true }));
    const second = phone.engine.incoming();
    phone.dispatch(takeCall(second));
    expect([atEngine(first), atEngine(second)]).toMatchObject([
      { held: true },
      { held: false, muted: false },
    ]);
    phone.dispatch(takeCall(first));
    expect([atEngine(first), atEngine(second)]).toMatchObject([{ held: false, muted: true }, { held: true }]);
    phone.dispatch(hangUp(first));
    expect(current()).toMatchObject({ id: second, state: 'held' });
    phone.dispatch(takeCall(second));
    expect(atEngine(second)).toMatchObject({ held: false, muted: false });
  });

  test('is not overheard by the first when the hold is refused', () => {
    phone.engine.agrees = false;
    phone.engine.active(phone.dispatch(placeCall('201')));
    phone.engine.emit({ type: 'holdRefused', callId: first });
    expect(atEngine(first)).toMatchObject({ held: false, muted: true });
  });

  test('that is still being placed is cancelled by answering another', () => {
    phone.dispatch(placeCall('201'));
    const third = phone.engine.incoming();
    phone.dispatch(takeCall(third));
    expect([...phone.engine.calls.keys()]).toEqual([first, third]);
  });

  test('has room, and a third; a fourth is missed as busy', async () => {
    ['201', '202', '203'].forEach((number) => phone.engine.incoming({ number }));
    expect(phone.engine.calls.size).toBe(3);
    expect(await phone.history()).toMatchObject([{ peerNumber: '203', state: 'missed', reason: 'busy' }]);
    expect([phone.dispatch(placeCall('205')), phone.alert()]).toEqual([null, 'tooManyCalls']);
  });
});

describe('a transfer', () => {
  test('goes to any number, but not to nonsense', async () => {
    phone.dispatch(transferNow(first, '555 0123'));
    expect(phone.alert()).toBe('notANumber');
    phone.dispatch(transferNow(first, '(202) 555-0188'));
    expect(phone.engine.transfers).toEqual([{ callId: first, target: { number: '+12025550188' } }]);
    expect(await phone.history()).toMatchObject([{ reason: 'transferred' }]);
  });

  test.each([
    ['busy', 'transferBusy'],
    ['unknown_number', 'transferUnknown'],
    ['forbidden', 'transferRefused'],
  ])('that fails as %s brings the caller back and says why', (reason, alert) => {
    phone.dispatch(happened({ type: 'holdAsked', callId: first }));
    phone.engine.agrees = false;
    phone.dispatch(transferNow(first, '201'));
    phone.engine.agrees = true;
    phone.engine.emit({ type: 'transferFailed', callId: first, reason });
    expect(current()).toMatchObject({ id: first, state: 'active', transferring: false });
    expect(phone.alert()).toBe(alert);
  });

  test('that fails late does not take the user away from the next caller', () => {
    phone.engine.agrees = false;
    phone.dispatch(transferNow(first, '201'));
    phone.engine.agrees = true;
    const next = phone.engine.incoming();
    phone.dispatch(takeCall(next));
    phone.engine.emit({ type: 'transferFailed', callId: first, reason: 'busy' });
    expect([current().id, phone.alert()]).toEqual([next, 'transferBusy']);
    expect(atEngine(first)).toMatchObject({ held: true, muted: true });
  });

  test('whose caller rings back with the old reference gives a second entry', async () => {
    phone.engine.agrees = false;
    phone.dispatch(transferNow(first, '201'));
    phone.engine.emit({ type: 'transferFailed', callId: first, reason: 'busy' });
    phone.engine.end(first, 'transferred');
    expect(await phone.history()).toMatchObject([{ state: 'ended', reason: 'busy' }]);
    phone.engine.end(phone.engine.incoming({ number: CLIENT_NUMBER }, 'ref-1'));
    expect(await phone.history()).toHaveLength(2);
  });

  test('can be completed after asking first', async () => {
    const consult = phone.dispatch(askFirst(first, '201'));
    phone.engine.active(consult);
    expect(atEngine(first).held).toBe(true);
    phone.dispatch(completeTransfer(consult));
    expect(phone.engine.transfers).toEqual([{ callId: first, target: { callId: consult } }]);
    expect(await phone.history()).toMatchObject([{ reason: 'transferred' }, { reason: 'transferred' }]);
  });

  test.each([
    ['is taken back', (consult) => (phone.engine.active(consult), phone.dispatch(takeBack(consult)))],
    [
      'is refused after asking first',
      (consult) => {
        phone.engine.active(consult);
        phone.engine.emit({ type: 'transferFailed', callId: first, reason: 'forbidden' });
        phone.engine.end(consult);
      },
    ],
    ['finds the colleague busy', (consult) => phone.engine.fail(consult, 'busy')],
  ])('that %s resumes the caller', (_name, happen) => {
    happen(phone.dispatch(askFirst(first, '201')));
    expect(phone.select(selectLiveCalls)).toMatchObject([{ id: first, state: 'active' }]);
    expect(atEngine(first).muted).toBe(false);
  });
});
