import { openingsSlice } from '@/src/domains/shared/openings.slice';
import { watchNoticeResponses, watchNumberLinks } from '@/src/domains/shared/openings.watcher';

import type { Wiring } from './wiring.types';

export const openingsWiring: Wiring = {
  slices: [openingsSlice],
  watchers: [watchNumberLinks],
  accountWatchers: [watchNoticeResponses],
};
