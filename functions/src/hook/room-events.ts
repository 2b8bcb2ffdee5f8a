import type { Company } from '@/contracts/company';
import { guestNumbersOf, isOver, statusAt, type Conference } from '@/contracts/conferences';
import { toWireForm } from '@/contracts/dialling';
import type { HookReply, HookRequest } from '@/contracts/hook';
import { MINUTE_MS } from '@/contracts/limits';

import { bookingPath, conferencePath, findOccupant, type Booking } from '../conferences/booking.store';
import type { ServerContext } from '../core/context';
import { readDocument } from '../core/documents';
import { matchesHash, sha256 } from '../core/hashing';
import { refundQuotas, spendQuotas } from '../core/rate-limit';
import { mayRing, spendTollCall } from '../tolls/toll.service';

/** A caller's number can be forged, so the conference has a limit of its own. */
export const WRONG_PINS = { perCaller: 5, perConference: 25, windowMs: 15 * MINUTE_MS };

async function judgePin(
  context: ServerContext,
  conference: Conference,
  { pin, extension, from }: HookRequest<'room'>,
): Promise<'admit' | 'ask_pin' | 'refuse'> {
  if (conference.pin === null) return 'refuse';
  if (pin === '') return 'ask_pin';

  const { perCaller, perConference, windowMs } = WRONG_PINS;
  const guesses = [
    { key: `pin:${conference.id}:${extension || from}`, limit: perCaller, windowMs },
    { key: `pin:${conference.id}`, limit: perConference, windowMs },
  ];
  if (!(await spendQuotas(context, guesses))) return 'refuse';
  if (!matchesHash(pin, sha256(conference.pin))) return 'ask_pin';
  await refundQuotas(context, guesses);
  return 'admit';
}

/** Each guest is rung by one call of the host's. That call may ask again, since its first reply may be lost. */
async function claimGuests(
  context: ServerContext,
  company: Company,
  conference: Conference,
  call: string,
): Promise<string[]> {
  const guests = guestNumbersOf(conference.participants);
  if (!company.features.guestDialOut || guests.length === 0) return [];
  const path = bookingPath(company.id, conference.id);
  const booked = await readDocument<Booking>(context, path);

  const claims: Booking['rungBy'] = {};
  for (const number of guests.filter((guest) => !booked?.rungBy[guest])) {
    const allowed =
      (await mayRing(context, company, number)) && (await spendTollCall(context, conference.hostId));
    if (allowed) claims[number] = call;
  }
  return context.db.runTransaction(async (transaction) => {
    const latest = await readDocument<Booking>(context, path, transaction);
    if (!latest) return [];
    const rungBy = { ...claims, ...latest.rungBy };
    transaction.update(context.db.doc(path), { rungBy });
    return guests.filter((guest) => rungBy[guest] === call);
  });
}

/** `uid` is the holder of the calling extension; an outside caller has none. */
export async function decideEntry(
  context: ServerContext,
  company: Company,
  uid: string | undefined,
  request: HookRequest<'room'>,
): Promise<HookReply> {
  const id = await findOccupant(context, company.id, request.room);
  const conference = id && (await readDocument<Conference>(context, conferencePath(id)));
  if (!conference || isOver(statusAt(conference, context.now()))) return { verdict: 'refuse' };

  const invited = uid !== undefined && conference.memberIds.includes(uid);
  const verdict = invited ? 'admit' : await judgePin(context, conference, request);
  if (verdict !== 'admit') return { verdict };

  const guests =
    uid === conference.hostId ? await claimGuests(context, company, conference, request.call) : [];
  return {
    verdict,
    // The id came from a phone, so only its hash goes to the dialplan.
    bridge: sha256(conference.id).slice(0, 32),
    guests: guests.map((number) => toWireForm(number, company)).join('&'),
  };
}
