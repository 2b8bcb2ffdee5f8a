import { createSlice, type PayloadAction, type WithSlice } from '@reduxjs/toolkit';

import type { SetupCode } from '@/contracts/setup-code';
import type { Session } from '@/contracts/stored-account';

/** A setup code that Setup has yet to use. Anyone can send a link, so the user confirms those. */
export interface CodeOffer {
  code: SetupCode;
  source: 'scan' | 'link';
}

interface AccountState {
  /** False while stored data is being read or wiped. */
  settled: boolean;
  /** Another tab of this browser runs the app, and has the stored data to itself. */
  openElsewhere: boolean;
  session: Session | null;
  /** Grows each time that a SIP login is stored. The login itself never enters the store. */
  loginVersion: number;
  /** The server sign-in is gone, though this device was not revoked. */
  signInLost: boolean;
  codeOffer: CodeOffer | null;
}

const initialState: AccountState = {
  settled: false,
  openElsewhere: false,
  session: null,
  loginVersion: 0,
  signInLost: false,
  codeOffer: null,
};

export const accountSlice = createSlice({
  name: 'account',
  initialState,
  reducers: {
    foundOpenElsewhere(state) {
      state.openElsewhere = true;
    },
    sessionSettled(state, { payload }: PayloadAction<Session | null>) {
      state.settled = true;
      state.openElsewhere = false;
      state.session = payload;
      state.signInLost = false;
      state.loginVersion += 1;
    },
    sessionChanged(state, { payload }: PayloadAction<Partial<Session>>) {
      if (state.session) Object.assign(state.session, payload);
    },
    signInLost(state) {
      state.signInLost = true;
    },
    signOutBegan(state) {
      state.settled = false;
    },
    codeOffered(state, { payload }: PayloadAction<CodeOffer | null>) {
      state.codeOffer = payload;
    },
  },
});

export const { foundOpenElsewhere, sessionSettled, sessionChanged, signInLost, signOutBegan, codeOffered } =
  accountSlice.actions;

declare module '@/src/domains/shared/store.types' {
  interface RootState extends WithSlice<typeof accountSlice> {}
}

declare module '@/src/domains/shared/alerts.slice' {
  interface AlertCodes {
    deviceRevoked: true;
    alreadySetUp: true;
    choiceNotStored: true;
  }
}
