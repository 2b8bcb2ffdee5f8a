import { DAY_MS, TIMING } from '@/contracts/limits';
import { COLLECTIONS, isHeardWhole, isHistory, type Collection } from '@/contracts/mirrored';
import type { SyncBackend, SyncEvent } from '@/src/ports/sync.port';

import { selectAccount } from '../account/account.selectors';
import { pauseAfter } from '../outbox/outbox.rules';
import { pause } from '../shared/pause';
import { selectOnline } from '../shared/surroundings.slice';
import type { AccountScope } from '../shared/watcher.types';
import { openMirrorIntake } from './mirror-intake';
import { completeFrom, listenSince, partsOf, recordsIn } from './mirror.rules';
import { selectNotices } from './mirror.selectors';
import { copyReplaced, cursorsMoved, linkChanged, type MirroredCollection } from './mirror.slice';

/** How many calls, and how many messages, a new phone starts with. */
export const FIRST_HISTORY = 1000;
/** A tombstone's end is set by the clock of the phone that deleted, so some days of it are not counted on. */
const LONGEST_ABSENCE_MS = TIMING.tombstoneMs - 10 * DAY_MS;

export interface ServerFollower {
  /** Starts, or starts afresh. A collection with no whole copy is loaded first. */
  follow(collection: Collection): void;
  /** Starts afresh whatever does not hear the server now. */
  resume(): void;
}

export function createServerFollower(scope: AccountScope): ServerFollower {
  const { ports, identity, dispatch, getState } = scope;
  const intake = openMirrorIntake(scope);
  const following = new Map<Collection, AbortController>();
  const justLoaded = new Set<Collection>();
  /** A time that the server's clock is known to have passed. The phone's own clock plays no part. */
  let serverTime = selectAccount(getState()).provisionedAt;

  const copyOf = (collection: Collection): MirroredCollection => getState().mirror[collection];
  const setLink = (collection: Collection, link: MirroredCollection['link']): void => {
    if (copyOf(collection).link !== link) dispatch(linkChanged({ collection, link }));
  };

  function mayHaveMissedDeletes(collection: Collection): boolean {
    const absence = serverTime - (copyOf(collection).cursor ?? serverTime);
    return absence > LONGEST_ABSENCE_MS && !isHeardWhole(collection) && !justLoaded.has(collection);
  }

  function moveCursors(): void {
    const due = COLLECTIONS.filter((collection) => {
      const { link, cursor } = copyOf(collection);
      return link === 'current' && (cursor ?? -1) < serverTime && !intake.holdsBack(collection);
    });
    if (due.length === 0) return;
    const collections = due.filter((collection) => !mayHaveMissedDeletes(collection));
    for (const collection of due.filter(mayHaveMissedDeletes)) {
      const { parts, from } = copyOf(collection);
      dispatch(copyReplaced({ collection, parts, from, cursor: null }));
      follow(collection);
    }
    collections.forEach((collection) => justLoaded.delete(collection));
    dispatch(cursorsMoved({ collections, to: serverTime }));
  }

  function forgetOldNotices(): void {
    const notices = Object.values(selectNotices(getState()));
    const expired = notices.filter(({ createdAt }) => createdAt < serverTime - TIMING.noticeMs);
    intake.hear({ collection: 'notices', records: [], deletedIds: expired.map(({ id }) => id) });
  }

  function hear(collection: Collection, event: SyncEvent): void {
    if (event.type === 'failed') return setLink(collection, 'failed');
    if (event.type === 'serverTime') {
      serverTime = Math.max(serverTime, event.time);
      forgetOldNotices();
    } else if (event.type === 'whole') {
      const kept = new Set(event.records.map(({ id }) => id));
      const deletedIds = Object.keys(recordsIn(copyOf(collection).parts)).filter((id) => !kept.has(id));
      intake.hear({ collection, records: event.records, deletedIds });
      setLink(collection, 'current');
    } else {
      intake.hear(event.changes);
      if (event.current) setLink(collection, 'current');
      else setLink(collection, copyOf(collection).cursor === null ? 'failed' : 'waiting');
    }
    moveCursors();
  }

  async function load(sync: SyncBackend, collection: Collection, signal: AbortSignal): Promise<void> {
    if (isHeardWhole(collection) || copyOf(collection).cursor !== null) return;
    const cursor = serverTime;
    const records = await sync.load(identity, collection, isHistory(collection) ? FIRST_HISTORY : undefined);
    if (signal.aborted) return;
    const from = completeFrom(records, FIRST_HISTORY);
    justLoaded.add(collection);
    dispatch(copyReplaced({ collection, parts: partsOf(collection, records, from), from, cursor }));
  }

  async function connect(collection: Collection, signal: AbortSignal): Promise<void> {
    for (let failures = 1; !signal.aborted && selectOnline(getState()); failures += 1) {
      try {
        const { sync } = await ports.backend();
        if (!signal.aborted) await load(sync, collection, signal);
        if (signal.aborted) return;
        const since = listenSince(copyOf(collection).cursor);
        const stop = sync.watch(identity, collection, since, (event) => hear(collection, event));
        return signal.aborted ? stop() : signal.addEventListener('abort', () => stop());
      } catch {
        if (!signal.aborted) setLink(collection, 'failed');
        await pause(pauseAfter(failures), signal);
      }
    }
  }

  function follow(collection: Collection): void {
    following.get(collection)?.abort();
    if (scope.signal.aborted) return;
    const controller = new AbortController();
    following.set(collection, controller);
    serverTime = Math.max(serverTime, copyOf(collection).cursor ?? 0);
    setLink(collection, 'waiting');
    void connect(collection, controller.signal);
  }

  scope.keep(() => following.forEach((controller) => controller.abort()));
  return {
    follow,
    resume: () => [...following.keys()].filter((name) => copyOf(name).link !== 'current').forEach(follow),
  };
}
