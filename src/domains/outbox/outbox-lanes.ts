import type { Collection } from '@/contracts/mirrored';
import type { OutboxItem } from '@/contracts/stored-sync';

import { selectSignInLost } from '../account/account.selectors';
import { alertRaised } from '../shared/alerts.slice';
import { selectOnline } from '../shared/surroundings.slice';
import type { AccountScope } from '../shared/watcher.types';
import type { OutboxQueue } from './outbox-queue';
import { inOrder, isRefusal, laneOf, pauseAfter } from './outbox.rules';
import { selectUnsentIn } from './outbox.selectors';
import { sendingBegan, sendingEnded, type ItemChanges } from './outbox.slice';
import { pause } from '../shared/pause';
import { sendRound, type RoundResult, type Tries } from './send-round';

const SMALLEST_ROUND = 20;

/**
 * Messages go one by one, for their order. Other items are settled a quarter of the lane at a time:
 * each settling redraws a list, and doing so for every item would make an import quadratic.
 */
function nextRound(lane: OutboxItem[]): OutboxItem[] {
  const size = lane[0]?.write.kind === 'message' ? 1 : Math.max(SMALLEST_ROUND, lane.length / 4);
  return inOrder(lane).slice(0, size);
}

function changesAfter({ stored, failed }: RoundResult): ItemChanges {
  const put: OutboxItem[] = [];
  const removed: OutboxItem[] = [];
  for (const { item, changes } of stored) {
    if (item.write.kind === 'message' && changes.records.length === 0) put.push({ ...item, status: 'sent' });
    else removed.push(item);
  }
  for (const { item, reason } of failed) {
    // Nobody typed a receipt, and the next start makes it again.
    if (item.write.kind === 'receipt') removed.push(item);
    else put.push({ ...item, status: 'failed', reason });
  }
  return { put, removed };
}

export interface OutboxLanes {
  /** Starts each idle lane of the collection that has a pending item. */
  send(collection: Collection): void;
  /** Gives up on the tries and pauses in progress. Their lanes start again at once, if they can. */
  interrupt(): void;
}

export function createOutboxLanes(scope: AccountScope, queue: OutboxQueue): OutboxLanes {
  const { dispatch, getState } = scope;
  const running = new Map<string, AbortController>();
  const tries: Tries = new WeakMap();

  async function run(collection: Collection, lane: string, items: OutboxItem[]): Promise<void> {
    const round = new AbortController();
    running.set(lane, round);
    dispatch(sendingBegan({ collection, writes: items.map((item) => item.write) }));
    const result = await sendRound(scope, items, tries, round.signal);
    dispatch(sendingEnded({ collection, stored: result.stored.map(({ changes }) => changes) }));

    const changes = changesAfter(result);
    if (changes.put?.some(({ reason }) => reason && isRefusal(reason))) dispatch(alertRaised('writeRefused'));
    await queue.amend(changes);
    if (result.setbacks > 0) await pause(pauseAfter(result.setbacks), round.signal);
    running.delete(lane);
    send(collection);
  }

  function send(collection: Collection): void {
    if (scope.signal.aborted || !selectOnline(getState()) || selectSignInLost(getState())) return;
    const lanes = new Map<string, OutboxItem[]>();
    for (const item of Object.values(selectUnsentIn(collection)(getState()))) {
      if (item.status !== 'pending') continue;
      const lane = laneOf(item.write);
      if (!lanes.has(lane)) lanes.set(lane, []);
      lanes.get(lane)?.push(item);
    }
    for (const [lane, pending] of lanes)
      if (!running.has(lane)) void run(collection, lane, nextRound(pending));
  }

  return { send, interrupt: () => running.forEach((round) => round.abort()) };
}
