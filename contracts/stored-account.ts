import * as z from 'zod/mini';

import { accountSchema } from './account';
import { companySchema } from './company';
import { idField, timeField } from './fields';
import { lineSettingsSchema } from './line';

/** These belong to the device, and outlive sign-out. */
export const preferencesSchema = z.object({
  v: z.literal(1),
  licenseAcceptedAt: z.nullable(timeField),
  theme: z.enum(['system', 'light', 'dark']),
  language: z.enum(['system', 'en', 'es']),
});
export type Preferences = z.infer<typeof preferencesSchema>;

/** What the app needs to start signed in with no network. It holds no password. */
export const sessionSchema = z.object({
  v: z.literal(1),
  deviceId: idField,
  account: accountSchema,
  company: companySchema,
  line: lineSettingsSchema,
  permissionsSeen: z.boolean(),
  /** This phone neither registers nor rings. */
  paused: z.boolean(),
});
export type Session = z.infer<typeof sessionSchema>;
