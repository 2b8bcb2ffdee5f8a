import * as z from 'zod/mini';

import type { Account } from './account';
import type { Company } from './company';
import { extensionField, textField, timeField } from './fields';
import { LIMITS } from './limits';
import type { LineSettings, SipLogin } from './line';

/** Reduces a domain as people type or paste it to the key of its phone system. */
function tidyDomain(typed: string): string {
  return typed
    .replace(/[\s\u200b-\u200f\u202a-\u202e\u2060-\u2069]/g, '')
    .toLowerCase()
    .replace(/^[a-z]+:\/\//, '')
    .replace(/[/?#].*/, '')
    .replace(/\.?(:\d{1,5})?$/, '');
}

export const domainField = z.pipe(
  z.pipe(textField(LIMITS.setupCodeLength), z.transform(tidyDomain)),
  z.string().check(z.maxLength(LIMITS.domainLength), z.regex(/^[a-z\d][a-z\d-]*(\.[a-z\d-]+)*$/)),
);

export const passwordField = textField(LIMITS.passwordLength);
export const deviceSecretField = z.string().check(z.regex(/^[\da-f]{64}$/));

export const provisionRequestSchema = z.object({
  domain: domainField,
  extension: extensionField,
  /** A typed `password` is the SIP password or the welcome message's one-time password. */
  proof: z.union([z.strictObject({ password: passwordField }), z.strictObject({ token: passwordField })]),
  deviceSecret: deviceSecretField,
  platform: z.enum(['android', 'ios', 'web']),
  licenseAcceptedAt: timeField,
});
export type ProvisionRequest = z.infer<typeof provisionRequestSchema>;

export interface ProvisionReply {
  customToken: string;
  deviceId: string;
  account: Account;
  company: Company;
  sipLogin: SipLogin;
  line: LineSettings;
}
