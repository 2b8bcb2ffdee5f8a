import { createSelector } from '@reduxjs/toolkit';

import { draftSchema } from '@/contracts/stored-sync';

import { keepTyped } from '../outbox/keep-typed';
import type { RootState } from '../shared/store.types';
import type { AccountWatcher } from '../shared/watcher.types';
import { draftsRestored } from './messaging.slice';

// A draft stays on the device until the outbox has its message.
const selectDraftLines = createSelector([(state: RootState) => state.messaging], ({ drafts, leaving }) =>
  leaving > 0 ? null : Object.entries(drafts).map(([peerId, body]) => ({ peerId, body })),
);

export const watchDrafts: AccountWatcher = (scope) =>
  keepTyped(scope, {
    name: 'drafts',
    schema: draftSchema,
    restore: (lines) =>
      scope.dispatch(draftsRestored(Object.fromEntries(lines.map(({ peerId, body }) => [peerId, body])))),
    select: selectDraftLines,
  });
