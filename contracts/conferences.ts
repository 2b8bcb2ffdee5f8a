import * as z from 'zod/mini';

import { e164Field, extensionField, idField, textField, timeField } from './fields';
import { LIMITS } from './limits';

const participantSchema = z.union([
  z.strictObject({ colleagueId: idField }),
  z.strictObject({ number: e164Field }),
]);

/** What the host decides. The device makes the id, so saving is safe to repeat. */
export const conferencePlanSchema = z.object({
  id: idField,
  title: textField(LIMITS.conferenceTitleLength),
  startAt: timeField,
  durationMin: z.int().check(z.gte(LIMITS.conferenceMinMinutes), z.lte(LIMITS.conferenceMaxMinutes)),
  participants: z.array(participantSchema).check(z.minLength(1), z.maxLength(LIMITS.conferenceParticipants)),
  pin: z.nullable(z.string().check(z.regex(/^\d{4,8}$/))),
});
export type ConferencePlan = z.infer<typeof conferencePlanSchema>;

export const conferenceSchema = z.extend(conferencePlanSchema, {
  tenantId: idField,
  hostId: idField,
  /** The host and the invited colleagues: those who may read it. */
  memberIds: z.array(idField),
  channelId: extensionField,
  status: z.enum(['scheduled', 'live', 'ended', 'cancelled']),
});
export type Conference = z.infer<typeof conferenceSchema>;
