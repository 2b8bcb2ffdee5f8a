import { paths } from '@/contracts/paths';
import { sweepConferences } from '@/functions/src/conferences/sweep-conferences';
import { removeExtension } from '@/functions/src/extensions/holder.service';

import { newPhone, signedInPhone } from '../support/phones';
import { GUEST, invite, newOffice } from './office';

const refused = (promise, reason: string) => expect(promise).rejects.toMatchObject({ reason });

test('each invitee hears once of what concerns them, however often a request is repeated', async () => {
  const { people, plan, save, cancel, noticesOf, at } = await newOffice();
  const [ada, bruno, chloe, dev] = people;
  const first = plan({ pin: '00731', participants: [invite(bruno), invite(chloe)] });
  const moved = { ...first, startAt: at(90), participants: [invite(bruno), invite(dev)] };

  for (const step of [() => save(first), () => save(moved), () => cancel(first.id)]) {
    expect(await step()).toEqual(await step());
  }

  const notices = await Promise.all([ada, bruno, chloe, dev].map(noticesOf));
  expect(notices.map((all) => all.map(({ kind }) => kind.replace('conference_', '')))).toEqual([
    [],
    ['invited', 'changed', 'cancelled'],
    ['invited', 'removed'],
    ['invited', 'cancelled'],
  ]);
  expect(notices[1][1]).toMatchObject({ title: 'Budget', hostName: ada.name, startAt: at(90) });
  expect(notices[2][1]).toMatchObject({ startAt: first.startAt });
  await refused(save(moved), 'conference_closed');
});

test('a host who leaves the company frees their rooms, and the invitees are told', async () => {
  const { context, company, people, plan, save, noticesOf } = await newOffice({ conferenceRooms: ['8001'] });
  const [ada, bruno, chloe] = people;
  await save(plan());
  await removeExtension(context, company.id, ada.extension);

  expect((await noticesOf(bruno)).map(({ kind }) => kind)).toEqual([
    'conference_invited',
    'conference_cancelled',
  ]);
  expect((await save(plan(), chloe)).channelId).toBe('8001');
});

test('hosts who save at once never share a room, which is held from Join until the end', async () => {
  const { people, plan, save, cancel, at } = await newOffice({ conferenceRooms: ['8001', '8002'] });
  const racing = await Promise.allSettled(
    people.slice(2, 5).map((host) => save(plan({ startAt: at(60) }), host)),
  );
  expect(racing.map(({ value, reason }) => value?.channelId ?? reason.reason).sort()).toEqual([
    '8001',
    '8002',
    'no_room_free',
  ]);

  await refused(save(plan({ startAt: at(99) })), 'no_room_free');
  await refused(save(plan({ startAt: at(21) })), 'no_room_free');
  await save(plan({ startAt: at(100) }));
  await save(plan({ startAt: at(20) }));

  const { id, hostId } = racing.find(({ value }) => value?.channelId === '8002').value;
  await cancel(id, { uid: hostId });
  const successor = plan({ startAt: at(60) });
  expect((await save(successor)).channelId).toBe('8002');
  expect((await save({ ...successor, startAt: at(600) })).channelId).toBe('8002');
});

test('a PIN keeps its zeros, is made for guests, and never returns once a removed participant knows it', async () => {
  const { people, plan, save } = await newOffice();
  const [, bruno, chloe] = people.map(invite);
  const both = plan({ pin: '0042', participants: [bruno, chloe] });
  expect((await save(both)).pin).toBe('0042');

  const { pin } = await save({ ...both, participants: [bruno] });
  expect(pin).toMatch(/^\d{6}$/);
  expect((await save({ ...both, participants: [bruno], title: 'Typed on a stale phone' })).pin).toBe(pin);
  expect((await save({ ...both, participants: [bruno], pin: null })).pin).toBeNull();

  const withGuest = plan({ participants: [{ number: GUEST }] });
  const made = await save(withGuest);
  expect(made.pin).toMatch(/^\d{6}$/);
  expect(await save(withGuest)).toEqual(made);
});

test('without our dialplan no PIN is invented, since nothing would check it', async () => {
  const features = { dialplan: false, guestDialOut: false, mobileFallback: false };
  const { plan, save } = await newOffice({ features });
  expect(await save(plan({ participants: [{ number: GUEST }] }))).toMatchObject({
    pin: null,
    channelId: '8001',
  });
});

test('a conference goes live and ends with the clock, and can be extended only while it lasts', async () => {
  const { context, plan, save, cancel, setClock } = await newOffice();
  const [held, dropped] = [plan(), plan()];
  await save(held);
  await save(dropped).then(({ id }) => cancel(id));
  const statusesAt = async (minutes: number) => {
    setClock(minutes);
    await sweepConferences(context);
    const stored = await context.db.getAll(
      ...[held, dropped].map(({ id }) => context.db.doc(`${paths.conferences}/${id}`)),
    );
    return stored.map((one) => one.get('status'));
  };

  expect(await statusesAt(4)).toEqual(['scheduled', 'cancelled']);
  expect(await statusesAt(25)).toEqual(['live', 'cancelled']);
  await refused(save({ ...held, durationMin: 15 }), 'start_in_past');
  expect(await save({ ...held, durationMin: 45 })).toMatchObject({ status: 'live', revision: 1 });
  expect(await statusesAt(50)).toEqual(['ended', 'cancelled']);
  await refused(save({ ...held, durationMin: 90 }), 'conference_closed');
  await refused(cancel(held.id), 'conference_closed');
});

test('the callables check everything again, and obey only the host', async () => {
  const [office, elsewhere] = await Promise.all([
    newOffice({ emergencyNumbers: ['4155550111'] }),
    newOffice(),
  ]);
  const [ada, bruno] = await Promise.all(['201', '202'].map((extension) => signedInPhone(office, extension)));
  const reasonOf = (promise) => promise.catch((error) => error.details?.reason);
  const plan = office.plan();
  const guests = Array.from({ length: 21 }, (_, index) => ({ number: `+141555501${20 + index}` }));

  for (const [change, reason] of [
    [{ title: '  ' }, 'invalid_request'],
    [{ title: 'x'.repeat(81) }, 'invalid_request'],
    [{ durationMin: 14 }, 'invalid_request'],
    [{ durationMin: 241 }, 'invalid_request'],
    [{ pin: '123' }, 'invalid_request'],
    [{ participants: [] }, 'invalid_request'],
    [{ participants: guests }, 'invalid_request'],
    [{ participants: [guests[0], guests[0]] }, 'invalid_request'],
    [{ participants: [{ number: '*97' }] }, 'invalid_request'],
    [{ startAt: Number.MAX_SAFE_INTEGER }, 'invalid_request'],
    [{ startAt: office.at(-1) }, 'start_in_past'],
    [{ participants: [{ number: '+1911' }] }, 'number_not_allowed'],
    [{ participants: [{ number: '+14155550111' }] }, 'number_not_allowed'],
    [{ participants: [invite(office.people[0])] }, 'unknown_participant'],
    [{ participants: [invite(elsewhere.people[1])] }, 'unknown_participant'],
  ]) {
    expect([change, await reasonOf(ada.call('saveConference', { ...plan, ...change }))]).toEqual([
      change,
      reason,
    ]);
  }

  const forged = { ...plan, hostId: bruno.identity.uid, channelId: '8003', status: 'live' };
  expect(await ada.call('saveConference', forged)).toMatchObject({
    hostId: ada.identity.uid,
    channelId: '8001',
    status: 'scheduled',
  });
  expect(await reasonOf(bruno.call('saveConference', { ...plan, participants: [guests[0]] }))).toBe(
    'not_host',
  );
  expect(await reasonOf(bruno.call('cancelConference', { id: plan.id }))).toBe('not_host');
  expect(await reasonOf(newPhone().call('cancelConference', { id: plan.id }))).toBe('signed_out');
  expect(await ada.call('cancelConference', { id: plan.id })).toMatchObject({ status: 'cancelled' });
});
