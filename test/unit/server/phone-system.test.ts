import { randomUUID } from 'node:crypto';

import fc from 'fast-check';

import { startRegisterExchange } from '@/functions/src/phone-system/register-exchange';
import { createSipPhoneSystem } from '@/functions/src/phone-system/sip-phone-system.adapter';

import { startRegistrar } from '../../server/support/registrar';

const login = { domain: 'pbx.example.com', extension: '21', username: 'ana', password: randomUUID() };
let registrar;

beforeEach(async () => (registrar = await startRegistrar([{ ...login, extension: login.username }])));
afterEach(() => registrar.stop());

const check = (changes = {}, settings = {}) =>
  createSipPhoneSystem({ allows: () => true, ...settings }).checkLogin({
    ...login,
    socketUrl: registrar.socketUrl,
    ...changes,
  });

test('the right password is accepted and a wrong one is tried only once', async () => {
  expect(await check()).toEqual({ outcome: 'accepted' });
  expect(await check({ password: randomUUID() })).toEqual({ outcome: 'refused' });
  expect(registrar.requests).toHaveLength(4);
  expect(JSON.stringify(registrar.requests)).not.toContain(login.password);
});

test.each([
  [200, { outcome: 'no_verdict', detail: expect.stringMatching(/without a password/) }],
  [302, { outcome: 'no_verdict', detail: expect.stringMatching(/302/) }],
  [403, { outcome: 'refused' }],
  [407, { outcome: 'no_verdict', detail: expect.stringMatching(/MD5/) }],
  [503, { outcome: 'no_verdict', detail: expect.stringMatching(/503/) }],
])('a bare %i proves no password', async (status, result) => {
  registrar.answer = () => status;
  expect(await check()).toEqual(result);
});

test('a silent phone system and a stopped one give no verdict', async () => {
  registrar.answer = () => null;
  expect((await check({}, { timeoutMs: 50 })).detail).toMatch(/in time/);
  await registrar.stop();
  expect(await check()).toEqual({ outcome: 'no_socket', detail: expect.stringMatching(/ECONNREFUSED/) });
});

test('no damaged challenge crashes the exchange, or passes for an acceptance', () => {
  fc.assert(
    fc.property(
      fc.nat(400),
      fc.nat(30),
      fc.string({ unit: fc.constantFrom(...'\r\n :;,"<>=2\0') }),
      (at, cut, inserted) => {
        const [sent, results] = [[], []];
        const events = {
          send: (message) => sent.push(message),
          finish: ({ outcome }) => results.push(outcome),
        };
        const receive = startRegisterExchange({ ...login, socketUrl: 'wss://pbx.example.com' }, events);
        const challenge = sent[0].replace(
          /.*/,
          'SIP/2.0 401 Unauthorized\r\nWWW-Authenticate: Digest realm="a", nonce="b"',
        );
        receive(challenge.slice(0, at) + inserted + challenge.slice(at + cut));
        expect(results).not.toContain('accepted');
      },
    ),
    { seed: 5, numRuns: 300 },
  );
});
