import { createSelector } from '@reduxjs/toolkit';

import { COLLECTIONS, type Collection } from '@/contracts/mirrored';
import type { OutboxItem } from '@/contracts/stored-sync';
import { targetOf, type Write } from '@/contracts/writes';

import type { RootState, Selector } from '../shared/store.types';
import { inOrder, wouldBeMissed } from './outbox.rules';
import type { UnsentItems } from './outbox.slice';

export const selectOutboxRestored: Selector<boolean> = (state) => state.outbox.restored;

/** Changes only when that collection's items do. */
export const selectUnsentIn =
  (collection: Collection): Selector<UnsentItems> =>
  (state) =>
    state.outbox.items[collection];

/** Pending and failed items, oldest first. */
export const selectOutboxItems: Selector<OutboxItem[]> = createSelector(
  [(state: RootState) => state.outbox.items],
  (outbox) =>
    inOrder(
      Object.values(outbox)
        .flatMap((items) => Object.values(items))
        .filter((item) => item.status !== 'sent'),
    ),
);

export const selectUnsentCount: Selector<number> = createSelector(
  [selectOutboxItems],
  (items) => items.filter((item) => wouldBeMissed(item.write)).length,
);

/** By the id of a message, client, call or conference, or by `settings` or `presence`. */
export function selectUnsentFor(state: RootState, recordId: string): OutboxItem | undefined {
  return COLLECTIONS.map((collection) => state.outbox.items[collection][recordId]).find(
    (item) => item?.status === 'pending' || item?.status === 'failed',
  );
}

/** The item that now stands for the record which this write changes. */
export function selectItemAt(state: RootState, write: Write): OutboxItem | undefined {
  const { collection, id } = targetOf(write);
  return state.outbox.items[collection][id];
}
