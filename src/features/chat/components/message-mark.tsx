import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Icon } from '@/components/ui/icon/icon';
import type { IconName } from '@/components/ui/icon/icon.types';
import type { MessageMark } from '@/contracts/messages';
import { useTheme } from '@/hooks/use-theme.hook';
import { useText } from '@/src/i18n/use-text.hook';

const LOOKS = {
  pending: ['time-outline', 'time'],
  sent: ['checkmark', 'time'],
  delivered: ['checkmark-done', 'time'],
  // On a disc, since navy and grey ticks are hard to tell apart at this size.
  read: ['checkmark-done-circle', 'readMark'],
  failed: ['alert-circle', 'failedMark'],
} as const satisfies Record<MessageMark, [IconName, string]>;

export function Mark({ mark }: { mark: MessageMark }): ReactNode {
  const { colors } = useTheme();
  const words = useText().chat.marks;
  const [icon, color] = LOOKS[mark];
  return (
    <View accessible role="img" aria-label={words[mark]}>
      <Icon name={icon} size={16} color={colors.bubble[color]} />
    </View>
  );
}
