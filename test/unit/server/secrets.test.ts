import { randomUUID } from 'node:crypto';

import fc from 'fast-check';

import { callerAddress } from '@/functions/src/core/callable';
import { createSealer } from '@/functions/src/core/sealing';
import { newSetupToken, tidySetupToken } from '@/functions/src/provisioning/setup-token.rules';

const SEEDED = { seed: 2, numRuns: 200 };

describe('sealing', () => {
  const key = randomUUID();
  const sealer = createSealer(() => key);

  test('any secret opens again, also when the key is pasted with a line break', () => {
    const pasted = createSealer(() => `${key}\n`);
    fc.assert(
      fc.property(
        fc.string({ unit: 'binary' }),
        (secret) => pasted.open(sealer.seal(secret, 'a'), 'a') === secret,
      ),
      SEEDED,
    );
  });

  test('it does not open for another owner, with another key, or after a change', () => {
    const sealed = sealer.seal('secret', 'a');
    const changed = Buffer.from(sealed, 'base64');
    changed[14] ^= 1;
    expect(() => sealer.open(sealed, 'b')).toThrow(/not sealed with this/);
    expect(() => createSealer(randomUUID).open(sealed, 'a')).toThrow(/not sealed with this/);
    expect(() => sealer.open(changed.toString('base64'), 'a')).toThrow(/not sealed with this/);
  });

  test('what is stored does not show that two people share a password', () => {
    expect(sealer.seal('secret', 'a')).not.toBe(sealer.seal('secret', 'a'));
    expect(sealer.fingerprint('secret', 'a')).not.toBe(sealer.fingerprint('secret', 'b'));
  });
});

describe('a setup token', () => {
  test('is four groups of five, from 32 characters', () => {
    const tokens = Array.from({ length: 200 }, newSetupToken);
    expect(tokens.filter((token) => !/^(\w{5}-){3}\w{5}$/.test(token))).toEqual([]);
    expect(new Set(tokens.join('').replaceAll('-', '')).size).toBe(32);
  });

  test('is recognized however it is typed', () => {
    const token = fc.stringMatching(/^([0-9A-HJKMNP-TV-Z]{5}-){3}[0-9A-HJKMNP-TV-Z]{5}$/);
    fc.assert(
      fc.property(token, fc.constantFrom('', ' ', '–', ' - ', '\u200b'), (issued, gap) => {
        const typed = issued.toLowerCase().replaceAll('-', gap).replace('0', 'o').replace('1', 'l');
        return tidySetupToken(` ${typed}\n`) === issued;
      }),
      SEEDED,
    );
    expect([newSetupToken().slice(1), `${newSetupToken()}A`, ''].map(tidySetupToken)).toEqual([
      null,
      null,
      null,
    ]);
  });
});

test('a caller cannot choose the address that its guesses count against', () => {
  expect(callerAddress({ rawRequest: { get: () => '203.0.113.9, 198.51.100.7', ip: '203.0.113.9' } })).toBe(
    '198.51.100.7',
  );
});
