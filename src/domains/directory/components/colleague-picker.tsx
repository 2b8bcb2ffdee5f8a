import { useMemo, useState, type ReactNode } from 'react';
import { View } from 'react-native';

import { Avatar } from '@/components/ui/avatar/avatar';
import { ListRow } from '@/components/ui/list-row/list-row';
import { SearchBar } from '@/components/ui/search-bar/search-bar';
import type { Client } from '@/contracts/clients';
import { formatNumber } from '@/contracts/dialling';
import type { Colleague } from '@/contracts/directory';
import { useStyles } from '@/hooks/use-styles.hook';
import { useText } from '@/src/i18n/use-text.hook';

import { clientSearch, selectSortedClients } from '../../clients/clients.selectors';
import { fold } from '../../clients/search.rules';
import { useAppSelector } from '../../shared/components/use-store.hook';
import { colleagueSearch, selectRegion, selectSortedColleagues } from '../directory.selectors';
import { ChoiceMark } from './choice-mark';
import { ColleagueRow } from './colleague-row';
import { NoColleagues } from './empty-list';
import { PeopleList } from './people-list';
import { peopleListStyles } from './people-list.styles';
import { useMatches } from './use-matches.hook';

interface ColleaguePickerProps {
  onPick(colleague: Colleague): void;
  /** Makes it a multiple choice, in which `onPick` toggles. */
  chosenIds?: readonly string[];
  /** Also offers the clients that match the search, and any number as typed. */
  onPickNumber?(typed: string): void;
}

const NO_CLIENTS: Client[] = [];
/** Folded, since a pasted number often carries invisible marks and typeset dashes. */
const looksDialable = (typed: string): boolean => /^[\d ]+$/.test(fold(typed));

/** Fills its parent, which must not scroll. */
export function ColleaguePicker({ onPick, chosenIds, onPickNumber }: ColleaguePickerProps): ReactNode {
  const styles = useStyles(peopleListStyles);
  const words = useText().contacts;
  const [query, setQuery] = useState('');
  const typed = query.trim();
  const region = useAppSelector(selectRegion);
  const everyone = useAppSelector(selectSortedColleagues);
  const offeredClients = useAppSelector((state) =>
    onPickNumber && typed ? selectSortedClients(state) : NO_CLIENTS,
  );
  const colleagues = useMatches(colleagueSearch, everyone, typed);
  const clients = useMatches(clientSearch, offeredClients, typed);
  const items = useMemo(() => [...colleagues, ...clients], [colleagues, clients]);

  const isOtherNumber = looksDialable(typed) && !colleagues.some(({ extension }) => extension === typed);
  const numberRow =
    onPickNumber && isOtherNumber ? (
      <ListRow
        leading={<Avatar name={null} icon="keypad" />}
        title={typed}
        detail={words.useNumber}
        onPress={() => onPickNumber(typed)}
      />
    ) : null;

  const renderRow = (item: Colleague | Client): ReactNode => {
    if ('phones' in item) {
      return item.phones.map(({ label, number }, index) => (
        <ListRow
          key={index}
          leading={<Avatar name={item.name} />}
          title={item.name}
          detail={`${label} · ${formatNumber(number, region)}`}
          onPress={() => onPickNumber?.(number)}
        />
      ));
    }
    if (!chosenIds) return <ColleagueRow colleague={item} onPress={() => onPick(item)} />;
    const chosen = chosenIds.includes(item.id);
    return (
      <ColleagueRow
        colleague={item}
        role="checkbox"
        aria-checked={chosen}
        trailing={<ChoiceMark chosen={chosen} />}
        onPress={() => onPick(item)}
      />
    );
  };

  return (
    <View style={styles.fill}>
      <View style={styles.search}>
        <SearchBar
          label={onPickNumber ? words.searchOrNumber : words.searchColleagues}
          value={query}
          onChangeText={setQuery}
        />
      </View>
      {everyone.length === 0 && typed === '' ? (
        <NoColleagues />
      ) : (
        <PeopleList items={items} query={typed} header={numberRow} renderRow={renderRow} />
      )}
    </View>
  );
}
