import { createSlice, type PayloadAction, type WithSlice } from '@reduxjs/toolkit';

/**
 * What a domain can tell the user in a toast. A domain adds its codes by module augmentation,
 * and its words under `alerts` in its dictionary; the type check fails while one is missing.
 */
export interface AlertCodes {
  unexpected: true;
}

interface Alert {
  code: keyof AlertCodes;
}

export const alertsSlice = createSlice({
  name: 'alerts',
  initialState: { latest: null as Alert | null },
  reducers: {
    alertRaised(state, { payload }: PayloadAction<keyof AlertCodes>) {
      state.latest = { code: payload };
    },
    alertShown(state) {
      state.latest = null;
    },
  },
  selectors: { selectLatestAlert: (state) => state.latest },
});

export const { alertRaised, alertShown } = alertsSlice.actions;
export const { selectLatestAlert } = alertsSlice.selectors;

declare module '@/src/domains/shared/store.types' {
  interface RootState extends WithSlice<typeof alertsSlice> {}
}
