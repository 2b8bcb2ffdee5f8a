import type { Transaction } from 'firebase-admin/firestore';

import { DAY_MS, TIMING } from '@/contracts/limits';
import { paths } from '@/contracts/paths';
import type { SetupCode } from '@/contracts/setup-code';

import type { PhoneSystemRecord } from '../companies/company.store';
import type { ServerContext } from '../core/context';
import { expiring, readDocument } from '../core/documents';
import { sha256 } from '../core/hashing';
import { extensionPath } from '../extensions/extension.store';
import { newSetupToken, tidySetupToken } from './setup-token.rules';

/** So long after its end, a code is still told apart from a wrong password. */
const REMEMBERED_MS = 90 * DAY_MS;

export interface SetupToken {
  hash: string;
  tenantId: string;
  extension: string;
  validUntil: number;
  use: { deviceId: string; at: number } | null;
}

export interface IssuedCode {
  code: SetupCode;
  validUntil: number;
}

export function setupTokenPath(hash: string): string {
  return `${paths.setupTokens}/${hash}`;
}

export async function findSetupToken(
  context: ServerContext,
  typed: string,
  transaction?: Transaction,
): Promise<SetupToken | null> {
  const token = tidySetupToken(typed);
  return token ? readDocument(context, setupTokenPath(sha256(token)), transaction) : null;
}

/** One new code for each extension, by extension. Each voids the one before it. */
export async function issueSetupCodes(
  context: ServerContext,
  { domain, tenantId }: PhoneSystemRecord,
  extensions: string[],
): Promise<Map<string, IssuedCode>> {
  const { db } = context;
  const validUntil = context.now() + TIMING.setupTokenMs;
  const issued = new Map<string, IssuedCode>();
  const batch = db.batch();
  for (const extension of extensions) {
    const token = newSetupToken();
    const stored: SetupToken = { hash: sha256(token), tenantId, extension, validUntil, use: null };
    batch.create(db.doc(setupTokenPath(stored.hash)), expiring(stored, validUntil + REMEMBERED_MS));
    batch.update(db.doc(extensionPath(tenantId, extension)), { setupTokenHash: stored.hash });
    issued.set(extension, { code: { v: 1, domain, ext: extension, token }, validUntil });
  }
  await batch.commit();
  return issued;
}
