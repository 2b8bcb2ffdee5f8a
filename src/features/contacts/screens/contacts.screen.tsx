import { useNavigation } from '@react-navigation/native';
import { useState, type ReactNode } from 'react';
import { View } from 'react-native';

import { EmptyState } from '@/components/ui/empty-state/empty-state';
import { FilterPills } from '@/components/ui/filter-pills/filter-pills';
import { ListPage } from '@/components/ui/list-page/list-page';
import { SearchBar } from '@/components/ui/search-bar/search-bar';
import { useStyles } from '@/hooks/use-styles.hook';
import { useWidth } from '@/hooks/use-width.hook';
import { selectPermissions } from '@/src/domains/account/permissions.slice';
import { selectSortedClients } from '@/src/domains/clients/clients.selectors';
import { selectActiveColleagues } from '@/src/domains/directory/directory.selectors';
import { useAppSelector } from '@/src/domains/shared/components/use-store.hook';
import { useText } from '@/src/i18n/use-text.hook';

import { ClientList } from '../components/client-list';
import { ClientSummary } from '../components/client-summary';
import { ColleagueDetail } from '../components/colleague-detail';
import { ColleagueList } from '../components/colleague-list';
import { SmallAction } from '../components/small-action';
import { contactsStyles } from '../contacts.styles';

const SEGMENTS = ['colleagues', 'clients'] as const;
type Segment = (typeof SEGMENTS)[number];

export function ContactsScreen(): ReactNode {
  const styles = useStyles(contactsStyles);
  const { common, contacts: words } = useText();
  const navigation = useNavigation();
  const wide = useWidth() !== 'phone';
  const [segment, setSegment] = useState<Segment>('colleagues');
  // One query serves both segments, so a name that is not in one is a tap away in the other.
  const [query, setQuery] = useState('');
  const [opened, setOpened] = useState<Partial<Record<Segment, string>>>({});
  const onClients = segment === 'clients';
  const count = useAppSelector(
    (state) => (onClients ? selectSortedClients : selectActiveColleagues)(state).length,
  );
  const hasAddressBook = useAppSelector((state) => selectPermissions(state).contacts !== 'unavailable');

  const open = (id: string): void => {
    if (wide) setOpened({ ...opened, [segment]: id });
    else if (onClients) navigation.navigate('Client', { clientId: id });
    else navigation.navigate('Colleague', { colleagueId: id });
  };
  const addClient = (): void => {
    setSegment('clients');
    setQuery('');
    navigation.navigate('Client');
  };

  const openId = wide ? opened[segment] : undefined;
  const [List, Detail] = onClients ? [ClientList, ClientSummary] : [ColleagueList, ColleagueDetail];
  return (
    <ListPage
      icon="people"
      title={common.tabs.Contacts}
      subtitle={count === 0 ? words.subtitle : (onClients ? words.clientCount : words.colleagueCount)(count)}
      action={{ icon: 'add', label: words.addClient, onPress: addClient }}
      controls={
        <>
          <SearchBar
            label={onClients ? words.searchClients : words.searchColleagues}
            value={query}
            onChangeText={setQuery}
          />
          <View style={styles.spread}>
            <FilterPills<Segment>
              label={words.segments}
              options={SEGMENTS.map((value) => ({ value, label: words[value] }))}
              value={segment}
              onChange={setSegment}
            />
            {onClients && hasAddressBook && (
              <SmallAction
                icon="download-outline"
                label={words.import.action}
                onPress={() => navigation.navigate('ClientImport')}
              />
            )}
          </View>
        </>
      }
      detail={
        openId ? (
          <Detail key={openId} id={openId} />
        ) : (
          <EmptyState icon="person-outline" title={words.nobodyChosen} hint={words.nobodyChosenHint} />
        )
      }
    >
      <List query={query} openId={openId} onOpen={open} />
    </ListPage>
  );
}
