import type { EndReason } from '@/contracts/calls';

export const STATUS = {
  /** Ours: no response came, or the request was given up. */
  none: 0,
  trying: 100,
  ok: 200,
  accepted: 202,
  forbidden: 403,
  intervalTooSmall: 422,
  unavailable: 480,
  noSuchCall: 481,
  busyHere: 486,
  notAcceptable: 488,
  requestPending: 491,
  serverError: 500,
} as const;

const REFUSALS: [EndReason, number[]][] = [
  ['busy', [486, 600, 603]],
  ['unknown_number', [404, 410, 414, 416, 484, 485, 604]],
  ['forbidden', [401, 402, 403, 405, 407, 433, 501, 607, 608]],
  ['media_failed', [415, 488, 606]],
];

export const isSuccess = (status: number): boolean => status >= 200 && status < 300;

export const isChallenge = (status: number): boolean => status === 401 || status === 407;

/** RFC 3261 §21, in the user's terms. */
export function reasonOfStatus(status: number): EndReason {
  const known = REFUSALS.find(([, statuses]) => statuses.includes(status));
  if (known) return known[0];
  return status === STATUS.none || (status >= 500 && status < 600) ? 'service_down' : 'unavailable';
}
