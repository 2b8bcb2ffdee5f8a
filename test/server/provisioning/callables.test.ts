import { createHmac, randomUUID } from 'node:crypto';

import { doc, getDoc } from 'firebase/firestore';

import { accountSchema } from '@/contracts/account';
import { DAY_MS, MINUTE_MS } from '@/contracts/limits';
import { paths } from '@/contracts/paths';
import { logins } from '@/dev/logins.json';

import { provisionRequest } from '../../support/bind-phone';
import { newPhone, signedInPhone } from '../support/phones';
import { startRegistrar } from '../support/registrar';
import { newCompany } from '../support/server';

const [ada, bruno] = logins;
const turnSecret = randomUUID();
const refusal = (reason) => ({ details: { reason } });
let registrar, company;

beforeAll(async () => {
  registrar = await startRegistrar(logins);
  const ice = { stunUrls: ['stun:relay.example'], turnUrls: ['turns:relay.example'], turnSecret };
  company = await newCompany({ socketUrl: registrar.socketUrl, ice });
});
afterAll(() => registrar.stop());

test('a password, with the domain as people paste it, signs a phone in with its claims', async () => {
  const phone = newPhone();
  const typed = ` HTTPS://${company.domain.toUpperCase()}/ `;
  const request = provisionRequest(typed, ada.extension, { password: ada.password });
  const reply = await phone.call('provision', { ...request, licenseAcceptedAt: 77 });

  expect(reply.account).toEqual(accountSchema.parse(reply.account));
  expect(reply.account).toMatchObject({ displayName: ada.name, licenseAcceptedAt: 77, role: 'employee' });
  expect(reply.company).toEqual(company.company);
  expect(reply.sipLogin).toEqual({ username: ada.extension, password: ada.password });
  expect(registrar.requests.map(({ method, headers }) => [method, headers.contact])).toEqual([
    ['REGISTER', undefined],
    ['REGISTER', undefined],
  ]);

  const { user } = await phone.signIn(reply.customToken);
  expect(user.uid).toBe(company.people[0].uid);
  expect((await user.getIdTokenResult(true)).claims).toMatchObject({
    tenantId: company.company.id,
    extension: ada.extension,
    deviceId: reply.deviceId,
  });
  expect((await getDoc(doc(phone.db, paths.account(user.uid)))).data()).toMatchObject(reply.account);
});

test('a preview spends nothing, and a second phone is told that the code was used', async () => {
  const phone = newPhone();
  const code = await company.setupCode(bruno.extension);
  const redeem = () =>
    phone.call('provision', provisionRequest(code.domain, code.ext, { token: code.token }));

  expect(await phone.call('previewSetup', code)).toEqual({
    companyName: company.company.name,
    displayName: bruno.name,
  });
  await expect(phone.call('previewSetup', { ...code, ext: ada.extension })).rejects.toMatchObject(
    refusal('wrong_credentials'),
  );
  expect((await redeem()).sipLogin.password).toBe(bruno.password);
  await expect(redeem()).rejects.toMatchObject(refusal('already_used'));
  await expect(phone.call('previewSetup', code)).rejects.toMatchObject(refusal('already_used'));
});

test.each([
  ['no body', () => null],
  ['a one-digit extension', (good) => ({ ...good, extension: '2' })],
  ['a line break in the extension', (good) => ({ ...good, extension: '201\r\nContact: *' })],
  ['an oversized password', (good) => ({ ...good, proof: { password: 'x'.repeat(257) } })],
  ['both proofs', (good) => ({ ...good, proof: { password: 'x', token: 'y' } })],
  ['a short device secret', (good) => ({ ...good, deviceSecret: 'abc' })],
])('a request with %s is refused as invalid', async (_name, spoil) => {
  const good = provisionRequest(company.domain, ada.extension, { password: ada.password });
  await expect(newPhone().call('provision', spoil(good))).rejects.toMatchObject(refusal('invalid_request'));
});

test('line settings hold a short-lived TURN login, and end with the sign-out', async () => {
  const phone = await signedInPhone(company, ada.extension);
  const { iceServers, expiresAt, socketUrl } = await phone.call('lineSettings', null);
  const username = `${expiresAt / 1000}:${phone.identity.uid}`;
  const credential = createHmac('sha1', turnSecret).update(username).digest('base64');

  expect(socketUrl).toBe(registrar.socketUrl);
  expect(iceServers).toEqual([
    { urls: ['stun:relay.example'] },
    { urls: ['turns:relay.example'], username, credential },
  ]);
  expect(expiresAt).toBeGreaterThan(Date.now() + 120 * MINUTE_MS);
  expect(expiresAt).toBeLessThan(Date.now() + DAY_MS);

  const release = () => newPhone().call('releaseDevice', { deviceSecret: phone.deviceSecret });
  expect([await release(), await release()]).toEqual([null, null]);
  await expect(phone.call('lineSettings', null)).rejects.toMatchObject(refusal('signed_out'));
  await expect(newPhone().call('lineSettings', null)).rejects.toMatchObject(refusal('signed_out'));
  expect((await signedInPhone(company, ada.extension)).sipLogin.password).toBe(ada.password);
});
