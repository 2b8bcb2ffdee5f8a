import { Failure, reasonOf } from '@/contracts/failures';
import { readLines, type LineSchema, type StoredLines } from '@/contracts/stored-lines';

import { accountKey } from '../shared/storage-keys';
import type { AccountScope } from '../shared/watcher.types';
import { cacheEvicted } from './outbox.slice';

/** What is stored under this name can be fetched again. */
export const CACHE = 'mirror/';
const EVICTION_ORDER = [`${CACHE}messages/`, `${CACHE}calls/`, CACHE];

/** One account's part of the device's storage. It writes nothing once the scope has ended. */
export interface AccountStore {
  names(prefix: string): Promise<string[]>;
  read<Value>(name: string, schema: LineSchema<Value>): Promise<StoredLines<Value> & { size: number }>;
  write(name: string, text: string): Promise<void>;
  /** For what exists nowhere else: on a full device it takes the room of what can be fetched again. */
  writeMakingRoom(name: string, text: string): Promise<void>;
  remove(names: string[]): Promise<void>;
}

export function openAccountStore({ ports, identity, signal, dispatch }: AccountScope): AccountStore {
  const keyOf = (name: string): string => accountKey(identity.uid, name);
  const whileSignedIn = (change: () => Promise<void>): Promise<void> =>
    signal.aborted ? Promise.reject(new Failure('signed_out')) : change();

  const store: AccountStore = {
    async names(prefix) {
      const keys = await ports.storage.keys();
      return keys.filter((key) => key.startsWith(keyOf(prefix))).map((key) => key.slice(keyOf('').length));
    },
    read: (name, schema) =>
      ports.storage.get(keyOf(name)).then(
        (text) => ({ ...readLines(schema, text), size: text?.length ?? 0 }),
        () => ({ condition: 'unreadable', values: [], size: 0 }),
      ),
    write: (name, text) => whileSignedIn(() => ports.storage.set(keyOf(name), text)),
    remove: (names) => whileSignedIn(() => ports.storage.remove(names.map(keyOf))),
    async writeMakingRoom(name, text) {
      const evicted: string[] = [];
      try {
        for (const prefix of EVICTION_ORDER) {
          try {
            return await store.write(name, text);
          } catch (error) {
            if (reasonOf(error) !== 'storage_full') throw error;
          }
          const names = await store.names(prefix);
          await store.remove(names);
          evicted.push(...names);
        }
        await store.write(name, text);
      } finally {
        // Told last, or the mirror would fill the room again before it is used.
        if (evicted.length > 0) dispatch(cacheEvicted(evicted));
      }
    },
  };
  return store;
}
