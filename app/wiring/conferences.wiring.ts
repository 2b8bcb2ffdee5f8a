import { watchReminders } from '@/src/domains/conferences/reminders.watcher';
import { watchNotices } from '@/src/domains/notices/notices.watcher';

import type { Wiring } from './wiring.types';

export const conferencesWiring: Wiring = { accountWatchers: [watchNotices, watchReminders] };
