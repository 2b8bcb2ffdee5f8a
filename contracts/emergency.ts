import type { Company } from './company';
import { EMERGENCY_TABLE } from './emergency-table';

/** A `Company` fits. On a phone, add the country that the phone itself is set to. */
export interface DialRules extends Pick<Company, 'region' | 'outsidePrefix' | 'emergencyNumbers'> {
  phoneRegion?: string | null;
}

/** Every mobile network takes these two (3GPP TS 22.101). */
const EVERYWHERE = ['911', '112'];
const CRISIS_LINES: Record<string, string> = Object.fromEntries(
  ['US', 'CA', 'PR', 'VI', 'GU', 'AS', 'MP'].map((region) => [region, '988']),
);

const numbersIn = (region: string): string[] => EMERGENCY_TABLE[region]?.split(' ') ?? [];

function plainNumbersOf({ region, phoneRegion, emergencyNumbers }: DialRules): string[] {
  const regions = [region, phoneRegion ?? region];
  const crisisLines = regions.flatMap((one) => CRISIS_LINES[one] ?? []);
  return [...EVERYWHERE, ...regions.flatMap(numbersIn), ...crisisLines, ...emergencyNumbers];
}

/** Every run of digits that counts as an emergency number, also after the outside-line prefix. */
export function emergencyNumbersOf(rules: DialRules): string[] {
  return [...new Set(plainNumbersOf(rules).flatMap((number) => [number, rules.outsidePrefix + number]))];
}

/** The number as a mobile network knows it, with no outside-line prefix; null for any other digits. */
export function readEmergencyNumber(digits: string, rules: DialRules): string | null {
  const numbers = plainNumbersOf(rules);
  if (numbers.includes(digits)) return digits;
  return numbers.find((number) => rules.outsidePrefix + number === digits) ?? null;
}

/** What to dial for someone who asks for help without typing a number. */
export function mainEmergencyNumber(region: string): string {
  const local = numbersIn(region);
  return EVERYWHERE.find((number) => local.includes(number)) ?? local[0] ?? '112';
}
