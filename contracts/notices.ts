import * as z from 'zod/mini';

import { callRecordSchema } from './calls';
import { idField, timeField } from './fields';

/** Written by the server into an account's inbox, so that it also reaches someone who was offline. */
export const noticeSchema = z.discriminatedUnion('kind', [
  z.object({
    id: idField,
    createdAt: timeField,
    kind: z.enum(['conference_invited', 'conference_changed', 'conference_cancelled', 'conference_removed']),
    conferenceId: idField,
    title: z.string(),
    hostName: z.string(),
    startAt: timeField,
  }),
  z.object({ id: idField, createdAt: timeField, kind: z.literal('missed_call'), call: callRecordSchema }),
]);
export type Notice = z.infer<typeof noticeSchema>;
export type ConferenceNotice = Exclude<Notice, { kind: 'missed_call' }>;
