import { reasonOf, type FailureReason } from '@/contracts/failures';
import type { Changes } from '@/contracts/mirrored';
import type { OutboxItem } from '@/contracts/stored-sync';

import type { AccountScope } from '../shared/watcher.types';
import { afterFailure } from './outbox.rules';
import { selectItemAt } from './outbox.selectors';

/** Leaves connections free for chat, of the six that a browser may open to one host. */
const SENT_AT_ONCE = 3;

export interface RoundResult {
  stored: { item: OutboxItem; changes: Changes }[];
  failed: { item: OutboxItem; reason: FailureReason }[];
  /** How often the item that cut the round short has failed; 0 when none did. */
  setbacks: number;
}

/** Why each item's tries have failed so far. A retry by the user makes a new item, which starts afresh. */
export type Tries = WeakMap<OutboxItem, FailureReason[]>;

/** Sends items that do not depend on each other. An aborted round ends at once, and counts no try. */
export async function sendRound(
  { ports, identity, getState }: AccountScope,
  items: OutboxItem[],
  tries: Tries,
  signal: AbortSignal,
): Promise<RoundResult> {
  const result: RoundResult = { stored: [], failed: [], setbacks: 0 };

  async function send(item: OutboxItem): Promise<void> {
    try {
      const backend = await ports.backend();
      if (signal.aborted) return;
      const changes = await backend.send(identity, item.write, signal);
      if (!signal.aborted) result.stored.push({ item, changes });
    } catch (error) {
      if (signal.aborted) return;
      const reason = reasonOf(error);
      const earlier = tries.get(item) ?? [];
      tries.set(item, [...earlier, reason]);
      const next = afterFailure(item.write, reason, earlier);
      if (next === 'again') await send(item);
      else if (next === 'fail') result.failed.push({ item, reason });
      else result.setbacks = earlier.length + 1;
    }
  }

  const waiting = items.values();
  async function work(): Promise<void> {
    for (const item of waiting) {
      if (signal.aborted || result.setbacks > 0) return;
      if (selectItemAt(getState(), item.write) === item) await send(item);
    }
  }

  await Promise.race([
    Promise.all(Array.from({ length: SENT_AT_ONCE }, work)),
    new Promise((resolve) => signal.addEventListener('abort', resolve)),
  ]);
  return result;
}
