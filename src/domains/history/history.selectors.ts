import { createSelector } from '@reduxjs/toolkit';

import type { CallRecord } from '@/contracts/calls';
import { formatNumber } from '@/contracts/dialling';

import { selectPersonByNumber, selectRegion } from '../directory/directory.selectors';
import { selectCalls, selectSettings } from '../mirror/mirror.selectors';
import type { RootState, Selector } from '../shared/store.types';
import { isMissed, type Peer } from './history.rules';

const newestFirst = (one: CallRecord, other: CallRecord): number => other.startedAt - one.startedAt;

const selectRecords = createSelector([selectCalls], (calls) => Object.values(calls));

export const selectHistory: Selector<CallRecord[]> = createSelector([selectRecords], (calls) =>
  [...calls].sort(newestFirst),
);

export const selectMissedCalls: Selector<CallRecord[]> = createSelector([selectHistory], (calls) =>
  calls.filter(isMissed),
);

// This one and the next are read at every start, so neither sorts the whole history.
export const selectUnseenMissedCalls: Selector<CallRecord[]> = createSelector(
  [selectRecords, (state: RootState) => selectSettings(state).missedCallsSeenAt],
  (calls, seenAt) => calls.filter((call) => call.startedAt > seenAt && isMissed(call)).sort(newestFirst),
);

export const selectLastDialled: Selector<CallRecord | undefined> = createSelector([selectRecords], (calls) =>
  calls.reduce<CallRecord | undefined>(
    (last, call) => (call.direction === 'out' && call.startedAt >= (last?.startedAt ?? 0) ? call : last),
    undefined,
  ),
);

export const selectUnseenMissedCount: Selector<number> = (state) => selectUnseenMissedCalls(state).length;

/** A name or a readable number; null when the caller withheld it. A contact's present name comes first. */
export function selectCallerLabel(state: RootState, { peerNumber, peerName }: Peer): string | null {
  if (peerNumber === '') return null;
  return (
    selectPersonByNumber(state, peerNumber)?.name ?? peerName ?? formatNumber(peerNumber, selectRegion(state))
  );
}
