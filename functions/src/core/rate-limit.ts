import { paths } from '@/contracts/paths';

import type { ServerContext } from './context';
import { expiring, readDocuments } from './documents';
import { sha256 } from './hashing';

/** At most `limit` uses of `key` in a window that opens at the first use. */
export interface Quota {
  key: string;
  limit: number;
  windowMs: number;
}

interface Counter {
  used: number;
  closesAt: number;
}

const counterPath = ({ key }: Quota): string => `${paths.rateLimits}/${sha256(key)}`;

function count(context: ServerContext, quotas: Quota[], step: 1 | -1): Promise<boolean> {
  return context.db.runTransaction(async (transaction) => {
    const stored = await readDocuments<Counter>(context, quotas.map(counterPath), transaction);
    const now = context.now();
    const counters = quotas.map((quota, index) => {
      const last = stored[index];
      const open = last && last.closesAt > now ? last : { used: 0, closesAt: now + quota.windowMs };
      return { quota, used: open.used + step, closesAt: open.closesAt };
    });
    if (counters.some(({ quota, used }) => used > quota.limit)) return false;

    for (const { quota, ...counter } of counters) {
      const document = context.db.doc(counterPath(quota));
      if (counter.used > 0) transaction.set(document, expiring(counter, counter.closesAt));
      else transaction.delete(document);
    }
    return true;
  });
}

/** Takes one use from each quota, or from none and answers false when any is used up. */
export function spendQuotas(context: ServerContext, quotas: Quota[]): Promise<boolean> {
  return count(context, quotas, 1);
}

export async function refundQuotas(context: ServerContext, quotas: Quota[]): Promise<void> {
  await count(context, quotas, -1);
}
