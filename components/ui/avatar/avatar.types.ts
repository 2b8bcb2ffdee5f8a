import type { ReactNode } from 'react';

import type { IconName } from '../icon/icon.types';

export interface AvatarProps {
  /** Gives the initials. Without any, the icon shows. */
  name: string | null;
  icon?: IconName;
  size?: number;
  /** Sits on the lower right edge. */
  mark?: ReactNode;
}
