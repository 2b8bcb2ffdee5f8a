import type { Identity } from '@/contracts/account';
import { Failure } from '@/contracts/failures';
import { paths } from '@/contracts/paths';

import { readCompany } from '../companies/company.store';
import type { ServerContext } from '../core/context';
import { mayRing } from './toll.service';

export async function setMobileNumber(
  context: ServerContext,
  { uid, tenantId }: Identity,
  number: string | null,
): Promise<null> {
  if (number !== null) {
    const company = await readCompany(context, tenantId);
    if (!company.features.mobileFallback) throw new Failure('feature_off');
    if (!(await mayRing(context, company, number))) throw new Failure('number_not_allowed');
  }
  await context.db.doc(paths.account(uid)).update({ mobileNumber: number });
  return null;
}
