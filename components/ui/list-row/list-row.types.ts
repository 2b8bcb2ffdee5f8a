import type { ReactNode } from 'react';

import type { Tone } from '@/constants/theme';

import type { TouchableProps } from '../touchable/touchable.types';

export interface ListRowProps extends Omit<TouchableProps, 'children' | 'style'> {
  leading: ReactNode;
  title: string;
  titleTone?: Tone;
  detail?: string;
  /** A small icon before the detail. */
  detailMark?: ReactNode;
  time?: string;
  /** Under the time: an unread pill or a badge. */
  status?: ReactNode;
  /** A mark after the words, such as a tick box. */
  trailing?: ReactNode;
  /** A control of its own at the row's end. */
  action?: ReactNode;
  /** Its detail is open beside the list. */
  current?: boolean;
}
