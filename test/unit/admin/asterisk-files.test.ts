import { createHash } from 'node:crypto';

import fc from 'fast-check';

import { renderAsteriskFiles } from '@/admin/asterisk-files';
import { asteriskValues } from '@/admin/asterisk-values';
import { logins } from '@/dev/logins.json';

import { sampleCompany } from '../../support/sample-session';

const ENDPOINTS = 'pjsip-longcord-extensions.conf';
const people = logins
  .slice(0, 2)
  .map((login) => ({ ...login, username: `user${login.extension}`, callerIdNumber: '+12025550104' }));

function render({ extensions = people, values = {}, company = sampleCompany } = {}) {
  const site = { domain: 'pbx.example.com', socketUrl: 'wss://pbx.example.com:8089/ws', trunk: 'carrier' };
  const usual = asteriskValues({ ...site, company, extensions, hookUrl: '', hookKey: '' });
  return renderAsteriskFiles({ values: { ...usual, ...values }, extensions });
}

test('every placeholder is filled, and each extension gets an endpoint with a digest for its password', () => {
  const files = render();
  const everything = Object.values(files).join('\n');
  expect(everything).not.toContain('{{');
  expect(files['http.conf']).toContain('tlsbindaddr = 0.0.0.0:8089');
  for (const { extension, username, password, name } of people) {
    expect(files[ENDPOINTS]).toContain(`callerid = "${name}" <${extension}>`);
    expect(files[ENDPOINTS]).toContain(
      createHash('md5').update(`${username}:asterisk:${password}`).digest('hex'),
    );
    expect(everything).not.toContain(password);
  }
});

test('a line with a list is written once for each item, and not at all for none', () => {
  const roomLines = (conferenceRooms) =>
    render({ company: { ...sampleCompany, conferenceRooms } })
      ['extensions-longcord.conf'].match(/\S*(?=,1,Goto\(longcord-room,)\b/g)
      ?.filter(Boolean);
  expect(roomLines(['71', '72'])).toEqual(['71', '72']);
  expect(roomLines([])).toBeUndefined();
});

test.each(['a\n#exec id', '${SHELL(id)}', '$[1]', 'a"b', 'a\\'])(
  'the value %j is refused by its name',
  (trunk) => {
    expect(() => render({ values: { trunk } })).toThrow(/^The trunk has a character/);
  },
);

test('a missing value is named', () => {
  expect(() => render({ values: { domain: undefined } })).toThrow('need a value for domain');
});

test.each([
  ['a', 79],
  ['я', 39],
  ['ศ', 26],
  ['𠮷', 19],
])('a long name of "%s" is cut to the %i whole characters that Asterisk keeps', (letter, kept) => {
  const files = render({ extensions: [{ ...people[0], name: letter.repeat(kept + 1) }] });
  expect(files[ENDPOINTS]).toContain(`callerid = "${letter.repeat(kept)}" <`);
});

test('any name stays text on its own line', () => {
  const usual = render({ extensions: [people[0]] })[ENDPOINTS].split('\n');
  const at = usual.findIndex((line) => line.startsWith('callerid'));
  const unit = fc.constantFrom(...'aé <>";-\\\r\n$[{}', '{{digest}}');
  fc.assert(
    fc.property(fc.string({ unit }), (name) => {
      const lines = render({ extensions: [{ ...people[0], name }] })[ENDPOINTS].split('\n');
      expect(lines.toSpliced(at, 1)).toEqual(usual.toSpliced(at, 1));
      expect(lines[at]).toMatch(/^callerid = "([^"\\;\r]|\\;)*" <\d+>$/);
      expect(lines[at]).not.toMatch(/\$[{[]|[\da-f]{32}/);
    }),
    { seed: 1 },
  );
});
