import { createAction, createSlice, original, type PayloadAction, type WithSlice } from '@reduxjs/toolkit';

import { COLLECTIONS, type Changes, type Collection } from '@/contracts/mirrored';
import type { OutboxItem } from '@/contracts/stored-sync';
import { targetOf, type Write } from '@/contracts/writes';

/** By the id of the record that each item changes. A record has one item at most. */
export type UnsentItems = Record<string, OutboxItem>;
type AllItems = Record<Collection, UnsentItems>;

export interface ItemChanges {
  put?: OutboxItem[];
  removed?: OutboxItem[];
}

export const outboxSlice = createSlice({
  name: 'outbox',
  initialState: {
    restored: false,
    items: Object.fromEntries(COLLECTIONS.map((collection) => [collection, {}])) as AllItems,
  },
  reducers: {
    outboxRestored(state) {
      state.restored = true;
    },
    // Plain copies, since drafting thousands of imported items one by one is slow.
    itemsChanged(state, { payload: { put = [], removed = [] } }: PayloadAction<ItemChanges>) {
      const before = original(state.items) as AllItems;
      const after = { ...before };
      const copyOf = (collection: Collection): UnsentItems => {
        if (after[collection] === before[collection]) after[collection] = { ...before[collection] };
        return after[collection];
      };
      for (const item of removed) {
        const { collection, id } = targetOf(item.write);
        delete copyOf(collection)[id];
      }
      for (const item of put) {
        const { collection, id } = targetOf(item.write);
        copyOf(collection)[id] = item;
      }
      state.items = after;
    },
  },
});

export const { outboxRestored, itemsChanged } = outboxSlice.actions;

/** The outbox answers with a promise that the writes are stored on the device. */
export const writesOffered = createAction<{ writes: Write[]; answer(stored: Promise<void>): void }>(
  'outbox/writesOffered',
);
export const retryAsked = createAction<string>('outbox/retryAsked');
export const itemsDropped = createAction<string[]>('outbox/itemsDropped');

export const sendingBegan = createAction<{ collection: Collection; writes: Write[] }>('outbox/sendingBegan');
/** Comes before the items leave the outbox, so that a record is never in neither place. */
export const sendingEnded = createAction<{ collection: Collection; stored: Changes[] }>(
  'outbox/sendingEnded',
);

/** These stored parts of the mirror were removed to make room. */
export const cacheEvicted = createAction<string[]>('outbox/cacheEvicted');

declare module '@/src/domains/shared/store.types' {
  interface RootState extends WithSlice<typeof outboxSlice> {}
}

declare module '@/src/domains/shared/alerts.slice' {
  interface AlertCodes {
    writeRefused: true;
    unsentDamaged: true;
    draftNotStored: true;
  }
}
