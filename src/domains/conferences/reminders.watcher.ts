import { createSelector } from '@reduxjs/toolkit';

import { isOver, joinOpensAt, statusAt, type Conference } from '@/contracts/conferences';

import { selectColleagues, selectConferences, selectSettings } from '../mirror/mirror.selectors';
import type { RootState } from '../shared/store.types';
import type { AccountWatcher } from '../shared/watcher.types';

/** iOS keeps 64 scheduled notices for an app. Later reminders move up as earlier conferences end. */
const MOST_REMINDERS = 50;

const selectRemindable = createSelector(
  [selectConferences, (state: RootState) => selectSettings(state).notifyConferences],
  (conferences, wanted) =>
    wanted ? Object.values(conferences).sort((one, other) => one.startAt - other.startAt) : [],
);

const reminderId = ({ id, startAt }: Conference): string => `reminder-${id}-${startAt}`;

/** Has the device remind the user when Join opens, and takes back a reminder that is no longer true. */
export const watchReminders: AccountWatcher = ({ ports: { push }, getState, onChange }) => {
  let standing = new Map<string, Conference>();

  onChange(selectRemindable, (conferences) => {
    const now = Date.now();
    const next = conferences.filter((one) => !isOver(statusAt(one, now))).slice(0, MOST_REMINDERS);
    const wanted = new Map(next.map((conference) => [reminderId(conference), conference]));

    for (const id of standing.keys()) if (!wanted.has(id)) void push.dismiss(id);
    for (const [id, conference] of wanted) {
      const { id: conferenceId, title, startAt, hostId } = conference;
      if (standing.get(id)?.title === title || joinOpensAt(conference) <= now) continue;
      const hostName = selectColleagues(getState())[hostId]?.name ?? '';
      void push.show(
        { id, kind: 'conference_reminder', conferenceId, title, startAt, hostName },
        joinOpensAt(conference),
      );
    }
    standing = wanted;
  });
};
