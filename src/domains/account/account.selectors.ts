import { createSelector } from '@reduxjs/toolkit';

import type { Account, Identity } from '@/contracts/account';
import type { Company } from '@/contracts/company';
import { Failure } from '@/contracts/failures';
import type { LineSettings } from '@/contracts/line';
import type { Session } from '@/contracts/stored-account';

import type { Selector } from '../shared/store.types';
import type { CodeOffer } from './account.slice';

export type Stage = 'waiting' | 'license' | 'setup' | 'permissions' | 'phone';

/** The gates: each stage has its own screens, and no others can be reached from it. */
export const selectStage: Selector<Stage> = ({ account, preferences }) => {
  if (!account.settled) return 'waiting';
  if (preferences.licenseAcceptedAt === null) return 'license';
  if (!account.session) return 'setup';
  return account.session.permissionsSeen ? 'phone' : 'permissions';
};

/** New after each sign-out, so it tells whether a late reply is for the one who is signed in. */
export const selectDeviceId: Selector<string | undefined> = (state) => state.account.session?.deviceId;

/** This and the selectors built on it serve screens and watchers that exist only while signed in. */
const selectSession: Selector<Session> = ({ account }) => {
  if (!account.session) throw new Failure('signed_out');
  return account.session;
};

export const selectAccount: Selector<Account> = (state) => selectSession(state).account;
export const selectCompany: Selector<Company> = (state) => selectSession(state).company;
export const selectLineSettings: Selector<LineSettings> = (state) => selectSession(state).line;
export const selectPaused: Selector<boolean> = (state) => selectSession(state).paused;
export const selectLoginVersion: Selector<number> = (state) => state.account.loginVersion;
export const selectSignInLost: Selector<boolean> = (state) => state.account.signInLost;
export const selectOpenElsewhere: Selector<boolean> = (state) => state.account.openElsewhere;
export const selectCodeOffer: Selector<CodeOffer | null> = (state) => state.account.codeOffer;

export const selectIdentity: Selector<Identity> = createSelector(
  [selectSession],
  ({ account, deviceId }) => ({
    uid: account.id,
    tenantId: account.tenantId,
    extension: account.extension,
    deviceId,
  }),
);
