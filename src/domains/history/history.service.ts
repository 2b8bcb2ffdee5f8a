import { tellsMore, type CallRecord } from '@/contracts/calls';
import { reasonOf } from '@/contracts/failures';
import type { Write } from '@/contracts/writes';

import { selectCalls, selectChosenPresence, selectSettings } from '../mirror/mirror.selectors';
import { enqueue } from '../outbox/outbox.service';
import { alertRaised } from '../shared/alerts.slice';
import type { Thunk } from '../shared/store.types';
import { isMissed } from './history.rules';
import { selectCallerLabel, selectUnseenMissedCalls } from './history.selectors';

declare module '@/src/domains/shared/alerts.slice' {
  interface AlertCodes {
    historyNotStored: true;
  }
}

export const missedNoticeIdOf = (call: CallRecord): string => `missed-${call.id}`;

/** False when the device could not store it, of which the user is told. */
export const writeHistory =
  (write: Write): Thunk<Promise<boolean>> =>
  async (dispatch) => {
    try {
      await dispatch(enqueue(write));
      return true;
    } catch (error) {
      const reason = reasonOf(error);
      if (reason !== 'signed_out')
        dispatch(alertRaised(reason === 'storage_full' ? 'historyNotStored' : 'unexpected'));
      return false;
    }
  };

/** Adds a call to history, unless a report that tells as much is there already. */
export const logCall =
  (call: CallRecord): Thunk<Promise<boolean>> =>
  async (dispatch, getState, { push }) => {
    const state = getState();
    const known = selectCalls(state)[call.id];
    if (!tellsMore(call, known)) return true;

    const wantsNotice = selectSettings(state).notifyMissedCalls && selectChosenPresence(state) !== 'dnd';
    if (wantsNotice && !known && isMissed(call)) {
      const caller = selectCallerLabel(state, call);
      const reason = call.reason ?? 'not_answered';
      void push.show({ id: missedNoticeIdOf(call), kind: 'missed_call', caller, reason });
    }
    return dispatch(writeHistory({ kind: 'call', call }));
  };

export const deleteCall = ({ id }: CallRecord): Thunk<Promise<boolean>> =>
  writeHistory({ kind: 'delete', collection: 'calls', id });

/** A deleted id stays deleted on every device, so the entry comes back under a new one. */
export const restoreCall =
  (call: CallRecord): Thunk<Promise<boolean>> =>
  (dispatch, _getState, { device }) =>
    dispatch(writeHistory({ kind: 'call', call: { ...call, id: device.newId() } }));

export const markMissedCallsSeen = (): Thunk => (dispatch, getState) => {
  const [newest] = selectUnseenMissedCalls(getState());
  if (newest)
    void dispatch(writeHistory({ kind: 'settings', changes: { missedCallsSeenAt: newest.startedAt } }));
};
