import type { IconButtonProps } from '../icon-button/icon-button.types';
import type { IconName } from '../icon/icon.types';

export interface PageHeaderProps {
  icon: IconName;
  title: string;
  subtitle?: string;
  action?: Pick<IconButtonProps, 'icon' | 'label' | 'onPress' | 'disabled'>;
}
