import { SECOND_MS } from '@/contracts/limits';

const LONGEST_MS = 30 * SECOND_MS;

/** RFC 5626 §4.5: half to all of a doubling wait, so that a company's phones do not return as one. */
export function backoffMs(earlierFailures: number): number {
  return (Math.min(SECOND_MS * 2 ** earlierFailures, LONGEST_MS) * (1 + Math.random())) / 2;
}
