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
import { selectLiveCalls } from './calling.selectors';
import { lineChanged } from './line.slice';

const selectLinePlan = createSelector(
  [
    selectAccount,
    selectLineSettings,
    // Pausing lets the calls in progress finish.
    (state) => selectPaused(state) && selectLiveCalls(state).length === 0,
    // No call may arrive before a stored do-not-disturb is known.
    selectChoicesRestored,
  ],
  (account, settings, off, ready) => ({ account, settings, off, ready }),
);

export const watchLine: AccountWatcher = (scope) => {
  const { ports, identity, dispatch, getState, keep, onAction, onChange, signal } = scope;
  const { engine } = ports;
  /** Undefined until it has been read. */
  let login: (SipLogin & { loginVersion: number }) | null | undefined;

  keep(
    engine.onLine((event) => {
      if (event.type === 'status') dispatch(lineChanged({ status: event.status }));
      if (event.type === 'voicemail') dispatch(lineChanged({ voicemail: event.unheard }));
    }),
  );

  const followPlan = (): void => {
    const { account, settings, off, ready } = selectLinePlan(getState());
    if (off || login === null) {
      void engine.unregister();
      dispatch(lineChanged({ status: off ? 'off' : 'refused' }));
    } else if (ready && login) {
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
    }
  };

  onChange(selectLinePlan, followPlan);
  onChange(selectLoginVersion, async (loginVersion) => {
    // A login that cannot be read is mended as a missing one is: by entering the password again.
    const stored = await dispatch(readSipLogin()).catch(() => null);
    if (signal.aborted || loginVersion !== selectLoginVersion(getState())) return;
    login = stored && { ...stored, loginVersion };
    followPlan();
  });

  onAction(networkChanged, () => engine.checkConnection());
  onChange(selectForeground, (foreground, was) => foreground && was === false && engine.checkConnection());
};
