import { unfinishedCallsSchema } from '@/contracts/calls';
import { parseJson } from '@/contracts/json';

import { logCall } from '../history/history.service';
import { accountKey } from '../shared/storage-keys';
import type { AccountWatcher } from '../shared/watcher.types';
import { finish, recordOf } from './call-record.rules';
import { selectLiveCalls } from './calling.selectors';
import { happened } from './calling.slice';

export const watchFinishedCalls: AccountWatcher = ({ identity, dispatch, onChange }) => {
  onChange(
    (state) => state.calling.unlogged,
    (finished) => {
      if (finished.length === 0) return;
      dispatch(happened({ type: 'logged' }));
      for (const call of finished) void dispatch(logCall(recordOf(call, identity.uid)));
    },
  );
};

/** Keeps a note of the calls in progress, so that one cut short by the app's death still reaches history. */
export const watchUnfinishedCalls: AccountWatcher = async ({ ports, identity, dispatch, onChange }) => {
  const { storage } = ports;
  const key = accountKey(identity.uid, 'unfinished-calls');
  const left = parseJson(unfinishedCallsSchema, await storage.get(key))?.calls ?? [];
  for (const record of left) await dispatch(logCall(record));

  onChange(selectLiveCalls, (live) => {
    const ending = { type: 'failed', reason: 'network_lost' } as const;
    const calls = live.map((call) => recordOf(finish(call, ending, Date.now()), identity.uid));
    const forget = (): Promise<void> => storage.remove([key]);
    // Full storage is reported when the call is logged. Until then no note is better than an old one.
    void (calls.length > 0 ? storage.set(key, JSON.stringify({ v: 1, calls })).catch(forget) : forget());
  });
};
