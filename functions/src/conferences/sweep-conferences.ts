import { statusAt, type Conference } from '@/contracts/conferences';

import type { ServerContext } from '../core/context';
import { readDocument, synced } from '../core/documents';
import { queries } from '../core/queries';

/** Moves each conference that has begun to live, and then to ended. */
export async function sweepConferences(context: ServerContext): Promise<void> {
  const now = context.now();
  const isBehind = (conference: Conference): boolean => statusAt(conference, now) !== conference.status;
  const begun = await queries.begunConferences(context.db, now).get();

  const behind = begun.docs.filter((one) => isBehind(one.data() as Conference));
  await Promise.all(
    behind.map(({ ref }) =>
      // The host may have moved or cancelled it since the query.
      context.db.runTransaction(async (transaction) => {
        const latest = await readDocument<Conference>(context, ref.path, transaction);
        if (latest && isBehind(latest)) transaction.update(ref, synced({ status: statusAt(latest, now) }));
      }),
    ),
  );
}
