import { accountSlice } from '@/src/domains/account/account.slice';
import { watchDevice, watchLineSettings, watchSession } from '@/src/domains/account/account.watcher';
import { permissionsSlice } from '@/src/domains/account/permissions.slice';
import { preferencesSlice } from '@/src/domains/account/preferences.slice';
import { alertsSlice } from '@/src/domains/shared/alerts.slice';
import { surroundingsSlice } from '@/src/domains/shared/surroundings.slice';
import { watchSurroundings } from '@/src/domains/shared/surroundings.watcher';

import type { Wiring } from './wiring.types';

export const accountWiring: Wiring = {
  slices: [surroundingsSlice, alertsSlice, preferencesSlice, permissionsSlice, accountSlice],
  watchers: [watchSurroundings, watchDevice],
  accountWatchers: [watchSession, watchLineSettings],
};
