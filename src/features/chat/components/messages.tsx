import type { ReactNode } from 'react';

import { EmptyList } from '@/src/domains/directory/components/empty-list';
import { selectThread } from '@/src/domains/messaging/messaging.selectors';
import { useAppSelector } from '@/src/domains/shared/components/use-store.hook';
import { useText } from '@/src/i18n/use-text.hook';

import { MessageList, type MessageListProps } from './message-list';

export function Messages({ peer, listRef }: Omit<MessageListProps, 'thread'>): ReactNode {
  const words = useText().chat;
  const thread = useAppSelector((state) => selectThread(state, peer.id));

  if (thread.messages.length === 0) {
    return (
      <EmptyList
        collection="messages"
        icon="chatbubble-ellipses-outline"
        title={words.noMessages}
        hint={words.noMessagesHint(peer.name)}
      />
    );
  }
  // A list that began with only its unsent messages starts over when the rest arrive.
  return <MessageList key={String(thread.loaded)} peer={peer} thread={thread} listRef={listRef} />;
}
