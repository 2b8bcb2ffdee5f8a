import * as z from 'zod/mini';

import { timeField } from './fields';

/** Follows the user between devices. The document holds only what they changed. */
export const settingsSchema = z.object({
  notifyMessages: z.boolean(),
  notifyMissedCalls: z.boolean(),
  notifyConferences: z.boolean(),
  /** `createdAt` of the newest notice that was shown. */
  noticesSeenAt: timeField,
  /** `startedAt` of the newest missed call that was looked at. */
  missedCallsSeenAt: timeField,
  /** `createdAt` of the newest missed-call notice that was taken into the history. */
  callNoticesLoggedAt: timeField,
});
export type Settings = z.infer<typeof settingsSchema>;

export const DEFAULT_SETTINGS: Settings = {
  notifyMessages: true,
  notifyMissedCalls: true,
  notifyConferences: true,
  noticesSeenAt: 0,
  missedCallsSeenAt: 0,
  callNoticesLoggedAt: 0,
};
