import type { combineSlices } from '@reduxjs/toolkit';

import type { AccountWatcher, Watcher } from '@/src/domains/shared/watcher.types';

/** What a group of domains adds to the running app. */
export interface Wiring {
  slices?: Parameters<typeof combineSlices>;
  watchers?: Watcher[];
  accountWatchers?: AccountWatcher[];
}
