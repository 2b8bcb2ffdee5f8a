import type { Transaction } from 'firebase-admin/firestore';

import { paths } from '@/contracts/paths';

import type { ServerContext } from '../core/context';
import { readDocument, readDocuments } from '../core/documents';

/** It outlives the extension, so that removing and adding one does not lift a block. */
export interface SipSecret {
  current: { sealed: string; fingerprint: string } | null;
  /** Fingerprints of the passwords that a phone was ever given. */
  disclosed: string[];
  /** Fingerprints of the passwords that Setup refuses, because someone who lost their access knows them. */
  blocked: string[];
}

const NO_SECRET: SipSecret = { current: null, disclosed: [], blocked: [] };

export function sipSecretPath(tenantId: string, extension: string): string {
  return `${paths.sipSecrets}/${tenantId}_${extension}`;
}

export async function readSipSecret(
  context: ServerContext,
  path: string,
  transaction?: Transaction,
): Promise<SipSecret> {
  return (await readDocument<SipSecret>(context, path, transaction)) ?? NO_SECRET;
}

/** Pairs each item with the secret of its extension. */
export async function withSipSecrets<Item extends { extension: string }>(
  context: ServerContext,
  tenantId: string,
  items: Item[],
  transaction?: Transaction,
): Promise<[Item, SipSecret][]> {
  const secretPaths = items.map(({ extension }) => sipSecretPath(tenantId, extension));
  const secrets = await readDocuments<SipSecret>(context, secretPaths, transaction);
  return items.map((item, index) => [item, secrets[index] ?? NO_SECRET]);
}

/** `blocked`: the last password is refused, and no other has been stored since. */
export function passwordStateOf({ current, blocked }: SipSecret): 'stored' | 'none' | 'blocked' {
  if (current) return 'stored';
  return blocked.length > 0 ? 'blocked' : 'none';
}

/** Null when that password is blocked. */
export function withPassword(
  { sealer }: ServerContext,
  path: string,
  secret: SipSecret,
  password: string,
): (SipSecret & { current: object }) | null {
  const fingerprint = sealer.fingerprint(password, path);
  if (secret.blocked.includes(fingerprint)) return null;
  if (secret.current?.fingerprint === fingerprint) return { ...secret, current: secret.current };
  return { ...secret, current: { sealed: sealer.seal(password, path), fingerprint } };
}

export function withBlocked(secret: SipSecret, fingerprints: string[]): SipSecret {
  const blocked = [...new Set([...secret.blocked, ...fingerprints])];
  const current = secret.current && !blocked.includes(secret.current.fingerprint) ? secret.current : null;
  return { ...secret, current, blocked };
}

/** Gives each item its extension's password, or null where there is no usable one. */
export async function withSipPasswords<Item extends { extension: string }>(
  context: ServerContext,
  tenantId: string,
  items: Item[],
): Promise<(Item & { password: string | null })[]> {
  return (await withSipSecrets(context, tenantId, items)).map(([item, { current }]) => ({
    ...item,
    password: current && context.sealer.open(current.sealed, sipSecretPath(tenantId, item.extension)),
  }));
}
