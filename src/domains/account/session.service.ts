import { parseJson } from '@/contracts/json';
import { sipLoginSchema, type SipLogin } from '@/contracts/line';
import { preferencesSchema, sessionSchema, type Preferences, type Session } from '@/contracts/stored-account';

import { alertRaised } from '../shared/alerts.slice';
import type { Thunk } from '../shared/store.types';
import { PREFERENCES_KEY, SECRET_KEYS, SESSION_KEY } from './account-keys';
import { selectAccount, selectDeviceId } from './account.selectors';
import { foundOpenElsewhere, sessionChanged, sessionSettled } from './account.slice';
import { readPermissions } from './permissions.service';
import { preferencesChanged, selectPreferences } from './preferences.slice';

export const restoreSession = (): Thunk<Promise<void>> => async (dispatch, _getState, ports) => {
  let session: Session | null = null;
  try {
    await ports.device.runAlone(() => dispatch(foundOpenElsewhere()));
    const [preferences, stored] = await Promise.all([
      ports.storage.get(PREFERENCES_KEY),
      ports.storage.get(SESSION_KEY),
    ]);
    dispatch(preferencesChanged(parseJson(preferencesSchema, preferences) ?? {}));
    session = parseJson(sessionSchema, stored);
    await dispatch(readPermissions());
  } finally {
    dispatch(sessionSettled(session));
  }
};

const keepOnDevice =
  (key: string, value: Preferences | Session): Thunk<Promise<void>> =>
  (dispatch, _getState, ports) =>
    ports.storage.set(key, JSON.stringify(value)).catch(() => void dispatch(alertRaised('choiceNotStored')));

export const changePreferences =
  (changes: Partial<Preferences>): Thunk<Promise<void>> =>
  (dispatch, getState) => {
    dispatch(preferencesChanged(changes));
    return dispatch(keepOnDevice(PREFERENCES_KEY, selectPreferences(getState())));
  };

export const changeSession =
  (changes: Partial<Session>): Thunk<Promise<void>> =>
  async (dispatch, getState) => {
    const { session, settled } = getState().account;
    if (!session || !settled) return;
    const changed = { ...session, ...changes };
    if (JSON.stringify(changed) === JSON.stringify(session)) return;
    dispatch(sessionChanged(changes));
    await dispatch(keepOnDevice(SESSION_KEY, changed));
  };

/** Null when the secret store lost it, as after a restore onto a new phone. */
export const readSipLogin = (): Thunk<Promise<SipLogin | null>> => async (_dispatch, _getState, ports) =>
  parseJson(sipLoginSchema, await ports.secrets.get(SECRET_KEYS.sipLogin));

export const refreshLineSettings = (): Thunk<Promise<void>> => async (dispatch, getState, ports) => {
  const askedBy = selectDeviceId(getState());
  const line = await (await ports.backend()).call('lineSettings', null);
  if (selectDeviceId(getState()) === askedBy) await dispatch(changeSession({ line }));
};

export const setMobileNumber =
  (mobileNumber: string | null): Thunk<Promise<void>> =>
  async (dispatch, getState, ports) => {
    const askedBy = selectDeviceId(getState());
    await (await ports.backend()).call('setMobileNumber', { number: mobileNumber });
    if (selectDeviceId(getState()) !== askedBy) return;
    await dispatch(changeSession({ account: { ...selectAccount(getState()), mobileNumber } }));
  };
