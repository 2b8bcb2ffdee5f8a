import { createSelector } from '@reduxjs/toolkit';

import { selectAccount } from '../account/account.selectors';
import { selectConferences } from '../mirror/mirror.selectors';
import { selectUnsentIn } from '../outbox/outbox.selectors';
import type { RootState, Selector } from '../shared/store.types';
import type { ShownConference } from './conferences.rules';

/** By id, with unsent plans laid over the server's. */
export const selectShownConferences: Selector<Record<string, ShownConference>> = createSelector(
  [selectConferences, selectUnsentIn('conferences'), (state: RootState) => selectAccount(state).id],
  (stored, unsentItems, ownId) => {
    const shown: Record<string, ShownConference> = {};
    for (const id of Object.keys({ ...stored, ...unsentItems })) {
      const [saved, unsent] = [stored[id], unsentItems[id]];
      const plan = unsent?.write.kind === 'conference' ? unsent.write.plan : saved;
      if (plan) shown[id] = { hostId: ownId, status: saved?.status ?? 'scheduled', ...plan, saved, unsent };
    }
    return shown;
  },
);
