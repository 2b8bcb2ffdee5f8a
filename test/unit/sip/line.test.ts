import { createScriptedEngine, pass, registeredEngine } from './support/scripted-engine';

const statusesIn = (events) => events.seen({ type: 'status' }).map(({ status }) => status);
const CHALLENGE = { headers: { 'WWW-Authenticate': 'Digest realm="peer.test", nonce="1"' } };

test.each([
  ['ws://peer.test', true, 'insecure'],
  ['ws://localhost.peer.test', true, 'insecure'],
  ['ws://localhost:1@peer.test', true, 'insecure'],
  ['https://peer.test', true, 'insecure'],
  ['ws://127.0.0.1:5066', false, 'insecure'],
  ['ws://127.0.0.1:5066', true, 'connected'],
])('%s, with loopback allowed: %s, is %s', async (socketUrl, allowLoopbackWs, status) => {
  const { engine, events, network, registration } = createScriptedEngine({ allowLoopbackWs });
  engine.register({ ...registration, socketUrl });
  await events.next({ status });
  expect(network.sockets).toHaveLength(status === 'connected' ? 1 : 0);
});

test.each([401, 403])('a password refused with %i is tried twice, whatever happens next', async (status) => {
  const { engine, events, network, peer, registration } = createScriptedEngine();
  const accept = peer.habits.REGISTER;
  const tries = () => peer.all.flatMap(({ headers }) => headers.authorization ?? []);
  const refuse = (request) => peer.reply(request, request.headers.authorization ? status : 401, CHALLENGE);
  Object.assign(peer.habits, { REGISTER: refuse, OPTIONS: refuse });
  engine.register(registration);
  await pass(120_000);
  network.cut();
  engine.checkConnection();
  engine.register({ ...registration });
  await pass(600_000);
  expect(tries()).toHaveLength(2);
  expect(statusesIn(events).at(-1)).toBe('refused');

  peer.habits.REGISTER = (request) => (request.headers.authorization ? accept : refuse)(request);
  engine.register({ ...registration, password: `${registration.password}2` });
  await events.next({ status: 'connected' });
  expect(new Set(tries()).size).toBe(2);
});

test('a refused password is tried again once the user has entered it again', async () => {
  const { engine, events, peer, registration } = createScriptedEngine();
  const accept = peer.habits.REGISTER;
  peer.habits.REGISTER = (request) => peer.reply(request, 403);
  engine.register({ ...registration, loginVersion: 1 });
  await events.next({ status: 'refused' });
  peer.habits.REGISTER = accept;
  engine.register({ ...registration, loginVersion: 2 });
  await pass(50);
  expect(statusesIn(events).at(-1)).toBe('connected');
});

test('a socket that loses its race with a probe does not stay open', async () => {
  const { engine, events, network } = await registeredEngine();
  network.delayMs = 200;
  engine.checkConnection();
  await pass(5000);
  expect(network.sockets.map(({ closed }) => !!closed)).toEqual([false, true]);
  expect(statusesIn(events)).toEqual(['connecting', 'connected']);
});

test('a socket that stalls is noticed with no hint, and the same contact is registered again', async () => {
  const { events, network, peer } = await registeredEngine();
  network.stall();
  await pass(32_000);
  expect(statusesIn(events)).toEqual(['connecting', 'connected', 'retrying', 'connected']);
  const [first, second] = peer.seen({ method: 'REGISTER' });
  expect(second.headers.contact).toBe(first.headers.contact);
});

test('retries grow to 30 s with jitter, and a hint cuts the wait short', async () => {
  const { engine, events, network } = await registeredEngine();
  network.isUp = false;
  network.cut();
  await pass(300_000);
  const waits = network.sockets.slice(2).map(({ at }, index) => at - network.sockets[index + 1].at);
  waits.forEach((wait, index) => {
    const longest = Math.min(2000 * 2 ** index, 30_000);
    expect(wait).toBeGreaterThanOrEqual(longest / 2);
    expect(wait).toBeLessThan(longest + 10);
  });
  expect(new Set(waits.slice(-5)).size).toBeGreaterThan(1);

  network.isUp = true;
  engine.checkConnection();
  await pass(50);
  expect(statusesIn(events).at(-1)).toBe('connected');
});

test('a 503 is retried after its Retry-After, and a call goes on meanwhile', async () => {
  const { events, peer, place } = await registeredEngine();
  await place();
  const accept = peer.habits.REGISTER;
  peer.habits.REGISTER = (request) => {
    peer.reply(request, 503, { headers: { 'Retry-After': 40 } });
    peer.habits.REGISTER = accept;
  };
  while (statusesIn(events).at(-1) === 'connected') await pass(1000);
  await pass(38_000);
  expect(statusesIn(events).at(-1)).toBe('retrying');
  await events.next({ status: 'connected' });
  expect(events.seen({ type: 'reconnecting' })).toEqual([]);
});

test('a server that takes sockets and answers nothing is not hammered', async () => {
  const { engine, events, network, peer, registration } = createScriptedEngine();
  peer.habits = {};
  engine.register(registration);
  await pass(120_000);
  expect(statusesIn(events)).toEqual(['connecting', 'retrying']);
  expect(network.sockets.length).toBeLessThan(10);
});

test('a call waits a little for the line, and no longer', async () => {
  const { engine, events, network, place } = await registeredEngine();
  network.cut();
  await place();
  network.isUp = false;
  network.cut();
  engine.dial({ callId: 'late', number: '202', callerIdNumber: null });
  await pass(5000);
  expect(events.seen({ callId: 'late' })).toMatchObject([{ type: 'failed', reason: 'line_down' }]);
});

test.each(['answered', 'stalled'])(
  'signing out removes our contact alone, and settles when %s',
  async (how) => {
    const { engine, events, network, peer } = await registeredEngine();
    if (how === 'stalled') delete peer.habits.REGISTER;
    const settled = jest.fn();
    void engine.unregister().then(settled);
    peer.newDialog().send('INVITE');
    await pass(1000);
    expect(settled).toHaveBeenCalled();
    expect(peer.seen({ method: 'REGISTER' }).at(-1).headers.contact).toMatch(/^<sip:.*;expires=0$/);

    await pass(60_000);
    expect(network.sockets).toMatchObject([{ closed: true }]);
    expect(events.all.at(-1)).toEqual({ type: 'status', status: 'off' });
    expect(jest.getTimerCount()).toBe(0);
  },
);

describe('subscriptions', () => {
  const ON_CALL = '<dialog-info state="full"><dialog id="1"><state>confirmed</state></dialog></dialog-info>';
  const notice = (Event, state, body = '') => ({
    headers: { Event, 'Subscription-State': state, 'Content-Type': 'text/plain' },
    body,
  });

  async function subscribedEngine() {
    const rig = createScriptedEngine();
    rig.peer.habits.SUBSCRIBE = (request) =>
      rig.peer.reply(request, 200, { headers: { Expires: request.headers.expires } });
    rig.engine.watchDeskPhones(['202']);
    rig.engine.register(rig.registration);
    const dialogFor = async (number) =>
      rig.peer.dialogOf(await rig.peer.next({ uri: `sip:${number}@peer.test` }));
    return { ...rig, dialogFor };
  }

  test('a server that waits to be asked gives voicemail counts', async () => {
    const { events, dialogFor } = await subscribedEngine();
    const body = 'Messages-Waiting: yes\r\nVoice-Message: 3/8 (0/0)\r\n';
    await (await dialogFor('201')).ask('NOTIFY', notice('message-summary', 'active', body));
    expect(events.seen({ type: 'voicemail' })).toMatchObject([{ unheard: 3 }]);
  });

  test('one that the server drops is made again, and one that leaves the screen is ended', async () => {
    const { engine, events, peer, dialogFor } = await subscribedEngine();
    await (await dialogFor('202')).ask('NOTIFY', notice('dialog', 'terminated;reason=deactivated'));
    const again = await dialogFor('202');
    await again.ask('NOTIFY', notice('dialog', 'active', ON_CALL));

    engine.watchDeskPhones(['203']);
    await dialogFor('203');
    expect((await peer.next({ method: 'SUBSCRIBE', callId: again.callId })).headers.expires).toBe('0');
    await again.ask('NOTIFY', notice('dialog', 'terminated', ON_CALL));
    expect(events.seen({ extension: '202' })).toMatchObject([{ onCall: true }, { onCall: false }]);
  });
});
