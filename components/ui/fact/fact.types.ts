import type { IconName } from '../icon/icon.types';

export interface FactProps {
  icon: IconName;
  label: string;
  value: string;
}
