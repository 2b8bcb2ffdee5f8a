import * as z from 'zod/mini';

import { timeField } from './fields';

export const sipLoginSchema = z.object({ username: z.string(), password: z.string() });
export type SipLogin = z.infer<typeof sipLoginSchema>;

/** Where the phone system is, and how media finds its way there. */
export const lineSettingsSchema = z.object({
  socketUrl: z.string(),
  iceServers: z.array(
    z.object({
      urls: z.array(z.string()),
      username: z.optional(z.string()),
      credential: z.optional(z.string()),
    }),
  ),
  /** When the TURN credentials run out; null without TURN. */
  expiresAt: z.nullable(timeField),
});
export type LineSettings = z.infer<typeof lineSettingsSchema>;

/** `refused`: the phone system rejects the password. `insecure`: its address is not TLS. Neither is retried. */
export type LineStatus = 'off' | 'connecting' | 'connected' | 'retrying' | 'refused' | 'insecure';
