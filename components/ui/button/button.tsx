import type { ReactNode } from 'react';
import { ActivityIndicator } from 'react-native';

import { useStyles } from '@/hooks/use-styles.hook';
import { useTheme } from '@/hooks/use-theme.hook';

import { AppText } from '../app-text/app-text';
import { Icon } from '../icon/icon';
import { Touchable } from '../touchable/touchable';
import { buttonStyles } from './button.styles';
import type { ButtonProps } from './button.types';

export function Button({
  label,
  onPress,
  look = 'solid',
  accent = 'brand',
  icon,
  disabled,
  busy,
  style,
  ...naming
}: ButtonProps): ReactNode {
  const styles = useStyles(buttonStyles);
  const { colors } = useTheme();
  const tone = look === 'solid' ? 'onFill' : accent;
  const paint = {
    solid: { backgroundColor: colors.fill[accent] },
    outline: { borderColor: colors.text[accent] },
    text: null,
  }[look];

  return (
    <Touchable
      {...naming}
      aria-busy={busy}
      disabled={disabled || busy}
      onPress={() => onPress()}
      style={[styles.button, paint, style]}
    >
      {busy ? (
        <ActivityIndicator aria-hidden color={colors.text[tone]} />
      ) : (
        icon && <Icon name={icon} tone={tone} />
      )}
      <AppText variant="button" tone={tone} centered style={styles.label}>
        {label}
      </AppText>
    </Touchable>
  );
}
