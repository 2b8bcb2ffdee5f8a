import { findNumbers } from '@/contracts/number-search';

/** A stretch of a message. With a `url` or a `number` it can be tapped. */
export interface MessagePart {
  text: string;
  url?: string;
  /** E.164, or a colleague's extension. */
  number?: string;
}

type Span = Omit<MessagePart, 'text'> & { start: number; end: number };

const ADDRESS = /\b(https?:\/\/|www\.)[^\s<>"\p{Cc}\p{Cf}]+|\b\w[\w.+-]{0,63}@[a-z\d-]+(?:\.[a-z\d-]+)+/giu;
/** Not part of a price, a time, a date or a longer code. */
const LONE_DIGITS = /(?<![\w$€£#+]|\d[.,:/-])\d{2,6}(?![\w%€]|[.,:/-]\d)/g;
/** A name before an @, or a letter of another script, could pass one site off as another. */
const PLAIN_HOST = /^https?:\/\/[a-z\d][a-z\d.-]*(:\d+)?([/?#]|$)/i;
/** These make text read backwards, so what is seen would not be what opens. */
const DIRECTION_OVERRIDE = /[\u202d\u202e]/;

/** Drops the sentence's own punctuation, but not a bracket that the address opened. */
function trimAddress(found: string): string {
  let unopened = found.split(')').length - found.split('(').length;
  let end = found.length;
  while (/[.,;:!?'’”»…*\]]/.test(found.charAt(end - 1)) || (found[end - 1] === ')' && unopened-- > 0))
    end -= 1;
  return found.slice(0, end);
}

function findAddresses(text: string): Span[] {
  return [...text.matchAll(ADDRESS)].map(({ 0: found, 1: opening, index: start }) => {
    if (!opening) return { start, end: start + found.length, url: `mailto:${found}` };
    const address = trimAddress(found);
    // Android matches a scheme only in lower case.
    const url = address.replace(/^(https?:\/\/)?/i, (scheme) => scheme.toLowerCase() || 'https://');
    const safe = address.length > opening.length && PLAIN_HOST.test(url);
    return { start, end: start + address.length, ...(safe && { url }) };
  });
}

/** Cuts `text` at the spans, and hands what lies between them to `rest`. */
function cut(text: string, spans: Span[], rest: (between: string) => MessagePart[]): MessagePart[] {
  const parts: MessagePart[] = [];
  let position = 0;
  for (const { start, end, ...target } of spans) {
    parts.push(...rest(text.slice(position, start)), { text: text.slice(start, end), ...target });
    position = end;
  }
  return [...parts, ...rest(text.slice(position))].filter((part) => part.text !== '');
}

/** The parts, joined, are always the body itself. Only http, https and mailto addresses become links. */
export function partsOf(
  body: string,
  region: string,
  isExtension: (digits: string) => boolean,
): MessagePart[] {
  if (DIRECTION_OVERRIDE.test(body)) return [{ text: body }];

  const withExtensions = (text: string): MessagePart[] => {
    const spans = [...text.matchAll(LONE_DIGITS)]
      .filter(([digits]) => isExtension(digits))
      .map(({ 0: number, index: start }) => ({ start, end: start + number.length, number }));
    return cut(text, spans, (plain) => [{ text: plain }]);
  };
  const withNumbers = (text: string): MessagePart[] => cut(text, findNumbers(text, region), withExtensions);
  return cut(body, findAddresses(body), withNumbers);
}
