import * as z from 'zod/mini';

import { extensionField } from './fields';
import { parseJson } from './json';
import { LIMITS } from './limits';
import { domainField, passwordField } from './provisioning';

export const APP_SCHEME = 'longcord';

/** The QR payload of a welcome message. */
export const setupCodeSchema = z.object({
  v: z.literal(1),
  domain: domainField,
  ext: extensionField,
  token: passwordField,
});
export type SetupCode = z.infer<typeof setupCodeSchema>;

export function writeSetupCode({ v, domain, ext, token }: SetupCode): string {
  return JSON.stringify({ v, domain, ext, token });
}

export function readSetupCode(scanned: string): SetupCode | null {
  return scanned.length > LIMITS.setupCodeLength ? null : parseJson(setupCodeSchema, scanned.trim());
}

/** The code rides in the fragment, which a browser never sends to the web app's host. */
export function writeSetupLink({ v, domain, ext, token }: SetupCode, base = `${APP_SCHEME}://setup`): string {
  return `${base}#${new URLSearchParams({ v: String(v), domain, ext, token })}`;
}

export function readSetupLink(link: string): SetupCode | null {
  if (link.length > LIMITS.setupCodeLength) return null;
  const fields = Object.fromEntries(new URLSearchParams(link.trim().split('#')[1] ?? ''));
  return setupCodeSchema.safeParse({ ...fields, v: Number(fields.v) }).data ?? null;
}

/** The same, typed into Setup's form. */
export const manualSetupSchema = z.object({
  domain: domainField,
  extension: z.pipe(z.string().check(z.trim()), extensionField),
  password: passwordField,
});
export type ManualSetup = z.infer<typeof manualSetupSchema>;
