import fc from 'fast-check';

import {
  manualSetupSchema,
  readSetupCode,
  readSetupLink,
  writeSetupCode,
  writeSetupLink,
} from '@/contracts/setup-code';

const code = { v: 1 as const, domain: 'pbx.example.net', ext: '204', token: 'one-time' };
const seeded = { seed: 20270107, numRuns: 200 };
const codes = fc.record({
  v: fc.constant(1 as const),
  domain: fc.domain(),
  ext: fc.stringMatching(/^\d{2,6}$/),
  token: fc.string({ minLength: 1, maxLength: 40, unit: 'grapheme' }),
});

it('reads back every code and link that it writes', () => {
  fc.assert(
    fc.property(codes, (written) => {
      expect(readSetupCode(writeSetupCode(written))).toEqual(written);
      expect(readSetupLink(writeSetupLink(written))).toEqual(written);
      expect(readSetupLink(writeSetupLink(written, 'https://phone.example.com/'))).toEqual(written);
    }),
    seeded,
  );
});

it('takes no other text for a code or a link', () => {
  fc.assert(
    fc.property(
      fc.oneof(fc.string({ unit: 'binary' }), fc.json(), fc.webUrl({ withFragments: true })),
      (text) => {
        expect([readSetupCode(text), readSetupLink(text)]).toEqual([null, null]);
      },
    ),
    seeded,
  );
});

it.each([
  { v: undefined },
  { v: 2 },
  { v: '1' },
  { domain: '' },
  { ext: '2' },
  { ext: '1234567' },
  { ext: 204 },
  { token: '' },
  { padding: 'x'.repeat(2048) },
])('refuses a payload with change %#', (change) => {
  expect(readSetupCode(JSON.stringify({ ...code, ...change }))).toBeNull();
});

it.each([
  'PBX.Example.NET',
  '  pbx.example.net ',
  'pbx. example. net',
  'https://pbx.example.net/',
  'HTTPS://pbx.example.net:8089/ws',
  '\u202apbx.example.net.\u202c',
])('takes the domain typed as %j', (domain) => {
  expect(manualSetupSchema.parse({ domain, extension: ' 204 ', password: ' kept as typed ' })).toEqual({
    domain: 'pbx.example.net',
    extension: '204',
    password: ' kept as typed ',
  });
});
