import type { Timestamp } from 'firebase-admin/firestore';

import { TIMING } from '@/contracts/limits';
import type { OwnPresence, Presence } from '@/contracts/presence';

export type StoredPresence = OwnPresence<Timestamp>;

/** What colleagues should see at a time, if the document stays as it is. */
export function presenceAt(own: StoredPresence | null, time: number): Presence {
  const isFresh = (stamp?: Timestamp): boolean => !!stamp && time < stamp.toMillis() + TIMING.offlineAfterMs;
  if (!own || !isFresh(own.heartbeatAt)) return 'offline';
  return Object.values(own.onCall ?? {}).some(isFresh) ? 'on_call' : (own.state ?? 'available');
}

/**
 * True when a write cannot have changed what is shown, so that it costs no read. The old document must
 * hold for one more beat: any nearer to its end, and the sweep may be setting it offline right now.
 */
export function isPlainHeartbeat(
  before: StoredPresence | null,
  after: StoredPresence | null,
  now: number,
): boolean {
  if (!before?.heartbeatAt) return false;
  const shown = presenceAt(before, before.heartbeatAt.toMillis());
  return shown === presenceAt(before, now + TIMING.heartbeatMs) && shown === presenceAt(after, now);
}
