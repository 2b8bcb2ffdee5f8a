import { Failure } from '@/contracts/failures';
import { LIMITS } from '@/contracts/limits';
import type { OutboxItem } from '@/contracts/stored-sync';
import type { Write } from '@/contracts/writes';

import { alertRaised } from '../shared/alerts.slice';
import type { AccountScope } from '../shared/watcher.types';
import { createOutboxPages } from './outbox-pages';
import { combine, inOrder, recordKeyOf } from './outbox.rules';
import { selectItemAt, selectUnsentIn } from './outbox.selectors';
import { itemsChanged, outboxRestored, type ItemChanges } from './outbox.slice';

/** Keeps the outbox in the store and on the device alike, by making one change at a time. */
export interface OutboxQueue {
  add(writes: Write[]): Promise<void>;
  /** Passes over an item that a newer write has replaced meanwhile. */
  amend(changes: ItemChanges): Promise<void>;
}

export function openOutboxQueue(scope: AccountScope): OutboxQueue {
  const { dispatch, getState, ports } = scope;
  const pages = createOutboxPages(scope);
  let lastOrder = 0;

  async function restore(): Promise<void> {
    const { items, whole } = await pages.open();
    const ordered = inOrder(items);
    lastOrder = ordered.at(-1)?.order ?? 0;
    // The app may have ended between storing an item and removing the one that it replaced.
    const newest = new Set(new Map(ordered.map((item) => [recordKeyOf(item.write), item])).values());
    dispatch(itemsChanged({ put: [...newest] }));
    dispatch(outboxRestored());
    if (!whole) dispatch(alertRaised('unsentDamaged'));
    await pages.amend({ removed: ordered.filter((item) => !newest.has(item)) });
  }

  function checkLimit(writes: Write[]): void {
    const added = writes.filter((write) => write.kind === 'message').length;
    const held = Object.keys(selectUnsentIn('messages')(getState())).length;
    if (added > 0 && held + added > LIMITS.unsentMessages) throw new Failure('limit_reached');
  }

  async function add(writes: Write[]): Promise<void> {
    checkLimit(writes);
    const items = new Map<string, OutboxItem>();
    for (const newer of writes) {
      const key = recordKeyOf(newer);
      const write = combine(items.get(key) ?? selectItemAt(getState(), newer), newer);
      lastOrder += 1;
      items.set(key, { id: ports.device.newId(), order: lastOrder, write, status: 'pending', reason: null });
    }
    const put = [...items.values()];
    const replaced = put.flatMap((item) => selectItemAt(getState(), item.write) ?? []);
    await pages.add(put);
    dispatch(itemsChanged({ put }));
    await pages.amend({ removed: replaced });
  }

  async function amend({ put = [], removed = [] }: ItemChanges): Promise<void> {
    const stands = (item: OutboxItem): boolean => selectItemAt(getState(), item.write)?.id === item.id;
    const changes = { put: put.filter(stands), removed: removed.filter(stands) };
    dispatch(itemsChanged(changes));
    await pages.amend(changes);
  }

  let last: Promise<unknown> = restore();
  const inTurn = (change: () => Promise<void>): Promise<void> => {
    const done = last.then(change);
    last = Promise.allSettled([done]);
    return done;
  };
  return { add: (writes) => inTurn(() => add(writes)), amend: (changes) => inTurn(() => amend(changes)) };
}
