import { randomUUID } from 'node:crypto';

import { createFakeCallEngine } from '@/test/fakes/fake-call-engine';
import { CALL_ENGINE_CONTRACT } from '@/test/support/engine/call-engine-contract';
import { createInbox, waitingBy } from '@/test/support/engine/inbox';

test.each(CALL_ENGINE_CONTRACT)('the fake engine: %s', async (_name, run) => {
  const engine = createFakeCallEngine();
  const events = createInbox(waitingBy(async () => undefined, 1, 1));
  engine.register({ extension: '201' });
  engine.onCall(events.add);
  engine.onLine(events.add);

  let callId;
  const call = (number) => {
    engine.dial({ callId: (callId = randomUUID()), number, callerIdNumber: null });
    return callId;
  };
  await run({
    phone: { ...engine, ...events, call },
    farEnd: {
      number: '202',
      ring: () => engine.ringing(callId),
      answer: () => engine.active(callId),
      call: () => (callId = engine.incoming({ number: '202' })),
      decline: () => engine.fail(callId, 'busy'),
      giveUp: () => engine.end(callId, 'caller_hung_up'),
      hangUp: () => engine.end(callId),
    },
    microphoneBecomes: (open) => expect(engine.isMicrophoneOpen()).toBe(open),
  });
});
