import type { ReactNode } from 'react';

import type { TopBarProps } from '../top-bar/top-bar.types';

export interface PageProps extends TopBarProps {
  /** False when the content is a list that scrolls by itself. */
  scrolls?: boolean;
  /** Stays in view under the content. */
  footer?: ReactNode;
  children: ReactNode;
}
