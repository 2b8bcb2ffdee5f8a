import { COLLECTIONS, historyTimeOf, isHistory, type Collection } from '@/contracts/mirrored';
import { joinLines, writeLine } from '@/contracts/stored-lines';

import { openAccountStore } from '../outbox/account-store';
import { oneAtATime } from '../outbox/one-at-a-time';
import { cacheEvicted } from '../outbox/outbox.slice';
import type { AccountScope } from '../shared/watcher.types';
import { CURSORS_NAME, storedNameOf, type Inventory } from './mirror-inventory';
import type { Part, Parts } from './mirror.rules';

// In characters. A browser holds about 5.2 million in all, and Android 6 MB.
const BUDGET = 3_600_000;
const LARGEST_PART = { calls: 400_000, messages: 150_000 };

/** Null when not even one of its records fits. */
function newestThatFit(part: Part, room: number): string | null {
  const records = Object.values(part.records).sort((one, other) => historyTimeOf(other) - historyTimeOf(one));
  const lines: string[] = [];
  let size = joinLines([], Number.MAX_SAFE_INTEGER).length;
  for (const record of records) {
    const line = writeLine(record);
    size += line.length + 1;
    if (size > room)
      return lines.length > 0 ? joinLines(lines, Math.max(part.from, historyTimeOf(record))) : null;
    lines.push(line);
  }
  return size > room ? null : joinLines(lines, part.from);
}

const succeeds = (change: Promise<void>): Promise<boolean> =>
  change.then(
    () => true,
    () => false,
  );

/** Keeps the device's copy up to date. A collection's cursor is stored only after all of its parts. */
export function keepMirrorSaved(scope: AccountScope, inventory: Inventory): void {
  const store = openAccountStore(scope);
  let storedCursors = '';
  let historyRoom = Infinity;

  const storedOf = (collection: Collection): string[] =>
    [...inventory.parts.keys()].filter((name) => name.startsWith(storedNameOf(collection)));
  const sizeOf = (names: string[]): number =>
    names.reduce((sum, name) => sum + (inventory.parts.get(name)?.size ?? 0), 0);
  const historySize = (): number => sizeOf(COLLECTIONS.filter(isHistory).flatMap(storedOf));

  async function savePart(collection: Collection, name: string, part: Part, room: number): Promise<boolean> {
    const text = isHistory(collection)
      ? newestThatFit(part, room)
      : joinLines(Object.values(part.records).map(writeLine));
    const size = text?.length ?? 0;
    const saved = size <= room && (await succeeds(text ? store.write(name, text) : store.remove([name])));
    if (saved) inventory.parts.set(name, { part, size });
    return saved;
  }

  async function saveCollection(collection: Collection, parts: Parts, budget: number): Promise<boolean> {
    const gone = storedOf(collection).filter((name) => !parts[name.slice(storedNameOf(collection).length)]);
    let whole = gone.length === 0 || (await succeeds(store.remove(gone)));
    if (whole) gone.forEach((name) => inventory.parts.delete(name));

    let left = budget;
    for (const [id, part] of Object.entries(parts).sort(
      ([, one], [, other]) => other.newestAt - one.newestAt,
    )) {
      const name = storedNameOf(collection, id);
      // No part of history takes more than half of what is left, so the next one gets some too.
      const room = Math.max(0, isHistory(collection) ? Math.min(LARGEST_PART[collection], left / 2) : left);
      const stored = inventory.parts.get(name);
      const due = stored?.part !== part || (isHistory(collection) && stored.size > room);
      if (due && !(await savePart(collection, name, part, room))) whole = false;
      left -= sizeOf([name]);
    }
    return whole;
  }

  async function saveAll(): Promise<boolean> {
    const { mirror } = scope.getState();
    let left = BUDGET;
    let whole = true;
    for (const collection of COLLECTIONS) {
      const { parts, cursor } = mirror[collection];
      if (collection === 'calls') left = Math.min(left, historyRoom);
      // A copy with holes is not stored, or the next start would take it for a whole one.
      if (cursor !== null) {
        if (await saveCollection(collection, parts, left)) inventory.cursors.set(collection, cursor);
        else whole = false;
      }
      left -= sizeOf(storedOf(collection));
    }

    const cursors = [...inventory.cursors].map(([collection, syncedUpTo]) => ({ collection, syncedUpTo }));
    const text = joinLines(cursors.map(writeLine));
    if (text !== storedCursors && !(await succeeds(store.write(CURSORS_NAME, text)))) return false;
    storedCursors = text;
    return whole;
  }

  const save = oneAtATime(async () => {
    while (!(await saveAll()) && historyRoom >= 1 && !scope.signal.aborted) {
      historyRoom = Math.min(historyRoom, historySize()) / 2;
    }
    historyRoom = Infinity;
  });

  scope.onChange((state) => state.mirror, save);
  scope.onAction(cacheEvicted, ({ payload: names }) => {
    historyRoom = historySize() / 2;
    names.forEach((name) => inventory.parts.delete(name));
    storedCursors = '';
    save();
  });
}
