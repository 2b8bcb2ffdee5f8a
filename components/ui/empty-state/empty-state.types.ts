import type { ButtonProps } from '../button/button.types';
import type { IconName } from '../icon/icon.types';

export interface EmptyStateProps {
  icon: IconName;
  title: string;
  hint?: string;
  action?: ButtonProps;
}
