import { randomUUID } from 'node:crypto';

import type { SetupCode } from '@/contracts/setup-code';
import {
  addCompany,
  type CompanyChanges,
  type PhoneSystemChanges,
} from '@/functions/src/companies/company.service';
import type { Tenant } from '@/functions/src/companies/company.store';
import { importExtensions } from '@/functions/src/extensions/import.service';
import { issueSetupCodes } from '@/functions/src/provisioning/setup-token.store';

import { devContext } from '../emulators/dev-context';
import devLogins from '../logins.json';

interface SeedLogin {
  extension: string;
  name: string;
  password: string;
  sipUsername?: string;
  callerIdNumber?: string;
}

interface SeedOptions {
  socketUrl: string;
  /** A new one each time by default, so that tests never share a company. */
  domain?: string;
  logins?: SeedLogin[];
  company?: CompanyChanges;
  ice?: Omit<PhoneSystemChanges, 'socketUrl'>;
}

export interface SeededPerson extends SeedLogin {
  uid: string;
  callerIdNumber: string;
}

export interface SeededCompany extends Tenant {
  domain: string;
  people: SeededPerson[];
  /** A new code, which voids the extension's last one. */
  setupCode(extension: string): Promise<SetupCode>;
}

const COMPANY = {
  name: 'Harborview Partners',
  region: 'US',
  mainNumber: '+12025550100',
  conferenceRooms: ['8001', '8002', '8003'],
  conferenceDialIn: '+12025550199',
};

/** A company with its people and nothing else, made as the administrator's tool makes one. */
export async function seedCompany({
  socketUrl,
  domain = `pbx-${randomUUID().slice(0, 8)}.example`,
  logins = devLogins.logins,
  company,
  ice,
}: SeedOptions): Promise<SeededCompany> {
  const context = devContext();
  const tenant = await addCompany(context, { ...COMPANY, ...company }, { domain, socketUrl, ...ice });
  const entries = logins.map((login) => ({
    email: `${login.extension}@harborview.example`,
    callerIdNumber: `+120255501${login.extension.slice(-2)}`,
    ...login,
  }));
  const imported = await importExtensions(context, tenant, entries);

  return {
    ...tenant,
    domain,
    people: entries.map((entry, index) => ({ ...entry, uid: imported[index]!.uid })),
    setupCode: async (extension) =>
      (await issueSetupCodes(context, tenant.phoneSystem, [extension])).get(extension)!.code,
  };
}
