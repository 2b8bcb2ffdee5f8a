import { isSameDay } from 'date-fns/isSameDay';
import { memo, type ReactNode } from 'react';
import { Pressable, View } from 'react-native';

import { AppText } from '@/components/ui/app-text/app-text';
import { Icon } from '@/components/ui/icon/icon';
import { withoutTap } from '@/components/ui/touchable/long-press';
import { Touchable } from '@/components/ui/touchable/touchable';
import { useStyles } from '@/hooks/use-styles.hook';
import { useTheme } from '@/hooks/use-theme.hook';
import type { ChatMessage } from '@/src/domains/messaging/messaging.selectors';
import { useDates, useText } from '@/src/i18n/use-text.hook';

import type { MessageActions } from '../hooks/use-message-actions.hook';
import { MessageBody } from './message-body';
import { Mark } from './message-mark';
import { messageStyles } from './message.styles';

/** Makes the small options button as easy to hit as any other. */
const OPTIONS_SLOP = 10;

interface MessageRowProps {
  message: ChatMessage;
  before: ChatMessage | undefined;
  firstUnread: boolean;
  peerName: string;
  actions: MessageActions;
}

export const MessageRow = memo(function MessageRow({
  message,
  before,
  firstUnread,
  peerName,
  actions,
}: MessageRowProps): ReactNode {
  const styles = useStyles(messageStyles);
  const { colors } = useTheme();
  const words = useText().chat;
  const dates = useDates();
  const { own, body, at, mark } = message;
  const failed = mark === 'failed';
  const time = dates.time(at);
  const retry = (): void => actions.retry(message);
  const showMenu = (): void => void actions.showMenu(message);

  return (
    <>
      {(!before || !isSameDay(before.at, at)) && (
        <View style={styles.divider}>
          <AppText variant="tag" tone="muted" style={styles.day}>
            {dates.day(at)}
          </AppText>
        </View>
      )}
      {firstUnread && (
        <View style={styles.divider}>
          <View style={styles.rule} />
          <AppText variant="tag" tone="brand">
            {words.firstUnread}
          </AppText>
          <View style={styles.rule} />
        </View>
      )}
      <View role="article" style={[styles.row, own && styles.ownRow, before?.own !== own && styles.newTurn]}>
        {/* A shortcut for fingers. Keyboards and screen readers use the buttons, and reach the links inside. */}
        <Pressable
          accessible={false}
          tabIndex={-1}
          onPress={failed ? retry : undefined}
          onLongPress={withoutTap(showMenu)}
          style={[styles.bubble, own && styles.ownBubble]}
        >
          <MessageBody body={body} onFollow={actions.follow} />
          <View style={styles.footer}>
            <AppText variant="caption" numeric style={styles.time}>
              {time}
            </AppText>
            {own && <Mark mark={mark} />}
            <Touchable
              aria-label={words.options(own ? words.you : peerName, time)}
              hitSlop={OPTIONS_SLOP}
              onPress={showMenu}
              style={styles.options}
            >
              <Icon name="chevron-down" size={14} color={colors.bubble.time} />
            </Touchable>
          </View>
        </Pressable>
        {failed && (
          <Touchable onPress={retry} style={styles.retry}>
            <AppText variant="tag" tone="red">
              {words.retryHint}
            </AppText>
          </Touchable>
        )}
      </View>
    </>
  );
});
