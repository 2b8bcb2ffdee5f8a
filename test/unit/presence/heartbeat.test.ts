import { hangUp, placeCall } from '@/src/domains/calling/calling.service';

import { createFakePorts } from '../../fakes/fake-ports';
import { startSignedIn } from '../../support/start-signed-in';

const pass = (seconds: number) => jest.advanceTimersByTimeAsync(seconds * 1000);
const running = [];

async function start(ports = createFakePorts(), deviceId = 'device-1') {
  const phone = await startSignedIn(ports, { deviceId });
  running.push(phone);
  await pass(0);
  return {
    ...ports,
    stop: phone.stop,
    /** Whether each beat since the last look said "on a call". */
    newBeats: () => ports.server.beats.splice(0).map((beat) => beat.onCall),
    async talk() {
      const callId = phone.store.dispatch(placeCall('205'));
      ports.engine.active(callId);
      await pass(0.3);
      return async () => {
        phone.store.dispatch(hangUp(callId));
        await pass(0);
      };
    },
  };
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => running.splice(0).forEach((phone) => phone.stop()));

test('beats every 30 s while on screen and online, at once on return, and never after the end', async () => {
  const { device, newBeats, stop } = await start();
  await pass(59);
  expect(newBeats()).toEqual([false, false]);

  for (const setPresent of [device.setForeground, device.setOnline]) {
    setPresent(false);
    await pass(120);
    expect(newBeats()).toEqual([]);
    setPresent(true);
    await pass(0);
    expect(newBeats()).toEqual([false]);
  }

  stop();
  await pass(120);
  expect(newBeats()).toEqual([]);
});

test('a call is told once it is set up, kept alive in the background, and its end is told there too', async () => {
  const { device, newBeats, talk } = await start();
  const end = await talk();
  expect(newBeats()).toEqual([false, true]);

  device.setForeground(false);
  await pass(95);
  expect(newBeats()).toEqual([true, true, true]);

  await end();
  expect(newBeats()).toEqual([false]);
  await pass(120);
  expect(newBeats()).toEqual([]);
});

test('the end of a background call is told again if its beat is lost', async () => {
  const { device, server, newBeats, talk } = await start();
  const end = await talk();
  device.setForeground(false);
  jest.spyOn(server.presence, 'beat').mockRejectedValueOnce(new Error('lost'));
  await end();
  await pass(120);
  expect(newBeats()).toEqual([false, true, false]);
});

test('one beat is in flight at most, and the next says what is true by then', async () => {
  const { server, talk } = await start();
  let acknowledge;
  const beat = jest.spyOn(server.presence, 'beat');
  beat.mockReturnValueOnce(new Promise((resolve) => (acknowledge = resolve)));
  await pass(30);
  await talk();
  await pass(100);
  expect(beat).toHaveBeenCalledTimes(1);

  acknowledge();
  await pass(0);
  expect(beat.mock.calls.map(([, onCall]) => onCall)).toEqual([false, true]);
});

test('two devices on one extension each speak only for themselves, and neither sends the chosen state', async () => {
  const ports = createFakePorts();
  const talking = await start(ports, 'talking');
  await start({ ...createFakePorts(), backend: ports.backend }, 'idle');
  await talking.talk();

  const beat = jest.spyOn(ports.server.presence, 'beat');
  await pass(30);
  const told = beat.mock.calls.map(([{ deviceId }, onCall]) => [deviceId, onCall]);
  expect(told.sort()).toEqual([
    ['idle', false],
    ['talking', true],
  ]);
  expect(ports.server.writes).toEqual([]);
});
