import { randomUUID } from 'node:crypto';

import { MINUTE_MS, TIMING } from '@/contracts/limits';
import { paths } from '@/contracts/paths';
import { logins } from '@/dev/logins.json';
import { spendQuotas } from '@/functions/src/core/rate-limit';
import { sha256 } from '@/functions/src/core/hashing';
import { revokeDevice } from '@/functions/src/devices/device.service';
import { listDevices } from '@/functions/src/devices/device.store';
import { importExtensions } from '@/functions/src/extensions/import.service';
import { createSipPhoneSystem } from '@/functions/src/phone-system/sip-phone-system.adapter';
import { provision } from '@/functions/src/provisioning/provision.service';

import { provisionRequest } from '../../support/bind-phone';
import { startRegistrar } from '../support/registrar';
import { context, newCompany } from '../support/server';

const warn = jest.spyOn(require('firebase-functions/logger'), 'warn').mockImplementation();
const [ada, bruno] = logins;
const later = (ms) => ({ now: () => Date.now() + ms });
let registrar, company, caller;

beforeEach(async () => {
  registrar = await startRegistrar(logins);
  company = await newCompany({ socketUrl: registrar.socketUrl, logins: [ada, bruno] });
  caller = randomUUID();
});
afterEach(async () => {
  await registrar.stop();
  expect(JSON.stringify(warn.mock.calls)).not.toContain(ada.password);
});

const asAda = (proof, more = {}) => provisionRequest(company.domain, ada.extension, proof, more);
const newToken = async () => (await company.setupCode(ada.extension)).token;

/** 'bound', or the reason for the refusal. */
const attempt = (request, parts = {}) =>
  provision({ ...context, ...parts }, request, caller).then(
    () => 'bound',
    (error) => error.reason ?? Promise.reject(error),
  );

async function changePassword({ imported }) {
  const password = randomUUID();
  registrar.passwords.set(ada.extension, password);
  if (imported) await importExtensions(context, company, [{ ...ada, password }]);
  return password;
}

describe('a setup token', () => {
  test('goes to exactly one of the phones that race for it', async () => {
    const token = await newToken();
    const outcomes = await Promise.all([1, 2, 3].map(() => attempt(asAda({ token }))));
    expect(outcomes.sort()).toEqual(['already_used', 'already_used', 'bound']);
    expect(await listDevices(context, company.company.id)).toHaveLength(1);
  });

  test('can be repeated for 15 minutes by the phone whose reply was lost', async () => {
    const request = asAda({ token: await newToken() });
    expect(await attempt(request)).toBe('bound');
    expect(await attempt(request, later(14 * MINUTE_MS))).toBe('bound');
    expect(await attempt(request, later(15 * MINUTE_MS))).toBe('already_used');
    expect(await listDevices(context, company.company.id)).toHaveLength(1);
  });

  test('cannot be repeated by a revoked phone to learn the new password', async () => {
    const request = asAda({ token: await newToken() });
    await attempt(request);
    await revokeDevice(context, sha256(request.deviceSecret));
    await changePassword({ imported: true });
    expect(await attempt(request)).toBe('already_used');
  });

  test('ends after seven days, or when a newer one is issued', async () => {
    const [older, newer] = [await newToken(), await newToken()];
    expect(await attempt(asAda({ token: older }))).toBe('code_expired');
    expect(await attempt(asAda({ token: newer }), later(TIMING.setupTokenMs))).toBe('code_expired');
    expect(await attempt(asAda({ token: newer }))).toBe('bound');
  });

  test('opens no other extension and no other company', async () => {
    const token = await newToken();
    const other = await newCompany({ socketUrl: registrar.socketUrl, logins: [ada] });
    expect(await attempt(asAda({ token }, { extension: bruno.extension }))).toBe('wrong_credentials');
    expect(await attempt(asAda({ token }, { domain: other.domain }))).toBe('wrong_credentials');
  });

  test('works once as a typed password, in any case and spacing', async () => {
    const password = (await newToken()).toLowerCase().replaceAll('-', ' ');
    expect((await provision(context, asAda({ password }), caller)).sipLogin.password).toBe(ada.password);
    expect(await attempt(asAda({ password }))).toBe('already_used');
  });

  test('is not spent while the phone system, the stored password or signing fails', async () => {
    const token = await newToken();
    const auth = { createCustomToken: () => Promise.reject(new Error('no IAM role')) };
    await expect(attempt(asAda({ token }), { auth })).rejects.toThrow('no IAM role');
    registrar.answer = () => 503;
    expect(await attempt(asAda({ token }))).toBe('phone_system_unreachable');
    registrar.answer = undefined;
    await changePassword({ imported: false });
    expect(await attempt(asAda({ token }))).toBe('secret_outdated');
    await changePassword({ imported: true });
    expect(await attempt(asAda({ token }))).toBe('bound');
  });
});

describe('guesses', () => {
  const guess = (more = {}) => attempt(asAda({ password: randomUUID() }, more));

  async function guessSixTimes(more = {}) {
    const outcomes = [];
    while (outcomes.length < 6) outcomes.push(await guess(more));
    return outcomes;
  }
  const lockedAtTheSixth = [...Array(5).fill('wrong_credentials'), 'too_many_attempts'];

  test('five wrong ones lock an extension for 15 minutes, but not its code or its signed-in phone', async () => {
    const signedIn = asAda({ password: ada.password });
    await attempt(signedIn);
    expect(await guessSixTimes()).toEqual(lockedAtTheSixth);

    registrar.requests.length = 0;
    expect(await attempt(asAda({ password: ada.password }))).toBe('too_many_attempts');
    expect(registrar.requests).toEqual([]);
    expect(await attempt(asAda({ token: await newToken() }))).toBe('bound');
    expect(await attempt(signedIn)).toBe('bound');
    expect(await attempt(asAda({ password: bruno.password }, { extension: bruno.extension }))).toBe('bound');
    expect(await attempt(asAda({ password: ada.password }), later(15 * MINUTE_MS))).toBe('bound');
  });

  test('made at the same time cannot pass the limit', async () => {
    for (let count = 0; count < 4; count += 1) await guess();
    expect((await Promise.all([guess(), guess()])).sort()).toEqual([
      'too_many_attempts',
      'wrong_credentials',
    ]);
  });

  test('at an unknown domain or extension get the same answers, and nothing is contacted', async () => {
    expect(await guessSixTimes({ domain: `${randomUUID()}.example` })).toEqual(lockedAtTheSixth);
    expect(await guessSixTimes({ extension: '777' })).toEqual(lockedAtTheSixth);
    expect(registrar.requests).toEqual([]);
  });

  test('by one caller are limited across extensions', async () => {
    const quota = { key: `guesses from ${caller}`, limit: 99, windowMs: 15 * MINUTE_MS };
    while (await spendQuotas(context, [quota]));
    expect([await guess(), await guess({ extension: bruno.extension })]).toEqual([
      'wrong_credentials',
      'too_many_attempts',
    ]);
  });

  test('are not counted when they are right, or when the phone system is down', async () => {
    registrar.answer = () => 503;
    expect(await guessSixTimes()).toEqual(Array(6).fill('phone_system_unreachable'));
    registrar.answer = undefined;
    for (let count = 0; count < 6; count += 1)
      expect(await attempt(asAda({ password: ada.password }))).toBe('bound');
  });
});

test('after a password change a signed-in phone keeps its device, and the new password is sealed', async () => {
  const request = asAda({ password: ada.password });
  const { deviceId, account } = await provision(context, request, caller);
  const deviceTime = async () =>
    (await context.db.doc(`${paths.devices(account.id)}/${deviceId}`).get()).updateTime;
  const before = await deviceTime();

  const password = await changePassword({ imported: false });
  expect((await provision(context, { ...request, proof: { password } }, caller)).deviceId).toBe(deviceId);
  expect(await deviceTime()).toEqual(before);
  expect((await provision(context, asAda({ token: await newToken() }), caller)).sipLogin.password).toBe(
    password,
  );
});

test('a phone that sets up another extension loses the first', async () => {
  const request = asAda({ password: ada.password });
  await attempt(request);
  await attempt({ ...request, extension: bruno.extension, proof: { password: bruno.password } });
  expect((await context.db.collection(paths.devices(company.people[0].uid)).get()).size).toBe(0);
  expect(await listDevices(context, company.company.id)).toMatchObject([{ extension: bruno.extension }]);
});

test('revoking a phone blocks the password that it knew, not a newer one', async () => {
  const { deviceId } = await provision(context, asAda({ password: ada.password }), caller);
  const password = await changePassword({ imported: true });
  await revokeDevice(context, deviceId);
  expect(await attempt(asAda({ password }))).toBe('bound');
  registrar.passwords.set(ada.extension, ada.password);
  expect(await attempt(asAda({ password: ada.password }))).toBe('secret_outdated');
});

test('a reassignment while the phone system is being asked wins', async () => {
  const checkLogin = async () => {
    await importExtensions(context, company, [{ ...ada, name: 'Someone New' }], { holderChange: 'reassign' });
    return { outcome: 'accepted' };
  };
  expect(await attempt(asAda({ password: ada.password }), { phoneSystem: { checkLogin } })).toBe(
    'wrong_credentials',
  );
});

test('the release contacts no phone system without TLS', async () => {
  const release = { phoneSystem: createSipPhoneSystem() };
  expect(await attempt(asAda({ password: ada.password }), release)).toBe('phone_system_unreachable');
  expect(registrar.requests).toEqual([]);
});

test('no password, token or device secret is stored as it is', async () => {
  const request = asAda({ token: await newToken() });
  await attempt(request);
  const collections = [
    paths.sipSecrets,
    paths.setupTokens,
    paths.deviceBindings,
    paths.extensions(company.company.id),
  ];
  const snapshots = await Promise.all(collections.map((path) => context.db.collection(path).get()));
  const stored = JSON.stringify(snapshots.flatMap(({ docs }) => docs.map((one) => [one.id, one.data()])));

  expect(stored).toContain(sha256(request.proof.token));
  for (const secret of [ada.password, request.proof.token, request.deviceSecret])
    expect(stored).not.toContain(secret);
});
