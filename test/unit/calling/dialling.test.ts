import fc from 'fast-check';
import examples from 'libphonenumber-js/examples.mobile.json';
import { getCountries, getExampleNumber } from 'libphonenumber-js/min';

import { classifyDialled, emergencyNumbersOf, formatNumber, toE164, toWireForm } from '@/contracts/dialling';
import { mainEmergencyNumber } from '@/contracts/emergency';
import { e164Field } from '@/contracts/fields';

import cases from '../../cases/dialling.json';
import { sampleCompany } from '../../support/sample-session';

const rulesIn = (region, others = {}) => ({ ...sampleCompany, region, ...others });
const seeded = { seed: 4172, numRuns: 1000 };

describe('dialled text', () => {
  test.each(cases)('$region: "$typed" is $kind', ({ region, typed, wire, ...expected }) => {
    const dialled = classifyDialled(typed, rulesIn(region));
    expect(dialled).toMatchObject(expected.number ? { afterAnswer: '', ...expected } : expected);
    if (wire) expect(encodeURIComponent(toWireForm(dialled.number, rulesIn(region)))).toBe(wire);
  });

  test.each([
    ['２０２ ５５５ ０１２３', '+12025550123', ''],
    ['٢٠٢٥٥٥٠١٢٣', '+12025550123', ''],
    ['202\u2011555\u20130123', '+12025550123', ''],
    ['1-800-flowers', '+18003569377', ''],
    ['(202) 555-0123, x45', '+12025550123', ',45'],
    ['tel:+12025550123;ext=45', '+12025550123', ',45'],
    ['8001,,0042#', '8001', ',,0042#'],
  ])('reads "%s"', (typed, number, afterAnswer) => {
    expect(classifyDialled(typed, sampleCompany)).toMatchObject({ number, afterAnswer });
  });

  test.each([
    'Bob',
    '204 Bob',
    '5',
    '+',
    ',12',
    '204,pin',
    '204\r\nTo: 205',
    '030 23125123 home',
    '1'.repeat(129),
  ])('refuses %j', (typed) => expect(classifyDialled(typed, rulesIn('DE'))).toEqual({ kind: 'invalid' }));

  test('takes the outside-line prefix off, unless the number is valid with it', () => {
    const rules = rulesIn('US', { outsidePrefix: '9' });
    expect(classifyDialled('9 202 555 0123', rules).number).toBe('+12025550123');
    expect(classifyDialled('917 555 0123', rules).number).toBe('+19175550123');
  });

  test('whatever is typed, only keys come out, and they dial the same thing again', () => {
    const keypadText = fc.string({
      unit: fc.constantFrom(...'0123456789012345*#+,; ()-xA@\n'),
      maxLength: 20,
    });
    const anyText = fc.oneof(keypadText, fc.string({ unit: 'binary', maxLength: 140 }));
    fc.assert(
      fc.property(anyText, fc.constantFrom('US', 'GB', 'DE', 'ZZ'), (typed, region) => {
        const { kind, number, afterAnswer } = classifyDialled(typed, rulesIn(region));
        if (kind === 'empty' || kind === 'invalid') return;
        expect(number + afterAnswer).toMatch(/^[\d*#+]+(,[\d*#,]*)?$/);
        expect(e164Field.safeParse(number).success).toBe(kind === 'external');
        expect(classifyDialled(number, rulesIn(region))).toMatchObject({ kind, number });
      }),
      seeded,
    );
  });

  test('a number survives being shown, and being put in national wire form', () => {
    const regions = fc.constantFrom('US', 'GB', 'DE', 'ES', 'IT', 'MX', 'AR', 'AU');
    fc.assert(
      fc.property(fc.constantFrom(...getCountries()), regions, (country, region) => {
        const { number } = getExampleNumber(country, examples);
        expect(toE164(formatNumber(number, region), region)).toBe(number);
        expect(toE164(toWireForm(number, rulesIn(region, { dialForm: 'national' })), region)).toBe(number);
      }),
      seeded,
    );
  });
});

describe('emergency numbers', () => {
  test('come from both regions and the administrator, each also after the prefix', () => {
    const rules = rulesIn('US', { phoneRegion: 'GB', outsidePrefix: '9', emergencyNumbers: ['2222'] });
    expect(emergencyNumbersOf(rules).sort()).toEqual(
      ['911', '112', '988', '999', '2222'].flatMap((number) => [number, `9${number}`]).sort(),
    );
    expect(classifyDialled('9 911', rules)).toMatchObject({
      kind: 'emergency',
      number: '911',
      digits: '9911',
    });
  });

  test('have a main one in every region', () => {
    expect(['US', 'DE', 'JP', 'ZZ'].map(mainEmergencyNumber)).toEqual(['911', '112', '110', '112']);
  });
});

test.each([
  ['e164', '+12025550123', '+12025550123'],
  ['national', '+12025550123', '92025550123'],
  ['national', '+442079460018', '9011442079460018'],
  ['national', '204', '204'],
  ['national', '*97', '*97'],
])('in %s form, %s goes out as %s', (dialForm, number, wire) => {
  expect(toWireForm(number, { region: 'US', outsidePrefix: '9', dialForm })).toBe(wire);
});
