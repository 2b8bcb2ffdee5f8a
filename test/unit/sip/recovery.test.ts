import fc from 'fast-check';

import { media, sdpOf } from './support/fake-webrtc';
import { expectNothingOpen, pass, registeredEngine } from './support/scripted-engine';

function loseNetwork(network) {
  media.connections.forEach((connection) => (connection.receives = false));
  network.stall();
}

test('a call that cannot be saved fails, and the far end is told however late the network returns', async () => {
  const { events, network, peer, place } = await registeredEngine();
  const { invite } = await place();
  await pass(1000);
  loseNetwork(network);
  network.isUp = false;
  await pass(20_000);
  expect(events.seen({ type: 'reconnecting' })).toMatchObject([{ reconnecting: true }]);
  expect(events.seen({ type: 'failed' })).toEqual([]);
  await pass(5000);
  expect(events.seen({ type: 'failed' })).toMatchObject([{ reason: 'network_lost' }]);
  expectNothingOpen();

  await pass(300_000);
  network.isUp = true;
  await peer.next({ method: 'BYE', callId: invite.callId });
});

test('people who still hear each other are not cut off, and then need only a plain re-INVITE', async () => {
  const { events, network, place, acceptInvite } = await registeredEngine();
  const { invite } = await place();
  network.isUp = false;
  network.cut();
  await pass(60_000);
  network.isUp = true;
  expect(await acceptInvite()).toMatchObject({ callId: invite.callId });
  await events.next({ reconnecting: false });
  expect(media.connections).toHaveLength(1);
});

test('a far end that falls quiet on a slow network costs no socket', async () => {
  const { events, network, peer, place } = await registeredEngine();
  await place();
  await pass(1000);
  network.delayMs = 900;
  media.connections[0].receives = false;
  await pass(30_000);
  expect(peer.seen({ method: 'OPTIONS' }).length).toBeGreaterThan(0);
  expect(events.seen({ type: 'reconnecting' })).toEqual([]);
  expect(network.sockets.filter(({ closed }) => !closed)).toEqual([network.sockets[0]]);
});

test('a rescue gathers again until it has an address, and replaces again until media connects', async () => {
  const { events, network, peer, place, acceptInvite } = await registeredEngine();
  const { invite } = await place();
  await pass(1000);
  Object.assign(media, { candidates: {}, connects: false });
  loseNetwork(network);
  await pass(2000);
  expect(peer.seen({ method: 'INVITE' })).toHaveLength(1);

  media.candidates = { host: 1 };
  const first = await acceptInvite();
  expect(first.headers).toMatchObject({
    replaces: expect.stringContaining(invite.callId),
    require: 'replaces',
  });
  media.connects = true;
  expect((await acceptInvite()).headers.replaces).toContain(first.callId);
  await acceptInvite();
  await events.next({ reconnecting: false });
  expect(media.microphones).toHaveLength(1);
});

test('a replacement begins in G.711, unless the server refuses that', async () => {
  const { network, peer, place } = await registeredEngine();
  await place();
  loseNetwork(network);
  const narrow = await peer.next({ method: 'INVITE' });
  expect(narrow.body).toContain('SAVPF 0 8\r\n');
  expect(narrow.body).not.toContain('opus');
  peer.reply(narrow, 488);
  const { headers, body } = await peer.next({ method: 'INVITE' });
  expect(headers.replaces).toBe(narrow.headers.replaces);
  expect(body).toContain('opus');
});

test('a hold that went down with the socket is asked again', async () => {
  const { engine, events, network, peer, place, acceptInvite } = await registeredEngine();
  engine.hold((await place()).callId, true);
  const lost = await peer.next({ method: 'INVITE' });
  network.cut();
  await peer.next({ method: 'ACK', cseq: lost.cseq });
  await acceptInvite();
  expect((await acceptInvite()).body).toContain('a=sendonly');
  await events.next({ type: 'hold', held: true });
  expect(events.seen({ type: 'holdRefused' })).toEqual([]);
});

test('an ACK that went down with the socket does not end the call', async () => {
  const { engine, events, network, ring, acceptInvite } = await registeredEngine();
  const { callId, response } = await ring();
  engine.answer(callId);
  await response();
  network.cut();
  await acceptInvite();
  await pass(40_000);
  expect(events.seen({ type: 'failed' })).toEqual([]);
});

test('a call dialled into a dead socket is placed on the next', async () => {
  const { events, network, place } = await registeredEngine();
  network.stall();
  await place();
  await events.next({ type: 'active' });
  expect(network.sockets).toHaveLength(2);
});

test('whatever happens in whatever order, each call ends once and leaves nothing behind', async () => {
  const inEach = (command) => (rig, ids) => ids.forEach((id) => command(rig.engine, id, ids));
  const respond = (status) => (rig) => {
    const invite = rig.peer.seen({ method: 'INVITE' }).at(-1);
    if (invite) rig.peer.reply(invite, status, { body: sdpOf() });
  };
  const say = (method, content?) => (rig) => rig.dialog?.send(method, content);
  const steps = {
    dial: (rig, ids) => rig.engine.dial({ callId: `out-${ids.length}`, number: '202', callerIdNumber: null }),
    ring: (rig) => (rig.dialog = rig.peer.newDialog()).send('INVITE', { body: sdpOf() }),
    answer: inEach((engine, id) => engine.answer(id)),
    hold: inEach((engine, id) => engine.hold(id, true)),
    resume: inEach((engine, id) => engine.hold(id, false)),
    keys: inEach((engine, id) => engine.sendDtmf(id, '1,2')),
    transfer: inEach((engine, id, ids) =>
      engine.transfer(id, ids[1] ? { callId: ids[1] } : { number: '203' }),
    ),
    hangUp: (rig, ids) => rig.engine.hangup(ids.at(-1)),
    ...Object.fromEntries([183, 200, 481, 486, 491].map((status) => [status, respond(status)])),
    ...Object.fromEntries(['ACK', 'BYE', 'CANCEL'].map((method) => [method, say(method)])),
    reinvite: say('INVITE', { body: sdpOf() }),
    refer: say('REFER', { headers: { 'Refer-To': '<sip:203@peer.test>' } }),
    cut: (rig) => rig.network.cut(),
    roam: (rig) => loseNetwork(rig.network),
  };
  const step = fc.tuple(
    fc.constantFrom(...Object.keys(steps), 'answer', 'ACK', '200'),
    fc.constantFrom(0, 2, 50, 1200),
  );

  const run = async (script) => {
    media.reset();
    const rig = await registeredEngine();
    const ids = [];
    rig.engine.onCall(({ type, callId }) => type === 'incoming' && ids.push(callId));
    for (const [name, waitMs] of script) {
      steps[name](rig, ids);
      if (name === 'dial') ids.push(`out-${ids.length}`);
      await pass(waitMs);
    }
    void rig.engine.unregister();
    await pass(70_000);

    for (const callId of ids) {
      const told = rig.events.seen({ callId });
      expect(told.filter(({ type }) => type === 'ended' || type === 'failed')).toEqual([told.at(-1)]);
    }
    expectNothingOpen();
    expect(jest.getTimerCount()).toBe(0);
  };
  const scripts = fc.array(step, { maxLength: 40, size: 'max' });
  await fc.assert(fc.asyncProperty(scripts, run).beforeEach(jest.clearAllTimers), {
    seed: 5626,
    numRuns: 60,
  });
});
