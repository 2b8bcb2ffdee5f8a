import fc from 'fast-check';

import { clientSchema } from '@/contracts/clients';
import { planImport } from '@/src/domains/clients/import.rules';

import { aClient, anEntry } from '../../support/sample-people';
import { sampleCompany } from '../../support/sample-session';

const plan = (entries, clients = []) => planImport(entries, clients, sampleCompany, 'Other');
const numbersOf = (client) => client.phones.map((phone) => phone.number);
const line = (last: number) => `+1202555010${last}`;

test('repeats merge with each other and with existing clients, overwriting nothing', () => {
  const ana = aClient('Ana Ruiz', [line(1)], { company: 'Acme' });
  const { added, extended, merged, skipped } = plan(
    [
      anEntry('RUÍZ, Ana', ['(202) 555-0101', line(2)], { company: 'Old job', email: 'ana@example.com' }),
      anEntry('Bob Lee', [line(3), '202 555 0103'], { email: 'bob@example.com' }),
      anEntry('Robert Lee', [line(3), line(4)], { email: 'Bob@example.com' }),
    ],
    [ana],
  );
  expect(added).toMatchObject([
    { name: 'Bob Lee', phones: [{ label: 'Mobile', number: line(3) }, { number: line(4) }] },
  ]);
  expect(extended).toMatchObject([
    { details: { name: 'Ana Ruiz', company: 'Acme', email: 'ana@example.com' } },
  ]);
  expect(numbersOf(extended[0].details)).toEqual([line(1), line(2)]);
  expect(numbersOf(ana)).toEqual([line(1)]);
  expect({ merged, skipped }).toEqual({ merged: 2, skipped: [] });
});

test('namesakes, and people who share a switchboard, stay apart', () => {
  const entries = [anEntry('Maria', [line(1)]), anEntry('Maria', [line(2)]), anEntry('Omar', [line(2)])];
  expect(plan(entries).added).toHaveLength(3);
});

test('whatever is left out is reported with its reason', () => {
  const { added, skipped } = plan([
    anEntry(' ', [line(1)]),
    anEntry('Voicemail', ['*86']),
    anEntry('Many', ['12', '+49 0030 1234567', ...[1, 2, 3, 4, 5, 6, 7].map(line)]),
    anEntry('', ['202-555-0109 x45'], { company: 'Acme' }),
  ]);
  expect(skipped).toEqual([
    { name: '', reason: 'noName', numbers: [line(1)] },
    { name: 'Voicemail', reason: 'noValidPhone', numbers: ['*86'] },
    { name: 'Many', reason: 'invalidPhone', numbers: ['12', '+49 0030 1234567'] },
    { name: 'Many', reason: 'tooManyPhones', numbers: [line(6), line(7)] },
  ]);
  expect(added.map(numbersOf)).toEqual([[1, 2, 3, 4, 5].map(line), [line(9)]]);
  expect(added[1]).toMatchObject({ name: 'Acme', note: '202-555-0109 x45' });
});

test('the extension after a number joins a note that is already there, once', () => {
  const entry = anEntry('Ana Ruiz', ['202-555-0101 x45']);
  const { extended } = plan([entry, entry], [aClient('Ana Ruiz', [line(1)], { note: 'Mornings only' })]);
  expect(extended).toMatchObject([{ details: { note: 'Mornings only\n202-555-0101 x45' } }]);
});

test('any address book gives storable clients, and every entry is accounted for', () => {
  const text = fc.oneof(
    fc.constantFrom('', 'Ana', 'a@example.com'),
    fc.string({ unit: 'binary', maxLength: 150, size: 'max' }),
  );
  const phone = fc.record({ label: text, number: fc.oneof(fc.nat(9).map(line), fc.string()) });
  const entry = fc.record({
    name: text,
    company: fc.option(text),
    email: fc.option(text),
    phones: fc.array(phone),
  });
  fc.assert(
    fc.property(fc.array(entry), (entries) => {
      const { added, merged, skipped } = plan(entries);
      added.forEach((details) => clientSchema.parse({ ...aClient('x', []), ...details }));
      const leftOut = skipped.filter(({ reason }) => reason === 'noName' || reason === 'noValidPhone');
      expect(added.length + merged + leftOut.length).toBe(entries.length);
    }),
    { seed: 3, numRuns: 60 },
  );
});
