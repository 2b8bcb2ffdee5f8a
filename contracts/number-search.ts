import {
  AsYouType,
  findPhoneNumbersInText,
  isSupportedCountry,
  type CountryCode,
} from 'libphonenumber-js/min';

const countryOf = (region: string): CountryCode | undefined =>
  isSupportedCountry(region) ? region : undefined;

/** How the E.164 form of a half-typed number begins: "020 79" in Britain is "+442079". */
export function e164SoFar(typed: string, region: string): string | undefined {
  const reader = new AsYouType(countryOf(region));
  reader.input(typed.replace('(0)', ''));
  return reader.getNumberValue();
}

/** The outside numbers that a text mentions, in order, each as E.164. */
export function findNumbers(text: string, region: string): { start: number; end: number; number: string }[] {
  return findPhoneNumbersInText(text, { defaultCountry: countryOf(region) }).map((found) => ({
    start: found.startsAt,
    end: found.endsAt,
    number: found.number.number,
  }));
}
