import type { ReactNode } from 'react';
import { Text } from 'react-native';

import { useStyles } from '@/hooks/use-styles.hook';

import { appTextStyles, toneStyles } from './app-text.styles';
import type { AppTextProps } from './app-text.types';

export function AppText({
  variant = 'body',
  tone = 'plain',
  numeric,
  centered,
  style,
  ...text
}: AppTextProps): ReactNode {
  const styles = useStyles(appTextStyles);
  const color = useStyles(toneStyles)[tone];
  return (
    <Text
      maxFontSizeMultiplier={2}
      {...text}
      style={[styles[variant], color, numeric && styles.numeric, centered && styles.centered, style]}
    />
  );
}
