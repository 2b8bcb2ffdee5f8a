import { createSlice, type PayloadAction, type WithSlice } from '@reduxjs/toolkit';

import type { LineStatus } from '@/contracts/line';
import type { AudioRoutes } from '@/src/ports/call-audio.port';

interface LineState {
  status: LineStatus;
  voicemail: number;
  routes: AudioRoutes;
}

const initialState: LineState = {
  status: 'connecting',
  voicemail: 0,
  routes: { available: [], currentId: null },
};

export const lineSlice = createSlice({
  name: 'line',
  initialState,
  reducers: {
    lineChanged: (state, { payload }: PayloadAction<Partial<LineState>>) => ({ ...state, ...payload }),
  },
});

export const { lineChanged } = lineSlice.actions;

declare module '@/src/domains/shared/store.types' {
  interface RootState extends WithSlice<typeof lineSlice> {}
}
