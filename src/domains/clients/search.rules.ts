import { KEY_LETTERS } from '@/contracts/dialling';
import { LIMITS } from '@/contracts/limits';
import { e164SoFar } from '@/contracts/number-search';

/** Letters whose stroke or ligature Unicode does not take apart, and apostrophes, which people leave out. */
const PLAIN: Record<string, string> = { ß: 'ss', æ: 'ae', œ: 'oe', ø: 'o', ł: 'l', đ: 'd', ı: 'i', ς: 'σ' };

/** Lower-case words without accents, with one space between them. */
export function fold(text: string): string {
  return text
    .normalize('NFKD')
    .toLowerCase()
    .replace(/[\u0300-\u036f'’ßæœøłđıς]/g, (sign) => PLAIN[sign] ?? '')
    .replace(/[\s!-/:-@[-`{-~\u200b-\u206f]+/g, ' ')
    .trim();
}

const KEY_OF = Object.fromEntries(
  KEY_LETTERS.flatMap((letters, key) => [...letters.toLowerCase()].map((letter) => [letter, String(key)])),
);

interface Findable {
  name: string;
  company?: string | null;
  numbers: readonly string[];
}

/** Each text starts with a space, so that " an" finds the start of a word. */
interface Terms {
  words: string;
  numbers: string;
  /** The words as they are spelled on a keypad. */
  keys?: string;
}

export interface Search<Item> {
  sort(items: readonly Item[]): Item[];
  /** The letter that an item is listed under. */
  initialOf(item: Item): string;
  /** Keeps the order given, but for matches at the start of a word or number, which come first. */
  find(items: readonly Item[], query: string, region: string): readonly Item[];
  /** Reads keypad digits as a number first, then as the letters on the keys. */
  findDialled(items: readonly Item[], typed: string, region: string): readonly Item[];
}

type Match = (terms: Terms) => 'start' | 'inside' | null;

function matchNumber(query: string, digits: string, region: string): Match {
  const start = e164SoFar(query.replace(/[^\d+()]/g, ''), region) ?? `+${digits}`;
  // A bare trunk or international prefix would match the whole country.
  const telling = /[1-9]/.test(digits);
  return ({ words, numbers }) => {
    if (numbers.includes(` ${digits}`) || (telling && numbers.includes(` ${start}`))) return 'start';
    return numbers.includes(digits) || words.includes(digits) ? 'inside' : null;
  };
}

function matchWords(wanted: string[]): Match {
  const starts = wanted.map((word) => ` ${word}`);
  return ({ words, numbers }) => {
    if (!wanted.every((word) => words.includes(word) || numbers.includes(word))) return null;
    return starts.every((start) => words.includes(start)) ? 'start' : 'inside';
  };
}

/** Sorts and searches one kind of record. A record is indexed when first needed, and again only if replaced. */
export function createSearch<Item extends object>(describe: (item: Item) => Findable): Search<Item> {
  const index = new WeakMap<Item, Terms>();

  const termsOf = (item: Item): Terms => {
    const known = index.get(item);
    if (known) return known;
    const { name, company, numbers } = describe(item);
    const terms = {
      words: ` ${fold(name)}  ${fold(company ?? '')}`,
      numbers: numbers.map((number) => ` ${number.replace(/[^\d+]/g, '')}`).join(''),
    };
    index.set(item, terms);
    return terms;
  };

  const find: Search<Item>['find'] = (items, query, region) => {
    if (query.length > LIMITS.dialledLength) return [];
    const folded = fold(query);
    if (folded === '') return items;
    const match = /^[\d ]+$/.test(folded)
      ? matchNumber(query, folded.replaceAll(' ', ''), region)
      : matchWords(folded.split(' '));
    const found = { start: [] as Item[], inside: [] as Item[] };
    for (const item of items) {
      const place = match(termsOf(item));
      if (place) found[place].push(item);
    }
    return found.start.concat(found.inside);
  };

  const spells = (item: Item, keys: string): boolean => {
    const terms = termsOf(item);
    terms.keys ??= terms.words.replace(/[a-z]/g, (letter) => KEY_OF[letter] ?? letter);
    return terms.keys.includes(keys);
  };

  return {
    // Plain comparison of folded names: on Android, Hermes takes seconds over localeCompare.
    sort: (items) =>
      items
        .map((item) => ({ item, words: termsOf(item).words }))
        .sort((one, other) => (one.words < other.words ? -1 : Number(one.words > other.words)))
        .map(({ item }) => item),
    initialOf: (item) => /^ (\p{L})/u.exec(termsOf(item).words)?.[1]?.toUpperCase() ?? '#',
    find,
    findDialled(items, typed, region) {
      const spelled = /^[2-9]+$/.test(typed) ? items.filter((item) => spells(item, ` ${typed}`)) : [];
      return [...new Set(find(items, typed, region).concat(spelled))];
    },
  };
}
