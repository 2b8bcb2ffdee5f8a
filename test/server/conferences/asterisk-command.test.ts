import { mkdtempSync, readdirSync, readFileSync, rmSync, statSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { answerHook } from '@/functions/src/hook/answer-hook';

import { admin, adminWith } from '../../support/run-admin';
import { sampleCompany } from '../../support/sample-session';
import { context, newCompany } from '../support/server';

const root = mkdtempSync(path.join(tmpdir(), 'longcord-files-'));
afterAll(() => rmSync(root, { recursive: true }));

async function write(domain: string, name: string, ...options: string[]) {
  const folder = path.join(root, name);
  const result = await admin('asterisk', domain, '--out', folder, ...options);
  const files = readdirSync(folder).map((file) => path.join(folder, file));
  const text = files.map((file) => readFileSync(file, 'utf8')).join('\n');
  return { ...result, files, text, key: text.match(/HOOK_KEY=(\w*)/)?.[1] };
}

test('the command fills every file, and replaces a working key only when told to', async () => {
  const { domain, people } = await newCompany({ company: { features: sampleCompany.features } });
  const statusWith = async (key: string) =>
    (await answerHook(context, `Bearer ${key}`, { domain, call: 'a', event: 'ring', extension: '201' }))
      .status;

  const first = await write(domain, 'first', '--trunk', 'carrier', '--key-file', '/etc/my;keys/a.pem');
  expect(first.text).toContain('LONGCORD_HOOK_URL=https://us-central1-demo-longcord.cloudfunctions.net/hook');
  expect(first.text).toContain('LONGCORD_TRUNK=carrier');
  expect(first.text).toContain('exten => +12025550102,1,Goto(longcord-ring,202,1)');
  expect(first.text).not.toContain('{{');
  expect(first.text + first.stdout).not.toContain(people[0].password);
  expect(first.stdout + first.stderr).not.toContain(first.key);
  expect(first.files.filter((file) => statSync(file).mode & 0o077)).toEqual([]);

  expect((await write(domain, 'first')).text).toBe(first.text);
  expect(await write(domain, 'second')).toMatchObject({
    code: 1,
    files: [],
    stderr: expect.stringContaining('--new-key'),
  });
  expect(await statusWith(first.key)).toBe(200);

  const renewed = await write(domain, 'second', '--new-key');
  expect([await statusWith(first.key), await statusWith(renewed.key)]).toEqual([401, 200]);
});

test("the hook's address follows the functions' region, which is never guessed", async () => {
  const { domain } = await newCompany({ company: { features: sampleCompany.features } });
  const writeIn = async (region: string) => {
    const shell = jest.replaceProperty(process, 'env', { ...process.env, LONGCORD_FUNCTIONS_REGION: region });
    const tool = adminWith({ connect: () => context });
    const result = await tool('asterisk', domain, '--out', path.join(root, 'regional'), '--json');
    shell.restore();
    return result.json();
  };
  const hookUrl = 'https://europe-west1-demo-longcord.cloudfunctions.net/hook';

  expect((await writeIn('')).error.message).toMatch(/LONGCORD_FUNCTIONS_REGION/);
  expect(await writeIn('europe-west1')).toMatchObject({ hookUrl });
  expect(await writeIn('')).toMatchObject({ hookUrl });
});

test('with the dialplan feature off, the files ask no hook and the command says so', async () => {
  const { domain } = await newCompany();
  expect(await write(domain, 'plain')).toMatchObject({
    code: 0,
    key: '',
    stderr: expect.stringContaining('no hook'),
  });
});
