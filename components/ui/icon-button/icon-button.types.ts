import type { Fill, Tone } from '@/constants/theme';

import type { IconName } from '../icon/icon.types';

export interface IconButtonProps {
  icon: IconName;
  /** The accessible name. */
  label: string;
  onPress(): void;
  onLongPress?(): void;
  tone?: Tone;
  /** Makes it solid, under a white icon. */
  fill?: Fill;
  round?: boolean;
  disabled?: boolean;
}
