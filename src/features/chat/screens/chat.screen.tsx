import { useNavigation, useRoute, type RouteProp } from '@react-navigation/native';
import { useState, type ReactNode } from 'react';

import { EmptyState } from '@/components/ui/empty-state/empty-state';
import { FilterPills } from '@/components/ui/filter-pills/filter-pills';
import { ListPage } from '@/components/ui/list-page/list-page';
import { SearchBar } from '@/components/ui/search-bar/search-bar';
import type { TabRoutes } from '@/constants/routes';
import { useWidth } from '@/hooks/use-width.hook';
import { useOpenChat } from '@/src/domains/directory/components/use-open-chat.hook';
import { selectChatList } from '@/src/domains/messaging/messaging.selectors';
import { useAppSelector } from '@/src/domains/shared/components/use-store.hook';
import { useText } from '@/src/i18n/use-text.hook';

import { ChatList } from '../components/chat-list';
import { Conversation } from '../components/conversation';

const FILTERS = ['all', 'unread'] as const;
type Filter = (typeof FILTERS)[number];

export function ChatScreen(): ReactNode {
  const { common, chat: words } = useText();
  const navigation = useNavigation();
  const { params } = useRoute<RouteProp<TabRoutes, 'Chat'>>();
  const open = useOpenChat();
  const wide = useWidth() !== 'phone';
  const hasChats = useAppSelector((state) => selectChatList(state).length > 0);
  const [query, setQuery] = useState('');
  const [filter, setFilter] = useState<Filter>('all');

  const openId = wide ? params?.peerId : undefined;

  return (
    <ListPage
      icon="chatbubbles"
      title={common.tabs.Chat}
      subtitle={words.subtitle}
      action={{ icon: 'create-outline', label: words.newChat, onPress: () => navigation.navigate('NewChat') }}
      controls={
        hasChats && (
          <>
            <SearchBar label={words.search} value={query} onChangeText={setQuery} />
            <FilterPills<Filter>
              label={words.filters}
              options={FILTERS.map((value) => ({ value, label: words[value] }))}
              value={filter}
              onChange={setFilter}
            />
          </>
        )
      }
      detail={
        openId ? (
          <Conversation key={openId} peerId={openId} />
        ) : (
          <EmptyState icon="chatbubble-outline" title={words.nothingChosen} hint={words.nothingChosenHint} />
        )
      }
    >
      <ChatList query={query} unreadOnly={filter === 'unread'} openId={openId} onOpen={open} />
    </ListPage>
  );
}
