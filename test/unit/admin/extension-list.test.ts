import { randomUUID } from 'node:crypto';
import { mkdtempSync, readFileSync, rmSync, truncateSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

import fc from 'fast-check';
import Papa from 'papaparse';

import { parseExtensionList, readExtensionList } from '@/admin/extension-list/read-list';
import { Failure } from '@/contracts/failures';
import { LIMITS } from '@/contracts/limits';
import expected from '@/dev/cases/extensions/expected.json';

import { adminWithoutProject } from '../../support/run-admin';

const sample = (name) => path.join(__dirname, `../../../dev/cases/extensions/${name}.csv`);
const parse = (...lines) => parseExtensionList(lines.join('\n'), 'US');

function refusalOf(...lines) {
  try {
    parse(...lines);
    return null;
  } catch (error) {
    if (error instanceof Failure) return error.message;
    throw error;
  }
}

test.each(['plain', 'freepbx', 'spreadsheet', '3cx'])(
  'a dry run reads %s.csv, with no project',
  async (name) => {
    const run = await adminWithoutProject(
      'extensions',
      'import',
      sample(name),
      '--region',
      'US',
      '--dry-run',
      '--json',
    );
    expect([run.code, run.stderr, run.json()]).toEqual([0, '', expected]);

    const passwordsOf = async (file) => (await readExtensionList(file, 'US')).map((entry) => entry.password);
    expect(await passwordsOf(sample(name))).toEqual(await passwordsOf(sample('plain')));
  },
);

test('3CX has a login name of its own, and its newer exports have no password', async () => {
  expect((await readExtensionList(sample('3cx'), 'US'))[0].sipUsername).toBe('q8Zr1mVb');
  expect(
    parse(
      'Number,FirstName,LastName,EmailAddress,OutboundCallerID,DID,Role',
      '21,Ana,Ruiz,,,7175,"<role name=""users"" />"',
    ),
  ).toEqual([
    {
      extension: '21',
      name: 'Ana Ruiz',
      email: null,
      callerIdNumber: null,
      sipUsername: null,
      password: null,
    },
  ]);
});

test("FreePBX's web password and internal caller ID are never taken, also where the real ones are empty", () => {
  const nothing = [{ password: null, callerIdNumber: null }];
  expect(parse('extension,password,name,outboundcid,callerid,secret', '21,web,Ana,,Ana <21>,')).toMatchObject(
    nothing,
  );
  expect(parse('extension,password,name,outboundcid', '21,web,Ana,"""Ana"" <>"')).toMatchObject(nothing);
});

test('lists that people edit and paste together are read', () => {
  const entries = parse(
    'sep=;',
    'Ext.;Name;Surname;E-Mail Address;Remarks;',
    ';;;;checked in May',
    '# Sales',
    `="021";Ana;Ruiz;Ana Ruiz <ana@example.com>`,
    `'022;"Jo\nAnne";Anne`,
    'Name;Extension',
    'Bo\u00a0Li\u200b;２３',
  );
  expect(entries.map(({ extension, name, email }) => [extension, name, email])).toEqual([
    ['021', 'Ana Ruiz', 'ana@example.com'],
    ['022', 'Jo Anne', null],
    ['23', 'Bo Li', null],
  ]);
});

test('quotes after a space are no part of the cell', () => {
  expect(parse('extension, name, password', '21, "Ana Ruiz" , "a""b"')).toMatchObject([
    { name: 'Ana Ruiz', password: 'a"b' },
  ]);
});

test('a field with no column is warned of, where an unknown heading may have been meant for it', async () => {
  const file = path.join(mkdtempSync(path.join(tmpdir(), 'longcord-list-')), 'list.csv');
  const warningsFor = async (header) => {
    writeFileSync(file, `${header}\n21,Ana`);
    return (await adminWithoutProject('extensions', 'import', file, '--region', 'US', '--dry-run')).stderr;
  };
  expect(await warningsFor('Ext,Name,E-mail,Direct line,Password (SIP)')).toMatch(
    /^Warning: No column was read for "caller id", "password"\./,
  );
  expect(await warningsFor('Ext,Name,,')).toBe('');
  rmSync(path.dirname(file), { recursive: true });
});

test('every bad row is named by its line and cause, and no cell is quoted', () => {
  const secret = randomUUID();
  const refusal = refusalOf(
    'Phone list',
    'extension,name,email,caller id,password,authid',
    '21,"Two\nLines"',
    '',
    '2,Short',
    '22,',
    `23,Slipped,${secret}`,
    '24,Excel,,1.20256E+10',
    '25,Excel,,,"1,23457E+11"',
    '21,Twice',
    '26,Sales, East,east@example.com,,,x',
    '27,Two,"a@example.com,b@example.com"',
    '28,Login,,,,"a""b"',
    '29,Local,,555',
    `30,"Open,,,${secret}`,
  );
  expect(refusal.split('\n')).toEqual(
    [
      /^Line 6: the extension is not 2 to 6 digits/,
      /^Line 7: the name is missing/,
      /^Line 8: the e-mail is not/,
      /^Line 9: a spreadsheet turned the caller ID into scientific/,
      /^Line 10: a spreadsheet turned the SIP password into scientific/,
      /^Line 11: extension 21 is on line 3 too/,
      /^Line 12: it has more cells than the header/,
      /^Line 13: the e-mail is not one/,
      /^Line 14: the SIP login name/,
      /^Line 15: the caller ID is not a whole phone number/,
      /^Line 16: a quotation mark/,
      /^Nothing was written/,
    ].map((line) => expect.stringMatching(line)),
  );
  expect(refusal).not.toContain(secret);
});

test.each([
  [[''], /needs a header row/],
  [['21,Ana'], /needs a header row/],
  [['extension,name'], /no extensions/],
  [['extension,name', '201.0,Ana'], /turned the extension into a decimal number/],
  [['extension,name,caller id', '21,Ana,+4930123456.0'], /turned the caller ID into a decimal number/],
  [['extension,name,email', '21,Ana,mailto:ana@example.com'], /the e-mail is not one/],
  [['extension,name,pass\x1b]word,Password', '21,Ana,a,b'], /Line 1: there are two columns named "password"/],
  [['extension,name', `21,${'a '.repeat(200_000)}`], /Line 2: it is longer than 256 KB/],
  [['extension,name', ...Array(LIMITS.extensionListRows + 1).fill('21,Ana')], /at most 20000 rows/],
])('a list that cannot be used says why (%#)', (lines, message) => {
  expect(refusalOf(...lines)).toMatch(message);
});

test('a file that is too large, or not UTF-8, is refused', async () => {
  const file = path.join(mkdtempSync(path.join(tmpdir(), 'longcord-list-')), 'list.csv');
  writeFileSync(file, 'extension,name\n21,Zoë Núñez', 'latin1');
  await expect(readExtensionList(file, 'US')).rejects.toThrow(/save it as "CSV UTF-8"/);
  truncateSync(file, LIMITS.extensionListBytes + 1);
  await expect(readExtensionList(file, 'US')).rejects.toThrow(/at most 50 MB/);
  rmSync(path.dirname(file), { recursive: true });
});

test('any list that a CSV writer makes is read back as it was', () => {
  const person = fc.record({
    extension: fc.stringMatching(/^\d{2,6}$/),
    name: fc.stringMatching(/^[A-Zñ][a-z,;"|#']{0,8}( [A-Zé]{1,5})?$/),
    password: fc.stringMatching(/^[a-z\d#'"][ -~]{0,12}[a-z,;"]$/),
  });
  const format = fc.record({
    delimiter: fc.constantFrom(',', ';', '\t', '|'),
    newline: fc.constantFrom('\n', '\r\n', '\r'),
    quotes: fc.boolean(),
    columns: fc.shuffledSubarray(['extension', 'name', 'password'], { minLength: 3 }),
  });
  const people = fc.uniqueArray(person, { minLength: 1, selector: (one) => one.extension });
  fc.assert(
    fc.property(people, format, (list, options) => {
      expect(parse(Papa.unparse(list, options))).toMatchObject(list);
    }),
    { seed: 4, numRuns: 200 },
  );
});

test('a damaged list is read or refused, and never crashes the reader', () => {
  const text = readFileSync(sample('freepbx'), 'utf8');
  const damage = fc.string({ unit: fc.constantFrom(...'",;\n\r\0<>=+E9#\ufeff😀') });
  fc.assert(
    fc.property(fc.nat(text.length), fc.nat(20), damage, (at, cut, inserted) => {
      const refusal = refusalOf(text.slice(0, at) + inserted + text.slice(at + cut));
      expect(refusal ?? '').not.toMatch(/sample-30/);
    }),
    { seed: 4, numRuns: 300 },
  );
});
