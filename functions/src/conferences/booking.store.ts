import type { Transaction } from 'firebase-admin/firestore';

import { LIMITS, MINUTE_MS, TIMING } from '@/contracts/limits';
import { paths } from '@/contracts/paths';

import type { ServerContext } from '../core/context';
import { queries } from '../core/queries';

const LONGEST_BOOKING_MS = TIMING.joinOpensMs + LIMITS.conferenceMaxMinutes * MINUTE_MS;

/** Holds a room from the moment Join opens until the end. It has its conference's id, and only the server reads it. */
export interface Booking {
  room: string;
  opensAt: number;
  endsAt: number;
  /** PINs that a removed participant knows. A stale or repeated save must not bring one back. */
  retiredPins: string[];
  /** For each guest who was rung, the host's call that rang them. */
  rungBy: Record<string, string>;
}

export const bookingPath = (tenantId: string, id: string): string => `${paths.bookings(tenantId)}/${id}`;
export const conferencePath = (id: string): string => `${paths.conferences}/${id}`;

/** The rooms that other conferences hold during any of this time. The transaction keeps the answer true. */
export async function readTakenRooms(
  { db }: ServerContext,
  transaction: Transaction,
  { tenantId, id, opensAt, endsAt }: { tenantId: string; id: string; opensAt: number; endsAt: number },
): Promise<Set<string>> {
  const near = await transaction.get(
    queries.bookingsEndingBetween(db, tenantId, opensAt, endsAt + LONGEST_BOOKING_MS),
  );
  const others = near.docs.filter((one) => one.id !== id).map((one) => one.data() as Booking);
  return new Set(others.filter((other) => other.opensAt < endsAt).map((other) => other.room));
}

/** The id of the conference that holds the room now. */
export async function findOccupant(
  context: ServerContext,
  tenantId: string,
  room: string,
): Promise<string | null> {
  const now = context.now();
  const { docs } = await queries.nextBookingOfRoom(context.db, tenantId, room, now).get();
  return docs.find((next) => (next.data() as Booking).opensAt <= now)?.id ?? null;
}
