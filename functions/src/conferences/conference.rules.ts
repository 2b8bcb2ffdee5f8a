import { randomInt } from 'node:crypto';

import {
  BOOKING_HORIZON_MS,
  colleagueIdsOf,
  endOf,
  guestNumbersOf,
  isOver,
  keyOfParticipant,
  statusAt,
  type Conference,
  type ConferencePlan,
} from '@/contracts/conferences';
import { Failure } from '@/contracts/failures';
import type { ConferenceNotice } from '@/contracts/notices';

const PIN_DIGITS = 6;

/** A conference that has begun can still be changed, as long as its start stays and it does not end in the past. */
export function checkTimes(plan: ConferencePlan, stored: Conference | null, now: number): void {
  if (stored && isOver(statusAt(stored, now))) throw new Failure('conference_closed');
  const moved = plan.startAt !== stored?.startAt;
  if ((moved ? plan.startAt : endOf(plan)) <= now) throw new Failure('start_in_past');
  if (plan.startAt > now + BOOKING_HORIZON_MS) throw new Failure('invalid_request');
}

/** Keeps the room where it can, since invitations name it. People who are already talking are never moved. */
export function chooseRoom(
  rooms: string[],
  taken: Set<string>,
  { kept, occupied }: { kept: string | undefined; occupied: boolean },
): string {
  const free = rooms.filter((room) => !taken.has(room));
  const room = free.find((one) => one === kept) ?? (occupied ? undefined : free[0]);
  if (room === undefined) throw new Failure('no_room_free');
  return room;
}

function newPin(retired: string[]): string {
  const pin = String(randomInt(10 ** PIN_DIGITS)).padStart(PIN_DIGITS, '0');
  return retired.includes(pin) ? newPin(retired) : pin;
}

/** Guests always get a PIN, and one that a removed participant knows is never used again. */
export function choosePin(
  plan: ConferencePlan,
  stored: Conference | null,
  retiredBefore: string[],
): { pin: string | null; retiredPins: string[] } {
  const staying = new Set(plan.participants.map(keyOfParticipant));
  const someoneLeft = stored?.participants.some((one) => !staying.has(keyOfParticipant(one)));
  const retiredPins = someoneLeft && stored?.pin ? [...retiredBefore, stored.pin] : retiredBefore;
  if (plan.pin === null && guestNumbersOf(plan.participants).length === 0) return { pin: null, retiredPins };
  const usable = [plan.pin, stored?.pin].find((pin) => pin && !retiredPins.includes(pin));
  return { pin: usable ?? newPin(retiredPins), retiredPins };
}

/** Who is told what. A change to the guest list or the PIN troubles nobody else. */
export function noticesFor(
  before: Conference | null,
  after: Conference,
): Map<string, ConferenceNotice['kind']> {
  const invited = colleagueIdsOf(after.participants);
  if (after.status === 'cancelled') return new Map(invited.map((uid) => [uid, 'conference_cancelled']));

  const earlier = colleagueIdsOf(before?.participants ?? []);
  const changed = (['title', 'startAt', 'durationMin'] as const).some((key) => before?.[key] !== after[key]);
  const notices = new Map<string, ConferenceNotice['kind']>();
  for (const uid of earlier) if (!invited.includes(uid)) notices.set(uid, 'conference_removed');
  for (const uid of invited) {
    if (!earlier.includes(uid)) notices.set(uid, 'conference_invited');
    else if (changed) notices.set(uid, 'conference_changed');
  }
  return notices;
}
