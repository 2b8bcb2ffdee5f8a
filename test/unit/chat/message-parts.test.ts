import fc from 'fast-check';

import { partsOf } from '@/src/features/chat/message-parts.rules';

const parts = (body: string) => partsOf(body, 'US', (digits) => digits === '204');
const targets = (body: string) => parts(body).flatMap(({ url, number }) => url ?? number ?? []);

test.each([
  ['See https://example.com/a?b=1#c.', ['https://example.com/a?b=1#c']],
  ['(www.example.com), or HTTP://example.org!', ['https://www.example.com', 'http://example.org']],
  ['(https://example.com/Cord_(phone))', ['https://example.com/Cord_(phone)']],
  ['https://example.com/2025550123/204', ['https://example.com/2025550123/204']],
  ['Write to ana.ruiz+x@example.com.', ['mailto:ana.ruiz+x@example.com']],
  ['Call (202) 555-0123 or +44 20 7946 0018', ['+12025550123', '+442079460018']],
  ['Try 204, or ext.204. Not 205', ['204', '204']],
  ['$204, 204%, 1.204, 204-7, A204, 2026-03-08 at 10:30', []],
  ['javascript:alert(1) file:///notes longcord://setup#v=1 <a href="x">', []],
  ['https://bank.example@other.example/ https://bаnk.example https://bank.example\\.other.example', []],
  ['\u202ehttps://example.com/elpmaxe.knab', []],
  ['www... https://?', []],
])('%s', (body, expected) => {
  expect(targets(body)).toEqual(expected);
});

test('no text is lost or invented, and a link opens what it shows', () => {
  const piece = fc.oneof(
    fc.constantFrom(
      'https://',
      'www.',
      'example.com',
      'javascript:',
      '@',
      '(',
      ')',
      ' ',
      '204',
      '202 555 0123',
    ),
    fc.string({ unit: 'binary', maxLength: 3 }),
  );
  fc.assert(
    fc.property(fc.array(piece), (pieces) => {
      const found = parts(pieces.join(''));
      expect(found.map((part) => part.text).join('')).toBe(pieces.join(''));
      for (const { text, url } of found.filter((part) => part.url)) {
        expect(url).toMatch(/^(https?:\/\/|mailto:)/);
        expect(url.endsWith(text)).toBe(true);
      }
    }),
    { seed: 3, numRuns: 500 },
  );
});
