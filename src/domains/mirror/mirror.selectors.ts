import { createSelector } from '@reduxjs/toolkit';

import { mergeCall, mergeClient, mergeSettings } from '@/contracts/merges';
import type { Collection, History, Mirrored } from '@/contracts/mirrored';
import type { ChosenPresence } from '@/contracts/presence';
import { DEFAULT_SETTINGS, type Settings } from '@/contracts/settings';
import type { Write } from '@/contracts/writes';

import { selectUnsentIn } from '../outbox/outbox.selectors';
import type { RootState, Selector } from '../shared/store.types';
import { selectOnline } from '../shared/surroundings.slice';
import { ONLY_PART, recordsIn, type Parts } from './mirror.rules';

type ById<Name extends Collection> = Selector<Record<string, Mirrored[Name]>>;

export const selectPartsOf =
  <Name extends Collection>(collection: Name): Selector<Parts<Mirrored[Name]>> =>
  (state) =>
    state.mirror[collection].parts as Parts<Mirrored[Name]>;

function asStored<Name extends Collection>(collection: Name): ById<Name> {
  return createSelector([selectPartsOf(collection)], (parts) => recordsIn(parts));
}

function withUnsent<Name extends Collection>(
  collection: Name,
  merge: (held: Mirrored[Name] | undefined, write: Write) => Mirrored[Name] | false,
): ById<Name> {
  return createSelector([selectPartsOf(collection), selectUnsentIn(collection)], (parts, unsent) => {
    const records = recordsIn(parts);
    for (const [id, { write, status }] of Object.entries(unsent)) {
      const merged = merge(records[id], write);
      if (merged) records[id] = merged;
      // A record that the server would not delete comes back, to be marked.
      else if (status !== 'failed') delete records[id];
    }
    return records;
  });
}

export const selectClients = withUnsent(
  'clients',
  (held, write) => write.kind === 'client' && mergeClient(held, write),
);
export const selectCalls = withUnsent(
  'calls',
  (held, write) => write.kind === 'call' && mergeCall(held, write.call),
);
export const selectColleagues = asStored('directory');
export const selectConversations = asStored('conversations');
export const selectReceipts = asStored('receipts');
export const selectConferences = asStored('conferences');
export const selectNotices = asStored('notices');

export const selectSettings: Selector<Settings> = createSelector(
  [asStored('settings'), selectUnsentIn('settings')],
  ({ settings: stored }, { settings: unsent }) => {
    const held = mergeSettings(DEFAULT_SETTINGS, stored?.changes ?? {});
    return unsent?.write.kind === 'settings' ? mergeSettings(held, unsent.write.changes) : held;
  },
);

export const selectChosenPresence: Selector<ChosenPresence> = createSelector(
  [asStored('presence'), selectUnsentIn('presence')],
  ({ presence: stored }, { presence: unsent }) =>
    unsent?.write.kind === 'presence' ? unsent.write.state : (stored?.state ?? 'available'),
);

/** The settings and the chosen presence have been read from the device. It never waits for the network. */
export const selectChoicesRestored: Selector<boolean> = ({ mirror }) =>
  mirror.presence.restored && mirror.settings.restored;

export type SyncState = 'loading' | 'cached' | 'synced' | 'failed';

/** `failed` may come with cached records. Having no copy and no network counts as failed too. */
export function selectSyncState(state: RootState, collection: Collection): SyncState {
  const { restored, cursor, link } = state.mirror[collection];
  if (!restored) return 'loading';
  if (!selectOnline(state)) return cursor === null ? 'failed' : 'cached';
  if (link !== 'waiting') return link === 'current' ? 'synced' : 'failed';
  return cursor === null ? 'loading' : 'cached';
}

export type OlderState = 'more' | 'loading' | 'none' | 'failed';

export function selectOlder(state: RootState, collection: History, part: string): OlderState {
  const { older, parts, from, cursor } = state.mirror[collection];
  return older[part] ?? (cursor !== null && (parts[part]?.from ?? from) > 0 ? 'more' : 'none');
}

export const selectOlderCalls: Selector<OlderState> = (state) => selectOlder(state, 'calls', ONLY_PART);
