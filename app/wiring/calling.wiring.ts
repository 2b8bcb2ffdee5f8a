import { watchCallAudio } from '@/src/domains/calling/audio.watcher';
import { watchFinishedCalls, watchUnfinishedCalls } from '@/src/domains/calling/call-log.watcher';
import {
  watchCallNotices,
  watchNoticeAnswers,
  watchRefusal,
} from '@/src/domains/calling/call-notices.watcher';
import { callingSlice } from '@/src/domains/calling/calling.slice';
import { watchCalls, watchHoldAndMute, watchOutcome } from '@/src/domains/calling/calls.watcher';
import { lineSlice } from '@/src/domains/calling/line.slice';
import { watchLine } from '@/src/domains/calling/line.watcher';
import { watchMissedNotices, watchReportedCalls } from '@/src/domains/history/history.watcher';

import type { Wiring } from './wiring.types';

export const callingWiring: Wiring = {
  slices: [callingSlice, lineSlice],
  accountWatchers: [
    watchCalls,
    watchHoldAndMute,
    watchOutcome,
    watchFinishedCalls,
    watchUnfinishedCalls,
    watchNoticeAnswers,
    watchCallAudio,
    watchLine,
    watchCallNotices,
    watchRefusal,
    watchReportedCalls,
    watchMissedNotices,
  ],
};
