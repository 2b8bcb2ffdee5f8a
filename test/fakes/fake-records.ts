import type { Identity } from '@/contracts/account';
import { Failure } from '@/contracts/failures';
import { mergeCall, mergeClient, mergeReceipt, mergeSettings } from '@/contracts/merges';
import {
  COLLECTIONS,
  historyTimeOf,
  isHeardWhole,
  type Changes,
  type Collection,
} from '@/contracts/mirrored';
import { targetOf, type Write } from '@/contracts/writes';
import type { OlderRequest, SyncEvent } from '@/src/ports/sync.port';

import { createEmitter } from './emitter';

const eachCollection = <Value>(make: () => Value) =>
  Object.fromEntries(COLLECTIONS.map((name) => [name, make()])) as Record<Collection, Value>;

const idsIn = ({ records, deletedIds }: Changes) => [...records.map(({ id }) => id), ...deletedIds];

/** The fake backend's documents. A row without a record is a tombstone. */
export function createFakeRecords() {
  const rows = eachCollection(() => new Map<string, { record?; syncedAt: number }>());
  const reads = eachCollection(() => 0);
  const changed = createEmitter<Changes>();
  const linkChanged = createEmitter<void>();
  const times = createEmitter<number>();
  let link: 'up' | 'silent' | 'failing' = 'up';
  let lastStamp = 0;
  let ahead = 0;

  const stamp = () => (lastStamp = Math.max(lastStamp + 1, Date.now() + ahead));
  const records = (collection: Collection) =>
    [...rows[collection].values()].flatMap((row) => row.record ?? []);
  const tell = (changes: Changes) => (changed.emit(changes), changes);

  function put(collection: Collection, ...given) {
    const list = given.flat();
    for (const record of list) rows[collection].set(record.id, { record, syncedAt: stamp() });
    return tell({ collection, records: list, deletedIds: [] });
  }

  function remove(collection: Collection, ...deletedIds: string[]) {
    for (const id of deletedIds) rows[collection].set(id, { syncedAt: stamp() });
    return tell({ collection, records: [], deletedIds });
  }

  function apply(write: Write): Changes {
    const { collection, id } = targetOf(write);
    const row = rows[collection].get(id);
    const held = row?.record;
    if (write.kind === 'delete' || (row && !held)) return remove(collection, id);
    switch (write.kind) {
      case 'message':
        if (!held) put(collection, { ...write.message, sentAt: stamp() });
        return { collection, records: held ? [held] : [], deletedIds: [] };
      case 'receipt':
        return put(collection, { ...mergeReceipt(held, write.receipt), id });
      case 'client':
        return put(collection, mergeClient(held, write));
      case 'call':
        return put(collection, mergeCall(held, write.call));
      case 'settings':
        return put(collection, { id, changes: mergeSettings(held?.changes ?? {}, write.changes) });
      case 'presence':
        return put(collection, { id, state: write.state });
      default:
        throw new Error('A conference goes through its callable.');
    }
  }

  async function answer(collection: Collection, found: () => unknown[]) {
    while (link === 'silent') await new Promise((resolve) => linkChanged.on(resolve));
    if (link === 'failing') throw new Failure('unreachable');
    const list = found();
    reads[collection] += list.length;
    return list;
  }
  const newestFirst = (collection: Collection) =>
    records(collection).sort((one, other) => historyTimeOf(other) - historyTimeOf(one));

  const sync = {
    load: (_identity: Identity, collection: Collection, count?: number) =>
      answer(collection, () => newestFirst(collection).slice(0, count)),
    loadOlder: (_identity: Identity, { collection, part, upTo, count }: OlderRequest) =>
      answer(collection, () =>
        newestFirst(collection)
          .filter((record) => historyTimeOf(record) <= upTo && (record.conversationId ?? part) === part)
          .slice(0, count),
      ),
    watch(_identity: Identity, collection: Collection, since: number, listener: (event: SyncEvent) => void) {
      let open = true;
      let toldUpTo = since;
      const report = (ids = [...rows[collection].keys()]) => {
        if (!open) return;
        if (link === 'failing') return listener({ type: 'failed' });
        if (link === 'up' && isHeardWhole(collection))
          return listener({ type: 'whole', records: records(collection) });
        const rowOf = (id: string) => rows[collection].get(id);
        const news = link === 'up' ? ids.filter((id) => rowOf(id).syncedAt > toldUpTo) : [];
        if (link === 'up') toldUpTo = Math.max(toldUpTo, lastStamp);
        reads[collection] += news.length;
        const deletedIds = news.filter((id) => !rowOf(id).record);
        const changes = { collection, records: news.flatMap((id) => rowOf(id).record ?? []), deletedIds };
        listener({ type: 'changes', changes, current: link === 'up' });
      };
      const stops = [
        changed.on((changes) => changes.collection === collection && report(idsIn(changes))),
        linkChanged.on(report),
        times.on(
          (time) => collection === 'presence' && link === 'up' && listener({ type: 'serverTime', time }),
        ),
      ];
      void Promise.resolve().then(() => link === 'silent' || report());
      return () => {
        open = false;
        stops.forEach((stop) => stop());
      };
    },
    reconnect: async () => undefined,
  };

  return {
    sync,
    apply,
    /** Takes records or lists of them. `settings` is `{ id: 'settings', changes }`; `presence` is `{ id: 'presence', state }`. */
    put,
    remove,
    records,
    /** How many documents phones have been sent. */
    reads,
    /** While `silent`, loads hang and listeners hear nothing. While `failing`, both fail. Writes go on. */
    setSync(state: typeof link) {
      link = state;
      linkChanged.emit();
    },
    /** Moves the server's clock on, and lets phones hear it as they do with a heartbeat. */
    passTime(ms: number) {
      ahead = stamp() + ms - Date.now();
      times.emit(stamp());
    },
    expireTombstones() {
      for (const table of Object.values(rows)) table.forEach((row, id) => row.record ?? table.delete(id));
    },
  };
}
