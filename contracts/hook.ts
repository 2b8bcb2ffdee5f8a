import * as z from 'zod/mini';

import { extensionField, idField } from './fields';
import { LIMITS } from './limits';
import { domainField } from './provisioning';

/** What a stranger chose is cut to size, never refused: an odd name must not lose a missed call. */
const callerText = (max: number): z.ZodMiniType<string, string | undefined> =>
  z.pipe(
    z._default(z.string(), ''),
    z.transform((text) =>
      text
        .trim()
        .slice(0, max)
        .replace(/[\p{Cc}\p{Cs}\u202a-\u202e\u2066-\u2069]/gu, ' ')
        .trim(),
    ),
  );

const seconds = z.pipe(z.string().check(z.regex(/^\d{1,6}$/)), z.transform(Number));
const common = { domain: domainField, call: idField };
const from = callerText(LIMITS.dialledLength);

/** The form fields that the dialplan posts. documents/phone-system.md describes them. */
export const hookRequestSchema = z.discriminatedUnion('event', [
  z.object({ ...common, event: z.literal('ring'), extension: extensionField }),
  z.object({ ...common, event: z.literal('mobile'), extension: extensionField }),
  z.object({
    ...common,
    event: z.literal('missed'),
    extension: extensionField,
    reason: z.enum(['not_answered', 'caller_hung_up', 'do_not_disturb', 'phone_unreachable']),
    from,
    name: callerText(LIMITS.nameLength),
    // Counted from the call's start, so the phone system's clock need not be right.
    rang: seconds,
    age: seconds,
  }),
  z.object({
    ...common,
    event: z.literal('room'),
    room: extensionField,
    extension: z._default(z.union([extensionField, z.literal('')]), ''),
    from,
    pin: callerText(LIMITS.dialledLength),
  }),
]);

type AnyHookRequest = z.infer<typeof hookRequestSchema>;
export type HookRequest<Event = AnyHookRequest['event']> = Extract<AnyHookRequest, { event: Event }>;

/** Nothing that a caller chose is ever sent back. Numbers are in the company's dial form. */
export type HookReply =
  | { verdict: 'ring' | 'ring_or_mobile' | 'do_not_disturb' | 'noted' | 'ask_pin' | 'refuse' }
  | { verdict: 'dial'; number: string; callerId: string }
  /** `guests` are joined by ampersands. */
  | { verdict: 'admit'; bridge: string; guests: string };
