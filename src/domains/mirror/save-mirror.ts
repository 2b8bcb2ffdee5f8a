import { COLLECTIONS, isHistory, type Collection } from '@/contracts/mirrored';
import { joinLines, writeLine } from '@/contracts/stored-lines';

import { openAccountStore } from '../outbox/account-store';
import { oneAtATime } from '../outbox/one-at-a-time';
import { cacheEvicted } from '../outbox/outbox.slice';
import type { AccountScope } from '../shared/watcher.types';
import { CURSORS_NAME, storedNameOf, type Inventory } from './mirror-inventory';
import type { Part, Parts } from './mirror.rules';
import { storedTextOf } from './stored-part';

/** In characters. A browser holds about 5.2 million in all. */
const BUDGET = { all: 4_400_000, leastHistory: 600_000, mostHistory: 1_500_000 };
const LARGEST_PART = { calls: 400_000, messages: 150_000 };
/** Less room than this is not worth another try. */
const NO_ROOM = 500;

/** Keeps the device's copy up to date. A collection's cursor is stored only after all of its parts. */
export function keepMirrorSaved(scope: AccountScope, inventory: Inventory): void {
  const store = openAccountStore(scope);
  let storedCursors = '';
  let historyRoom = BUDGET.mostHistory;
  let deviceRefused = false;

  const storedOf = (collection: Collection): string[] => {
    const prefix = storedNameOf(collection);
    return [...inventory.parts.keys()].filter((name) => name.startsWith(prefix));
  };
  const sizeOf = (names: string[]): number =>
    names.reduce((sum, name) => sum + (inventory.parts.get(name)?.size ?? 0), 0);
  const halveHistory = (): void => {
    historyRoom = Math.min(historyRoom, sizeOf(COLLECTIONS.filter(isHistory).flatMap(storedOf))) / 2;
  };

  async function succeeds(change: Promise<void>): Promise<boolean> {
    const [{ status }] = await Promise.allSettled([change]);
    deviceRefused ||= status === 'rejected';
    return status === 'fulfilled';
  }

  async function savePart(collection: Collection, name: string, part: Part, room: number): Promise<boolean> {
    if (deviceRefused && !isHistory(collection)) return false;
    const text = storedTextOf(collection, part, room);
    const saved = await succeeds(text ? store.write(name, text) : store.remove([name]));
    if (saved) inventory.parts.set(name, { part, size: text?.length ?? 0 });
    return saved;
  }

  async function saveCollection(collection: Collection, parts: Parts, budget: number): Promise<boolean> {
    const gone = storedOf(collection).filter((name) => !parts[name.slice(storedNameOf(collection).length)]);
    let upToDate = gone.length === 0 || (await succeeds(store.remove(gone)));
    if (upToDate) gone.forEach((name) => inventory.parts.delete(name));

    let left = budget;
    const newestFirst = Object.entries(parts).sort(([, one], [, other]) => other.newestAt - one.newestAt);
    for (const [id, part] of newestFirst) {
      const name = storedNameOf(collection, id);
      // No part of history takes more than half of what is left, so the next one gets some too.
      const room = isHistory(collection)
        ? Math.min(LARGEST_PART[collection], left / 2)
        : left - BUDGET.leastHistory;
      const stored = inventory.parts.get(name);
      const due = stored?.part !== part || stored.size > Math.max(0, room);
      if (due && !(await savePart(collection, name, part, room))) upToDate = false;
      left -= sizeOf([name]);
    }
    return upToDate;
  }

  async function saveAll(): Promise<void> {
    const { mirror } = scope.getState();
    let left = BUDGET.all;
    deviceRefused = false;
    for (const collection of COLLECTIONS) {
      const { parts, cursor } = mirror[collection];
      if (collection === COLLECTIONS.find(isHistory)) left = Math.min(left, historyRoom);
      // A copy with holes is not stored, or the next start would take it for a whole one.
      if (cursor !== null && (await saveCollection(collection, parts, left)))
        inventory.cursors.set(collection, cursor);
      left -= sizeOf(storedOf(collection));
    }

    const cursors = [...inventory.cursors].map(([collection, syncedUpTo]) => ({ collection, syncedUpTo }));
    const text = joinLines(cursors.map(writeLine));
    if (text !== storedCursors && (await succeeds(store.write(CURSORS_NAME, text)))) storedCursors = text;
  }

  const save = oneAtATime(async () => {
    await saveAll();
    while (deviceRefused && historyRoom > NO_ROOM && !scope.signal.aborted) {
      halveHistory();
      await saveAll();
    }
    historyRoom = BUDGET.mostHistory;
  });

  scope.onChange((state) => state.mirror, save);
  scope.onAction(cacheEvicted, ({ payload: names }) => {
    halveHistory();
    names.forEach((name) => inventory.parts.delete(name));
    storedCursors = '';
    save();
  });
}
