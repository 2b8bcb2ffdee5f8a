import {
  selectNumberMatches,
  selectPersonByNumber,
  selectPresence,
} from '@/src/domains/directory/directory.selectors';
import { visibilityChanged } from '@/src/domains/directory/directory.slice';

import { createFakePorts } from '../../fakes/fake-ports';
import { aClient, aColleague } from '../../support/sample-people';
import { startSignedIn } from '../../support/start-signed-in';

const settle = () => jest.advanceTimersByTimeAsync(1000);
const staffOf = (size: number) =>
  Array.from({ length: size }, (_, at) => aColleague(`Person ${at}`, `${1000 + at}`));
const idsOf = (colleagues) => colleagues.map(({ id }) => id);
let phone;

async function start(colleagues, clients = []) {
  const ports = createFakePorts();
  ports.server.put('directory', colleagues);
  ports.server.put('clients', clients);
  phone = await startSignedIn(ports);
  await settle();
  return {
    ...ports,
    presenceOf: ({ id }) => selectPresence(phone.store.getState(), id)?.state,
    show: (some, visible = true) =>
      some.forEach(({ id }) => phone.store.dispatch(visibilityChanged({ colleagueId: id, visible }))),
  };
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => phone.stop());

test('up to 60 colleagues are heard by one listener, and nothing is claimed while offline', async () => {
  const staff = staffOf(60);
  const { server, device, presenceOf } = await start(staff);
  server.setPresence({ id: staff[0].id, state: 'busy', updatedAt: 5 });
  expect(server.presenceWatches).toEqual(['all']);
  expect([presenceOf(staff[0]), presenceOf(staff[1])]).toEqual(['busy', 'offline']);

  device.setOnline(false);
  server.setPresence({ id: staff[0].id, state: 'away', updatedAt: 6 });
  expect([presenceOf(staff[0]), presenceOf(staff[1])]).toEqual([undefined, undefined]);

  device.setOnline(true);
  expect(presenceOf(staff[0])).toBeUndefined();
  await settle();
  expect(presenceOf(staff[0])).toBe('away');

  server.put('directory', aColleague('One too many', '2000'));
  await settle();
  expect(server.presenceWatches).toEqual([]);
});

test('in a larger company only those who stay on screen are heard, in pages of 30', async () => {
  const staff = staffOf(2000);
  const { server, device, presenceOf, show } = await start(staff);
  const watch = jest.spyOn(server.presence, 'watch');

  show(staff.slice(100, 200));
  await jest.advanceTimersByTimeAsync(50);
  show(staff.slice(100, 200), false);
  show(staff.slice(0, 35));
  await settle();
  expect(server.presenceWatches).toEqual([idsOf(staff.slice(0, 30)), idsOf(staff.slice(30, 35))]);

  show(staff.slice(33, 35), false);
  await settle();
  expect(server.presenceWatches.flat()).toEqual(idsOf(staff.slice(0, 33)));
  expect([presenceOf(staff[32]), presenceOf(staff[33])]).toEqual(['offline', undefined]);
  expect(watch).toHaveBeenCalledTimes(3);

  device.setForeground(false);
  expect(server.presenceWatches).toEqual([]);
});

test('a desk-phone call shows for those on screen, and only while it can be vouched for', async () => {
  const [ana, ben] = staffOf(2);
  const { engine, presenceOf, show } = await start([ana, ben]);
  const report = (onCall: boolean) =>
    engine.emitLine({ type: 'deskPhone', extension: ana.extension, onCall });
  show([ana, ana]);
  show([ana], false);
  await settle();
  expect(engine.watchedDeskPhones).toEqual([ana.extension]);

  for (const end of [() => report(false), () => engine.setStatus('retrying'), () => show([ana], false)]) {
    report(true);
    expect(presenceOf(ana)).toBe('on_call');
    end();
    await settle();
    expect(presenceOf(ana)).toBe('offline');
  }
  expect(engine.watchedDeskPhones).toEqual([]);
});

test('numbers lead to the people who hold them now', async () => {
  const former = { ...aColleague('Former holder', '205', false), id: 'former' };
  await start(
    [former, aColleague('Zed', '205'), aColleague('Abe', '2051')],
    [aClient('Ann', ['+12025550123'], { createdAt: 9 }), aClient('Older', ['+12025550199', '+12025550123'])],
  );
  const state = phone.store.getState();
  const suggested = (typed) =>
    selectNumberMatches(state, typed).map(({ name, number }) => `${name} ${number}`);

  expect(selectPersonByNumber(state, '205')).toMatchObject({ kind: 'colleague', name: 'Zed' });
  expect(selectPersonByNumber(state, '+12025550123')).toMatchObject({
    kind: 'client',
    name: 'Older',
    label: 'Work',
  });
  expect(selectPersonByNumber(state, '+12025550124')).toBeUndefined();
  expect(suggested('205')).toEqual(['Zed 205', 'Abe 2051']);
  expect(suggested('0199')).toEqual(['Older +12025550199']);
  expect(suggested('266')).toEqual(['Ann +12025550123']);
  expect([suggested(''), suggested('*205')]).toEqual([[], []]);
});
