import { callRecordSchema } from '@/contracts/calls';
import { joinLines, writeLine } from '@/contracts/stored-lines';

import { logCall } from '../history/history.service';
import { openAccountStore } from '../outbox/account-store';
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

const NOTE = 'unfinished-calls';
const CUT_SHORT = { type: 'failed', reason: 'network_lost' } as const;

/** Keeps a note of the calls in progress, so that one cut short by the app's death still reaches history. */
export const watchUnfinishedCalls: AccountWatcher = async (scope) => {
  const store = openAccountStore(scope);
  const left = await store.read(NOTE, callRecordSchema);
  for (const record of left.values) await scope.dispatch(logCall(record));

  scope.onChange(selectLiveCalls, (live) => {
    const lines = live.map((call) =>
      writeLine(recordOf(finish(call, CUT_SHORT, Date.now()), scope.identity.uid)),
    );
    // Storage that fails here fails again when the call is logged, and the user is told then.
    void Promise.allSettled([lines.length > 0 ? store.write(NOTE, joinLines(lines)) : store.remove([NOTE])]);
  });
};
