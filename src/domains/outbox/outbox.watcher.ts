import { COLLECTIONS } from '@/contracts/mirrored';
import type { OutboxItem } from '@/contracts/stored-sync';

import { selectLoginVersion } from '../account/account.selectors';
import { networkChanged } from '../shared/surroundings.slice';
import type { AccountWatcher } from '../shared/watcher.types';
import { createOutboxLanes } from './outbox-lanes';
import { openOutboxQueue } from './outbox-queue';
import { selectUnsentIn } from './outbox.selectors';
import { itemsDropped, retryAsked, writesOffered } from './outbox.slice';

export const watchOutbox: AccountWatcher = (scope) => {
  const { getState, keep, onAction, onChange } = scope;
  const queue = openOutboxQueue(scope);
  const lanes = createOutboxLanes(scope, queue);

  const find = (ids: Set<string>): OutboxItem[] =>
    COLLECTIONS.flatMap((collection) =>
      Object.values(selectUnsentIn(collection)(getState())).filter((item) => ids.has(item.id)),
    );

  onAction(writesOffered, ({ payload }) => payload.answer(queue.add(payload.writes)));
  onAction(itemsDropped, ({ payload }) => void queue.amend({ removed: find(new Set(payload)) }));
  onAction(retryAsked, ({ payload }) => {
    const failed = find(new Set([payload])).filter((item) => item.status === 'failed');
    void queue.amend({ put: failed.map((item) => ({ ...item, status: 'pending', reason: null })) });
  });

  // A request made on the last network may hang for a long time, so it is not waited for.
  const startAfresh = (): void => {
    lanes.interrupt();
    COLLECTIONS.forEach(lanes.send);
  };
  onAction(networkChanged, startAfresh);
  onChange(selectLoginVersion, startAfresh);
  for (const collection of COLLECTIONS) onChange(selectUnsentIn(collection), () => lanes.send(collection));
  keep(lanes.interrupt);
};
