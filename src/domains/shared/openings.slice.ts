import { createSlice, type PayloadAction, type WithSlice } from '@reduxjs/toolkit';

import type { DeviceNotice, NoticeResponse } from '@/src/ports/push-gateway.port';

/** Something outside the app asked for a screen. It waits here until there is a navigator to show it. */
export type Opening = { notice: DeviceNotice } | { number: string };

export const openingsSlice = createSlice({
  name: 'openings',
  initialState: { waiting: null as Opening | null },
  reducers: {
    noticeResponded(state, { payload }: PayloadAction<NoticeResponse>) {
      if (payload.notice.kind !== 'incoming_call') state.waiting = { notice: payload.notice };
    },
    numberLinkOpened(state, { payload }: PayloadAction<string>) {
      state.waiting = { number: payload };
    },
    openingShown(state) {
      state.waiting = null;
    },
  },
  selectors: { selectOpening: (state) => state.waiting },
});

export const { noticeResponded, numberLinkOpened, openingShown } = openingsSlice.actions;
export const { selectOpening } = openingsSlice.selectors;

declare module '@/src/domains/shared/store.types' {
  interface RootState extends WithSlice<typeof openingsSlice> {}
}
