import fc from 'fast-check';

import { asteriskValues } from '@/admin/asterisk-values';
import { hookRequestSchema } from '@/contracts/hook';
import { isOrdinaryLine } from '@/functions/src/tolls/toll.rules';

import { sampleCompany } from '../../support/sample-session';

const report = {
  event: 'missed',
  domain: 'pbx.example',
  call: 'a',
  extension: '201',
  reason: 'not_answered',
  rang: '1',
  age: '2',
};

test.each([
  ['+14155550170', [], true],
  ['+19005550123', [], false],
  ['+18005550123', [], false],
  ['+18762101234', [], false],
  ['+14165550123', [], false],
  ['+14165550123', ['CA'], true],
  ['+447400123456', ['GB'], true],
  ['+449098790123', ['GB'], false],
  ['+447012345678', ['GB'], false],
  ['+881612345678', [], false],
  ['+1911', [], false],
])('%s, for a US company that also allows %j, may be rung: %s', (number, allowedCountries, expected) => {
  expect(isOrdinaryLine(number, { ...sampleCompany, allowedCountries })).toBe(expected);
});

test('a report is taken whatever the caller is called, and the name comes out short and printable', () => {
  fc.assert(
    fc.property(fc.string({ unit: 'binary', maxLength: 400, size: 'max' }), (name) => {
      const read = hookRequestSchema.parse({ ...report, name }).name;
      return read.length <= 120 && !/[\p{Cc}\p{Cs}]/u.test(read);
    }),
    { seed: 13, numRuns: 200 },
  );
});

test('no request makes the parser throw, or names a document outside its collection', () => {
  const values = fc.oneof(fc.anything(), fc.stringMatching(/^[./\w]{0,8}$/));
  fc.assert(
    fc.property(fc.constantFrom(...Object.keys(report)), values, (field, value) => {
      const { data } = hookRequestSchema.safeParse({ ...report, [field]: value });
      return !data || [data.domain, data.call, data.extension].every((id) => /^[^./_][^/]*$/.test(id));
    }),
    { seed: 14, numRuns: 500 },
  );
});

test('a business number is routed to an extension only when it is that extension’s alone', () => {
  const numbers = ['+12025550101', '+12025550150', '+12025550150', sampleCompany.mainNumber];
  const extensions = numbers.map((callerIdNumber, index) => ({ extension: `20${index}`, callerIdNumber }));
  expect(
    asteriskValues({ company: sampleCompany, extensions, socketUrl: 'wss://pbx.example/ws' }),
  ).toMatchObject({
    wssPort: '443',
    directNumbers: ['+12025550101', '12025550101', '2025550101'],
    directNumberHolders: ['200', '200', '200'],
  });
});
