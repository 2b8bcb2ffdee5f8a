import type Ionicons from '@expo/vector-icons/Ionicons';

import type { Tone } from '@/constants/theme';

export type IconName = keyof typeof Ionicons.glyphMap;

export interface IconProps {
  name: IconName;
  size?: number;
  tone?: Tone;
  /** A theme colour that is not a text tone. */
  color?: string;
}
