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
  return z.string().check(z.minLength(min), z.maxLength(max));
}

export const nameField = textField(LIMITS.nameLength);
