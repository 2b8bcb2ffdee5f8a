import type { ReactNode } from 'react';

import type { Fill } from '@/constants/theme';

import type { IconName } from '../icon/icon.types';

export interface SwipeRowProps {
  /** Runs when the row is swiped left. Offer it by a long press too: not everyone can swipe. */
  action: { icon: IconName; label: string; fill: Fill; run(): void };
  children: ReactNode;
}
