import type { Transaction } from 'firebase-admin/firestore';

import type { Account } from '@/contracts/account';
import type { Colleague } from '@/contracts/directory';
import { Failure } from '@/contracts/failures';
import { paths } from '@/contracts/paths';

import type { Tenant } from '../companies/company.store';
import type { ServerContext } from '../core/context';
import { readDocument, readDocuments, readQuery, synced } from '../core/documents';

/** An extension and the person who holds it now. Their account and directory row are copies of this. */
export interface Extension {
  extension: string;
  uid: string;
  name: string;
  email: string | null;
  /** Null presents the company's main number. */
  callerIdNumber: string | null;
  sipUsername: string;
  role: Account['role'];
  /** Of the one setup token that is not void. */
  setupTokenHash: string | null;
}

export function extensionPath(tenantId: string, extension: string): string {
  return `${paths.extensions(tenantId)}/${extension}`;
}

export function readExtension(
  context: ServerContext,
  tenantId: string,
  extension: string,
  transaction?: Transaction,
): Promise<Extension | null> {
  return readDocument(context, extensionPath(tenantId, extension), transaction);
}

export async function requireExtensions(
  context: ServerContext,
  tenantId: string,
  extensions: string[],
): Promise<Extension[]> {
  const holderPaths = extensions.map((extension) => extensionPath(tenantId, extension));
  const holders = await readDocuments<Extension>(context, holderPaths);
  const unknown = extensions.filter((_, index) => !holders[index]);
  if (unknown.length > 0)
    throw new Failure('not_found', `The company has no extension ${unknown.join(', ')}.`);
  return holders.filter((holder) => holder !== null);
}

export function listExtensions({ db }: ServerContext, tenantId: string): Promise<Extension[]> {
  return readQuery(db.collection(paths.extensions(tenantId)));
}

export function writeDirectoryRow(
  { db }: ServerContext,
  transaction: Transaction,
  tenantId: string,
  { uid, name, extension }: Extension,
  active: boolean,
): void {
  const row: Colleague = { id: uid, tenantId, name, extension, active };
  transaction.set(db.doc(`${paths.directory(tenantId)}/${uid}`), synced(row));
}

export function writeExtension(
  context: ServerContext,
  transaction: Transaction,
  { company, phoneSystem }: Tenant,
  holder: Extension,
  isNewHolder: boolean,
): void {
  const account: Partial<Account> = {
    id: holder.uid,
    domain: phoneSystem.domain,
    tenantId: company.id,
    extension: holder.extension,
    displayName: holder.name,
    callerIdNumber: holder.callerIdNumber ?? company.mainNumber,
    role: holder.role,
    ...(isNewHolder && { licenseAcceptedAt: 0, provisionedAt: 0, mobileNumber: null }),
  };
  transaction.set(context.db.doc(extensionPath(company.id, holder.extension)), holder);
  transaction.set(context.db.doc(paths.account(holder.uid)), synced(account), { merge: true });
  writeDirectoryRow(context, transaction, company.id, holder, true);
}
