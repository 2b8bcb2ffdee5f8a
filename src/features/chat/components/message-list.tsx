import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { useState, type ReactNode, type RefObject } from 'react';
import { Keyboard, View, type NativeScrollEvent } from 'react-native';

import { IconButton } from '@/components/ui/icon-button/icon-button';
import { ListCell } from '@/components/ui/list-cell/list-cell';
import { useStyles } from '@/hooks/use-styles.hook';
import {
  selectFirstUnreadId,
  type ChatMessage,
  type Thread,
} from '@/src/domains/messaging/messaging.selectors';
import { loadOlder } from '@/src/domains/messaging/messaging.service';
import { useAppDispatch, useAppSelector } from '@/src/domains/shared/components/use-store.hook';
import { useText } from '@/src/i18n/use-text.hook';

import { useMessageActions } from '../hooks/use-message-actions.hook';
import type { Peer } from '../hooks/use-peer.hook';
import { MessageRow } from './message-row';
import { messageStyles } from './message.styles';
import { OlderMessages } from './older-messages';

/** In screens. New messages scroll into view only for someone who is this close to the end. */
const NEAR_END = 0.2;
const NEWEST_AT_BOTTOM = {
  startRenderingFromBottom: true,
  autoscrollToBottomThreshold: NEAR_END,
  animateAutoScrollToBottom: false,
};

const idOf = (message: ChatMessage): string => message.id;
const isAwayFromEnd = ({ contentOffset, contentSize, layoutMeasurement }: NativeScrollEvent): boolean =>
  contentSize.height - contentOffset.y > (1 + NEAR_END) * layoutMeasurement.height;

export type MessageListRef = FlashListRef<ChatMessage>;

export interface MessageListProps {
  peer: Peer;
  thread: Thread;
  listRef: RefObject<MessageListRef | null>;
}

export function MessageList({ peer, thread, listRef }: MessageListProps): ReactNode {
  const styles = useStyles(messageStyles);
  const words = useText().chat;
  const actions = useMessageActions();
  const dispatch = useAppDispatch();
  const firstUnreadId = useAppSelector((state) => selectFirstUnreadId(state, peer.id));
  const [scrolledAway, setScrolledAway] = useState<boolean>();
  const [height, setHeight] = useState(Infinity);
  const [contentHeight, setContentHeight] = useState(0);

  const { messages, older } = thread;
  const firstUnread = firstUnreadId ? messages.findLastIndex(({ id }) => id === firstUnreadId) : -1;
  const showOlder = (): void => void dispatch(loadOlder(peer.id));
  // A thread that begins with an unsent message has nothing on the server.
  const hasOlder = older !== 'none' && !messages[0]?.itemId;
  // A thread that is unread from its start opens at the top, where no scroll event tells how far the end is.
  const restsAtTop = firstUnread === 0 && scrolledAway === undefined;
  const away = restsAtTop ? contentHeight > (1 + NEAR_END) * height : scrolledAway;

  return (
    <View
      role="region"
      aria-label={words.messages}
      onLayout={({ nativeEvent }) => setHeight(nativeEvent.layout.height)}
      style={styles.list}
    >
      <FlashList
        ref={listRef}
        data={messages}
        CellRendererComponent={ListCell}
        keyExtractor={idOf}
        initialScrollIndex={firstUnread < 0 ? undefined : firstUnread}
        maintainVisibleContentPosition={NEWEST_AT_BOTTOM}
        onStartReached={showOlder}
        onStartReachedThreshold={1}
        onScroll={({ nativeEvent }) => setScrolledAway(isAwayFromEnd(nativeEvent))}
        onContentSizeChange={(_width, measured) => restsAtTop && setContentHeight(measured)}
        onScrollBeginDrag={Keyboard.dismiss}
        keyboardShouldPersistTaps="handled"
        ListHeaderComponent={hasOlder ? <OlderMessages state={older} onLoad={showOlder} /> : null}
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
