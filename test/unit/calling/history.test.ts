import { tellsMore } from '@/contracts/calls';
import { placeCall } from '@/src/domains/calling/calling.service';
import { canCallBack, formatDuration, gradeOf } from '@/src/domains/history/history.rules';
import { selectUnseenMissedCount } from '@/src/domains/history/history.selectors';
import { deleteCall, markMissedCallsSeen } from '@/src/domains/history/history.service';
import { enqueue } from '@/src/domains/outbox/outbox.service';

import { pass, startPhone } from '../../support/calling-phone';
import { aCall } from '../../support/sample-calls';

let phone;
beforeEach(async () => {
  jest.useFakeTimers();
  phone = await startPhone();
});
afterEach(() => phone.stop());

async function restart(meanwhile = () => {}) {
  await pass(5000);
  phone.stop();
  await phone.engine.unregister();
  meanwhile();
  phone = await startPhone({ ports: phone.ports });
}

const notices = () => phone.push.notices.map(({ notice }) => notice);

test('a missed call is counted and announced until it is seen, unless its notices are off', async () => {
  phone.engine.end(phone.engine.incoming({ number: null }), 'caller_hung_up');
  await pass(1000);
  expect(phone.select(selectUnseenMissedCount)).toBe(1);
  expect(notices()).toMatchObject([{ kind: 'missed_call', caller: null, reason: 'caller_hung_up' }]);

  phone.dispatch(markMissedCallsSeen());
  await phone.dispatch(enqueue({ kind: 'settings', changes: { notifyMissedCalls: false } }));
  expect([phone.select(selectUnseenMissedCount), notices()]).toEqual([0, []]);

  phone.engine.fail(phone.engine.incoming());
  await pass();
  expect([phone.select(selectUnseenMissedCount), notices()]).toEqual([1, []]);
});

test('a call that came while the phone was unreachable is there once, and stays deleted', async () => {
  const call = aCall('past', { reason: 'phone_unreachable' });
  await restart(() =>
    phone.server.put('notices', [{ id: 'n1', kind: 'missed_call', createdAt: Date.now(), call }]),
  );
  expect(await phone.history()).toEqual([call]);
  expect(notices()).toMatchObject([{ caller: 'Nora Quill', reason: 'phone_unreachable' }]);

  await restart();
  expect(await phone.history()).toEqual([call]);
  await phone.dispatch(deleteCall(call));
  await restart();
  expect([await phone.history(), notices()]).toEqual([[], []]);
});

test('a call cut short by the death of the app is logged at the next start', async () => {
  const callId = phone.dispatch(placeCall('201'));
  phone.engine.active(callId);
  await pass(40_000);
  phone.engine.emit({ type: 'quality', callId, quality: { lossPercent: 0, jitterMs: 1, roundTripMs: 1 } });
  await restart();
  await restart();
  expect(await phone.history()).toMatchObject([{ id: callId, state: 'failed', durationSec: 40 }]);
});

test('the user is told when full storage keeps a call out of history', async () => {
  phone.storage.capacity = 0;
  phone.engine.end(phone.dispatch(placeCall('201')));
  await pass();
  expect(phone.alert()).toBe('historyNotStored');
});

test('of two reports of one call, the one that knows more wins in either order', () => {
  const rising = [
    { reason: 'phone_unreachable' },
    { reason: 'not_answered' },
    { reason: 'declined' },
    { reason: 'answered_elsewhere' },
    { reason: 'hung_up', answeredAt: 1500 },
  ].map((report) => aCall('same', report));
  rising.forEach((report, rank) => {
    expect(rising.map((known) => tellsMore(report, known))).toEqual(rising.map((_, other) => rank > other));
  });
});

test('a caller who shows a service code or no number cannot be called back', () => {
  const from = (peerNumber) => canCallBack({ direction: 'in', peerNumber });
  expect(['201', '+12025550123', '', '*72900555', '201,,1'].map(from)).toEqual([
    true,
    true,
    false,
    false,
    false,
  ]);
});

test('quality is as good as its worst measure', () => {
  const fine = { lossPercent: 0, jitterMs: 5, roundTripMs: 40 };
  const grades = [{}, { lossPercent: 3 }, { jitterMs: 45 }, { roundTripMs: 900 }].map((one) =>
    gradeOf({ ...fine, ...one }),
  );
  expect(grades).toEqual(['good', 'fair', 'fair', 'poor']);
});

test('lengths read as a clock does', () => {
  expect([0, 7, 754, 3723].map(formatDuration)).toEqual(['0:00', '0:07', '12:34', '1:02:03']);
});
