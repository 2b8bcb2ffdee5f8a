import fc from 'fast-check';

import { createSearch, fold } from '@/src/domains/clients/search.rules';

const search = createSearch((person) => person);
const people = search.sort([
  { name: 'Zoë O’Brien', company: 'Müller & Söhne', numbers: ['+493023125123'] },
  { name: 'Álvaro Núñez', numbers: ['+12025550123', '+442079460018'] },
  { name: 'Łukasz Straße', company: 'Nordic A/S', numbers: ['+12025550777'] },
  { name: 'joanna Berg', numbers: ['204'] },
  { name: 'Søren Annerby', numbers: ['1204'] },
  { name: '3M Desk', numbers: ['+12025550888'] },
  { name: '李明', numbers: ['+8613800138000'] },
]);
const names = (found) => found.map((person) => person.name);

test('sorts without regard to case or accents, under plain initials', () => {
  expect(people.map(search.initialOf).join('')).toBe('#AJLSZ李');
});

test.each([
  ['NUNEZ', 'US', ['Álvaro Núñez']],
  ['nu\u0301n\u0303ez alv', 'US', ['Álvaro Núñez']],
  ["o'brien", 'US', ['Zoë O’Brien']],
  ['obrien sohne', 'US', ['Zoë O’Brien']],
  ['lukasz strasse', 'US', ['Łukasz Straße']],
  ['明', 'US', ['李明']],
  ['3m', 'US', ['3M Desk']],
  ['ann', 'US', ['Søren Annerby', 'joanna Berg']],
  ['(202) 555-0123', 'US', ['Álvaro Núñez']],
  ['0123', 'US', ['Álvaro Núñez']],
  ['alvaro 7946', 'US', ['Álvaro Núñez']],
  ['011 44 20 79', 'US', ['Álvaro Núñez']],
  ['020 7946', 'GB', ['Álvaro Núñez']],
  ['+44 (0)20 79', 'US', ['Álvaro Núñez']],
  ['\u202a+1 202\u200e555 0123\u202c', 'GB', ['Álvaro Núñez']],
  ['030/23125', 'DE', ['Zoë O’Brien']],
  ['204', 'US', ['joanna Berg', 'Søren Annerby']],
  ['nobody.*', 'US', []],
])('%s in %s finds %j', (query, region, expected) => {
  expect(names(search.find(people, query, region))).toEqual(expected);
});

test('keypad digits find numbers first, then names by the letters on the keys', () => {
  expect(names(search.findDialled(people, '258', 'US'))).toEqual(['Álvaro Núñez']);
  expect(names(search.findDialled(people, '23', 'US'))).toEqual([
    'Álvaro Núñez',
    'Zoë O’Brien',
    'joanna Berg',
  ]);
});

test('anyone is found by their own name, and no query throws', () => {
  const text = fc.string({ unit: 'grapheme', maxLength: 12 });
  fc.assert(
    fc.property(text, fc.stringMatching(/^[\d+() -]{0,30}$/), (name, digits) => {
      const person = { name, numbers: [] };
      expect(search.find([person], name, 'US')).toEqual([person]);
      expect(people).toEqual(expect.arrayContaining(search.find(people, digits, 'DE')));
      expect(fold(name)).not.toMatch(/^ | $| {2}/);
    }),
    { seed: 3, numRuns: 300 },
  );
});
