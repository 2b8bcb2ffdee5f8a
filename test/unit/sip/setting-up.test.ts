import { media, sdpOf } from './support/fake-webrtc';
import { expectNothingOpen, pass, registeredEngine } from './support/scripted-engine';

const methodsOf = (peer, callId) => peer.seen({ callId }).flatMap(({ method }) => method ?? []);

describe('their 200 crosses our hang-up', () => {
  test.each([
    ['after ringing', [180], ['INVITE', 'CANCEL', 'ACK', 'BYE']],
    ['before any response', [], ['INVITE', 'ACK', 'BYE']],
    ['while the answer is being applied', [200], ['INVITE', 'ACK', 'BYE']],
  ])('%s', async (_when, [early], expected) => {
    const { engine, events, peer, dial } = await registeredEngine();
    const { callId, invite } = await dial();
    if (early) peer.reply(invite, early, { body: sdpOf() });
    await pass(2);
    engine.hangup(callId);
    if (early !== 200) peer.reply(invite, 200, { body: sdpOf() });
    await pass(40_000);

    expect(methodsOf(peer, invite.callId)).toEqual(expected);
    expect(events.seen({ callId })).toEqual([{ callId, type: 'ended', reason: 'cancelled' }]);
    expectNothingOpen();
  });
});

test('a second fork that answers is hung up, and the first goes on', async () => {
  const { events, peer, place } = await registeredEngine();
  const { invite } = await place();
  peer.reply(invite, 200, { body: sdpOf(), tag: 'late' });
  for (const method of ['ACK', 'BYE']) expect((await peer.next({ method })).headers.to).toContain('tag=late');
  expect(events.seen({ type: 'ended' })).toEqual([]);
});

test.each([
  ['they give up', 'caller_hung_up', 0],
  ['we end it', 'declined', 0],
  ['we end it after our 200', 'hung_up', 200],
])('while the microphone opens, %s', async (_what, reason, afterMs) => {
  const { engine, events, ring } = await registeredEngine();
  media.allowMicrophone = () => new Promise((resolve) => setTimeout(resolve, 1000));
  media.candidates.host = 100;
  const { callId, dialog } = await ring();
  engine.answer(callId);
  await pass(afterMs);
  if (reason === 'caller_hung_up') dialog.send('CANCEL');
  else engine.hangup(callId);
  await pass(2000);

  expect(events.seen({ type: 'ended' })).toEqual([{ callId, type: 'ended', reason }]);
  expect(media.microphones).toHaveLength(1);
  expectNothingOpen();
});

test('a microphone that will not open fails the call, at both ends', async () => {
  const { events, peer, dial } = await registeredEngine();
  media.allowMicrophone = () => new Promise((_resolve, reject) => setTimeout(reject, 500));
  peer.reply((await dial()).invite, 180);
  await events.next({ type: 'failed', reason: 'no_microphone' });
  await peer.next({ method: 'CANCEL' });
  expectNothingOpen();
});

test('a 200 that is never acknowledged is repeated, and then the call fails', async () => {
  const { engine, events, peer, ring } = await registeredEngine();
  engine.answer((await ring()).callId);
  await events.next({ type: 'failed', reason: 'not_acknowledged' });
  await peer.next({ method: 'BYE' });
  expect(peer.seen({ answers: 'INVITE', status: 200 }).length).toBeGreaterThan(5);
  expectNothingOpen();
});

test('a re-INVITE that overtakes the ACK waits for it', async () => {
  const { engine, peer, ring } = await registeredEngine();
  const { callId, dialog, response } = await ring();
  engine.answer(callId);
  await response();
  const updated = dialog.send('UPDATE');
  await pass(100);
  expect(peer.seen({ answers: 'UPDATE' })).toEqual([]);
  dialog.send('ACK');
  expect(await updated()).toMatchObject({ status: 200 });
});

describe('unencrypted media', () => {
  const plain = sdpOf().replace('UDP/TLS/RTP/SAVPF', 'RTP/AVP');

  test('in an answer ends the call', async () => {
    const { events, peer, dial } = await registeredEngine();
    const { callId, invite } = await dial();
    peer.reply(invite, 200, { body: plain });
    await peer.next({ method: 'BYE' });
    expect(methodsOf(peer, invite.callId)).toEqual(['INVITE', 'ACK', 'BYE']);
    expect(events.seen({ callId })).toEqual([{ callId, type: 'failed', reason: 'insecure_media' }]);
  });

  test('in an offer is refused', async () => {
    const { events, ring, take } = await registeredEngine();
    expect(await (await ring({ body: plain })).response()).toMatchObject({ status: 488 });
    await events.next({ type: 'failed', reason: 'insecure_media' });

    const { callId, dialog } = await take();
    expect(await dialog.ask('INVITE', { body: plain })).toMatchObject({ status: 488 });
    expect(events.seen({ callId }).at(-1)).toMatchObject({ type: 'active' });
  });
});

test('a caller with a percent sign, who sends a malformed request, can still be hung up on', async () => {
  const { engine, peer, take } = await registeredEngine();
  const { callId, dialog } = await take({ from: '<sip:100%25@peer.test>' });
  expect(await dialog.ask('NOTIFY')).toMatchObject({ status: 400 });
  engine.hangup(callId);
  expect((await peer.next({ method: 'BYE' })).headers.to).toContain('sip:100%25@');
  expectNothingOpen();
});

test('an INVITE with no offer gets ours', async () => {
  const { engine, ring } = await registeredEngine();
  const { callId, dialog, response } = await ring({ body: '' });
  engine.answer(callId);
  expect((await response()).body).toContain('typ host');
  dialog.send('ACK', { body: sdpOf() });
  await pass(100);
  expect((await engine.readAudio(callId)).receivedPackets).toBeGreaterThan(0);
});

test('a hash is escaped, and what is no number never reaches the wire', async () => {
  const { engine, events, peer, dial } = await registeredEngine();
  for (const number of ['', '1@elsewhere.test', '1\r\nEvil: 1', '%', '1'.repeat(129)]) {
    engine.dial({ callId: 'bad', number, callerIdNumber: null });
    await events.next({ type: 'failed', reason: 'unknown_number' });
  }
  expect((await dial('#31#*9')).invite.uri).toBe('sip:%2331%23*9@peer.test');
  expect(peer.seen({ method: 'INVITE' })).toHaveLength(1);
});

describe('candidates', () => {
  const iceServers = [Object.freeze({ urls: ['stun:peer.test', 'turn:peer.test'] })];
  const kindsIn = ({ body }) => body.match(/(?<=typ )\w+/g);

  test.each([
    ['each kind is awaited', { host: 1, srflx: 100, relay: 300 }, ['host', 'srflx', 'relay']],
    ['a silent server is not', { host: 1, relay: 40_000 }, ['host']],
    ['the first one is, however late', { relay: 2000 }, ['relay']],
  ])('%s', async (_name, candidates, expected) => {
    const { dial } = await registeredEngine({ iceServers });
    media.candidates = candidates;
    expect(kindsIn((await dial()).invite)).toEqual(expected);
  });

  test.each([2, 4, 6, 8, 10, 12])(
    'one found %i ms into a quick answer is still in the next offer',
    async (delayMs) => {
      const { engine, events, peer } = await registeredEngine();
      media.candidates = { host: delayMs };
      const response = peer.newDialog().send('INVITE', { body: sdpOf() });
      await pass(3);
      const { callId } = await events.next({ type: 'incoming' });
      engine.answer(callId);
      await response();
      engine.hold(callId, true);
      expect(kindsIn(await peer.next({ method: 'INVITE' }))).toEqual(['host']);
    },
  );

  test('gathering ahead catches a slow relay, opens no microphone, and is given up when no call comes', async () => {
    const { engine, dial } = await registeredEngine({ iceServers });
    media.candidates = { host: 1, srflx: 500, relay: 900 };
    engine.prepare();
    await pass(61_000);
    expectNothingOpen();

    engine.prepare();
    engine.prepare();
    await pass(1000);
    expect(media.microphones).toEqual([]);
    expect(kindsIn((await dial()).invite)).toEqual(['host', 'srflx', 'relay']);
    expect(media.connections).toHaveLength(2);
  });
});
