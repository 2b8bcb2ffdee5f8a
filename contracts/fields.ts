import * as z from 'zod/mini';

import { LIMITS } from './limits';

/** Safe as a Firestore document id, a storage key and a SIP header value. */
export const idField = z.string().check(z.regex(/^[A-Za-z0-9][\w.-]{0,99}$/));
export const extensionField = z.string().check(z.regex(/^\d{2,6}$/));
export const e164Field = z.string().check(z.regex(/^\+[1-9]\d{1,14}$/));
export const regionField = z.string().check(z.regex(/^[A-Z]{2}$/));
/** Whole milliseconds since 1970. */
export const timeField = z.int().check(z.nonnegative());

export function textField(max: number, min = 1): z.ZodMiniString<string> {
  // zod's own length checks count code points, and would pass emoji that the Firestore rules refuse.
  return z.string().check(z.refine((text) => text.length >= min && text.length <= max));
}

/** Cuts a text to what `textField(max)` takes, and never leaves half of an emoji. */
export function cutTo(text: string, max: number): string {
  return text.slice(0, max).replace(/[\ud800-\udbff]$/, '');
}

export const nameField = textField(LIMITS.nameLength);
