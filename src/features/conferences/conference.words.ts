import type { Company } from '@/contracts/company';
import { endOf, guestNumbersOf, type Conference, type ConferencePlan } from '@/contracts/conferences';
import type { FailureReason } from '@/contracts/failures';
import { oneTapOf } from '@/src/domains/conferences/conferences.rules';
import type { DateWords } from '@/src/i18n/date-words';
import type { Dictionary } from '@/src/i18n/en';

type Words = Dictionary['conferences'];

export const sayLength = (words: Words, minutes: number): string =>
  words.length(Math.floor(minutes / 60), minutes % 60);

export const sayHours = (dates: DateWords, plan: ConferencePlan): string =>
  `${dates.time(plan.startAt)} – ${dates.time(endOf(plan))}`;

export function sayFailure(words: Words, reason: FailureReason | null): string {
  const known: Partial<Record<FailureReason, string>> = words.failures;
  return (reason && known[reason]) ?? words.failures.unexpected;
}

/** For someone outside the company, who may be in another country and zone. */
export function writeInvitation(
  conference: Conference,
  { words, dates, company, hostName }: { words: Words; dates: DateWords; company: Company; hostName: string },
): string {
  const { title, startAt, durationMin, channelId, pin, participants, dialInOnly } = conference;
  const { conferenceDialIn: dialIn, features } = company;
  const ringsGuests = features.guestDialOut && guestNumbersOf(participants).length > dialInOnly.length;
  const paragraphs = [
    [words.invitation.opening(hostName, company.name)],
    [title, `${dates.full(startAt)} (${sayLength(words, durationMin)})`],
    [dialIn && `${words.invitation.oneTap}: ${oneTapOf(conference, dialIn)}`],
    [
      dialIn ? `${words.dialIn}: ${dialIn}` : words.invitation.askForRoom(company.mainNumber),
      `${words.room}: ${channelId}`,
      pin && `${words.pin}: ${pin}`,
    ],
    [ringsGuests && words.invitation.pressOne],
  ];
  return paragraphs
    .map((lines) => lines.filter(Boolean).join('\n'))
    .filter(Boolean)
    .join('\n\n');
}
