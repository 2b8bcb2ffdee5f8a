import { randomBytes } from 'node:crypto';

import type { Company } from '@/contracts/company';
import { Failure } from '@/contracts/failures';
import { paths } from '@/contracts/paths';
import { domainField } from '@/contracts/provisioning';

import type { ServerContext } from '../core/context';
import { readDocument, readQuery } from '../core/documents';
import { sha256 } from '../core/hashing';

export interface PhoneSystemRecord {
  domain: string;
  tenantId: string;
  socketUrl: string;
  stunUrls: string[];
  turnUrls: string[];
  sealedTurnSecret: string | null;
  hookKeyHash: string | null;
}

export interface Tenant {
  company: Company;
  phoneSystem: PhoneSystemRecord;
}

/** Takes a domain in any usual spelling. It is only ever a key, never an address to contact. */
export async function readPhoneSystem(
  context: ServerContext,
  typedDomain: string,
): Promise<PhoneSystemRecord | null> {
  const domain = domainField.safeParse(typedDomain).data;
  return domain ? readDocument(context, paths.phoneSystem(domain)) : null;
}

export function listPhoneSystems({ db }: ServerContext): Promise<PhoneSystemRecord[]> {
  return readQuery(db.collection(paths.phoneSystems));
}

export async function readCompany(context: ServerContext, tenantId: string): Promise<Company> {
  const company = await readDocument<Company>(context, paths.tenant(tenantId));
  if (!company) throw new Failure('not_found', `There is no company with the id ${tenantId}.`);
  return company;
}

export async function requireTenant(context: ServerContext, domain: string): Promise<Tenant> {
  const phoneSystem = await readPhoneSystem(context, domain);
  if (!phoneSystem) throw new Failure('not_found', `No company has the domain ${domain}.`);
  return { phoneSystem, company: await readCompany(context, phoneSystem.tenantId) };
}

/** Only the key's hash is kept, and the company's last key stops working. */
export async function issueHookKey(context: ServerContext, domain: string): Promise<string> {
  const key = randomBytes(32).toString('hex');
  await context.db.doc(paths.phoneSystem(domain)).update({ hookKeyHash: sha256(key) });
  return key;
}
