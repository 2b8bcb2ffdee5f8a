import { createSlice, prepareAutoBatched, type PayloadAction, type WithSlice } from '@reduxjs/toolkit';

import type { Presence, ShownPresence } from '@/contracts/presence';

export interface KnownPresence {
  state: Presence;
  /** Null when nobody can tell, as for someone who never set up a phone. */
  since: number | null;
}

interface DirectoryState {
  /** How many views show each colleague now. */
  onScreen: Record<string, number>;
  /** Only what a live listener vouches for. */
  presence: Record<string, KnownPresence>;
  /** By extension. */
  deskCalls: Record<string, true>;
}

const initialState: DirectoryState = { onScreen: {}, presence: {}, deskCalls: {} };

export const directorySlice = createSlice({
  name: 'directory',
  initialState,
  reducers: {
    visibilityChanged: {
      // Every row of a scrolling list sends this, and no screen needs to hear of each.
      prepare: prepareAutoBatched<{ colleagueId: string; visible: boolean }>(),
      reducer(state, { payload }: PayloadAction<{ colleagueId: string; visible: boolean }>) {
        const views = (state.onScreen[payload.colleagueId] ?? 0) + (payload.visible ? 1 : -1);
        if (views > 0) state.onScreen[payload.colleagueId] = views;
        else delete state.onScreen[payload.colleagueId];
      },
    },
    /** The server's whole answer about `ids`. Someone that it leaves out is offline. */
    presenceHeard(
      { presence },
      { payload }: PayloadAction<{ ids: readonly string[]; heard: readonly ShownPresence[] }>,
    ) {
      const heard = new Map(payload.heard.map((one) => [one.id, one]));
      for (const id of payload.ids) {
        const { state = 'offline', updatedAt: since = null } = heard.get(id) ?? {};
        if (presence[id]?.state !== state || presence[id].since !== since) presence[id] = { state, since };
      }
    },
    presenceForgotten({ presence }, { payload }: PayloadAction<readonly string[]>) {
      for (const id of payload) delete presence[id];
    },
    deskCallChanged({ deskCalls }, { payload }: PayloadAction<{ extension: string; onCall: boolean }>) {
      if (payload.onCall) deskCalls[payload.extension] = true;
      else delete deskCalls[payload.extension];
    },
    /** Nobody will report the end of any other extension's call. */
    deskPhonesNarrowed({ deskCalls }, { payload }: PayloadAction<readonly string[]>) {
      for (const extension of Object.keys(deskCalls)) {
        if (!payload.includes(extension)) delete deskCalls[extension];
      }
    },
  },
});

export const { visibilityChanged, presenceHeard, presenceForgotten, deskCallChanged, deskPhonesNarrowed } =
  directorySlice.actions;

declare module '@/src/domains/shared/store.types' {
  interface RootState extends WithSlice<typeof directorySlice> {}
}
