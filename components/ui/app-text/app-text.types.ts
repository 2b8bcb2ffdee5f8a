import type { TextProps } from 'react-native';

import type { Tone, TypeVariant } from '@/constants/theme';

export interface AppTextProps extends TextProps {
  variant?: TypeVariant;
  tone?: Tone;
  /** Tabular figures, for numbers and timers. */
  numeric?: boolean;
  centered?: boolean;
}
