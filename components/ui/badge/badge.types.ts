import type { Accent } from '@/constants/theme';

import type { IconName } from '../icon/icon.types';

export interface BadgeProps {
  icon: IconName;
  label: string;
  accent?: Accent;
}
