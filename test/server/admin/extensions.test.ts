import { randomUUID } from 'node:crypto';
import { mkdtempSync, readFileSync, rmSync, statSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { paths } from '@/contracts/paths';
import { readSetupLink } from '@/contracts/setup-code';
import { logins } from '@/dev/logins.json';
import { provision } from '@/functions/src/provisioning/provision.service';

import { adminWith } from '../../support/run-admin';
import { provisionRequest } from '../../support/bind-phone';
import { startRegistrar } from '../support/registrar';
import { context, newCompany } from '../support/server';

const [ada, bruno] = logins;
const folder = mkdtempSync(path.join(tmpdir(), 'longcord-admin-'));
let registrar, company, printed;

beforeEach(async () => {
  registrar = await startRegistrar(logins);
  company = await newCompany({ socketUrl: registrar.socketUrl, logins: [ada, bruno] });
  printed = '';
});
afterEach(async () => {
  await registrar.stop();
  for (const password of [ada.password, ...registrar.passwords.values()])
    expect(printed).not.toContain(password);
});
afterAll(() => rmSync(folder, { recursive: true }));

async function tool(words, input = '') {
  const result = await adminWith({ input })(...words, '--domain', company.domain, '--json');
  printed += result.stdout + result.stderr;
  return result;
}

function importRows(rows, ...words) {
  const file = path.join(folder, 'list.csv');
  writeFileSync(
    file,
    ['extension,name,password,email,AuthID', ...rows.map((row) => row.join(','))].join('\n'),
  );
  return tool(['extensions', 'import', file, ...words]);
}

async function welcome(extension) {
  const [{ html, eml }] = (await tool(['welcome', extension, '--out', folder])).json();
  const page = readFileSync(html, 'utf8');
  printed += page + readFileSync(eml, 'utf8');
  return readSetupLink(/href="(.*?)"/.exec(page)?.[1].replaceAll('&#38;', '&') ?? '')?.token;
}

const listed = async () => (await tool(['extensions', 'list'])).json();
const outcomes = (result) => result.json().map(({ outcome }) => outcome);
const setUp = (extension, proof) =>
  provision(context, provisionRequest(company.domain, extension, proof), randomUUID());
const refusalOf = (extension, proof) => setUp(extension, proof).catch(({ reason }) => reason);
const directoryRow = async (uid) =>
  (await context.db.doc(`${paths.directory(company.company.id)}/${uid}`).get()).data();

test('a second import updates, keeps what it leaves empty, and drops nobody', async () => {
  const before = await listed();
  const rows = [
    [ada.extension, ada.name],
    ['112', 'Emma Gency'],
  ];
  const first = await importRows(rows);
  expect(outcomes(first)).toEqual(['unchanged', 'added']);
  expect(first.stderr).toMatch(/112 is also an emergency number/);
  expect(outcomes(await importRows(rows))).toEqual(['unchanged', 'unchanged']);
  expect(outcomes(await importRows([['112', 'Emma Gency', '', 'emma@example.com']]))).toEqual(['updated']);
  expect(await listed()).toEqual([
    expect.objectContaining({
      email: 'emma@example.com',
      callerIdNumber: company.company.mainNumber,
      sipPassword: 'none',
    }),
    ...before,
  ]);
});

test.each([
  ['a bad row', ['3', 'Short'], /Line 3: the extension is not 2 to 6 digits/],
  ['a changed name', [ada.extension, 'Someone Else'], /was Ada .* is now Someone Else.\nAdd --rename/],
  ['a changed e-mail', [ada.extension, ada.name, '', 'else@example.com'], /--rename .* --reassign/],
  ['a conference room', ['8001', 'In The Way'], /8001 is a conference room/],
  ['a twin but for a zero', [`0${ada.extension}`, ada.name], /leading zero/],
])('%s stops the whole import', async (_name, row, message) => {
  const before = await listed();
  expect(await importRows([['300', 'Fine'], row])).toMatchObject({
    code: 1,
    stderr: expect.stringMatching(message),
  });
  expect(await listed()).toEqual(before);
});

test('a rename keeps the person, their phone and their code, and a role is set here', async () => {
  const { account } = await setUp(ada.extension, { password: ada.password });
  const token = await welcome(ada.extension);
  await tool(['extensions', 'set', ada.extension, '--role', 'administrator']);
  expect(outcomes(await importRows([[ada.extension, 'Ada Lovell']], '--rename'))).toEqual(['updated']);

  expect((await tool(['devices', 'list'])).json()).toHaveLength(1);
  expect(await directoryRow(account.id)).toMatchObject({ name: 'Ada Lovell', active: true });
  expect((await setUp(ada.extension, { token })).account).toMatchObject({
    id: account.id,
    displayName: 'Ada Lovell',
    role: 'administrator',
  });
});

test('a reassignment locks the last holder out, and hands nothing of theirs on', async () => {
  const { account } = await setUp(ada.extension, { password: ada.password });
  await setUp(bruno.extension, { password: bruno.password });
  const oldToken = await welcome(ada.extension);
  await tool(['extensions', 'set', ada.extension, '--role', 'administrator']);

  const result = await importRows(
    [
      [ada.extension, 'Nora New', ada.password],
      [bruno.extension, bruno.name],
    ],
    '--reassign',
  );
  expect(outcomes(result)).toEqual(['reassigned', 'unchanged']);
  expect(result.stderr).toMatch(`Change the SIP password of extension ${ada.extension}`);
  expect((await tool(['devices', 'list'])).json()).toMatchObject([{ extension: bruno.extension }]);
  expect(await directoryRow(account.id)).toMatchObject({ name: ada.name, active: false });
  expect(await refusalOf(ada.extension, { password: ada.password })).toBe('secret_outdated');

  const password = randomUUID();
  registrar.passwords.set(ada.extension, password);
  await importRows([[ada.extension, 'Nora New', password]]);
  expect(await refusalOf(ada.extension, { token: oldToken })).toBe('code_expired');
  const successor = await setUp(ada.extension, { token: await welcome(ada.extension) });
  expect(successor.account).toMatchObject({
    displayName: 'Nora New',
    role: 'employee',
    callerIdNumber: account.callerIdNumber,
  });
  expect(successor.account.id).not.toBe(account.id);
  expect((await listed())[0].email).toBeNull();
});

test('set changes only an extension that exists, and reassigns it even under the same name', async () => {
  await setUp(ada.extension, { password: ada.password });
  expect(await tool(['extensions', 'set', '2010', '--name', 'Nora New', '--reassign'])).toMatchObject({
    code: 1,
    stderr: expect.stringMatching(/no extension 2010/),
  });

  const result = await tool(['extensions', 'set', ada.extension, '--reassign']);
  expect(outcomes(result)).toEqual(['reassigned']);
  expect(result.stderr).toMatch(new RegExp(`Empty .*voicemail.*: ${ada.extension}`));
  expect((await tool(['devices', 'list'])).json()).toEqual([]);
});

test('revoking one phone refuses its password until a different one is imported', async () => {
  const lost = await setUp(ada.extension, { password: ada.password });
  const kept = await setUp(ada.extension, { password: ada.password });
  const token = await welcome(ada.extension);
  expect((await tool(['devices', 'revoke', lost.deviceId, '999'])).code).toBe(1);

  expect((await tool(['devices', 'revoke', lost.deviceId.slice(0, 12)])).stderr).toMatch(
    /Change the SIP password/,
  );
  expect((await tool(['devices', 'list', ada.extension])).json()).toMatchObject([{ id: kept.deviceId }]);
  expect((await importRows([[ada.extension, ada.name, ada.password]])).stderr).toMatch(
    /Change the SIP password/,
  );
  expect(await refusalOf(ada.extension, { password: ada.password })).toBe('secret_outdated');
  expect(await refusalOf(ada.extension, { token })).toBe('secret_outdated');
  expect(await tool(['welcome', ada.extension, '--out', folder])).toMatchObject({ code: 1, stdout: '[]\n' });

  const password = randomUUID();
  registrar.passwords.set(ada.extension, password);
  expect((await tool(['extensions', 'set', ada.extension, '--password-stdin'], password)).stderr).toBe('');
  expect((await setUp(ada.extension, { token })).sipLogin.password).toBe(password);
});

test('removing an extension ends its phones and its code, also if it is added again', async () => {
  await setUp(ada.extension, { password: ada.password });
  const token = await welcome(ada.extension);
  expect((await tool(['extensions', 'remove', ada.extension, '999'])).stderr).toMatch(/no extension 999/);
  expect(await listed()).toHaveLength(2);

  expect((await tool(['extensions', 'remove', ada.extension])).stderr).toMatch(
    /Change the SIP password.*\n.*voicemail/,
  );
  expect((await tool(['devices', 'list'])).json()).toEqual([]);
  expect(await refusalOf(ada.extension, { token })).toBe('wrong_credentials');

  await importRows([[ada.extension, ada.name, ada.password]]);
  expect(await refusalOf(ada.extension, { token })).toBe('code_expired');
  expect(await refusalOf(ada.extension, { password: ada.password })).toBe('secret_outdated');
});

test('someone with no stored password gets no code, and sets up with their own, under their login name', async () => {
  const password = randomUUID();
  registrar.passwords.set('x7Kq2', password);
  await importRows([['310', 'No Secret', '', '', 'x7Kq2']]);

  const all = await tool(['welcome', '--all', '--out', folder]);
  expect(all.json().map(({ validUntil }) => validUntil !== null)).toEqual([true, true, false]);
  expect(all.stderr).toMatch(/get no code .*: 310/);
  expect(statSync(all.json()[0].eml).mode & 0o077).toBe(0);

  expect((await setUp('310', { password })).sipLogin).toEqual({ username: 'x7Kq2', password });
  expect((await setUp('310', { token: await welcome('310') })).sipLogin.password).toBe(password);
});

test('a long import reports its progress', async () => {
  const result = await importRows(
    Array.from({ length: 230 }, (_, index) => [1000 + index, `Person ${index}`]),
  );
  expect(result.stderr).toBe('200 of 230\n');
  expect(await listed()).toHaveLength(232);
});
