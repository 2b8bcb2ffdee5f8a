import type { Identity } from '@/contracts/account';
import { MINUTE_MS, SECOND_MS, TIMING } from '@/contracts/limits';
import { paths } from '@/contracts/paths';
import type { ShownPresence } from '@/contracts/presence';

import type { ServerContext } from '../core/context';
import { chunksOf, readDocument, readDocuments, synced } from '../core/documents';
import { queries } from '../core/queries';
import { presenceAt, type StoredPresence } from './presence.rules';

export const SWEEP_INTERVAL_MS = MINUTE_MS;
/** A timer may fire a little early, when the heartbeat would still count. */
const TIMER_SLACK_MS = SECOND_MS;

type Whose = Pick<Identity, 'tenantId' | 'uid'>;

const shownPathOf = ({ tenantId, uid }: Whose): string => `${paths.shownPresence(tenantId)}/${uid}`;

/** Works out what colleagues see from what is stored now, so triggers may repeat and come in any order. */
function showAll(context: ServerContext, people: Whose[]): Promise<void> {
  const ownPaths = people.map(({ uid }) => paths.ownPresence(uid));
  return context.db.runTransaction(async (transaction) => {
    const [own, shown] = await Promise.all([
      readDocuments<StoredPresence>(context, ownPaths, transaction),
      readDocuments<ShownPresence>(context, people.map(shownPathOf), transaction),
    ]);
    const updatedAt = context.now();
    people.forEach((person, at) => {
      const next: ShownPresence = {
        id: person.uid,
        state: presenceAt(own[at] ?? null, updatedAt),
        updatedAt,
      };
      if (next.state !== (shown[at]?.state ?? 'offline'))
        transaction.set(context.db.doc(shownPathOf(person)), synced(next));
    });
  });
}

export function showPresence(context: ServerContext, tenantId: string, uid: string): Promise<void> {
  return showAll(context, [{ tenantId, uid }]);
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

  // Beats that run out in the same second share their transactions.
  const byEnd = new Map<number, Whose[]>();
  for (const snapshot of due.docs) {
    const { tenantId, heartbeatAt } = snapshot.data() as Required<StoredPresence>;
    const endsAt = (heartbeatAt.seconds + 1) * SECOND_MS + TIMING.offlineAfterMs;
    if (!byEnd.has(endsAt)) byEnd.set(endsAt, []);
    byEnd.get(endsAt)?.push({ tenantId, uid: snapshot.id });
  }
  await Promise.all(
    [...byEnd].map(async ([endsAt, people]) => {
      await context.sleep(Math.max(0, endsAt + TIMER_SLACK_MS - context.now()));
      await Promise.all([...chunksOf(people)].map((chunk) => showAll(context, chunk)));
    }),
  );
  await db.doc(paths.presenceSweep).set({ sweptUntil });
}
