import { DAY_MS, MINUTE_MS } from '@/contracts/limits';

/** What a calendar and a clock show where the viewer is: `2027-03-14` and `09:30`. */
export interface WallClock {
  date: string;
  time: string;
}

/** Minutes that a zone is behind UTC at an instant. */
type Zone = (at: number) => number;
const viewerZone: Zone = (at) => new Date(at).getTimezoneOffset();

export function wallClockOf(at: number, zone = viewerZone): WallClock {
  const shifted = new Date(at - zone(at) * MINUTE_MS).toISOString();
  return { date: shifted.slice(0, 10), time: shifted.slice(11, 16) };
}

/** When the clock shows this: once as a rule, never if a clock change skips it, twice if one repeats it. */
export function instantsOf({ date, time }: WallClock, zone = viewerZone): number[] {
  const inUtc = Date.parse(`${date}T${time}:00Z`);
  if (Number.isNaN(inUtc)) return [];
  return [...new Set([zone(inUtc - DAY_MS), zone(inUtc + DAY_MS)])]
    .map((behind) => inUtc + behind * MINUTE_MS)
    .filter((at) => wallClockOf(at, zone).date === date && wallClockOf(at, zone).time === time);
}
