import { createSlice, type PayloadAction, type WithSlice } from '@reduxjs/toolkit';

export const surroundingsSlice = createSlice({
  name: 'surroundings',
  initialState: { online: true, foreground: true },
  reducers: {
    /** Also sent when one network gives way to another, with `online` unchanged. */
    networkChanged(state, { payload }: PayloadAction<boolean>) {
      state.online = payload;
    },
    foregroundChanged(state, { payload }: PayloadAction<boolean>) {
      state.foreground = payload;
    },
  },
  selectors: {
    selectOnline: (state) => state.online,
    selectForeground: (state) => state.foreground,
  },
});

export const { networkChanged, foregroundChanged } = surroundingsSlice.actions;
export const { selectOnline, selectForeground } = surroundingsSlice.selectors;

declare module '@/src/domains/shared/store.types' {
  interface RootState extends WithSlice<typeof surroundingsSlice> {}
}
