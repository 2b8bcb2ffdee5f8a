import { randomUUID } from 'node:crypto';

import { paths } from '@/contracts/paths';
import { createSealer } from '@/functions/src/core/sealing';

import { admin, adminWith } from '../../support/run-admin';
import { context, newCompany } from '../support/server';

const BASICS = ['--name', 'Example Co', '--region', 'gb', '--main-number', '020 7946 0100'];
let domain;

beforeEach(() => (domain = `${randomUUID()}.example`));

test('a company is added with defaults, and set changes only what it names', async () => {
  const added = (await admin('company', 'add', `HTTPS://${domain}/`, ...BASICS, '--json')).json();
  expect(added).toMatchObject({
    domain,
    socketUrl: `wss://${domain}:8089/ws`,
    region: 'GB',
    mainNumber: '+442079460100',
    stunUrls: [],
    features: { dialplan: false, guestDialOut: false, mobileFallback: false },
  });

  const secret = randomUUID();
  const settings = `--wss wss://sip.example/ws --dial-form national --outside-prefix 9 --stun stun:relay.example
    --turn turn:relay.example,turns:relay.example:443?transport=tcp --turn-secret-stdin --echo-code *777
    --emergency-numbers 2222 --rooms 0801-0803,900 --dial-in 02079460199 --allowed-countries ie,FR
    --plan gold --features dialplan,mobile-fallback`;
  const set = await adminWith({ input: `${secret}\n` })('company', 'set', domain, ...settings.split(/\s+/));
  const shown = await admin('--json', 'company', 'show', domain);
  expect(shown.json()).toEqual({
    ...added,
    socketUrl: 'wss://sip.example/ws',
    dialForm: 'national',
    outsidePrefix: '9',
    stunUrls: ['stun:relay.example'],
    turnUrls: ['turn:relay.example', 'turns:relay.example:443?transport=tcp'],
    hasTurnSecret: true,
    serviceCodes: { voicemail: '*97', echo: '*777' },
    emergencyNumbers: ['2222'],
    conferenceRooms: ['0801', '0802', '0803', '900'],
    conferenceDialIn: '+442079460199',
    allowedCountries: ['IE', 'FR'],
    plan: 'gold',
    features: { dialplan: true, guestDialOut: false, mobileFallback: true },
  });
  expect(set.stdout).toMatch(/Features +dialplan, mobile-fallback/);
  const stored = JSON.stringify((await context.db.doc(paths.phoneSystem(domain)).get()).data());
  expect(set.stdout + shown.stdout + stored).not.toContain(secret);

  const emptied = await admin('company', 'set', domain, '--rooms', '', '--dial-in', '', '--json');
  expect(emptied.json()).toEqual({ ...shown.json(), conferenceRooms: [], conferenceDialIn: null });
});

test.each([
  [['--wss', 'ws://127.0.0.1:1/ws'], 2, /Only TLS/],
  [['--region', 'XX'], 2, /country code/],
  [['--features', 'video'], 2, /The features are/],
  [['--rooms', '10-999999'], 2, /at most 200 rooms/],
  [['--main-number', '12'], 1, /not a whole phone number/],
  [['--turn', 'turn:relay.example'], 1, /shared secret/],
  [['--features', 'guest-dial-out'], 1, /needs the dialplan/],
  [['--rooms', '990-999'], 1, /999 cannot be a conference room: it is an emergency number/],
])('%j is refused, and no company is made', async (words, code, message) => {
  expect(await admin('company', 'add', domain, ...BASICS, ...words)).toMatchObject({
    code,
    stderr: expect.stringMatching(message),
  });
  expect((await admin('company', 'show', domain, '--json')).json().error.reason).toBe('not_found');
});

test('a domain is taken once, and several companies need --domain', async () => {
  const [taken] = [await newCompany(), await newCompany()];
  expect((await admin('company', 'add', taken.domain, ...BASICS)).stderr).toMatch(/already has the domain/);
  expect((await admin('extensions', 'list')).stderr).toMatch(/--domain/);
  const [{ extension, name }] = taken.people;
  for (const option of ['--rooms', '--echo-code']) {
    expect((await admin('company', 'set', taken.domain, option, extension)).stderr).toMatch(
      `${name} holds it`,
    );
  }
});

test('a new main number reaches those who have no number of their own', async () => {
  await admin('company', 'add', domain, ...BASICS);
  const add = async (...words) =>
    (await admin('extensions', 'add', ...words, '--domain', domain, '--json')).json()[0].uid;
  const uids = [
    await add('21', '--name', 'Shared'),
    await add('22', '--name', 'Own', '--caller-id', '02079460122'),
  ];
  await admin('company', 'set', domain, '--main-number', '02079460111');

  const accounts = await context.db.getAll(...uids.map((uid) => context.db.doc(paths.account(uid))));
  expect(accounts.map((one) => one.get('callerIdNumber'))).toEqual(['+442079460111', '+442079460122']);
});

test.each([
  ['', /Set LONGCORD_SEALING_KEY/],
  [randomUUID(), /not the key that sealed/],
])('a missing or different key seals nothing (%#)', async (key, message) => {
  const seeded = await newCompany();
  const tool = adminWith({
    input: randomUUID(),
    connect: () => ({ ...context, sealer: createSealer(() => key) }),
  });
  const chosen = ['--domain', seeded.domain];
  expect(
    (await tool('extensions', 'add', '77', '--name', 'New', '--password-stdin', ...chosen)).stderr,
  ).toMatch(message);
  expect((await tool('extensions', 'list', '--json', ...chosen)).json()).toHaveLength(seeded.people.length);
});
