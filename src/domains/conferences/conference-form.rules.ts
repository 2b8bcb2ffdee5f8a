import type { Company } from '@/contracts/company';
import {
  BOOKING_HORIZON_MS,
  colleagueIdsOf,
  conferencePlanSchema,
  endOf,
  guestNumbersOf,
  keyOfParticipant,
  type ConferencePlan,
  type Participant,
} from '@/contracts/conferences';
import { classifyDialled } from '@/contracts/dialling';
import type { Colleague } from '@/contracts/directory';
import { LIMITS, MINUTE_MS } from '@/contracts/limits';

import { instantsOf, wallClockOf, type WallClock } from './wall-clock.rules';

export type ConferenceDraft = Omit<ConferencePlan, 'id'>;

export interface ConferenceForm extends WallClock {
  title: string;
  /** Which of the two is meant, where a clock change repeats the time. */
  occurrence: 'first' | 'second' | '';
  duration: string;
  participants: Participant[];
  pin: string;
}

export type FormProblem =
  | 'titleMissing'
  | 'titleTooLong'
  | 'dateMissing'
  | 'timeMissing'
  | 'timeSkipped'
  | 'timeRepeated'
  | 'startInPast'
  | 'tooFarAhead'
  | 'endInPast'
  | 'badDuration'
  | 'nobodyInvited'
  | 'someoneLeft'
  | 'badPin';
type Problems = Partial<Record<keyof ConferenceForm, FormProblem>>;

export type ParticipantProblem = 'emergency' | 'notOutsideNumber' | 'tooManyPeople' | 'tooManyGuests';

const USUAL_MINUTES = 30;
const HALF_HOUR_MS = 30 * MINUTE_MS;
const TIME_TO_FILL_IN_MS = 5 * MINUTE_MS;
const { shape } = conferencePlanSchema;

export function blankDraft(now: number): ConferenceDraft {
  const startAt = Math.ceil((now + TIME_TO_FILL_IN_MS) / HALF_HOUR_MS) * HALF_HOUR_MS;
  return { title: '', startAt, durationMin: USUAL_MINUTES, participants: [], pin: null };
}

export function formOf({ title, startAt, durationMin, participants, pin }: ConferenceDraft): ConferenceForm {
  const clock = wallClockOf(startAt);
  const [, second] = instantsOf(clock);
  const occurrence = second === undefined ? '' : startAt < second ? 'first' : 'second';
  return { ...clock, title, occurrence, duration: String(durationMin), participants, pin: pin ?? '' };
}

/** Undefined while the form names no one instant. */
export function startOf(form: Pick<ConferenceForm, 'date' | 'time' | 'occurrence'>): number | undefined {
  const [first, second] = instantsOf(form);
  return second === undefined ? first : { first, second, '': undefined }[form.occurrence];
}

export function minutesOf(duration: string): number | undefined {
  return /^\d+$/.test(duration.trim()) ? shape.durationMin.safeParse(Number(duration)).data : undefined;
}

function whyNoStart(form: ConferenceForm): Problems {
  if (form.date === '') return { date: 'dateMissing' };
  if (form.time === '') return { time: 'timeMissing' };
  // A browser takes years of up to six digits.
  if (!/^\d{4}-/.test(form.date)) return { date: 'tooFarAhead' };
  return instantsOf(form).length === 0 ? { time: 'timeSkipped' } : { occurrence: 'timeRepeated' };
}

/** `savedStart` is the start that the server holds. Left as it is, it may lie in the past. */
export function readForm(
  form: ConferenceForm,
  now: number,
  savedStart?: number,
  directory: Record<string, Colleague> = {},
): { draft: ConferenceDraft } | { problems: Problems } {
  const typedStart = startOf(form);
  const unmoved = savedStart !== undefined && typedStart === savedStart - (savedStart % MINUTE_MS);
  const startAt = unmoved ? savedStart : typedStart;
  const durationMin = minutesOf(form.duration);
  const title = form.title.trim();
  const pin = form.pin.trim() || null;
  const hasLeft = (colleagueId: string): boolean => directory[colleagueId]?.active === false;

  const problems: Problems = startAt === undefined ? whyNoStart(form) : {};
  if (!shape.title.safeParse(title).success) problems.title = title ? 'titleTooLong' : 'titleMissing';
  if (durationMin === undefined) problems.duration = 'badDuration';
  if (form.participants.length === 0) problems.participants = 'nobodyInvited';
  if (colleagueIdsOf(form.participants).some(hasLeft)) problems.participants = 'someoneLeft';
  if (!shape.pin.safeParse(pin).success) problems.pin = 'badPin';
  if (startAt === undefined) return { problems };

  if (!unmoved && startAt <= now) problems.time = 'startInPast';
  if (startAt > now + BOOKING_HORIZON_MS) problems.date = 'tooFarAhead';
  if (durationMin === undefined) return { problems };

  if (unmoved && endOf({ startAt, durationMin }) <= now) problems.duration = 'endInPast';
  if (Object.keys(problems).length > 0) return { problems };
  return { draft: { title, startAt, durationMin, participants: form.participants, pin } };
}

export function withoutParticipant(participants: Participant[], leaving: Participant): Participant[] {
  return participants.filter((one) => keyOfParticipant(one) !== keyOfParticipant(leaving));
}

export function withParticipant(
  participants: Participant[],
  joining: Participant,
): Participant[] | ParticipantProblem {
  const all = [...withoutParticipant(participants, joining), joining];
  if (all.length > LIMITS.conferenceParticipants) return 'tooManyPeople';
  return guestNumbersOf(all).length > LIMITS.outsideParticipants ? 'tooManyGuests' : all;
}

export function withGuest(
  participants: Participant[],
  typed: string,
  company: Company,
): Participant[] | ParticipantProblem {
  const dialled = classifyDialled(typed, company);
  if (dialled.kind === 'emergency') return 'emergency';
  if (dialled.kind !== 'external' || dialled.afterAnswer) return 'notOutsideNumber';
  return withParticipant(participants, { number: dialled.number });
}
