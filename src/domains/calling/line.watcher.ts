import { createSelector } from '@reduxjs/toolkit';

import type { SipLogin } from '@/contracts/line';

import {
  selectAccount,
  selectLineSettings,
  selectLoginVersion,
  selectPaused,
} from '../account/account.selectors';
import { readSipLogin } from '../account/session.service';
import { selectPersonByNumber } from '../directory/directory.selectors';
import { selectChoicesRestored } from '../mirror/mirror.selectors';
import { networkChanged, selectForeground } from '../shared/surroundings.slice';
import type { AccountWatcher } from '../shared/watcher.types';
import { selectOnCall } from './calling.selectors';
import { lineChanged } from './line.slice';

const selectLinePlan = createSelector(
  [
    selectAccount,
    selectLineSettings,
    selectLoginVersion,
    // Pausing lets a call in progress finish.
    (state) => selectPaused(state) && !selectOnCall(state),
    // No call may arrive before a stored do-not-disturb is known.
    selectChoicesRestored,
  ],
  (account, settings, loginVersion, off, ready) => ({ account, settings, loginVersion, off, ready }),
);

export const watchLine: AccountWatcher = (scope) => {
  const { ports, identity, dispatch, getState, keep, onAction, onChange, signal } = scope;
  const { engine } = ports;

  keep(
    engine.onLine((event) => {
      if (event.type === 'status') dispatch(lineChanged({ status: event.status }));
      if (event.type === 'voicemail') dispatch(lineChanged({ voicemail: event.unheard }));
    }),
  );

  const register = ({ account, settings }: ReturnType<typeof selectLinePlan>, login: SipLogin): void =>
    engine.register({
      ...login,
      socketUrl: settings.socketUrl,
      iceServers: settings.iceServers,
      domain: account.domain,
      extension: account.extension,
      displayName: account.displayName,
      deviceId: identity.deviceId,
      mayFollowTransfer: (number) => selectPersonByNumber(getState(), number)?.kind === 'colleague',
    });

  onChange(selectLinePlan, async (plan) => {
    if (plan.off) {
      dispatch(lineChanged({ status: 'off' }));
      return engine.unregister();
    }
    if (!plan.ready) return;
    // A login that cannot be read is mended as a missing one is: by entering the password again.
    const login = await dispatch(readSipLogin()).catch(() => null);
    if (signal.aborted || plan !== selectLinePlan(getState())) return;
    if (login) return register(plan, login);
    await engine.unregister();
    dispatch(lineChanged({ status: 'refused' }));
  });

  onAction(networkChanged, () => engine.checkConnection());
  onChange(selectForeground, (foreground, was) => foreground && was === false && engine.checkConnection());
};
