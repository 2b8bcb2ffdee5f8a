import { isOver, joinOpensAt, statusAt, type Conference, type ConferencePlan } from '@/contracts/conferences';
import type { OutboxItem } from '@/contracts/stored-sync';

/** A conference as the user last left it, which the server may not have yet. */
export interface ShownConference extends ConferencePlan, Pick<Conference, 'hostId' | 'status'> {
  saved: Conference | undefined;
  unsent: OutboxItem | undefined;
}

export type Period = 'upcoming' | 'past';

export function isClosed({ saved }: ShownConference, now: number): boolean {
  return !!saved && isOver(statusAt(saved, now));
}

/** Join follows what the server holds, since that is what the phone system asks. */
export function isJoinOpen({ saved }: ShownConference, now: number): boolean {
  return !!saved && now >= joinOpensAt(saved) && !isOver(statusAt(saved, now));
}

/** One with an unsent change stays among the upcoming, where it is seen. */
export function listConferences(all: ShownConference[], period: Period, now: number): ShownConference[] {
  const periodOf = (one: ShownConference): Period =>
    one.unsent || !isOver(statusAt(one, now)) ? 'upcoming' : 'past';
  const direction = period === 'upcoming' ? 1 : -1;
  return all
    .filter((one) => periodOf(one) === period)
    .sort((one, other) => direction * (one.startAt - other.startAt));
}

const pinKeys = (pin: string | null): string => (pin ? `,,${pin}#` : '');

/** Our dialplan knows invitees by their extension. A plain room is given the PIN once it answers. */
export function joinTextOf({ channelId, pin }: Conference, knowsInvitees: boolean): string {
  return knowsInvitees ? channelId : channelId + pinKeys(pin);
}

/** What any phone's dialler takes in one go. */
export function oneTapOf({ channelId, pin }: Conference, dialIn: string): string {
  return `${dialIn},,${channelId}#${pinKeys(pin)}`;
}
