import { useEffect, type ReactNode } from 'react';
import { AccessibilityInfo, View } from 'react-native';

import type { Fill } from '@/constants/theme';
import { useStyles } from '@/hooks/use-styles.hook';
import { useTheme } from '@/hooks/use-theme.hook';

import { AppText } from '../app-text/app-text';
import { Icon } from '../icon/icon';
import type { IconName } from '../icon/icon.types';
import { Touchable } from '../touchable/touchable';
import { bannerStyles } from './banner.styles';
import type { BannerProps } from './banner.types';

const ICONS: Record<Fill, IconName> = {
  brand: 'information-circle',
  green: 'checkmark-circle',
  amber: 'warning',
  red: 'alert-circle',
};

export function Banner({ message, fill = 'brand', action }: BannerProps): ReactNode {
  const styles = useStyles(bannerStyles);
  const backgroundColor = useTheme().colors.fill[fill];
  // Browsers read an alert out by themselves; phones have to be asked.
  useEffect(() => {
    AccessibilityInfo.announceForAccessibility(message);
  }, [message]);

  return (
    <View role="alert" style={[styles.banner, { backgroundColor }]}>
      <Icon name={ICONS[fill]} tone="onFill" />
      <AppText variant="small" tone="onFill" maxFontSizeMultiplier={1.6} style={styles.message}>
        {message}
      </AppText>
      {action && (
        <Touchable onPress={() => action.onPress()} style={styles.action}>
          <AppText
            variant="label"
            tone="onFill"
            centered
            maxFontSizeMultiplier={1.6}
            style={styles.actionLabel}
          >
            {action.label}
          </AppText>
        </Touchable>
      )}
    </View>
  );
}
