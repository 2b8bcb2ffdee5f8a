import type { ReactNode } from 'react';
import { View } from 'react-native';

import { useStyles } from '@/hooks/use-styles.hook';
import { useTheme } from '@/hooks/use-theme.hook';

import { AppText } from '../app-text/app-text';
import { Icon } from '../icon/icon';
import { badgeStyles } from './badge.styles';
import type { BadgeProps } from './badge.types';

export function Badge({ icon, label, accent = 'brand' }: BadgeProps): ReactNode {
  const styles = useStyles(badgeStyles);
  const backgroundColor = useTheme().colors.tint[accent];
  return (
    <View style={styles.holder}>
      <View style={[styles.badge, { backgroundColor }]}>
        <Icon name={icon} size={14} tone={accent} />
        <AppText variant="tag" tone={accent} maxFontSizeMultiplier={1.6} style={styles.label}>
          {label}
        </AppText>
      </View>
    </View>
  );
}
