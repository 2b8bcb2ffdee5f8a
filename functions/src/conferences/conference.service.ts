import { randomUUID } from 'node:crypto';
import { isDeepStrictEqual } from 'node:util';

import type { Transaction } from 'firebase-admin/firestore';

import type { Identity } from '@/contracts/account';
import type { Company } from '@/contracts/company';
import {
  colleagueIdsOf,
  conferenceSchema,
  endOf,
  guestNumbersOf,
  joinOpensAt,
  statusAt,
  type Conference,
  type ConferencePlan,
} from '@/contracts/conferences';
import type { Colleague } from '@/contracts/directory';
import { Failure } from '@/contracts/failures';
import { DAY_MS } from '@/contracts/limits';
import { paths } from '@/contracts/paths';

import { readCompany } from '../companies/company.store';
import type { ServerContext } from '../core/context';
import { expiring, readDocument, readDocuments, synced } from '../core/documents';
import { queries } from '../core/queries';
import { isOutsideNumber } from '../tolls/toll.rules';
import { mayRing } from '../tolls/toll.service';
import { bookingPath, conferencePath, readTakenRooms, type Booking } from './booking.store';
import { checkTimes, choosePin, chooseRoom, noticesFor } from './conference.rules';
import { writeNotice } from './notice.store';

type Host = Pick<Identity, 'uid' | 'tenantId'>;

const KEPT_AFTER_END_MS = 90 * DAY_MS;

async function readHosted(
  context: ServerContext,
  transaction: Transaction,
  host: Host,
  id: string,
): Promise<Conference | null> {
  const stored = await readDocument<Conference>(context, conferencePath(id), transaction);
  if (stored && stored.hostId !== host.uid) throw new Failure('not_host');
  return stored && conferenceSchema.parse(stored);
}

/** Checks that all of them work at the host's company, and gives the host's name. */
async function checkMembers(context: ServerContext, host: Host, invited: string[]): Promise<string> {
  const rows = [host.uid, ...invited].map((uid) => `${paths.directory(host.tenantId)}/${uid}`);
  const [own, ...others] = await readDocuments<Colleague>(context, rows);
  if (!own || invited.includes(host.uid) || others.some((one) => !one?.active)) {
    throw new Failure('unknown_participant');
  }
  return own.name;
}

/** Any outside number can be invited. Gives those that the phone system may not ring. */
async function checkGuests(context: ServerContext, company: Company, numbers: string[]): Promise<string[]> {
  if (!numbers.every((number) => isOutsideNumber(number, company))) throw new Failure('number_not_allowed');
  const allowed = await Promise.all(numbers.map((number) => mayRing(context, company, number)));
  return numbers.filter((_, index) => !allowed[index]);
}

function publish(
  context: ServerContext,
  transaction: Transaction,
  { before, after, hostName }: { before: Conference | null; after: Conference; hostName: string },
): Conference {
  const conference = { ...after, revision: before ? before.revision + 1 : 0 };
  transaction.set(
    context.db.doc(conferencePath(after.id)),
    synced(expiring(conference, endOf(after) + KEPT_AFTER_END_MS)),
  );
  const news = { createdAt: context.now(), conferenceId: after.id, hostName };
  for (const [uid, kind] of noticesFor(before, after)) {
    // Someone who was removed learns nothing of the new plan.
    const { title, startAt } = kind === 'conference_removed' && before ? before : after;
    writeNotice(context, transaction, uid, { ...news, id: randomUUID(), kind, title, startAt });
  }
  return conference;
}

/** Creates or changes a conference. A repeat changes nothing and tells nobody. */
export async function saveConference(
  context: ServerContext,
  host: Host,
  plan: ConferencePlan,
): Promise<Conference> {
  const { uid: hostId, tenantId } = host;
  const invited = colleagueIdsOf(plan.participants);
  const [company, hostName] = await Promise.all([
    readCompany(context, tenantId),
    checkMembers(context, host, invited),
  ]);
  const dialInOnly = await checkGuests(context, company, guestNumbersOf(plan.participants));
  const slot = { opensAt: joinOpensAt(plan), endsAt: endOf(plan) };

  return context.db.runTransaction(async (transaction) => {
    const [before, booked, taken] = await Promise.all([
      readHosted(context, transaction, host, plan.id),
      readDocument<Booking>(context, bookingPath(tenantId, plan.id), transaction),
      readTakenRooms(context, transaction, { ...slot, tenantId, id: plan.id }),
    ]);
    const now = context.now();
    checkTimes(plan, before, now);

    const unmoved = before?.startAt === plan.startAt;
    const occupied = unmoved && slot.opensAt <= now;
    const room = chooseRoom(company.conferenceRooms, taken, { kept: before?.channelId, occupied });
    // Without our dialplan a PIN is the plain room's own, which only the host can know.
    const { pin, retiredPins } = company.features.dialplan
      ? choosePin(plan, before, booked?.retiredPins ?? [])
      : { pin: plan.pin, retiredPins: [] };
    const after: Conference = {
      ...plan,
      pin,
      tenantId,
      hostId,
      dialInOnly,
      memberIds: [hostId, ...invited],
      channelId: room,
      status: unmoved ? before.status : 'scheduled',
      revision: before?.revision ?? 0,
    };
    if (isDeepStrictEqual(after, before)) return after;

    const booking: Booking = { ...slot, room, retiredPins, rungBy: (unmoved && booked?.rungBy) || {} };
    transaction.set(context.db.doc(bookingPath(tenantId, plan.id)), expiring(booking, slot.endsAt));
    return publish(context, transaction, { before, after, hostName });
  });
}

function writeCancellation(
  context: ServerContext,
  transaction: Transaction,
  before: Conference,
  hostName: string,
): Conference {
  transaction.delete(context.db.doc(bookingPath(before.tenantId, before.id)));
  return publish(context, transaction, { before, after: { ...before, status: 'cancelled' }, hostName });
}

/** Frees the room and tells the invitees. A repeat changes nothing. */
export async function cancelConference(context: ServerContext, host: Host, id: string): Promise<Conference> {
  const hostName = await checkMembers(context, host, []);
  return context.db.runTransaction(async (transaction) => {
    const before = await readHosted(context, transaction, host, id);
    if (!before) throw new Failure('not_found');
    if (before.status === 'cancelled') return before;
    if (statusAt(before, context.now()) === 'ended') throw new Failure('conference_closed');

    return writeCancellation(context, transaction, before, hostName);
  });
}

/** Nobody could change the conferences of a host who has left. Reads them, and returns their cancellation. */
export async function prepareHostDeparture(
  context: ServerContext,
  transaction: Transaction,
  host: { uid: string; name: string },
): Promise<() => void> {
  const { docs } = await transaction.get(queries.conferencesOfHost(context.db, host.uid));
  const open = docs
    .map((stored) => conferenceSchema.parse(stored.data()))
    .filter((conference) => ['scheduled', 'live'].includes(statusAt(conference, context.now())));
  return () => open.forEach((conference) => writeCancellation(context, transaction, conference, host.name));
}
