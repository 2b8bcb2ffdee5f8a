import { createEvent } from 'ics';

import { endOf, type Conference } from '@/contracts/conferences';
import { MINUTE_MS, TIMING } from '@/contracts/limits';

/** The library escapes line feeds, but lets other control characters through. */
const plain = (text: string): string => text.replace(/(?!\n)\p{Cc}/gu, ' ');

/** The same id with a higher sequence makes a calendar replace the earlier invitation (RFC 5545 §3.8.7.4). */
export function writeCalendarFile(conference: Conference, invitation: string, location?: string): string {
  const title = plain(conference.title);
  const { value, error } = createEvent({
    productId: '-//Longcord//Conferences//EN',
    uid: `${conference.id}@longcord`,
    sequence: conference.revision,
    start: conference.startAt,
    end: endOf(conference),
    title,
    location,
    description: plain(invitation),
    alarms: [
      {
        action: 'display',
        description: title,
        trigger: { before: true, minutes: TIMING.joinOpensMs / MINUTE_MS },
      },
    ],
  });
  if (!value) throw error;
  return value;
}
