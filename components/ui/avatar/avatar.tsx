import type { ReactNode } from 'react';
import { View } from 'react-native';

import { useStyles } from '@/hooks/use-styles.hook';

import { AppText } from '../app-text/app-text';
import { Icon } from '../icon/icon';
import { avatarStyles } from './avatar.styles';
import type { AvatarProps } from './avatar.types';

function initialsOf(name: string): string {
  const [first = '', ...others] = name.split(/\s+/).flatMap((word) => word.match(/\p{L}/u) ?? []);
  return (first + (others.pop() ?? '')).toUpperCase();
}

export function Avatar({ name, icon = 'person', size = 48, mark }: AvatarProps): ReactNode {
  const styles = useStyles(avatarStyles);
  const initials = initialsOf(name ?? '');
  return (
    <View style={[styles.circle, { width: size, height: size }]}>
      {initials ? (
        <AppText
          aria-hidden
          allowFontScaling={false}
          variant="strong"
          tone="onFill"
          style={{ fontSize: size * 0.375, lineHeight: size / 2 }}
        >
          {initials}
        </AppText>
      ) : (
        <Icon name={icon} size={size * 0.45} tone="onFill" />
      )}
      {mark && <View style={styles.mark}>{mark}</View>}
    </View>
  );
}
