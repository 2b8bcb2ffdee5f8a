import { randomInt } from 'node:crypto';

/** Crockford's base 32, which leaves out the letters that people misread. */
const ALPHABET = '0123456789ABCDEFGHJKMNPQRSTVWXYZ';
const LENGTH = 20;
const BARE_TOKEN = new RegExp(`^[${ALPHABET}]{${LENGTH}}$`);

const inGroups = (bare: string): string => bare.replace(/(.{5})(?=.)/g, '$1-');

/** 100 random bits, in four groups of five characters. */
export function newSetupToken(): string {
  return inGroups(Array.from({ length: LENGTH }, () => ALPHABET[randomInt(ALPHABET.length)]).join(''));
}

/** The token as it was issued, from any way of typing it; null for text that is no token. */
export function tidySetupToken(typed: string): string | null {
  const bare = typed
    .toUpperCase()
    .replace(/[\s\p{Pd}\p{Cf}]/gu, '')
    .replace(/O/g, '0')
    .replace(/[IL]/g, '1');
  return BARE_TOKEN.test(bare) ? inGroups(bare) : null;
}
