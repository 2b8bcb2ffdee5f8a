import { changeCompany } from '@/functions/src/companies/company.service';
import { WRONG_PINS } from '@/functions/src/hook/room-events';
import { spendTollCall, TOLL_CALLS_A_DAY } from '@/functions/src/tolls/toll.service';

import { GUEST, invite, newOffice } from './office';

async function newRoom(changes?) {
  const office = await newOffice(changes);
  const enter = (fields) => office.ask({ event: 'room', room: '8001', ...fields });
  return { ...office, enter, knock: async (fields) => (await enter(fields)).verdict };
}

test('a room takes invitees, or anyone with the PIN, from ten minutes before the start until the end', async () => {
  const { plan, save, cancel, knock, enter, at, setClock } = await newRoom();
  await save(plan({ startAt: at(60), pin: '0042' }));
  const next = await save(plan({ startAt: at(120) }));
  const callers = [
    { extension: '202' },
    { extension: '203' },
    { from: '202' },
    { pin: '42' },
    { pin: '0042' },
  ];
  const verdictsAt = async (minutes: number) => {
    setClock(minutes);
    const verdicts = [];
    for (const caller of callers) verdicts.push(await knock(caller));
    return verdicts;
  };
  const closed = callers.map(() => 'refuse');
  const open = ['admit', 'ask_pin', 'ask_pin', 'ask_pin', 'admit'];

  expect(await verdictsAt(49.5)).toEqual(closed);
  expect(await verdictsAt(50)).toEqual(open);
  expect(await verdictsAt(89.5)).toEqual(open);
  const { bridge } = await enter(callers[0]);
  expect(await knock({ extension: '202', room: '8002' })).toBe('refuse');
  expect(await verdictsAt(90)).toEqual(closed);

  expect(await verdictsAt(110)).toEqual(['admit', ...closed.slice(1)]);
  expect((await enter(callers[0])).bridge).not.toBe(bridge);
  await cancel(next.id);
  expect(await verdictsAt(110)).toEqual(closed);
});

test('guesses are limited for a caller and for the conference, and never lock an invitee out', async () => {
  const { plan, save, knock, setClock } = await newRoom();
  const { perCaller, perConference } = WRONG_PINS;
  await save(plan({ pin: '0042' }));

  for (let guess = 0; guess < perCaller; guess++) await knock({ from: GUEST, pin: '1111' });
  expect(await knock({ from: GUEST, pin: '0042' })).toBe('refuse');
  expect(await knock({ from: '+14155550171', pin: '0042' })).toBe('admit');

  for (let guess = perCaller; guess < perConference; guess++) await knock({ from: `${guess}`, pin: '1111' });
  expect(await knock({ from: '+14155550171', pin: '0042' })).toBe('refuse');
  expect(await knock({ extension: '202' })).toBe('admit');
  setClock(16);
  expect(await knock({ from: GUEST, pin: '0042' })).toBe('admit');
});

test('guests within the toll limits are rung once, when the host joins, in the company’s dial form', async () => {
  const office = await newRoom({ dialForm: 'national', outsidePrefix: '9' });
  const { plan, save, enter, people, company } = office;
  const beyondLimits = ['+19005550123', '+442079460018', people[2].callerIdNumber];
  const first = plan({
    participants: [invite(people[1]), ...[GUEST, ...beyondLimits].map((number) => ({ number }))],
  });
  const adding = (number: string) => save({ ...first, participants: [...first.participants, { number }] });
  const rungBy = async (extension: string, call: string) => (await enter({ extension, call })).guests;

  expect((await save(first)).dialInOnly).toEqual(beyondLimits);
  expect(await rungBy('202', 'invitee')).toBe('');
  expect(await rungBy('201', 'first')).toBe('94155550170');
  expect(await rungBy('201', 'first')).toBe('94155550170');
  expect(await rungBy('201', 'second')).toBe('');
  await adding('+14155550171');
  expect(await rungBy('201', 'third')).toBe('94155550171');

  await adding('+14155550172');
  await changeCompany(office.context, office, { features: { ...company.features, guestDialOut: false } }, {});
  expect(await rungBy('201', 'fourth')).toBe('');
});

test('guests are rung only while their country is allowed, and only up to the host’s daily cap', async () => {
  const office = await newRoom({ allowedCountries: ['GB', 'FR'] });
  const { context, plan, save, enter, people } = office;
  const [london, paris] = ['+442079460018', '+33199001234'];
  const participants = [paris, london, GUEST].map((number) => ({ number }));
  expect((await save(plan({ participants }))).dialInOnly).toEqual([]);

  await changeCompany(context, office, { allowedCountries: ['GB'] });
  for (let spent = 1; spent < TOLL_CALLS_A_DAY; spent++) await spendTollCall(context, people[0].uid);
  expect(await enter({ extension: '201' })).toMatchObject({ verdict: 'admit', guests: london });
});
