import type { Fill } from '@/constants/theme';

import type { IconName } from '../icon/icon.types';
import type { TouchableProps } from '../touchable/touchable.types';

export interface ButtonProps extends Pick<TouchableProps, 'style' | 'aria-label'> {
  label: string;
  onPress(): void;
  look?: 'solid' | 'outline' | 'text';
  accent?: Fill;
  icon?: IconName;
  disabled?: boolean;
  busy?: boolean;
}
