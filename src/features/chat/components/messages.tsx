import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { useState, type ReactNode, type RefObject } from 'react';
import { Keyboard, View, type NativeScrollEvent } from 'react-native';

import { EmptyState } from '@/components/ui/empty-state/empty-state';
import { IconButton } from '@/components/ui/icon-button/icon-button';
import { Loading } from '@/components/ui/loading/loading';
import { useStyles } from '@/hooks/use-styles.hook';
import {
  selectFirstUnreadId,
  selectThread,
  type ChatMessage,
} from '@/src/domains/messaging/messaging.selectors';
import { loadOlder } from '@/src/domains/messaging/messaging.service';
import { useAppDispatch, useAppSelector } from '@/src/domains/shared/components/use-store.hook';
import { useText } from '@/src/i18n/use-text.hook';

import { useMessageActions } from '../hooks/use-message-actions.hook';
import type { Peer } from '../hooks/use-peer.hook';
import { MessageRow } from './message-row';
import { messageStyles } from './message.styles';
import { OlderMessages } from './older-messages';

/** New messages scroll into view only for someone who is already at the end. */
const NEWEST_AT_BOTTOM = {
  startRenderingFromBottom: true,
  autoscrollToBottomThreshold: 0.2,
  animateAutoScrollToBottom: false,
};

const idOf = (message: ChatMessage): string => message.id;
const isAwayFromEnd = ({ contentOffset, contentSize, layoutMeasurement }: NativeScrollEvent): boolean =>
  contentSize.height - contentOffset.y >
  (1 + NEWEST_AT_BOTTOM.autoscrollToBottomThreshold) * layoutMeasurement.height;

export type MessageList = FlashListRef<ChatMessage>;

export function Messages({
  peer,
  listRef,
}: {
  peer: Peer;
  listRef: RefObject<MessageList | null>;
}): ReactNode {
  const styles = useStyles(messageStyles);
  const words = useText().chat;
  const dispatch = useAppDispatch();
  const actions = useMessageActions();
  const { messages, older, loaded } = useAppSelector((state) => selectThread(state, peer.id));
  const firstUnreadId = useAppSelector((state) => selectFirstUnreadId(state, peer.id));
  const [away, setAway] = useState(false);

  if (!loaded && messages.length === 0) return <Loading />;
  if (messages.length === 0) {
    return (
      <EmptyState
        icon="chatbubble-ellipses-outline"
        title={words.noMessages}
        hint={words.noMessagesHint(peer.name)}
      />
    );
  }

  const firstUnread = firstUnreadId ? messages.findLastIndex(({ id }) => id === firstUnreadId) : -1;
  const fetchOlder = (): void => void dispatch(loadOlder(peer.id));
  return (
    <View role="region" aria-label={words.messages} style={styles.fill}>
      <FlashList
        ref={listRef}
        data={messages}
        keyExtractor={idOf}
        initialScrollIndex={firstUnread < 0 ? undefined : firstUnread}
        maintainVisibleContentPosition={NEWEST_AT_BOTTOM}
        onStartReached={fetchOlder}
        onStartReachedThreshold={1}
        onScroll={({ nativeEvent }) => setAway(isAwayFromEnd(nativeEvent))}
        onScrollBeginDrag={Keyboard.dismiss}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.list}
        ListHeaderComponent={older === 'none' ? null : <OlderMessages state={older} onLoad={fetchOlder} />}
        renderItem={({ item, index }) => (
          <MessageRow
            message={item}
            before={messages[index - 1]}
            firstUnread={index === firstUnread}
            peerName={peer.name}
            actions={actions}
          />
        )}
      />
      {away && (
        <View style={styles.toNewest}>
          <IconButton
            round
            fill="brand"
            icon="arrow-down"
            label={words.toNewest}
            onPress={() => listRef.current?.scrollToEnd({ animated: false })}
          />
        </View>
      )}
    </View>
  );
}
