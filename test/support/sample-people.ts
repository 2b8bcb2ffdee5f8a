import type { Client } from '@/contracts/clients';
import type { Colleague } from '@/contracts/directory';

import { sampleAccount, sampleCompany } from './sample-session';

export const aColleague = (name: string, extension: string, active = true): Colleague => ({
  id: `ext-${extension}`,
  tenantId: sampleCompany.id,
  name,
  extension,
  active,
});

export const aClient = (name: string, numbers: string[], more: Partial<Client> = {}): Client => ({
  id: `client-${Buffer.from(name).toString('hex').slice(0, 60)}`,
  ownerId: sampleAccount.id,
  name,
  company: null,
  phones: numbers.map((number) => ({ label: 'Work', number })),
  email: null,
  note: null,
  createdAt: 1,
  updatedAt: 1,
  ...more,
});

export const anEntry = (name: string, numbers: string[], more = {}) => ({
  id: `${name}/${numbers}`,
  name,
  company: null,
  email: null,
  phones: numbers.map((number) => ({ label: 'mobile', number })),
  ...more,
});
