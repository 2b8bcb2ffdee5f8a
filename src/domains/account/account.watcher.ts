import { MINUTE_MS } from '@/contracts/limits';
import { readSetupLink } from '@/contracts/setup-code';

import { alertRaised } from '../shared/alerts.slice';
import { awaitBackend } from '../shared/await-backend';
import { selectForeground, selectOnline } from '../shared/surroundings.slice';
import type { AccountWatcher, Watcher } from '../shared/watcher.types';
import { codeOffered, signInLost } from './account.slice';
import { readPermissions } from './permissions.service';
import { changeSession, refreshLineSettings, restoreSession } from './session.service';
import { releaseRetiredDevices, signOut } from './sign-out.service';

/** Well inside the life of TURN credentials, and measured without trusting the phone's clock. */
const LINE_REFRESH_MS = 60 * MINUTE_MS;
const LINE_RETRY_MS = MINUTE_MS;

export const watchDevice: Watcher = async ({ ports, dispatch, getState, keep, onChange }) => {
  keep(ports.permissions.onChange(() => void dispatch(readPermissions())));
  onChange(selectOnline, (online) => online && void dispatch(releaseRetiredDevices()));
  // A phone that cannot read its session needs a setup link all the more.
  await dispatch(restoreSession()).catch(() => dispatch(alertRaised('unexpected')));

  keep(
    ports.device.onLink((link) => {
      const code = readSetupLink(link);
      if (code)
        dispatch(
          getState().account.session ? alertRaised('alreadySetUp') : codeOffered({ code, source: 'link' }),
        );
    }),
  );
};

export const watchSession: AccountWatcher = async (scope) => {
  const { ports, identity, dispatch, keep, signal } = scope;
  const [backend] = await Promise.all([awaitBackend(scope), ports.push.registerToken(identity.deviceId)]);
  if (signal.aborted) return;
  keep(
    backend.session.watch(identity, (event) => {
      switch (event.type) {
        case 'account':
          return dispatch(changeSession({ account: event.account }));
        case 'company':
          return dispatch(changeSession({ company: event.company }));
        case 'signInLost':
          return dispatch(signInLost());
        case 'revoked':
          dispatch(alertRaised('deviceRevoked'));
          return dispatch(signOut());
      }
    }),
  );
};

/** Keeps the phone system's address and TURN credentials fresh. Calls use the last answer and never wait. */
export const watchLineSettings: AccountWatcher = ({ dispatch, getState, keep, onChange, signal }) => {
  let dueAt = 0;
  let timer: ReturnType<typeof setTimeout> | undefined;

  const refreshIn = (delay: number): void => {
    clearTimeout(timer);
    dueAt = Date.now() + delay;
    if (!signal.aborted) timer = setTimeout(refresh, delay);
  };
  const refresh = (): void => {
    if (!selectOnline(getState())) return;
    refreshIn(LINE_REFRESH_MS);
    dispatch(refreshLineSettings()).catch(() => refreshIn(LINE_RETRY_MS));
  };
  const refreshIfDue = (): void => {
    if (Date.now() >= dueAt) refresh();
  };

  onChange(selectOnline, refreshIfDue);
  // Timers stand still while an app is suspended.
  onChange(selectForeground, refreshIfDue);
  keep(() => clearTimeout(timer));
};
