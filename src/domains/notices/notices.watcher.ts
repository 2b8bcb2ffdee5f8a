import { LIMITS, MINUTE_MS, TIMING } from '@/contracts/limits';
import type { ConferenceNotice, Notice } from '@/contracts/notices';

import { selectNotices, selectSettings, selectSyncState } from '../mirror/mirror.selectors';
import { enqueue } from '../outbox/outbox.service';
import type { Selector } from '../shared/store.types';
import type { AccountWatcher } from '../shared/watcher.types';

/** Null until the server has said what this account was shown before. */
const selectInbox: Selector<Record<string, Notice> | null> = (state) =>
  selectSyncState(state, 'settings') === 'synced' && selectSyncState(state, 'notices') === 'synced'
    ? selectNotices(state)
    : null;

const isSurelyOver = ({ startAt }: ConferenceNotice): boolean =>
  startAt + LIMITS.conferenceMaxMinutes * MINUTE_MS < Date.now();

/** Shows each of the server's conference notices once. Call history takes the missed calls. */
export const watchNotices: AccountWatcher = ({ ports, dispatch, getState, onChange }) => {
  const handled = new Set<string>();
  let seenAtStart: number | undefined;

  onChange(selectInbox, (inbox) => {
    if (!inbox) return;
    const { noticesSeenAt, notifyConferences } = selectSettings(getState());
    seenAtStart ??= noticesSeenAt;
    // Two notices written at once can arrive with the older one last.
    const floor = Math.max(seenAtStart, noticesSeenAt - TIMING.syncOverlapMs);
    const fresh = Object.values(inbox)
      .filter((notice) => notice.kind !== 'missed_call')
      .filter(({ id, createdAt }) => createdAt > floor && !handled.has(id))
      .sort((one, other) => one.createdAt - other.createdAt);
    for (const { id } of fresh) handled.add(id);

    const latestOfEach = new Map(fresh.map((notice) => [notice.conferenceId, notice]));
    for (const [conferenceId, notice] of latestOfEach) {
      if (!notifyConferences || isSurelyOver(notice)) continue;
      const { kind, title, hostName, startAt } = notice;
      void ports.push.show({
        id: `conference-${conferenceId}`,
        kind,
        conferenceId,
        title,
        hostName,
        startAt,
      });
    }

    const newest = Math.max(noticesSeenAt, ...fresh.map(({ createdAt }) => createdAt));
    if (newest === noticesSeenAt) return;
    // If the mark cannot be stored, the worst that follows is the same notice at the next start.
    dispatch(enqueue({ kind: 'settings', changes: { noticesSeenAt: newest } })).catch(() => undefined);
  });
};
