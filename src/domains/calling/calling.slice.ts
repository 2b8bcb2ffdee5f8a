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

/** The engine needs the thread just after these, for the server's challenge or the microphone, so screens wait. */
const SETTING_UP: CallsEvent['type'][] = ['placed', 'taken', 'active'];

export const callingSlice = createSlice({
  name: 'calling',
  initialState: NO_CALLS,
  reducers: {
    happened: {
      prepare: (event: CallsEvent) => ({
        payload: { event, at: Date.now() },
        meta: { [SHOULD_AUTOBATCH]: SETTING_UP.includes(event.type) },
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
