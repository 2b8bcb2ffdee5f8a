import fc from 'fast-check';

import { paths } from '@/contracts/paths';
import { changeCompany } from '@/functions/src/companies/company.service';
import { setMobileNumber } from '@/functions/src/tolls/set-mobile-number';
import { spendTollCall, TOLL_CALLS_A_DAY } from '@/functions/src/tolls/toll.service';

import { HOOK_URL } from '../../support/hook-url';
import { signedInPhone } from '../support/phones';
import { GUEST, newOffice } from './office';

const missed = { event: 'missed', extension: '201', reason: 'phone_unreachable', rang: '4', age: '60' };

test('the hook takes only a company’s own key, and touches only that company', async () => {
  const [ours, theirs] = await Promise.all([newOffice(), newOffice()]);
  const post = (authorization: string, fields = {}) =>
    fetch(HOOK_URL, {
      method: 'POST',
      headers: { authorization },
      body: new URLSearchParams({ ...missed, call: 'one', domain: ours.domain, ...fields }),
    });

  for (const header of ['', ours.key, 'Bearer wrong', `Bearer ${theirs.key}`]) {
    expect((await post(header)).status).toBe(401);
  }
  expect((await post(`Bearer ${ours.key}`, { domain: 'unknown.example' })).status).toBe(401);
  expect((await post(`Bearer ${ours.key}`, { extension: '../201' })).status).toBe(400);
  expect(await ours.noticesOf(ours.people[0])).toEqual([]);

  expect(await (await post(`Bearer ${ours.key}`, { tenantId: theirs.company.id })).text()).toBe(
    '{"verdict":"noted"}',
  );
  expect(await ours.noticesOf(ours.people[0])).toHaveLength(1);
  expect(await theirs.noticesOf(theirs.people[0])).toEqual([]);
});

test('a missed call is noted once, and not at all when the app logged or deleted it', async () => {
  const { ask, noticesOf, people, context, at } = await newOffice();
  const [ada] = people;
  await context.db.doc(`${paths.calls(ada.uid)}/logged`).set({});
  await context.db.doc(`${paths.tombstones(ada.uid)}/deleted`).set({});

  for (const call of ['new', 'logged', 'deleted', 'new']) {
    expect(await ask({ ...missed, call, from: '4155550170', name: 'Pat' })).toEqual({ verdict: 'noted' });
  }
  await ask({ ...missed, call: 'withheld', from: '', name: 'Hidden Name' });
  expect(await ask({ ...missed, extension: '999' })).toEqual({ verdict: 'noted' });

  expect((await noticesOf(ada)).map(({ call }) => call)).toMatchObject([
    {
      id: 'new',
      peerNumber: GUEST,
      peerName: 'Pat',
      state: 'missed',
      reason: missed.reason,
      startedAt: at(-1),
    },
    { id: 'withheld', peerNumber: '', peerName: null },
  ]);
});

test('whatever a caller’s name and number are, each missed call is readable and newer than the last', async () => {
  const { ask, noticesOf, people, at } = await newOffice();
  const anyText = fc.oneof(
    fc.string({ unit: 'binary', maxLength: 300, size: 'max' }),
    fc.stringMatching(/^\+?\d{1,20}$/),
  );
  const callers = fc.sample(fc.record({ from: anyText, name: anyText }), { seed: 5, numRuns: 20 });
  for (const caller of callers) await ask({ ...missed, ...caller });
  const stamps = (await noticesOf(people[0])).map(({ createdAt }) => createdAt - at(0));
  expect(stamps).toEqual([...callers.keys()]);
});

test('do-not-disturb holds with no app running, and silences the mobile too', async () => {
  const office = await newOffice();
  const verdicts = () =>
    Promise.all(
      ['ring', 'mobile'].map(async (event) => (await office.ask({ event, extension: '201' })).verdict),
    );
  const ada = await signedInPhone(office, '201');
  expect(await verdicts()).toEqual(['ring', 'refuse']);

  await ada.call('setMobileNumber', { number: GUEST });
  expect(await verdicts()).toEqual(['ring_or_mobile', 'dial']);
  await office.context.db
    .doc(paths.ownPresence(ada.identity.uid))
    .set({ tenantId: office.company.id, state: 'dnd' });
  expect(await verdicts()).toEqual(['do_not_disturb', 'do_not_disturb']);
});

test('a mobile is rung within the toll limits and the daily cap, while the company allows it', async () => {
  const office = await newOffice();
  const { context, company, people, ask } = office;
  const [ada, bruno] = people;
  const setMobile = (number) => setMobileNumber(context, office.identityOf(ada), number);
  const askMobile = (call: string) => ask({ event: 'mobile', extension: '201', call });

  for (const number of ['+19005550123', company.mainNumber, company.conferenceDialIn, bruno.callerIdNumber]) {
    await expect(setMobile(number)).rejects.toMatchObject({ reason: 'number_not_allowed' });
  }
  await setMobile(GUEST);
  for (let spent = 1; spent < TOLL_CALLS_A_DAY; spent++) await spendTollCall(context, ada.uid);

  const dial = { verdict: 'dial', number: GUEST, callerId: ada.callerIdNumber };
  const refuse = { verdict: 'refuse' };
  for (const [call, reply] of [
    ['last', dial],
    ['last', dial],
    ['over', refuse],
    ['over', refuse],
  ]) {
    expect(await askMobile(call)).toEqual(reply);
  }
  office.setClock(24 * 60);
  expect(await askMobile('tomorrow')).toEqual(dial);

  await changeCompany(context, office, { features: { ...company.features, mobileFallback: false } }, {});
  expect(await askMobile('switched-off')).toEqual(refuse);
  await expect(setMobile(GUEST)).rejects.toMatchObject({ reason: 'feature_off' });
  await expect(setMobile(null)).resolves.toBeNull();
});
