import { TIMING } from '@/contracts/limits';
import { historyTimeOf, type Changes, type Collection, type Mirrored } from '@/contracts/mirrored';
import { checksumOf } from '@/contracts/stored-lines';

export type AnyRecord = Mirrored[Collection];

/** A collection is held and stored in parts, so that a change costs one part however large the whole is. */
export interface Part<Value = AnyRecord> {
  records: Record<string, Value>;
  /** In a history, every record after this time is here. 0 when nothing older is left to fetch. */
  from: number;
  newestAt: number;
}
export type Parts<Value = AnyRecord> = Record<string, Part<Value>>;

export const ONLY_PART = '0';
const PART_COUNTS: Partial<Record<Collection, number>> = { clients: 32, directory: 16 };

/** The parts that a collection always has. Messages have none of those, but one for each conversation. */
export function fixedPartsOf(collection: Collection): string[] {
  const length = collection === 'messages' ? 0 : (PART_COUNTS[collection] ?? 1);
  return Array.from({ length }, (_, at) => String(at));
}

function partNameOf(collection: Collection, record: { id: string; conversationId?: string }): string {
  if (collection === 'messages' && record.conversationId) return record.conversationId;
  return String(checksumOf(record.id) % (PART_COUNTS[collection] ?? 1));
}

export function emptyPart(from: number): Part<never> {
  return { records: {}, from, newestAt: 0 };
}

/** Keeps each record that did not really change, and the part if none did, so that no list is redrawn for an echo. */
export function withRecords(part: Part, records: AnyRecord[], deletedIds: string[] = []): Part {
  const changed = records.filter((record) => {
    const held = part.records[record.id];
    return !held || JSON.stringify(held) !== JSON.stringify(record);
  });
  if (changed.length === 0 && !deletedIds.some((id) => id in part.records)) return part;

  const after = { ...part, records: { ...part.records } };
  for (const record of changed) {
    after.records[record.id] = record;
    after.newestAt = Math.max(after.newestAt, historyTimeOf(record));
  }
  for (const id of deletedIds) delete after.records[id];
  return after;
}

/** A part that this brings into being is complete after `from`. */
export function withChanges(parts: Parts, changes: Changes, from: number): Parts {
  const byPart = new Map<string, Omit<Changes, 'collection'>>();
  const changesAt = (record: { id: string }): Omit<Changes, 'collection'> => {
    const name = partNameOf(changes.collection, record);
    const found = byPart.get(name) ?? { records: [], deletedIds: [] };
    byPart.set(name, found);
    return found;
  };
  for (const record of changes.records) changesAt(record).records.push(record);
  for (const id of changes.deletedIds) changesAt({ id }).deletedIds.push(id);

  const changed = [...byPart].flatMap(([name, { records, deletedIds }]) => {
    const before = parts[name] ?? emptyPart(from);
    const after = withRecords(before, records, deletedIds);
    return after === before ? [] : [[name, after] as const];
  });
  return changed.length === 0 ? parts : { ...parts, ...Object.fromEntries(changed) };
}

export function partsOf(collection: Collection, records: AnyRecord[], from: number): Parts {
  const empty = Object.fromEntries(fixedPartsOf(collection).map((name) => [name, emptyPart(from)]));
  return withChanges(empty, { collection, records, deletedIds: [] }, from);
}

export function recordsIn<Value>(parts: Parts<Value>): Record<string, Value> {
  return Object.assign({}, ...Object.values(parts).map((part) => part.records));
}

/** For each record, the last word counts. */
export function joinChanges(collection: Collection, list: Changes[]): Changes {
  const last = new Map<string, AnyRecord | null>();
  for (const { records, deletedIds } of list) {
    for (const record of records) last.set(record.id, record);
    for (const id of deletedIds) last.set(id, null);
  }
  return {
    collection,
    records: [...last.values()].filter((record) => record !== null),
    deletedIds: [...last.keys()].filter((id) => !last.get(id)),
  };
}

/** The `from` of a page of history that came newest first, when `asked` records were asked for. */
export function completeFrom(page: AnyRecord[], asked: number): number {
  const oldest = page[asked - 1];
  return oldest ? historyTimeOf(oldest) : 0;
}

/** A write can become visible after one with a later timestamp, so listening starts a little early. */
export function listenSince(cursor: number | null): number {
  return Math.max(0, (cursor ?? 0) - TIMING.syncOverlapMs);
}
