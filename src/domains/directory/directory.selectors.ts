import { createSelector } from '@reduxjs/toolkit';

import type { Client } from '@/contracts/clients';
import type { Colleague } from '@/contracts/directory';

import { selectAccount, selectCompany } from '../account/account.selectors';
import { selectClientByNumber, selectSortedClients } from '../clients/clients.selectors';
import { createSearch } from '../clients/search.rules';
import { selectColleagues } from '../mirror/mirror.selectors';
import type { RootState, Selector } from '../shared/store.types';
import type { KnownPresence } from './directory.slice';

/** Someone at one of their numbers. `label` is a client's name for that phone. */
export interface Person {
  kind: 'colleague' | 'client';
  id: string;
  name: string;
  number: string;
  label: string | null;
}

const MOST_MATCHES = 20;
const ON_DESK_CALL: KnownPresence = { state: 'on_call', since: null };
const NOBODY: readonly Person[] = [];

export const colleagueSearch = createSearch<Colleague>(({ name, extension }) => ({
  name,
  numbers: [extension],
}));
const personSearch = createSearch<Person>(({ name, number }) => ({ name, numbers: [number] }));

export const selectRegion: Selector<string> = (state) => selectCompany(state).region;

export const selectColleague = (state: RootState, id: string): Colleague | undefined =>
  selectColleagues(state)[id];

/** Everyone who works here now, but the user. */
export const selectActiveColleagues: Selector<Colleague[]> = createSelector(
  [selectColleagues, (state: RootState) => selectAccount(state).id],
  (colleagues, ownId) => Object.values(colleagues).filter(({ id, active }) => active && id !== ownId),
);

export const selectSortedColleagues: Selector<Colleague[]> = createSelector(
  [selectActiveColleagues],
  colleagueSearch.sort,
);

export const selectExtensionIndex: Selector<ReadonlyMap<string, Colleague>> = createSelector(
  [selectActiveColleagues],
  (colleagues) => new Map(colleagues.map((colleague) => [colleague.extension, colleague])),
);

const people = new WeakMap<Client | Colleague, Person[]>();

/** The same objects for as long as the record stands, so rows that show them do not redraw. */
function peopleOf(record: Client | Colleague): Person[] {
  const { id, name } = record;
  const known: Person[] =
    people.get(record) ??
    ('phones' in record
      ? record.phones.map((phone) => ({ kind: 'client', id, name, ...phone }))
      : [{ kind: 'colleague', id, name, number: record.extension, label: null }]);
  people.set(record, known);
  return known;
}

/** `number` is an extension or E.164. */
export function selectPersonByNumber(state: RootState, number: string): Person | undefined {
  if (number === '') return undefined;
  const holder = number.startsWith('+')
    ? selectClientByNumber(state, number)
    : selectExtensionIndex(state).get(number);
  return holder && peopleOf(holder).find((person) => person.number === number);
}

const selectEveryone = createSelector([selectSortedColleagues, selectSortedClients], (colleagues, clients) =>
  [...colleagues, ...clients].flatMap(peopleOf),
);

const given = (_state: RootState, text: string): string => text;

const selectDialledMatches = createSelector(
  [selectEveryone, given, selectRegion],
  (everyone, typed, region) => {
    const matches = personSearch.findDialled(everyone, typed, region);
    const exact = matches.filter((person) => person.number === typed);
    return [...new Set([...exact, ...matches.slice(0, MOST_MATCHES)])].slice(0, MOST_MATCHES);
  },
);

/** What the keypad suggests: by number, then by the letters on the keys. Service codes match nobody. */
export const selectNumberMatches = (state: RootState, typed: string): readonly Person[] =>
  /\d/.test(typed) && !/[*#,]/.test(typed) ? selectDialledMatches(state, typed) : NOBODY;

/** Undefined while it is not known, which is never shown as a fact. */
export function selectPresence(state: RootState, colleagueId: string): KnownPresence | undefined {
  const colleague = selectColleague(state, colleagueId);
  if (!colleague?.active) return undefined;
  const heard = state.directory.presence[colleagueId];
  return state.directory.deskCalls[colleague.extension] && heard?.state !== 'on_call' ? ON_DESK_CALL : heard;
}
