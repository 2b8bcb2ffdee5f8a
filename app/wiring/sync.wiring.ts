import { watchDrafts } from '@/src/domains/messaging/drafts.watcher';
import { watchMessageNotices } from '@/src/domains/messaging/message-notices.watcher';
import { messagingSlice } from '@/src/domains/messaging/messaging.slice';
import {
  watchOpenThread,
  watchReceipts,
  watchStoredMessages,
} from '@/src/domains/messaging/messaging.watcher';
import { mirrorSlice } from '@/src/domains/mirror/mirror.slice';
import { watchMirror } from '@/src/domains/mirror/mirror.watcher';
import { keptFormsSlice } from '@/src/domains/outbox/kept-forms.slice';
import { watchKeptForms } from '@/src/domains/outbox/kept-forms.watcher';
import { outboxSlice } from '@/src/domains/outbox/outbox.slice';
import { watchOutbox } from '@/src/domains/outbox/outbox.watcher';

import type { Wiring } from './wiring.types';

export const syncWiring: Wiring = {
  slices: [outboxSlice, keptFormsSlice, mirrorSlice, messagingSlice],
  accountWatchers: [
    watchOutbox,
    watchMirror,
    watchDrafts,
    watchKeptForms,
    watchStoredMessages,
    watchOpenThread,
    watchReceipts,
    watchMessageNotices,
  ],
};
