import { useMemo, useState, type ReactNode } from 'react';
import { View } from 'react-native';

import { AppText } from '@/components/ui/app-text/app-text';
import { Avatar } from '@/components/ui/avatar/avatar';
import { ListRow } from '@/components/ui/list-row/list-row';
import { SearchBar } from '@/components/ui/search-bar/search-bar';
import { useStyles } from '@/hooks/use-styles.hook';
import type { AddressBookEntry } from '@/src/domains/clients/clients.service';
import { createSearch } from '@/src/domains/clients/search.rules';
import { ChoiceMark } from '@/src/domains/directory/components/choice-mark';
import { PeopleList } from '@/src/domains/directory/components/people-list';
import { useMatches } from '@/src/domains/directory/components/use-matches.hook';
import { useText } from '@/src/i18n/use-text.hook';

import { contactsStyles } from '../contacts.styles';
import { SmallAction } from './small-action';

interface AddressBookPickerProps {
  entries: readonly AddressBookEntry[];
  chosen: ReadonlySet<string>;
  onChange(chosen: ReadonlySet<string>): void;
}

const nameOf = ({ name, company }: AddressBookEntry): string => name || (company ?? '');
const numbersOf = (entry: AddressBookEntry): string[] => entry.phones.map((phone) => phone.number);
const entrySearch = createSearch<AddressBookEntry>((entry) => ({
  ...entry,
  name: nameOf(entry),
  numbers: numbersOf(entry),
}));

export function AddressBookPicker({ entries, chosen, onChange }: AddressBookPickerProps): ReactNode {
  const styles = useStyles(contactsStyles);
  const words = useText().contacts.import;
  const [query, setQuery] = useState('');
  const sorted = useMemo(() => entrySearch.sort(entries), [entries]);
  const matches = useMatches(entrySearch, sorted, query);
  const allChosen = matches.every(({ id }) => chosen.has(id));

  const choose = (some: readonly AddressBookEntry[], wanted: boolean): void => {
    const next = new Set(chosen);
    some.forEach(({ id }) => (wanted ? next.add(id) : next.delete(id)));
    onChange(next);
  };

  return (
    <>
      <View style={styles.listTop}>
        <SearchBar label={words.search} value={query} onChangeText={setQuery} />
        <View style={styles.spread}>
          <AppText variant="small" tone="muted" aria-live="polite">
            {words.selected(chosen.size)}
          </AppText>
          {matches.length > 0 && (
            <SmallAction
              icon={allChosen ? 'close' : 'checkmark-done'}
              label={allChosen ? words.selectNone : words.selectAll}
              onPress={() => choose(matches, !allChosen)}
            />
          )}
        </View>
      </View>
      <PeopleList
        items={matches}
        query={query}
        initialOf={entrySearch.initialOf}
        renderRow={(entry) => (
          <ListRow
            role="checkbox"
            aria-checked={chosen.has(entry.id)}
            leading={<Avatar name={nameOf(entry)} />}
            title={nameOf(entry) || words.unnamed}
            detail={numbersOf(entry).join(' · ') || words.reasons.noValidPhone}
            trailing={<ChoiceMark chosen={chosen.has(entry.id)} />}
            onPress={() => choose([entry], !chosen.has(entry.id))}
          />
        )}
      />
    </>
  );
}
