import fc from 'fast-check';

import { conferencePlanSchema } from '@/contracts/conferences';
import { MINUTE_MS } from '@/contracts/limits';
import {
  blankDraft,
  formOf,
  readForm,
  withGuest,
  withParticipant,
} from '@/src/domains/conferences/conference-form.rules';
import { isJoinOpen, joinTextOf, listConferences } from '@/src/domains/conferences/conferences.rules';
import { instantsOf, wallClockOf } from '@/src/domains/conferences/wall-clock.rules';

import { aConference } from '../../support/sample-conferences';
import { sampleCompany } from '../../support/sample-session';

const NOW = new Date(2030, 5, 10, 9, 10).getTime();
const form = { ...formOf(blankDraft(NOW)), title: ' Budget ', participants: [{ colleagueId: 'a' }] };

const zoneOf = (timeZone: string) => {
  const format = new Intl.DateTimeFormat('sv', { timeZone, dateStyle: 'short', timeStyle: 'short' });
  return (at: number) => (at - Date.parse(`${format.format(at)}Z`)) / MINUTE_MS;
};

test.each([
  ['America/New_York', '2027-03-14', '02:30', []],
  ['America/New_York', '2027-03-14', '03:00', ['07:00']],
  ['America/New_York', '2027-11-07', '01:30', ['05:30', '06:30']],
  ['America/New_York', '2027-11-07', '02:00', ['07:00']],
  ['America/Havana', '2027-03-14', '00:15', []],
  ['Australia/Lord_Howe', '2027-04-04', '01:45', ['14:45', '15:15']],
  ['Asia/Kathmandu', '2027-01-01', '09:00', ['03:15']],
  ['UTC', '2027-02-30', '09:00', []],
])('in %s, %s at %s is %j in UTC', (zone, date, time, expected) => {
  const instants = instantsOf({ date, time }, zoneOf(zone));
  expect(instants.map((at) => new Date(at).toISOString().slice(11, 16))).toEqual(expected);
});

test('an instant is always among those that its wall clock names', () => {
  const zones = fc.constantFrom(...['Europe/Madrid', 'Pacific/Chatham', 'America/Santiago'].map(zoneOf));
  const instants = fc
    .integer({ min: 0, max: 2 * 365 * 96 })
    .map((quarter) => Date.UTC(2027, 0) + quarter * 15 * MINUTE_MS);
  fc.assert(
    fc.property(zones, instants, (zone, at) => instantsOf(wallClockOf(at, zone), zone).includes(at)),
    { seed: 11, numRuns: 300 },
  );
});

test('a filled form gives a trimmed title and a PIN with its zeros', () => {
  expect(readForm({ ...form, time: '14:05', pin: '0042' }, NOW).draft).toMatchObject({
    title: 'Budget',
    startAt: new Date(2030, 5, 10, 14, 5).getTime(),
    durationMin: 30,
    pin: '0042',
  });
});

test.each([
  ['title', '  ', 'titleMissing'],
  ['title', 'x'.repeat(81), 'titleTooLong'],
  ['date', '', 'dateMissing'],
  ['date', '2040-01-01', 'tooFarAhead'],
  ['date', '203000-01-01', 'tooFarAhead'],
  ['time', '', 'timeMissing'],
  ['time', '09:10', 'startInPast'],
  ...['14', '241', '', '30.5', '1e2'].map((typed) => ['duration', typed, 'badDuration']),
  ['participants', [], 'nobodyInvited'],
  ...['123', '123456789', '12a4'].map((typed) => ['pin', typed, 'badPin']),
])('%s %j is refused as %s', (field, value, problem) => {
  expect(readForm({ ...form, [field]: value }, NOW)).toEqual({ problems: { [field]: problem } });
});

test('a conference that has begun keeps its start to the second, unless that would end it', () => {
  const startAt = NOW - 20 * MINUTE_MS + 1234;
  const begun = formOf(aConference({ startAt }));
  expect(readForm(begun, NOW, startAt).draft.startAt).toBe(startAt);
  expect(readForm({ ...begun, duration: '15' }, NOW, startAt).problems).toEqual({ duration: 'endInPast' });
});

test('any typing gives either a named problem or a plan that the server’s schema takes', () => {
  const typed = (usual: string) => fc.oneof({ arbitrary: fc.constant(usual), weight: 4 }, fc.string());
  const fields = Object.fromEntries(
    ['title', 'date', 'time', 'duration', 'pin'].map((name) => [name, typed(form[name])]),
  );
  fc.assert(
    fc.property(fc.record(fields), (changes) => {
      const { draft, problems } = readForm({ ...form, ...changes }, NOW);
      return draft
        ? conferencePlanSchema.safeParse({ ...draft, id: 'a' }).success
        : Object.keys(problems).length > 0;
    }),
    { seed: 12, numRuns: 300 },
  );
});

test('a guest is a whole outside number, listed once, within the limits', () => {
  const add = (typed: string, to = []) => withGuest(to, typed, sampleCompany);
  expect(add('(415) 555-0170', add('+1 415 555 0170'))).toEqual([{ number: '+14155550170' }]);
  expect(['911', '112'].map((typed) => add(typed))).toEqual(['emergency', 'emergency']);
  for (const typed of ['*97', '0', '299', '555 0170', '4155550170,1'])
    expect(add(typed)).toBe('notOutsideNumber');

  const many = (length: number, key: string) => Array.from({ length }, (_, index) => ({ [key]: `${index}` }));
  expect(add('4155550170', many(20, 'number'))).toBe('tooManyGuests');
  expect(withParticipant(many(100, 'colleagueId'), { colleagueId: 'a' })).toBe('tooManyPeople');
});

const shown = (more) => ({ ...aConference(more), saved: aConference(more) });

test('Join is open from ten minutes before the start until the end, unless cancelled or unbooked', () => {
  const edges = [-10 * MINUTE_MS - 1, -10 * MINUTE_MS, 30 * MINUTE_MS - 1, 30 * MINUTE_MS];
  expect(edges.map((ms) => isJoinOpen(shown({ startAt: NOW }), NOW + ms))).toEqual([
    false,
    true,
    true,
    false,
  ]);
  expect(isJoinOpen(shown({ startAt: NOW, status: 'cancelled' }), NOW)).toBe(false);
  expect(isJoinOpen(aConference({ startAt: NOW }), NOW)).toBe(false);
});

test('only a plain room is sent the PIN', () => {
  expect([true, false].map((ours) => joinTextOf(aConference({ pin: '0042' }), ours))).toEqual([
    '8001',
    '8001,,0042#',
  ]);
});

test('upcoming runs forward and past backward, and an unsent one never slips into the past', () => {
  const one = (id: string, minutes: number, more = {}) =>
    shown({ id, startAt: NOW + minutes * MINUTE_MS, ...more });
  const all = [
    one('later', 90),
    one('ended', -30),
    one('live', -29),
    one('cancelled', 5, { status: 'cancelled' }),
    one('unsent', -90, { unsent: {} }),
  ];
  const idsIn = (period) => listConferences(all, period, NOW).map(({ id }) => id);
  expect([idsIn('upcoming'), idsIn('past')]).toEqual([
    ['unsent', 'live', 'later'],
    ['cancelled', 'ended'],
  ]);
});
