// How a write meets what is already there. The outbox, the screens and the server's copy all merge this way.
import { tellsMore, type CallRecord } from './calls';
import type { Client } from './clients';
import type { Receipt } from './messages';
import type { Settings } from './settings';
import type { WriteOf } from './writes';

export function mergeClient(held: Client | undefined, { client, changed }: WriteOf<'client'>): Client {
  if (!held) return client;
  const fields = Object.fromEntries(changed.map((field) => [field, client[field]]));
  return { ...held, ...fields, updatedAt: client.updatedAt };
}

export function mergeCall(held: CallRecord | undefined, call: CallRecord): CallRecord {
  return !held || tellsMore(call, held) ? call : held;
}

export function mergeReceipt(held: Receipt | undefined, receipt: Receipt): Receipt {
  return {
    deliveredUpTo: Math.max(held?.deliveredUpTo ?? 0, receipt.deliveredUpTo),
    readUpTo: Math.max(held?.readUpTo ?? 0, receipt.readUpTo),
  };
}

/** What one device has seen stays seen, however late another device reports. */
export function mergeSettings<Held extends Partial<Settings>>(held: Held, changes: Partial<Settings>): Held {
  const merged = { ...held, ...changes };
  for (const mark of ['noticesSeenAt', 'missedCallsSeenAt', 'callNoticesLoggedAt'] as const) {
    if ((held[mark] ?? 0) > (merged[mark] ?? 0)) Object.assign(merged, { [mark]: held[mark] });
  }
  return merged;
}
