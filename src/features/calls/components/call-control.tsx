import type { ReactNode } from 'react';
import { View } from 'react-native';

import { AppText } from '@/components/ui/app-text/app-text';
import { Icon } from '@/components/ui/icon/icon';
import type { IconName } from '@/components/ui/icon/icon.types';
import { Touchable } from '@/components/ui/touchable/touchable';
import { useStyles } from '@/hooks/use-styles.hook';
import { useTheme } from '@/hooks/use-theme.hook';

import { callControlStyles } from './call-control.styles';

export interface CallControlProps {
  icon: IconName;
  label: string;
  onPress(): void;
  fill?: 'green' | 'red';
  on?: boolean;
  /** Its label stays the same, so a screen reader is told whether it is on. */
  isSwitch?: boolean;
  disabled?: boolean;
}

export function CallControl({
  icon,
  label,
  onPress,
  fill,
  on,
  isSwitch,
  disabled,
}: CallControlProps): ReactNode {
  const styles = useStyles(callControlStyles);
  const { colors } = useTheme();
  // The first is for browsers, the second for phones.
  const state = isSwitch && { 'aria-pressed': on, accessibilityState: { selected: on } };
  return (
    <Touchable {...state} disabled={disabled} onPress={() => onPress()} style={styles.control}>
      <View style={[styles.circle, on && styles.on, fill && styles[fill]]}>
        <Icon name={icon} size={28} color={on ? colors.chrome : colors.text.onFill} />
      </View>
      <AppText variant="small" centered maxFontSizeMultiplier={1.3}>
        {label}
      </AppText>
    </Touchable>
  );
}
