import { COLLECTIONS, MIRRORED_SCHEMAS, type Collection } from '@/contracts/mirrored';
import { cursorSchema } from '@/contracts/stored-sync';

import { CACHE, openAccountStore } from '../outbox/account-store';
import { pause } from '../shared/pause';
import type { AccountScope } from '../shared/watcher.types';
import { CURSORS_NAME, storedNameOf, type Inventory } from './mirror-inventory';
import { emptyPart, fixedPartsOf, listenSince, withRecords, type AnyRecord, type Part } from './mirror.rules';
import { copyReplaced, type Copy } from './mirror.slice';

/** After reading this many characters the screens get a turn, so a large mirror does not hold up the keypad. */
const CHARACTERS_A_TURN = 50_000;

/** Reads the device's copy, one collection after another. What is missing or damaged is left to be fetched. */
export async function restoreMirror(
  scope: AccountScope,
  onRestored: (collection: Collection) => void,
): Promise<Inventory> {
  const store = openAccountStore(scope);
  const [names, { values: cursors }] = await Promise.all([
    store.names(CACHE).catch(() => null),
    store.read(CURSORS_NAME, cursorSchema),
  ]);
  const inventory: Inventory = {
    parts: new Map(),
    cursors: new Map(names && cursors.map(({ collection, syncedUpTo }) => [collection, syncedUpTo])),
  };
  let readThisTurn = 0;

  async function readPart(collection: Collection, name: string): Promise<{ part: Part; whole: boolean }> {
    if (readThisTurn > CHARACTERS_A_TURN) {
      readThisTurn = 0;
      await pause(0, scope.signal);
    }
    const storedName = storedNameOf(collection, name);
    const { condition, values, from, size } = await store.read<AnyRecord>(
      storedName,
      MIRRORED_SCHEMAS[collection],
    );
    readThisTurn += size;
    const part = withRecords(emptyPart(from ?? 0), values);
    const whole = condition === 'whole';
    inventory.parts.set(storedName, { part: whole ? part : null, size });
    return { part, whole };
  }

  /** What survives of a damaged part is shown until the collection has been loaded again. */
  async function readFixedParts(collection: Collection, cursor: number | null): Promise<Copy> {
    const copy: Copy = { parts: {}, from: 0, cursor };
    for (const name of fixedPartsOf(collection)) {
      const { part, whole } = await readPart(collection, name);
      copy.parts[name] = part;
      if (!whole) copy.cursor = null;
    }
    return copy;
  }

  /** A thread with a hole would mislead, so a damaged one is left out, and fetched when it is opened. */
  async function readThreads(cursor: number | null): Promise<Copy> {
    const copy: Copy = { parts: {}, from: listenSince(cursor), cursor };
    const prefix = storedNameOf('messages');
    for (const storedName of names?.filter((name) => name.startsWith(prefix)) ?? []) {
      const name = storedName.slice(prefix.length);
      const { part, whole } = await readPart('messages', name);
      if (whole) copy.parts[name] = part;
    }
    return copy;
  }

  for (const collection of COLLECTIONS) {
    const cursor = inventory.cursors.get(collection) ?? null;
    const copy = await (collection === 'messages' ? readThreads(cursor) : readFixedParts(collection, cursor));
    if (scope.signal.aborted) break;
    scope.dispatch(copyReplaced({ collection, ...copy }));
    onRestored(collection);
  }
  return inventory;
}
