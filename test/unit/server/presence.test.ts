import fc from 'fast-check';

import { isPlainHeartbeat, presenceAt } from '@/functions/src/presence/presence.rules';

const at = (seconds) => ({ toMillis: () => seconds * 1000 });
const beat = (seconds, more = {}) => ({ tenantId: 't', heartbeatAt: at(seconds), ...more });

test.each([
  [null, 0, 'offline'],
  [{ tenantId: 't', state: 'dnd' }, 0, 'offline'],
  [beat(0), 89.999, 'available'],
  [beat(0, { state: 'dnd' }), 90, 'offline'],
  [beat(60, { state: 'away', onCall: { killed: at(0) } }), 89, 'on_call'],
  [beat(60, { state: 'away', onCall: { killed: at(0) } }), 90, 'away'],
  [beat(60, { onCall: { killed: at(0), talking: at(60) } }), 100, 'on_call'],
])('presence follows the beats and the call marks (%#)', (own, seconds, state) => {
  expect(presenceAt(own, seconds * 1000)).toBe(state);
});

test('a punctual heartbeat costs no read, also in a call; a late one is looked at', () => {
  const inCall = (seconds) => beat(seconds, { onCall: { phone: at(seconds) } });
  expect(isPlainHeartbeat(beat(0), beat(30), 32_000)).toBe(true);
  expect(isPlainHeartbeat(inCall(0), inCall(30), 32_000)).toBe(true);
  expect(isPlainHeartbeat(beat(0), beat(89), 89_500)).toBe(false);
});

test('skipping plain heartbeats never leaves colleagues with the wrong state', () => {
  const write = fc.record({
    after: fc.constantFrom(0, 1, 29, 30, 45, 61, 89, 120),
    device: fc.constantFrom('phone', 'tablet'),
    change: fc.constantFrom('beat', 'beat', 'talk', 'busy', 'available'),
  });
  fc.assert(
    fc.property(fc.array(write, { maxLength: 30, size: 'max' }), (writes) => {
      let [time, own, shown] = [0, null, 'offline'];
      for (const { after, device, change } of writes) {
        time += after;
        const [before, now] = [own, time * 1000];
        if (presenceAt(before, now) === 'offline') shown = 'offline';
        const onCall = { ...own?.onCall, [device]: change === 'talk' ? at(time) : undefined };
        own = { ...own, ...(['beat', 'talk'].includes(change) ? beat(time, { onCall }) : { state: change }) };
        if (!isPlainHeartbeat(before, own, now)) shown = presenceAt(own, now);
        expect(shown).toBe(presenceAt(own, now));
      }
    }),
    { seed: 3, numRuns: 500 },
  );
});
