import type { CallQuality, CallRecord } from '@/contracts/calls';
import { cutTo } from '@/contracts/fields';
import { LIMITS, SECOND_MS } from '@/contracts/limits';

export type Peer = Pick<CallRecord, 'peerNumber' | 'peerName'>;
export type Grade = 'good' | 'fair' | 'poor';

const BREAKS_AND_CONTROLS = /[\s\p{Cc}\u202a-\u202e\u2066-\u2069]+/gu;

const oneLine = (text: string, length: number): string =>
  cutTo(text.replace(BREAKS_AND_CONTROLS, ' ').trim(), length);

/** Callers choose their own name and number, so both are cut down to one line that history can store. */
export function peerOf(number: string, name: string | null | undefined): Peer {
  return {
    peerNumber: oneLine(number, LIMITS.dialledLength),
    peerName: oneLine(name ?? '', LIMITS.nameLength) || null,
  };
}

/** An incoming call that failed before the answer was missed too, as far as the user is concerned. */
export function isMissed({ state, direction, answeredAt }: CallRecord): boolean {
  return state === 'missed' || (state === 'failed' && direction === 'in' && answeredAt === null);
}

/** A caller could show a service code as their number, and a tap on their row would then run it. */
export function canCallBack({
  direction,
  peerNumber,
}: Pick<CallRecord, 'direction' | 'peerNumber'>): boolean {
  return direction === 'out' ? peerNumber !== '' : /^\+?\d+$/.test(peerNumber);
}

/** Round trips follow ITU-T G.114's 150 ms each way; loss and jitter are where speech begins to break up. */
const WORST_FOR: Record<Exclude<Grade, 'poor'>, CallQuality> = {
  good: { lossPercent: 2, jitterMs: 30, roundTripMs: 300 },
  fair: { lossPercent: 6, jitterMs: 60, roundTripMs: 600 },
};

export function gradeOf({ lossPercent, jitterMs, roundTripMs }: CallQuality): Grade {
  const isWithin = (worst: CallQuality): boolean =>
    lossPercent <= worst.lossPercent && jitterMs <= worst.jitterMs && roundTripMs <= worst.roundTripMs;
  if (isWithin(WORST_FOR.good)) return 'good';
  return isWithin(WORST_FOR.fair) ? 'fair' : 'poor';
}

export function secondsBetween(since: number, until: number): number {
  return Math.max(0, Math.floor((until - since) / SECOND_MS));
}

/** 0:07, 12:34, 1:02:03 */
export function formatDuration(seconds: number): string {
  const twoDigits = (value: number): string => String(value % 60).padStart(2, '0');
  const minutes = Math.floor(seconds / 60);
  const hours = Math.floor(minutes / 60);
  return `${hours > 0 ? `${hours}:${twoDigits(minutes)}` : minutes}:${twoDigits(seconds)}`;
}
