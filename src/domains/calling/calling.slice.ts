import {
  createSlice,
  original,
  SHOULD_AUTOBATCH,
  type PayloadAction,
  type WithSlice,
} from '@reduxjs/toolkit';

import { openingShown } from '../shared/openings.slice';
import { advance, NO_CALLS } from './calling.rules';
import type { CallsEvent } from './calling.types';

export const callingSlice = createSlice({
  name: 'calling',
  initialState: NO_CALLS,
  reducers: {
    happened: {
      /** With `yields`, the state changes at once but screens hear of it at the next frame, after the engine's work. */
      prepare: (event: CallsEvent, { yields = false }: { yields?: boolean } = {}) => ({
        payload: { event, at: Date.now() },
        meta: { [SHOULD_AUTOBATCH]: yields },
      }),
      reducer: (calls, { payload }: PayloadAction<{ event: CallsEvent; at: number }>) =>
        advance(original(calls) ?? calls, payload.event, payload.at),
    },
  },
  // The screen that a notice or a link asked for must not open under the call's.
  extraReducers: (builder) =>
    builder.addCase(openingShown, (calls) => ({ ...calls, minimised: true, outcome: null })),
});

export const { happened } = callingSlice.actions;

declare module '@/src/domains/shared/store.types' {
  interface RootState extends WithSlice<typeof callingSlice> {}
}

declare module '@/src/domains/shared/alerts.slice' {
  interface AlertCodes {
    notANumber: true;
    callOffline: true;
    callLinePaused: true;
    callLineRefused: true;
    tooManyCalls: true;
    stillConnecting: true;
    emergencyByPhoneSystem: true;
    emergencyUnreachable: true;
    holdRefused: true;
    resumeRefused: true;
    transferBusy: true;
    transferUnknown: true;
    transferUnavailable: true;
    transferRefused: true;
    routeRefused: true;
  }
}
