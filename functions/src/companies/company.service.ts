import { randomUUID } from 'node:crypto';

import { companySchema, type Company } from '@/contracts/company';
import { Failure } from '@/contracts/failures';
import { paths } from '@/contracts/paths';

import type { ServerContext } from '../core/context';
import { chunksOf, synced } from '../core/documents';
import { confirmSealingKey } from '../core/sealing-key.store';
import { listExtensions } from '../extensions/extension.store';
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

function checkedCompany(company: Company): Company {
  const { dialplan, guestDialOut, mobileFallback } = company.features;
  if (!dialplan && (guestDialOut || mobileFallback)) {
    throw new Failure('invalid_request', 'Ringing guests or mobiles needs the dialplan feature too.');
  }
  return companySchema.parse(company);
}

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

async function refuseRoomsInUse(context: ServerContext, { id, conferenceRooms }: Company): Promise<void> {
  const holder = (await listExtensions(context, id)).find((one) => conferenceRooms.includes(one.extension));
  if (holder) {
    throw new Failure('invalid_request', `${holder.extension} cannot be a room: ${holder.name} holds it.`);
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
  if (changes.conferenceRooms) await refuseRoomsInUse(context, company);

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
