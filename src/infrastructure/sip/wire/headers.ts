import { CALL_REFERENCE_HEADER } from '@/contracts/calls';
import { idField } from '@/contracts/fields';
import { LIMITS, MINUTE_MS, SECOND_MS } from '@/contracts/limits';

export interface SipHeaders {
  getHeader(name: string): string | undefined;
  getHeaders(name: string): string[];
}

const LONGEST_RETRY_AFTER_MS = 5 * MINUTE_MS;

/** A line break in a name would begin a header of the sender's choosing. */
export const toOneLine = (text: string): string =>
  text.replace(/[\s\u0000-\u001f\u007f-\u009f]+/g, ' ').trim();

export const isDiallable = (number: string): boolean =>
  number.length <= LIMITS.dialledLength && /^\+?[\d*#]+$/.test(number);

/** RFC 3261 §19.1.2: of what can be dialled, only the hash needs escaping. */
export const addressOf = (number: string, domain: string): string =>
  `sip:${number.replace(/#/g, '%23')}@${domain}`;

/** Unlike `decodeURIComponent`, it cannot throw. */
export const unescapeAscii = (text: string): string =>
  text.replace(/%([0-7][\da-f])/gi, (_, code: string) => String.fromCharCode(parseInt(code, 16)));

/** RFC 3325 §9. Phone systems differ in which of the two they read. */
export function callerIdHeaders(number: string | null, domain: string): string[] {
  if (number === null || !isDiallable(number)) return [];
  return ['Preferred', 'Asserted'].map((kind) => `P-${kind}-Identity: <${addressOf(number, domain)}>`);
}

/** RFC 3891 §6.2. Without `Require`, a server that ignores the header would place a second call. */
export const replacesHeaders = (dialog: string): string[] => [`Replaces: ${dialog}`, 'Require: replaces'];

export function readReference(message: SipHeaders): string | null {
  return idField.safeParse(message.getHeader(CALL_REFERENCE_HEADER)).data ?? null;
}

/** RFC 3326 §3.1; gateways say the same with Q.850's cause 26. */
export function wasAnsweredElsewhere(cancel: SipHeaders): boolean {
  return cancel
    .getHeaders('Reason')
    .some((reason) => /\b(SIP\s*;\s*cause\s*=\s*200|Q\.850\s*;\s*cause\s*=\s*26)\b/i.test(reason));
}

/** Zero when the header is absent or holds no number. */
export function readSeconds(message: SipHeaders | null, name: string): number {
  return Number(/^\d{1,6}/.exec(message?.getHeader(name) ?? '')?.[0] ?? 0);
}

/** RFC 3261 §20.33. */
export function readRetryAfterMs(response: SipHeaders | null): number {
  return Math.min(readSeconds(response, 'Retry-After') * SECOND_MS, LONGEST_RETRY_AFTER_MS);
}
