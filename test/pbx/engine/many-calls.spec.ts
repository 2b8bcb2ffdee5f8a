import { heapMegabytes } from '../../support/browser/heap';
import { expect, test } from './fixtures';

const CALLS = 200;

/** Runs in the page. The phone calls its own extension, so each round is one call out and one in. */
async function callOurselves({ number, rounds }) {
  const { engine } = globalThis;
  const next = (matches) =>
    new Promise((resolve) => {
      const stop = engine.onCall((event) => matches(event) && resolve(stop() ?? event));
    });

  for (let round = 0; round < rounds; round++) {
    const placed = crypto.randomUUID();
    engine.dial({ callId: placed, number, callerIdNumber: null });
    const { callId: taken } = await next(({ type }) => type === 'incoming');
    if (round % 5 > 0) {
      engine.answer(taken);
      await next(({ type, callId }) => type === 'active' && callId === placed);
    }
    engine.hangup(round % 2 ? placed : taken);
    await next(({ reason }) => reason);
  }
}

test(`${CALLS} calls in a row leave nothing behind`, async ({ newExtension }) => {
  const phone = await newExtension();
  const { page, number, census, seen } = phone;
  const before = await heapMegabytes(phone);

  await page.evaluate(callOurselves, { number, rounds: CALLS / 2 });
  // SIP keeps each transaction for 32 s (RFC 6026 §7). Then the line's own remain: registration, voicemail, keep-alive.
  await expect
    .poll(census, { timeout: 60_000 })
    .toEqual({ connections: 0, microphones: 0, players: 0, timers: 3 });
  expect(seen({ type: 'ended' }).length + seen({ reason: 'busy' }).length).toBe(CALLS);
  expect((await heapMegabytes(phone)) - before).toBeLessThan(5);
});
