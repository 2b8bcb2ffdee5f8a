import * as z from 'zod/mini';

import { e164Field, extensionField, idField, textField, timeField } from './fields';
import { DAY_MS, LIMITS, MINUTE_MS, TIMING } from './limits';

/** How far ahead a room can be booked. */
export const BOOKING_HORIZON_MS = 2 * 366 * DAY_MS;

const pinField = z.string().check(z.regex(/^\d{4,8}$/));

const participantSchema = z.union([
  z.strictObject({ colleagueId: idField }),
  z.strictObject({ number: e164Field }),
]);
export type Participant = z.infer<typeof participantSchema>;

export const keyOfParticipant = (one: Participant): string =>
  'number' in one ? one.number : one.colleagueId;

export const colleagueIdsOf = (participants: Participant[]): string[] =>
  participants.flatMap((one) => ('colleagueId' in one ? one.colleagueId : []));

export const guestNumbersOf = (participants: Participant[]): string[] =>
  participants.flatMap((one) => ('number' in one ? one.number : []));

const participantsField = z.array(participantSchema).check(
  z.minLength(1),
  z.maxLength(LIMITS.conferenceParticipants),
  z.refine((all) => guestNumbersOf(all).length <= LIMITS.outsideParticipants),
  z.refine((all) => new Set(all.map(keyOfParticipant)).size === all.length),
);

/** What the host decides. The device makes the id, so saving is safe to repeat. */
export const conferencePlanSchema = z.object({
  id: idField,
  title: z.pipe(z.string().check(z.trim()), textField(LIMITS.conferenceTitleLength)),
  startAt: timeField,
  durationMin: z.int().check(z.gte(LIMITS.conferenceMinMinutes), z.lte(LIMITS.conferenceMaxMinutes)),
  participants: participantsField,
  pin: z.nullable(pinField),
});
export type ConferencePlan = z.infer<typeof conferencePlanSchema>;

export const conferenceSchema = z.extend(conferencePlanSchema, {
  tenantId: idField,
  hostId: idField,
  /** The host and the invited colleagues: those who may read it. */
  memberIds: z.array(idField),
  channelId: extensionField,
  status: z.enum(['scheduled', 'live', 'ended', 'cancelled']),
  /** Guests outside the toll limits, whom the phone system never rings. */
  dialInOnly: z._default(z.array(e164Field), []),
  /** Counts the host's changes, so that a calendar knows the newer invitation. */
  revision: z._default(z.int(), 0),
});
export type Conference = z.infer<typeof conferenceSchema>;

type Slot = Pick<ConferencePlan, 'startAt' | 'durationMin'>;

export const joinOpensAt = ({ startAt }: Slot): number => startAt - TIMING.joinOpensMs;
export const endOf = ({ startAt, durationMin }: Slot): number => startAt + durationMin * MINUTE_MS;

/** The stored status follows the clock a minute late, so both the app and the server ask this. */
export function statusAt(conference: Slot & Pick<Conference, 'status'>, now: number): Conference['status'] {
  if (conference.status === 'cancelled' || conference.status === 'ended') return conference.status;
  if (now >= endOf(conference)) return 'ended';
  return now >= conference.startAt ? 'live' : 'scheduled';
}

export const isOver = (status: Conference['status']): boolean => status === 'ended' || status === 'cancelled';
