import { isDeepStrictEqual } from 'node:util';

import type { Transaction } from 'firebase-admin/firestore';

import { Failure } from '@/contracts/failures';

import type { Tenant } from '../companies/company.store';
import type { ServerContext } from '../core/context';
import { chunksOf, readDocuments } from '../core/documents';
import { confirmSealingKey } from '../core/sealing-key.store';
import { extensionPath, listExtensions, writeExtension, type Extension } from './extension.store';
import { prepareDeparture } from './holder.service';
import {
  mayBeAnotherPerson,
  newHolder,
  obstaclesTo,
  withEntry,
  type ExtensionEntry,
  type HolderChange,
} from './import.rules';
import {
  passwordStateOf,
  sipSecretPath,
  withBlocked,
  withPassword,
  withSipSecrets,
} from './sip-secret.store';

interface ImportOptions {
  /** The administrator's word on an extension whose name or e-mail changed. */
  holderChange?: HolderChange;
  onProgress?(done: number): void;
}

interface ImportResult {
  extension: string;
  uid: string;
  outcome: 'added' | 'updated' | 'reassigned' | 'unchanged';
  /** Someone who lost their access knows the listed password, or the last one, so it was not kept. */
  needsNewPassword: boolean;
}

async function importChunk(
  context: ServerContext,
  transaction: Transaction,
  tenant: Tenant,
  entries: ExtensionEntry[],
  { holderChange }: ImportOptions,
): Promise<ImportResult[]> {
  const { id: tenantId, mainNumber } = tenant.company;
  const holderPaths = entries.map(({ extension }) => extensionPath(tenantId, extension));
  const holders = await readDocuments<Extension>(context, holderPaths, transaction);
  const listed = await withSipSecrets(context, tenantId, entries, transaction);
  const departures = await Promise.all(
    entries.map((entry, index) => {
      const before = holders[index];
      return before && mayBeAnotherPerson(before, entry) && holderChange === 'reassign'
        ? prepareDeparture(context, transaction, tenantId, before)
        : null;
    }),
  );

  return listed.map(([entry, secretBefore], index) => {
    const before = holders[index] ?? null;
    const depart = departures[index];
    depart?.();

    const stays = before && !depart;
    const holder = withEntry(stays ? before : newHolder(entry, before), entry, mainNumber);
    const holderChanged = !isDeepStrictEqual(holder, before);
    if (holderChanged) writeExtension(context, transaction, tenant, holder, !stays);

    const path = sipSecretPath(tenantId, entry.extension);
    const kept = depart ? withBlocked(secretBefore, secretBefore.disclosed) : secretBefore;
    const offered = entry.password ? withPassword(context, path, kept, entry.password) : kept;
    const secret = offered ?? kept;
    const secretChanged = !isDeepStrictEqual(secret, secretBefore);
    if (secretChanged) transaction.set(context.db.doc(path), secret);

    const change = holderChanged || secretChanged ? 'updated' : 'unchanged';
    return {
      extension: entry.extension,
      uid: holder.uid,
      outcome: stays ? change : depart ? 'reassigned' : 'added',
      needsNewPassword: !offered || passwordStateOf(secret) === 'blocked',
    };
  });
}

/** Adds and updates; it never removes anyone. An interrupted import is finished by running it again. */
export async function importExtensions(
  context: ServerContext,
  tenant: Tenant,
  entries: ExtensionEntry[],
  options: ImportOptions = {},
): Promise<ImportResult[]> {
  const { company } = tenant;
  const obstacles = obstaclesTo(
    entries,
    company,
    await listExtensions(context, company.id),
    options.holderChange,
  );
  if (obstacles.length > 0)
    throw new Failure('invalid_request', [...obstacles, 'Nothing was written.'].join('\n'));
  if (entries.some((entry) => entry.password)) await confirmSealingKey(context);

  const results: ImportResult[] = [];
  for (const chunk of chunksOf(entries)) {
    const imported = await context.db.runTransaction((transaction) =>
      importChunk(context, transaction, tenant, chunk, options),
    );
    results.push(...imported);
    options.onProgress?.(results.length);
  }
  return results;
}
