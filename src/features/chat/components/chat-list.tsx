import { useNavigation } from '@react-navigation/native';
import { useMemo, type ReactNode } from 'react';

import { EmptyState } from '@/components/ui/empty-state/empty-state';
import { SwipeRow } from '@/components/ui/swipe-row/swipe-row';
import { usePlaceCall } from '@/src/domains/calling/components/use-place-call.hook';
import { EmptyList } from '@/src/domains/directory/components/empty-list';
import { PeopleList } from '@/src/domains/directory/components/people-list';
import { useMatches } from '@/src/domains/directory/components/use-matches.hook';
import { colleagueSearch } from '@/src/domains/directory/directory.selectors';
import { selectChatList, type ChatSummary } from '@/src/domains/messaging/messaging.selectors';
import { markRead } from '@/src/domains/messaging/messaging.service';
import { selectColleagues } from '@/src/domains/mirror/mirror.selectors';
import { alertRaised } from '@/src/domains/shared/alerts.slice';
import { useMenu } from '@/src/domains/shared/components/use-menu.hook';
import { useAppDispatch, useAppSelector } from '@/src/domains/shared/components/use-store.hook';
import { useText } from '@/src/i18n/use-text.hook';

import type { Peer } from '../hooks/use-peer.hook';
import { ChatRow } from './chat-row';

interface ChatListProps {
  query: string;
  unreadOnly: boolean;
  /** Whose conversation stands beside the list. */
  openId: string | undefined;
  onOpen(peerId: string): void;
}

export function ChatList({ query, unreadOnly, openId, onOpen }: ChatListProps): ReactNode {
  const { common, chat: words } = useText();
  const dispatch = useAppDispatch();
  const navigation = useNavigation();
  const showMenu = useMenu();
  const { call, canCall } = usePlaceCall();
  const chats = useAppSelector(selectChatList);
  const colleagues = useAppSelector(selectColleagues);
  const peers = useMemo(() => chats.flatMap(({ peerId }) => colleagues[peerId] ?? []), [chats, colleagues]);
  const found = new Set(useMatches(colleagueSearch, peers, query).map(({ id }) => id));

  if (chats.length === 0) {
    const action = {
      icon: 'add',
      label: words.newChatHint,
      onPress: () => navigation.navigate('NewChat'),
    } as const;
    return (
      <EmptyList
        collection="conversations"
        icon="chatbubbles-outline"
        title={words.empty}
        hint={words.emptyHint}
        action={action}
      />
    );
  }

  const shown = chats.filter(
    ({ peerId, unread }) =>
      (query === '' || found.has(peerId)) && (!unreadOnly || unread > 0 || peerId === openId),
  );
  if (shown.length === 0 && query === '') {
    return <EmptyState icon="checkmark-done-outline" title={words.allRead} hint={words.allReadHint} />;
  }

  const renderRow = (chat: ChatSummary): ReactNode => {
    const read = (): void =>
      void dispatch(markRead(chat.peerId)).catch(() => dispatch(alertRaised('unexpected')));
    const offer = ({ id, name, extension }: Peer): Promise<void> =>
      showMenu({ title: name }, [
        canCall &&
          !!extension && {
            label: common.call,
            icon: 'call',
            accent: 'green',
            run: () => call(extension, { peerName: name }),
          },
        chat.unread > 0 && { label: words.markRead, icon: 'checkmark-done', run: read },
        {
          label: words.viewColleague,
          icon: 'person-outline',
          run: () => navigation.navigate('Colleague', { colleagueId: id }),
        },
      ]);
    const row = <ChatRow chat={chat} current={chat.peerId === openId} onOpen={onOpen} onMenu={offer} />;
    if (chat.unread === 0) return row;
    return (
      <SwipeRow action={{ icon: 'checkmark-done', label: words.markRead, fill: 'brand', run: read }}>
        {row}
      </SwipeRow>
    );
  };

  return <PeopleList items={shown} query={query} renderRow={renderRow} />;
}
