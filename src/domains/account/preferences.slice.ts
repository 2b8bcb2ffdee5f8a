import { createSlice, type PayloadAction, type WithSlice } from '@reduxjs/toolkit';

import type { Preferences } from '@/contracts/stored-account';

const initialState: Preferences = { v: 1, licenseAcceptedAt: null, theme: 'system', language: 'system' };

export const preferencesSlice = createSlice({
  name: 'preferences',
  initialState,
  reducers: {
    preferencesChanged: (state, { payload }: PayloadAction<Partial<Preferences>>) => ({
      ...state,
      ...payload,
    }),
  },
});

export const { preferencesChanged } = preferencesSlice.actions;
export const selectPreferences = preferencesSlice.selectSlice;

declare module '@/src/domains/shared/store.types' {
  interface RootState extends WithSlice<typeof preferencesSlice> {}
}
