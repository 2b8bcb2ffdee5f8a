import { randomUUID } from 'node:crypto';

import type { Company } from '@/contracts/company';
import { Failure } from '@/contracts/failures';
import { paths } from '@/contracts/paths';

import type { ServerContext } from '../core/context';
import { chunksOf, synced } from '../core/documents';
import { confirmSealingKey } from '../core/sealing-key.store';
import { listExtensions } from '../extensions/extension.store';
import { checkedCompany, reservedNumbersOf } from './company.rules';
import { readPhoneSystem, type PhoneSystemRecord, type Tenant } from './company.store';

export interface PhoneSystemChanges {
  socketUrl?: string;
  stunUrls?: string[];
  turnUrls?: string[];
  turnSecret?: string;
}

export type CompanyChanges = Partial<Omit<Company, 'id'>>;
type NewCompany = CompanyChanges & Pick<Company, 'name' | 'region' | 'mainNumber'>;
type NewPhoneSystem = PhoneSystemChanges & Pick<PhoneSystemRecord, 'domain' | 'socketUrl'>;

export const COMPANY_DEFAULTS: Omit<Company, 'id' | 'name' | 'region' | 'mainNumber'> = {
  dialForm: 'e164',
  outsidePrefix: '',
  emergencyNumbers: [],
  serviceCodes: { voicemail: '*97', echo: '*43' },
  conferenceRooms: [],
  conferenceDialIn: null,
  allowedCountries: [],
  plan: 'standard',
  features: { dialplan: false, guestDialOut: false, mobileFallback: false },
};

async function changedPhoneSystem(
  context: ServerContext,
  before: PhoneSystemRecord,
  { turnSecret, ...changes }: PhoneSystemChanges,
): Promise<PhoneSystemRecord> {
  const record = { ...before, ...changes };
  if (record.socketUrl !== before.socketUrl && !context.phoneSystem.allows(record.socketUrl)) {
    throw new Failure('invalid_request', "The phone system's address must begin with wss://.");
  }
  if (turnSecret) {
    await confirmSealingKey(context);
    record.sealedTurnSecret = context.sealer.seal(turnSecret, paths.phoneSystem(record.domain));
  }
  if (record.turnUrls.length > 0 && !record.sealedTurnSecret) {
    throw new Failure('invalid_request', 'A TURN server needs its shared secret too.');
  }
  return record;
}

export async function addCompany(
  context: ServerContext,
  fields: NewCompany,
  { domain, ...address }: NewPhoneSystem,
): Promise<Tenant> {
  if (await readPhoneSystem(context, domain)) {
    throw new Failure('invalid_request', `A company already has the domain ${domain}.`);
  }
  const company = checkedCompany({ ...COMPANY_DEFAULTS, ...fields, id: randomUUID() });
  const blank = { socketUrl: '', stunUrls: [], turnUrls: [], sealedTurnSecret: null, hookKeyHash: null };
  const phoneSystem = await changedPhoneSystem(context, { ...blank, domain, tenantId: company.id }, address);

  const { db } = context;
  await db
    .batch()
    .create(db.doc(paths.phoneSystem(domain)), phoneSystem)
    .create(db.doc(paths.tenant(company.id)), synced(company))
    .commit();
  return { company, phoneSystem };
}

async function refuseHeldNumbers(context: ServerContext, company: Company): Promise<void> {
  const reserved = new Map(reservedNumbersOf(company));
  for (const { extension, name } of await listExtensions(context, company.id)) {
    const use = reserved.get(extension);
    if (use) throw new Failure('invalid_request', `${extension} cannot be ${use}: ${name} holds it.`);
  }
}

async function spreadMainNumber(context: ServerContext, { id, mainNumber }: Company): Promise<void> {
  const sharing = (await listExtensions(context, id)).filter((one) => one.callerIdNumber === null);
  for (const chunk of chunksOf(sharing)) {
    const batch = context.db.batch();
    for (const { uid } of chunk) {
      batch.update(context.db.doc(paths.account(uid)), synced({ callerIdNumber: mainNumber }));
    }
    await batch.commit();
  }
}

export async function changeCompany(
  context: ServerContext,
  before: Tenant,
  changes: CompanyChanges,
  addressChanges: PhoneSystemChanges = {},
): Promise<Tenant> {
  const company = checkedCompany({ ...before.company, ...changes });
  const phoneSystem = await changedPhoneSystem(context, before.phoneSystem, addressChanges);
  if (changes.conferenceRooms || changes.serviceCodes) await refuseHeldNumbers(context, company);

  const { db } = context;
  const { hookKeyHash, ...address } = phoneSystem;
  await db
    .batch()
    .update(db.doc(paths.phoneSystem(phoneSystem.domain)), address)
    .set(db.doc(paths.tenant(company.id)), synced(company))
    .commit();
  if (changes.mainNumber) await spreadMainNumber(context, company);
  return { company, phoneSystem };
}
