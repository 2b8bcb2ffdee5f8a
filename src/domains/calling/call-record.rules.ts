import type { CallQuality, CallRecord, EndReason } from '@/contracts/calls';
import { SECOND_MS, TIMING } from '@/contracts/limits';

import { secondsBetween } from '../history/history.rules';
import type { Call, FinishedCall } from './calling.types';

interface Ending {
  type: 'ended' | 'failed';
  reason: EndReason;
}
type Verdict = Pick<FinishedCall, 'state' | 'reason'>;

/** The phone system's ring timer starts a little before ours. */
const RANG_OUT_MS = TIMING.ringMs - 2 * SECOND_MS;
/** How the other side may put it when it only stopped waiting. */
const GAVE_UP: EndReason[] = ['caller_hung_up', 'busy', 'unavailable'];

function judgeUnanswered({ type, reason }: Ending): Verdict {
  if (type === 'failed' || reason === 'answered_elsewhere') return { state: type, reason };
  if (reason === 'declined' || reason === 'hung_up') return { state: 'declined', reason: 'declined' };
  return { state: 'missed', reason: reason === 'peer_hung_up' ? 'caller_hung_up' : reason };
}

function judge(call: Call, ending: Ending, at: number): Verdict {
  // Asterisk takes the caller away even when a transfer fails, and has them ring back.
  if (call.transferFault && ending.reason === 'transferred')
    return { state: 'ended', reason: call.transferFault };
  if (call.answeredAt !== null) return { state: ending.type, reason: ending.reason };
  const rangOut = at - call.startedAt >= RANG_OUT_MS && GAVE_UP.includes(ending.reason);
  const reason = rangOut ? 'not_answered' : ending.reason;
  return call.direction === 'in' ? judgeUnanswered({ ...ending, reason }) : { state: ending.type, reason };
}

export function finish(call: Call, ending: Ending, at: number): FinishedCall {
  // The clock may have been set back during the call.
  return { ...call, ...judge(call, ending, at), endedAt: Math.max(at, call.answeredAt ?? call.startedAt) };
}

function eachMeasure(value: (measure: keyof CallQuality) => number): CallQuality {
  return {
    lossPercent: value('lossPercent'),
    jitterMs: value('jitterMs'),
    roundTripMs: value('roundTripMs'),
  };
}

export function addReading(quality: Call['quality'], latest: CallQuality): Call['quality'] {
  const { mean, readings } = quality ?? { mean: latest, readings: 0 };
  return {
    latest,
    readings: readings + 1,
    mean: eachMeasure((measure) => (mean[measure] * readings + latest[measure]) / (readings + 1)),
  };
}

export function recordOf(call: FinishedCall, ownerId: string): CallRecord {
  const { direction, state, startedAt, answeredAt, endedAt, reason, quality } = call;
  return {
    id: call.recordId,
    ownerId,
    direction,
    ...(call.dialled ?? call.peer),
    state,
    startedAt,
    answeredAt,
    endedAt,
    durationSec: secondsBetween(answeredAt ?? endedAt, endedAt),
    reason,
    quality: quality && eachMeasure((measure) => Math.round(quality.mean[measure] * 10) / 10),
  };
}
