import * as z from 'zod/mini';

import { e164Field, extensionField, idField, nameField, timeField } from './fields';

export const accountSchema = z.object({
  id: idField,
  domain: z.string(),
  extension: extensionField,
  displayName: nameField,
  callerIdNumber: e164Field,
  tenantId: idField,
  licenseAcceptedAt: timeField,
  provisionedAt: timeField,
  role: z.enum(['employee', 'administrator']),
  /** Rung when the app can't be reached. */
  mobileNumber: z.nullable(e164Field),
});
export type Account = z.infer<typeof accountSchema>;

/** Who is signed in, on which device: the uid and the token's custom claims. */
export interface Identity {
  uid: string;
  tenantId: string;
  extension: string;
  deviceId: string;
}
