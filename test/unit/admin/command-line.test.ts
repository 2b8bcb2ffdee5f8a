import { randomUUID } from 'node:crypto';
import { PassThrough } from 'node:stream';

import { askSecret } from '@/admin/terminal';

import { adminWithoutProject } from '../../support/run-admin';

test.each([[['--help']], [['extensions', 'set', '--help']]])('%j needs no project', async (words) => {
  expect(await adminWithoutProject(...words)).toMatchObject({
    code: 0,
    stdout: expect.stringMatching(/^Usage: npm run admin --/),
  });
});

test.each([
  ['extensions import absent.csv --region US --dry-run', 1, 'not_found', /absent.csv cannot be read/],
  ['extensions import list.csv --rename --reassign', 2, 'invalid_request', /cannot be used with/],
  ['extensions import list.csv --dryrun', 2, 'invalid_request', /Did you mean --dry-run/],
  ['extension list', 2, 'invalid_request', /Did you mean extensions/],
  ['extensions', 2, 'invalid_request', /command/],
  ['welcome', 2, 'invalid_request', /--all/],
  ['welcome 201 --all', 2, 'invalid_request', /--all/],
  ['welcome 201 --from it.example.com', 2, 'invalid_request', /one e-mail address/],
])('"%s" exits with %i, and says why in words or as JSON', async (line, code, reason, cause) => {
  const message = expect.stringMatching(cause);
  expect(await adminWithoutProject(...line.split(' '))).toMatchObject({ code, stdout: '', stderr: message });

  const scripted = await adminWithoutProject(...line.split(' '), '--json');
  expect([scripted.code, scripted.json()]).toEqual([code, { error: { reason, message } }]);
});

test('at a keyboard a secret is asked for, ends with Enter, and is not shown', async () => {
  const secret = randomUUID();
  const stdin = Object.assign(new PassThrough(), { isTTY: true, setRawMode: jest.fn() });
  const write = jest.fn();
  const asked = askSecret({ stdin, stdout: { write }, stderr: { write } });
  stdin.write(`${secret}\r`);

  expect(await asked).toBe(secret);
  expect(stdin.setRawMode.mock.calls).toEqual([[true], [false]]);
  expect(write.mock.calls.join('')).toBe('Secret (not shown): \n');
});
