import type { ReactNode } from 'react';

import type { BadgeProps } from '../badge/badge.types';
import type { IconName } from '../icon/icon.types';

export interface StatusCardProps {
  icon: IconName;
  title: string;
  caption?: string;
  badge: BadgeProps;
  body?: string;
  /** What the user can do about it. */
  children?: ReactNode;
}
