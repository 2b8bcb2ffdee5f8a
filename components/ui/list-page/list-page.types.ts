import type { ReactNode } from 'react';

import type { PageHeaderProps } from '../page-header/page-header.types';

export interface ListPageProps extends PageHeaderProps {
  /** Search and filters, between the header and the list. */
  controls?: ReactNode;
  /** Stands beside the list when `useWidth()` is not `phone`. */
  detail?: ReactNode;
  children: ReactNode;
}
