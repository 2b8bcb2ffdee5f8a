import { selectLoginVersion } from '../account/account.selectors';
import { selectOutboxRestored } from '../outbox/outbox.selectors';
import { foregroundChanged, networkChanged } from '../shared/surroundings.slice';
import type { AccountWatcher } from '../shared/watcher.types';
import { createServerFollower } from './follow-server';
import { selectSyncState } from './mirror.selectors';
import { syncRetried } from './mirror.slice';
import { restoreMirror } from './restore-mirror';
import { keepMirrorSaved } from './save-mirror';

export const watchMirror: AccountWatcher = async (scope) => {
  const { ports, getState, onAction, onChange } = scope;
  const server = createServerFollower(scope);

  const reconnect = (): void =>
    void ports
      .backend()
      .then((backend) => backend.sync.reconnect())
      // What cannot connect shows as failed once it is followed again.
      .then(server.resume, server.resume);
  onAction(networkChanged, ({ payload: online }) => online && reconnect());
  onAction(foregroundChanged, ({ payload: shown }) => {
    if (shown && selectSyncState(getState(), 'presence') !== 'synced') reconnect();
  });
  onAction(syncRetried, reconnect);
  onChange(selectLoginVersion, server.resume);

  // The outbox comes first, so that nothing deleted or edited offline shows as it was.
  await new Promise((resolve) => onChange(selectOutboxRestored, (restored) => restored && resolve(restored)));
  keepMirrorSaved(scope, await restoreMirror(scope, server.follow));
};
