import { createSelector } from '@reduxjs/toolkit';

import { selectNotices, selectSettings, selectSyncState } from '../mirror/mirror.selectors';
import type { RootState } from '../shared/store.types';
import type { AccountWatcher } from '../shared/watcher.types';
import { selectUnseenMissedCalls } from './history.selectors';
import { logCall, missedNoticeIdOf, writeHistory } from './history.service';

const selectUnloggedNotices = createSelector(
  [
    selectNotices,
    (state: RootState) => selectSettings(state).callNoticesLoggedAt,
    // Another device may have logged them, and the user may have deleted them there.
    (state: RootState) =>
      selectSyncState(state, 'calls') === 'synced' && selectSyncState(state, 'settings') === 'synced',
  ],
  (notices, loggedAt, isUpToDate) =>
    Object.values(isUpToDate ? notices : {})
      .filter((notice) => notice.kind === 'missed_call')
      .filter((notice) => notice.createdAt > loggedAt),
);

/** Takes the calls that the phone system reports as missed into history, which only its owner may write. */
export const watchReportedCalls: AccountWatcher = ({ dispatch, onChange }) => {
  const begun = new Set<string>();
  onChange(selectUnloggedNotices, async (unlogged) => {
    const notices = unlogged.filter(({ id }) => !begun.has(id));
    if (notices.length === 0) return;
    for (const { id } of notices) begun.add(id);
    const stored = await Promise.all(notices.map(({ call }) => dispatch(logCall(call))));
    if (!stored.every(Boolean)) return;
    const callNoticesLoggedAt = Math.max(...notices.map(({ createdAt }) => createdAt));
    await dispatch(writeHistory({ kind: 'settings', changes: { callNoticesLoggedAt } }));
  });
};

/** A missed call's notice goes once the call was seen, deleted, or turns out to have been answered elsewhere. */
export const watchMissedNotices: AccountWatcher = ({ ports, onChange }) => {
  onChange(selectUnseenMissedCalls, (unseen, before = []) => {
    const standing = new Set(unseen.map(({ id }) => id));
    for (const call of before) if (!standing.has(call.id)) void ports.push.dismiss(missedNoticeIdOf(call));
  });
};
