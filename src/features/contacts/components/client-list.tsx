import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';

import { clientSearch, selectSortedClients } from '@/src/domains/clients/clients.selectors';
import { EmptyList } from '@/src/domains/directory/components/empty-list';
import { PeopleList } from '@/src/domains/directory/components/people-list';
import { useMatches } from '@/src/domains/directory/components/use-matches.hook';
import { useAppSelector } from '@/src/domains/shared/components/use-store.hook';
import { useText } from '@/src/i18n/use-text.hook';

import { useClientActions } from '../hooks/use-client-actions.hook';
import { ClientRow } from './client-row';
import type { ContactListProps } from './contact-list.types';

export function ClientList({ query, openId, onOpen }: ContactListProps): ReactNode {
  const words = useText().contacts;
  const navigation = useNavigation();
  const actions = useClientActions();
  const clients = useAppSelector(selectSortedClients);
  const matches = useMatches(clientSearch, clients, query);

  if (clients.length === 0) {
    return (
      <EmptyList
        collection="clients"
        icon="briefcase-outline"
        title={words.noClients}
        hint={words.noClientsHint}
        action={{ icon: 'add', label: words.newClient, onPress: () => navigation.navigate('Client') }}
      />
    );
  }
  return (
    <PeopleList
      items={matches}
      query={query}
      initialOf={clientSearch.initialOf}
      renderRow={(client) => (
        <ClientRow client={client} current={client.id === openId} actions={actions} onOpen={onOpen} />
      )}
    />
  );
}
