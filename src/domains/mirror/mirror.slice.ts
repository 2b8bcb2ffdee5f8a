import { createAction, createSlice, original, type PayloadAction, type WithSlice } from '@reduxjs/toolkit';

import { COLLECTIONS, type Changes, type Collection } from '@/contracts/mirrored';
import type { OlderRequest } from '@/src/ports/sync.port';

import { emptyPart, partsOf, withChanges, withRecords, type AnyRecord, type Parts } from './mirror.rules';

export interface Copy {
  parts: Parts;
  /** The `from` of a conversation that has no part: none of its messages after this time is missing. */
  from: number;
  /** Every change up to this time on the server's clock is here. Null while the copy may have holes. */
  cursor: number | null;
}

export interface MirroredCollection extends Copy {
  /** Whether the device's copy has been read. */
  restored: boolean;
  link: 'waiting' | 'current' | 'failed';
  /** Requests for the older records of a part. */
  older: Record<string, 'loading' | 'failed'>;
}

type Of<Payload = unknown> = PayloadAction<Payload & { collection: Collection }>;

const unopened = (collection: Collection): MirroredCollection => ({
  parts: partsOf(collection, [], 0),
  from: 0,
  cursor: null,
  restored: false,
  link: 'waiting',
  older: {},
});

export const mirrorSlice = createSlice({
  name: 'mirror',
  initialState: Object.fromEntries(COLLECTIONS.map((name) => [name, unopened(name)])) as Record<
    Collection,
    MirroredCollection
  >,
  reducers: {
    copyReplaced(state, { payload: { collection, ...copy } }: Of<Copy>) {
      Object.assign(state[collection], copy, { restored: true });
    },
    recordsChanged(state, { payload }: PayloadAction<Changes>) {
      const copy = state[payload.collection];
      copy.parts = withChanges(original(copy.parts) as Parts, payload, copy.from);
    },
    linkChanged(state, { payload }: Of<Pick<MirroredCollection, 'link'>>) {
      state[payload.collection].link = payload.link;
    },
    cursorsMoved(state, { payload }: PayloadAction<{ collections: Collection[]; to: number }>) {
      for (const collection of payload.collections) state[collection].cursor = payload.to;
    },
    olderAsked(state, { payload }: PayloadAction<OlderRequest>) {
      state[payload.collection].older[payload.part] = 'loading';
    },
    olderFailed(state, { payload }: PayloadAction<OlderRequest>) {
      state[payload.collection].older[payload.part] = 'failed';
    },
    olderLoaded(state, { payload }: PayloadAction<OlderRequest & { records: AnyRecord[]; from: number }>) {
      const copy = state[payload.collection];
      delete copy.older[payload.part];
      const part = (original(copy.parts) as Parts)[payload.part] ?? emptyPart(copy.from);
      // After a reload the page no longer joins what is held.
      if (part.from !== payload.upTo) return;
      copy.parts[payload.part] = { ...withRecords(part, payload.records), from: payload.from };
    },
  },
});

export const {
  copyReplaced,
  recordsChanged,
  linkChanged,
  cursorsMoved,
  olderAsked,
  olderFailed,
  olderLoaded,
} = mirrorSlice.actions;

/** For a screen's "Try again". */
export const syncRetried = createAction('mirror/syncRetried');

declare module '@/src/domains/shared/store.types' {
  interface RootState extends WithSlice<typeof mirrorSlice> {}
}
