import { CALL_ENGINE_CONTRACT } from '../../support/engine/call-engine-contract';
import { expect, test } from './fixtures';

test('the shipped engine keeps the CallEngine contract', async ({ newExtension }) => {
  const [phone, other] = await Promise.all([newExtension(), newExtension()]);
  let callId;
  const end = () => other.hangup(callId);
  const farEnd = {
    number: other.number,
    ring: async () => ({ callId } = await other.next({ type: 'incoming' })),
    answer: () => other.answer(callId),
    call: async () => (callId = await other.call(phone.number)),
    decline: end,
    giveUp: end,
    hangUp: () => other.next({ callId, type: 'active' }).then(end),
  };
  const microphoneBecomes = (open) => expect.poll(phone.census).toMatchObject({ microphones: open ? 1 : 0 });

  for (const [name, run] of CALL_ENGINE_CONTRACT) {
    await test.step(name, () => run({ phone, farEnd, microphoneBecomes }));
  }
});
