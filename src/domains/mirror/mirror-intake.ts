import type { Changes, Collection } from '@/contracts/mirrored';
import { targetOf } from '@/contracts/writes';

import { sendingBegan, sendingEnded } from '../outbox/outbox.slice';
import type { Scope } from '../shared/watcher.types';
import { joinChanges } from './mirror.rules';
import { recordsChanged } from './mirror.slice';

export interface MirrorIntake {
  hear(changes: Changes): void;
  holdsBack(collection: Collection): boolean;
}

/**
 * A record that is being sent is told twice, in either order: by the write's reply and by the listener.
 * What the listener says of it waits for the reply and goes in after it, so a late reply never hides a newer
 * change, and an import redraws the list once a round and not once a client.
 */
export function openMirrorIntake({ dispatch, onAction }: Scope): MirrorIntake {
  const rounds = new Map<Collection, { ids: Set<string>; heard: Changes[] }>();

  onAction(sendingBegan, ({ payload: { collection, writes } }) => {
    // A message never changes, so there is nothing for a reply to hide.
    if (collection === 'messages') return;
    rounds.set(collection, { ids: new Set(writes.map((write) => targetOf(write).id)), heard: [] });
  });
  onAction(sendingEnded, ({ payload: { collection, stored } }) => {
    const heard = rounds.get(collection)?.heard ?? [];
    rounds.delete(collection);
    dispatch(recordsChanged(joinChanges(collection, [...stored, ...heard])));
  });

  return {
    hear(changes) {
      const round = rounds.get(changes.collection);
      const those = (sending: boolean): Changes => ({
        ...changes,
        records: changes.records.filter(({ id }) => !!round?.ids.has(id) === sending),
        deletedIds: changes.deletedIds.filter((id) => !!round?.ids.has(id) === sending),
      });
      const [later, now] = [those(true), those(false)];
      if (!isEmpty(later)) round?.heard.push(later);
      if (!isEmpty(now)) dispatch(recordsChanged(now));
    },
    holdsBack: (collection) => !!rounds.get(collection)?.heard.length,
  };
}

function isEmpty({ records, deletedIds }: Changes): boolean {
  return records.length + deletedIds.length === 0;
}
