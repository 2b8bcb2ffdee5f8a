import type { Accent } from '@/constants/theme';

import type { IconName } from '../icon/icon.types';

export interface IconTileProps {
  icon: IconName;
  accent?: Accent;
  size?: number;
}
