import type { EndReason } from '@/contracts/calls';
import { SECOND_MS } from '@/contracts/limits';
import type { AudioReading, CallEngine } from '@/src/ports/call-engine.port';

import { judgeEcho, type CheckResult } from './line-test.rules';

const ANSWER_WITHIN_MS = 10 * SECOND_MS;
const LISTEN_AT_LEAST_MS = 3 * SECOND_MS;
const LISTEN_AT_MOST_MS = 10 * SECOND_MS;
const POLL_MS = 200;

/** Looks again and again until the condition holds or the time is up. */
export async function pollUntil(
  condition: () => boolean | Promise<boolean>,
  withinMs: number,
): Promise<void> {
  const deadline = Date.now() + withinMs;
  while (!(await condition()) && Date.now() < deadline) {
    await new Promise((resolve) => setTimeout(resolve, POLL_MS));
  }
}

/** Calls the echo service outside the user's calls and history, and measures the sound both ways. */
export async function measureEcho(
  engine: CallEngine,
  { callId, number }: { callId: string; number: string },
  mustYield: () => boolean,
): Promise<CheckResult> {
  const dialledAt = Date.now();
  const call: { answeredAt?: number; reason?: EndReason; reading: AudioReading | null } = { reading: null };
  const stopListening = engine.onCall((event) => {
    if (event.callId !== callId) return;
    if (event.type === 'active') call.answeredAt ??= Date.now();
    if (event.type === 'ended' || event.type === 'failed') call.reason = event.reason;
  });
  const isOver = (): boolean => call.reason !== undefined || mustYield();

  try {
    engine.dial({ callId, number, callerIdNumber: null });
    await pollUntil(() => call.answeredAt !== undefined || isOver(), ANSWER_WITHIN_MS);
    await pollUntil(async () => {
      if (call.answeredAt === undefined || isOver()) return true;
      call.reading = (await engine.readAudio(callId)) ?? call.reading;
      return judgeEcho(call.reading) === 'echoHeard' && Date.now() - call.answeredAt >= LISTEN_AT_LEAST_MS;
    }, LISTEN_AT_MOST_MS);
  } finally {
    stopListening();
    engine.hangup(callId);
  }

  const { answeredAt, reason, reading } = call;
  if (mustYield()) return { finding: 'echoDuringCall' };
  if (reason === 'no_microphone') return { finding: 'microphoneSilent', figures: { reason } };
  if (answeredAt === undefined) return { finding: 'echoNotAnswered', figures: { reason } };
  return { finding: judgeEcho(reading), figures: { ms: answeredAt - dialledAt, ...reading, reason } };
}
