import type { Company } from '@/contracts/company';
import { DAY_MS } from '@/contracts/limits';

import type { ServerContext } from '../core/context';
import { queries } from '../core/queries';
import { spendQuotas } from '../core/rate-limit';
import { isOrdinaryLine } from './toll.rules';

export const TOLL_CALLS_A_DAY = 100;

/** Whether the phone system may ring this number for the app. The company's own would loop back into it. */
export async function mayRing(context: ServerContext, company: Company, number: string): Promise<boolean> {
  if (!isOrdinaryLine(number, company)) return false;
  if (number === company.mainNumber || number === company.conferenceDialIn) return false;
  return (await queries.extensionShowing(context.db, company.id, number).get()).empty;
}

/** Counts one call against the user's daily cap. False once the cap is reached. */
export function spendTollCall(context: ServerContext, uid: string): Promise<boolean> {
  return spendQuotas(context, [{ key: `toll:${uid}`, limit: TOLL_CALLS_A_DAY, windowMs: DAY_MS }]);
}
