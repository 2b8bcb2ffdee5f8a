import { joinLines, writeLine } from '@/contracts/stored-lines';
import { draftSchema } from '@/contracts/stored-sync';

import { openAccountStore } from '../outbox/account-store';
import { oneAtATime } from '../outbox/one-at-a-time';
import { alertRaised } from '../shared/alerts.slice';
import type { AccountWatcher } from '../shared/watcher.types';
import { draftsRestored } from './messaging.slice';

const DRAFTS = 'drafts';

export const watchDrafts: AccountWatcher = async (scope) => {
  const { dispatch, getState, onChange } = scope;
  const store = openAccountStore(scope);
  const { condition, values } = await store.read(DRAFTS, draftSchema);
  dispatch(draftsRestored(Object.fromEntries(values.map(({ peerId, body }) => [peerId, body]))));
  if (condition === 'damaged' || condition === 'unreadable') dispatch(alertRaised('unsentDamaged'));

  let stored = condition === 'damaged' ? '' : joinLines(values.map(writeLine));
  let failing = false;
  const save = oneAtATime(async () => {
    const { drafts, leaving } = getState().messaging;
    const text = joinLines(Object.entries(drafts).map(([peerId, body]) => writeLine({ peerId, body })));
    // A draft stays on the device until the outbox has its message.
    if (leaving > 0 || text === stored) return;
    try {
      await store.writeMakingRoom(DRAFTS, text);
      stored = text;
      failing = false;
    } catch {
      if (!failing) dispatch(alertRaised('draftNotStored'));
      failing = true;
    }
  });
  onChange((state) => state.messaging, save);
};
