import * as z from 'zod/mini';

import { idField, nameField, textField, timeField } from './fields';
import { LIMITS } from './limits';

/** Added by our dialplan. Its value is the history entry's id, so every device and the hook log one entry. */
export const CALL_REFERENCE_HEADER = 'X-Longcord-Call';

export const endReasonField = z.enum([
  'hung_up',
  'peer_hung_up',
  'transferred',
  // An incoming call that was not taken here
  'declined',
  'answered_elsewhere',
  'not_answered',
  'caller_hung_up',
  'do_not_disturb',
  'phone_unreachable',
  // An outgoing call that did not connect
  'cancelled',
  'busy',
  'unknown_number',
  'unavailable',
  'forbidden',
  'service_down',
  // Faults
  'line_down',
  'network_lost',
  'not_acknowledged',
  'no_microphone',
  'media_failed',
  'insecure_media',
]);
export type EndReason = z.infer<typeof endReasonField>;

const callQualitySchema = z.object({
  lossPercent: z.number(),
  jitterMs: z.number(),
  roundTripMs: z.number(),
});
export type CallQuality = z.infer<typeof callQualitySchema>;

export const callRecordSchema = z.object({
  id: idField,
  ownerId: idField,
  direction: z.enum(['in', 'out']),
  /** E.164, an extension or a code; empty when the caller withheld it. Never holds keys sent after the answer. */
  peerNumber: textField(LIMITS.dialledLength, 0),
  peerName: z.nullable(nameField),
  state: z.enum(['ringing', 'connecting', 'active', 'held', 'ended', 'missed', 'declined', 'failed']),
  startedAt: timeField,
  answeredAt: z.nullable(timeField),
  endedAt: z.nullable(timeField),
  durationSec: z.int().check(z.nonnegative()),
  reason: z.nullable(endReasonField),
  quality: z.nullable(callQualitySchema),
});
export type CallRecord = z.infer<typeof callRecordSchema>;

function rankOf({ answeredAt, durationSec, reason }: CallRecord): number {
  if (answeredAt !== null) return 4 + durationSec;
  if (reason === 'answered_elsewhere') return 3;
  if (reason === 'declined') return 2;
  return reason === 'phone_unreachable' ? 0 : 1;
}

/** Several devices and the hook report one call, in any order. The one that knows most about it is kept. */
export function tellsMore(report: CallRecord, known: CallRecord | undefined): boolean {
  return !known || rankOf(report) > rankOf(known);
}
