import { parsePhoneNumberFromString } from 'libphonenumber-js/max';

import type { Company } from '@/contracts/company';
import { classifyDialled, toE164 } from '@/contracts/dialling';

const ORDINARY_LINES = ['FIXED_LINE', 'MOBILE', 'FIXED_LINE_OR_MOBILE'];

/** False for emergency numbers, and for anything that the app would not dial as it stands. */
export function isOutsideNumber(number: string, company: Company): boolean {
  const dialled = classifyDialled(number, company);
  const isEmergencyLine = company.emergencyNumbers.some(
    (digits) => toE164(digits, company.region) === number,
  );
  return dialled.kind === 'external' && dialled.number === number && !isEmergencyLine;
}

/** A fixed or mobile line, in a country that the company allows. */
export function isOrdinaryLine(number: string, company: Company): boolean {
  const parsed = parsePhoneNumberFromString(number);
  return (
    isOutsideNumber(number, company) &&
    ORDINARY_LINES.includes(parsed?.getType() ?? '') &&
    [company.region, ...company.allowedCountries].includes(parsed?.country ?? '')
  );
}
