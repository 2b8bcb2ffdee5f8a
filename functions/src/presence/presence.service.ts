import { MINUTE_MS, SECOND_MS, TIMING } from '@/contracts/limits';
import { paths } from '@/contracts/paths';
import type { ShownPresence } from '@/contracts/presence';

import type { ServerContext } from '../core/context';
import { readDocument, synced } from '../core/documents';
import { queries } from '../core/queries';
import { presenceAt, type StoredPresence } from './presence.rules';

export const SWEEP_INTERVAL_MS = MINUTE_MS;
/** A timer may fire a little early, when the heartbeat would still count. */
const TIMER_SLACK_MS = SECOND_MS;

/** Works out what colleagues see from what is stored now, so triggers may repeat and come in any order. */
export function showPresence(context: ServerContext, tenantId: string, uid: string): Promise<void> {
  const shownPath = `${paths.shownPresence(tenantId)}/${uid}`;
  return context.db.runTransaction(async (transaction) => {
    const [own, shown] = await Promise.all([
      readDocument<StoredPresence>(context, paths.ownPresence(uid), transaction),
      readDocument<ShownPresence>(context, shownPath, transaction),
    ]);
    const updatedAt = context.now();
    const next: ShownPresence = { id: uid, state: presenceAt(own, updatedAt), updatedAt };
    if (next.state !== (shown?.state ?? 'offline')) transaction.set(context.db.doc(shownPath), synced(next));
  });
}

/**
 * Sets offline those whose heartbeat has run out. It also waits for each beat that runs out before the
 * next sweep, or a sweep once a minute would be up to a minute late. Its cursor makes up for missed sweeps.
 */
export async function sweepPresence(context: ServerContext): Promise<void> {
  const { db } = context;
  const cursor = await readDocument<{ sweptUntil: number }>(context, paths.presenceSweep);
  const sweptUntil = context.now() + SWEEP_INTERVAL_MS - TIMING.offlineAfterMs;
  const due = await queries.heartbeatsBetween(db, cursor?.sweptUntil ?? 0, sweptUntil).get();

  await Promise.all(
    due.docs.map(async (snapshot) => {
      const { tenantId, heartbeatAt } = snapshot.data() as Required<StoredPresence>;
      const endsAt = heartbeatAt.toMillis() + TIMING.offlineAfterMs;
      await context.sleep(Math.max(0, endsAt + TIMER_SLACK_MS - context.now()));
      await showPresence(context, tenantId, snapshot.id);
    }),
  );
  await db.doc(paths.presenceSweep).set({ sweptUntil });
}
