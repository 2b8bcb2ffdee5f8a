import { directorySlice } from '@/src/domains/directory/directory.slice';
import { watchDeskPhones, watchPresence } from '@/src/domains/directory/directory.watcher';
import { watchHeartbeat } from '@/src/domains/presence/heartbeat.watcher';

import type { Wiring } from './wiring.types';

export const peopleWiring: Wiring = {
  slices: [directorySlice],
  accountWatchers: [watchPresence, watchDeskPhones, watchHeartbeat],
};
