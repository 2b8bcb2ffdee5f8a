import {
  getCountryCallingCode,
  isSupportedCountry,
  parseDigits,
  parsePhoneNumberFromString,
  type PhoneNumber,
} from 'libphonenumber-js/min';

import type { Company } from './company';
import { readEmergencyNumber, type DialRules } from './emergency';
import { LIMITS } from './limits';

export { emergencyNumbersOf, type DialRules } from './emergency';

/** `afterAnswer` holds the keys to send once the call is answered; a comma is a pause. */
export type Dialled =
  | { kind: 'empty' | 'invalid' }
  | { kind: 'extension' | 'code' | 'external'; number: string; afterAnswer: string }
  /** `digits` is the number as typed, with any outside-line prefix. */
  | { kind: 'emergency'; number: string; afterAnswer: string; digits: string };

export const KEY_LETTERS = ['', '', 'ABC', 'DEF', 'GHI', 'JKL', 'MNO', 'PQRS', 'TUV', 'WXYZ'];

const INVISIBLE = /[\u00ad\u061c\u200b-\u200f\u202a-\u202e\u2060-\u2069\ufeff]/g;
const SEPARATORS = /[\s().[\]/\u2010-\u2015\u2212-]/g;
const EXTENSION_SUFFIX = /([\d)])[\s,;]*(?:ext(?:ensi[oó]n)?|x)[\s.:=]*(?=\d+#?$)/i;

/** Splits text as people type or paste it into the number and the keys that follow the answer. */
function split(typed: string): { digits: string; afterAnswer: string } | null {
  if (typed.length > LIMITS.dialledLength) return null;
  const keys = typed
    .replace(INVISIBLE, '')
    .normalize('NFKC')
    .replace(/[\u0660-\u0669\u06f0-\u06f9]/g, parseDigits)
    .trim()
    .replace(/^tel:/i, '')
    .replace(EXTENSION_SUFFIX, '$1,')
    .replace(SEPARATORS, '')
    .replaceAll(';', ',');
  const [, digits, afterAnswer = ''] = /^([^,]*)(,[\d*#,]*)?$/.exec(keys) ?? [];
  return digits === undefined ? null : { digits, afterAnswer };
}

function parse(digits: string, region: string): PhoneNumber | undefined {
  const defaultCountry = isSupportedCountry(region) ? region : undefined;
  return parsePhoneNumberFromString(digits, { defaultCountry, extract: false });
}

const keyOf = (letter: string): string =>
  String(KEY_LETTERS.findIndex((letters) => letters.includes(letter.toUpperCase())));

/** A possible length is enough: new ranges are given out faster than phones are updated. */
function readOutside(text: string, region: string): PhoneNumber | undefined {
  const [, digits, spelled = ''] = /^(\+?\d{3,})([a-z][a-z\d]*)?$/i.exec(text) ?? [];
  // After a whole number, letters are a remark such as "home", not more digits.
  if (!digits || (spelled && parse(digits, region)?.isValid())) return undefined;
  const whole = digits + spelled.replace(/[a-z]/gi, keyOf);
  const number = /^\d{0,6}$/.test(whole) ? undefined : parse(whole, region);
  return number?.isPossible() && number.number.length <= 16 ? number : undefined;
}

/** Office habit puts the outside-line prefix first. A number that is valid as typed is left alone. */
function readOutsideLine(digits: string, { region, outsidePrefix }: DialRules): PhoneNumber | undefined {
  const asTyped = readOutside(digits, region);
  if (asTyped?.isValid() || !outsidePrefix || !digits.startsWith(outsidePrefix)) return asTyped;
  const afterPrefix = readOutside(digits.slice(outsidePrefix.length), region);
  return afterPrefix?.isValid() ? afterPrefix : asTyped;
}

export function classifyDialled(typed: string, rules: DialRules): Dialled {
  if (typed.trim() === '') return { kind: 'empty' };
  const parts = split(typed);
  if (!parts) return { kind: 'invalid' };

  const { digits, afterAnswer } = parts;
  const emergency = readEmergencyNumber(digits, rules);
  if (emergency) return { kind: 'emergency', number: emergency, afterAnswer, digits };
  if (/^\d{2,6}$/.test(digits)) return { kind: 'extension', number: digits, afterAnswer };
  if (/^(0|\d*[*#][\d*#+]*)$/.test(digits)) return { kind: 'code', number: digits, afterAnswer };

  const outside = readOutsideLine(digits, rules);
  return outside ? { kind: 'external', number: outside.number, afterAnswer } : { kind: 'invalid' };
}

/** Null for anything but an outside number. An extension or keys after the number are left off. */
export function toE164(typed: string, region: string): string | null {
  return readOutside(split(typed)?.digits ?? '', region)?.number ?? null;
}

const isDomestic = (number: PhoneNumber, region: string): boolean =>
  isSupportedCountry(region) && number.countryCallingCode === getCountryCallingCode(region);

const parseE164 = (number: string): PhoneNumber | undefined =>
  /^\+\d+$/.test(number) ? parsePhoneNumberFromString(number) : undefined;

/** Undefined for a number that belongs to no country, such as international freephone. */
export const countryOf = (number: string): string | undefined => parseE164(number)?.country;

/** What the phone system is asked to dial. Extensions and codes pass untouched. */
export function toWireForm(
  number: string,
  { region, dialForm, outsidePrefix }: Pick<Company, 'region' | 'dialForm' | 'outsidePrefix'>,
): string {
  const parsed = dialForm === 'national' && parseE164(number);
  if (!parsed || !isSupportedCountry(region)) return number;
  // Where the international prefix depends on the carrier, the library gives none.
  const abroad = (): string => parsed.format('IDD', { fromCountry: region }) ?? `00${number}`;
  return outsidePrefix + parseDigits(isDomestic(parsed, region) ? parsed.formatNational() : abroad());
}

/** An E.164 number as people in the region write it. Anything else is returned as it is. */
export function formatNumber(number: string, region: string): string {
  const parsed = parseE164(number);
  if (!parsed) return number;
  return isDomestic(parsed, region) ? parsed.formatNational() : parsed.formatInternational();
}
