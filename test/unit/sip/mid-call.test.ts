import { transferOutcome } from '@/test/support/engine/scripted-peer';

import { media, sdpOf } from './support/fake-webrtc';
import { expectNothingOpen, pass, registeredEngine } from './support/scripted-engine';

const endsIn = (events) => [...events.seen({ type: 'ended' }), ...events.seen({ type: 'failed' })];

describe('session timers', () => {
  test.each([120, 3600])('a 422 that asks for %i s is tried again', async (least) => {
    const { events, peer, dial, acceptInvite } = await registeredEngine();
    peer.reply((await dial()).invite, 422, { headers: { 'Min-SE': least } });
    const { headers } = await acceptInvite();
    expect(headers['min-se']).toBe(`${least}`);
    expect(parseInt(headers['session-expires'])).toBeGreaterThanOrEqual(least);
    await events.next({ type: 'active' });
  });

  test('we refresh when it falls to us, and a hold stays a hold', async () => {
    const { engine, events, peer, place, acceptInvite } = await registeredEngine();
    const timer = { 'Session-Expires': '120;refresher=uac' };
    engine.hold((await place(timer)).callId, true);
    await acceptInvite(timer);
    for (let refreshes = 1; refreshes <= 4; refreshes++) {
      await pass(61_000);
      expect(peer.seen({ method: 'INVITE' })).toHaveLength(2 + refreshes);
      expect((await acceptInvite(timer)).body).toContain('a=sendonly');
    }
    expect(endsIn(events)).toEqual([]);
  });

  test('their refreshes keep the call up, and it fails when they stop', async () => {
    const { events, take } = await registeredEngine();
    const headers = { 'Session-Expires': '120;refresher=uac', Supported: 'timer' };
    const { dialog } = await take({ headers });
    for (const method of ['UPDATE', 'INVITE', 'UPDATE', 'INVITE']) {
      await pass(60_000);
      const body = method === 'INVITE' ? sdpOf() : '';
      expect(await dialog.ask(method, { headers, body })).toMatchObject({ status: 200 });
      if (body) dialog.send('ACK');
    }
    expect(endsIn(events)).toEqual([]);
    await pass(135_000);
    expect(endsIn(events)).toMatchObject([{ reason: 'network_lost' }]);
  });
});

describe('hold', () => {
  test.each([403, 488, 500, 603])('refused with %i gives the sound back', async (status) => {
    const { engine, events, peer, place } = await registeredEngine();
    engine.hold((await place()).callId, true);
    expect(media.microphones[0].enabled).toBe(false);
    peer.reply(await peer.next({ method: 'INVITE' }), status);
    await events.next({ type: 'holdRefused' });
    expect(media.microphones[0].enabled).toBe(true);
    expect(endsIn(events)).toEqual([]);
  });

  test.each([
    [491, {}],
    [500, { 'Retry-After': 3 }],
  ])('is asked again after %i, once, with a newer offer', async (status, headers) => {
    const { engine, events, peer, take, acceptInvite } = await registeredEngine();
    const { callId, dialog } = await take();
    engine.hold(callId, true);
    const first = await peer.next({ method: 'INVITE' });
    expect(await dialog.ask('INVITE', { body: sdpOf({ direction: 'sendonly' }) })).toMatchObject({
      status: 491,
    });
    expect(media.connections[0].remoteDescription.sdp).toContain('a=sendrecv');
    peer.reply(first, status, { headers });

    const second = await acceptInvite();
    await events.next({ type: 'hold', held: true });
    await pass(5000);
    expect(peer.seen({ method: 'INVITE' }).map(({ cseq }) => cseq)).toEqual([first.cseq, first.cseq + 1]);
    expect([first, second].map(({ body }) => body.match(/^o=- \d+ (\d+)/m)[1])).toEqual(['2', '3']);
  });

  test('quick presses end on the last wish', async () => {
    const { engine, events, place, acceptInvite } = await registeredEngine();
    const { callId } = await place();
    for (const held of [true, false, true, false]) engine.hold(callId, held);
    expect((await acceptInvite()).body).toContain('a=sendonly');
    expect((await acceptInvite()).body).toContain('a=sendrecv');
    await events.next({ type: 'hold', held: false });
    expect(media.microphones[0].enabled).toBe(true);
  });
});

test('keys wait for the answer and for each comma, and a refused one stops no other', async () => {
  const { engine, peer, dial } = await registeredEngine();
  const keys = () => peer.seen({ method: 'INFO' }).map(({ body }) => body.match(/Signal=(.)/)[1]);
  peer.habits.INFO = (request) => peer.reply(request, 500);
  const { callId, invite } = await dial();
  engine.sendDtmf(callId, '1\r\n1,#');
  await pass(1000);
  peer.reply(invite, 200, { body: sdpOf() });
  await pass(1500);
  expect(keys()).toEqual(['1', '1']);
  await pass(1500);
  expect(keys()).toEqual(['1', '1', '#']);
});

test('silence is reported within 5 s, but not while the far end holds', async () => {
  const { events, place } = await registeredEngine();
  const { dialog } = await place();
  media.connections[0].receives = false;
  await pass(5000);
  expect(events.seen({ type: 'silence' })).toMatchObject([{ silent: true }]);

  await dialog.ask('INVITE', { body: sdpOf({ direction: 'inactive' }) });
  dialog.send('ACK');
  await pass(20_000);
  expect(events.seen({ type: 'silence' })).toMatchObject([{ silent: true }, { silent: false }]);
});

describe('a microphone that is lost', () => {
  const denied = () => Promise.reject(new Error('No microphone'));

  test('gives way to the next one that opens, muted as before', async () => {
    const { engine, events, place } = await registeredEngine();
    const { callId } = await place();
    engine.mute(callId, true);
    media.allowMicrophone = jest.fn().mockImplementationOnce(denied);
    media.microphones[0].onended();
    await pass(10_000);
    expect(media.microphones).toMatchObject([{ released: true }, { released: false, enabled: false }]);
    expect(media.connections[0].transceivers[0].sender.track).toBe(media.microphones[1]);
    expect(endsIn(events)).toEqual([]);
    engine.hangup(callId);
    expectNothingOpen();
  });

  test('for good fails the call, and releases the far end', async () => {
    const { events, peer, take } = await registeredEngine();
    await take();
    media.allowMicrophone = denied;
    media.microphones[0].onended();
    await events.next({ type: 'failed', reason: 'no_microphone' });
    await peer.next({ method: 'BYE' });
    expectNothingOpen();
  });
});

describe('our transfer', () => {
  test.each([
    [403, null, 'forbidden'],
    [603, null, 'forbidden'],
    [202, 486, 'busy'],
    [202, 404, 'unknown_number'],
    [202, 503, 'unavailable'],
    [202, null, 'unavailable'],
  ])('with %i, then %s, leaves the call ours and says why', async (status, outcome, reason) => {
    const { engine, events, peer, take } = await registeredEngine();
    const { callId, dialog } = await take();
    peer.habits.INVITE = (request) => peer.reply(request, 200, { body: sdpOf() });
    engine.transfer(callId, { number: '203' });
    peer.reply(await peer.next({ method: 'REFER' }), status);
    if (outcome) dialog.send('NOTIFY', transferOutcome(outcome));
    await pass(125_000);
    expect(events.seen({ type: 'transferFailed' })).toMatchObject([{ reason }]);
    expect(endsIn(events)).toEqual([]);
  });

  test.each(['rings back', 'is gone'])('that failed ends when the caller %s', async (what) => {
    const { engine, events, peer, ring, take } = await registeredEngine();
    const { callId, dialog } = await take();
    await pass(1000);
    engine.transfer(callId, { number: '203' });
    peer.reply(await peer.next({ method: 'REFER' }), 202);
    await dialog.ask('NOTIFY', transferOutcome(486));
    await ring({ from: '<sip:204@peer.test>' });
    expect(endsIn(events)).toEqual([]);

    if (what === 'rings back') await ring();
    else media.connections[0].connectionState = 'disconnected';
    await events.next({ callId, type: 'ended' });
    expect(events.seen({ type: 'reconnecting' })).toEqual([]);
  });

  test.each([
    ['resumed', 'transferred'],
    ['left alone', 'peer_hung_up'],
  ])('that failed, and is %s before a BYE, ends as %s', async (what, reason) => {
    const { engine, events, peer, take, acceptInvite } = await registeredEngine();
    const { callId, dialog } = await take();
    engine.hold(callId, true);
    await acceptInvite();
    engine.transfer(callId, { number: '203' });
    peer.reply(await peer.next({ method: 'REFER' }), 202);
    await dialog.ask('NOTIFY', transferOutcome(486));
    if (what === 'resumed') engine.hold(callId, false);
    await dialog.ask('BYE');
    expect(endsIn(events)).toMatchObject([{ reason }]);
  });

  test.each([
    [481, { type: 'ended', reason: 'transferred' }],
    [200, { type: 'transferFailed' }],
  ])('whose answer went down with the socket is judged by the rescue’s %i', async (status, outcome) => {
    const { engine, events, network, peer, take } = await registeredEngine();
    engine.transfer((await take()).callId, { number: '203' });
    await peer.next({ method: 'REFER' });
    peer.habits.REFER = (request) => peer.reply(request, 500);
    peer.habits.INVITE = (request) => peer.reply(request, status, { body: sdpOf() });
    network.cut();
    await pass(10_000);
    expect([...events.seen({ type: 'transferFailed' }), ...endsIn(events)]).toMatchObject([outcome]);
  });

  test.each([200, 488])(
    'first moves both Opus calls to G.711, which gets %i, and sends no packets until it has failed',
    async (status) => {
      const { engine, peer, place, take } = await registeredEngine();
      const [colleague, client] = [await place(), await take({ from: '<sip:+14155550170@peer.test>' })];
      peer.habits.INVITE = (request) => peer.reply(request, status, { body: sdpOf() });
      engine.transfer(colleague.callId, { callId: client.callId });
      const refer = await peer.next({ method: 'REFER' });
      const moves = [colleague, client].map(({ dialog }) =>
        peer
          .seen({ method: 'INVITE' })
          .find(({ headers }) => headers.replaces?.startsWith(`${dialog.callId};`)),
      );
      for (const { body } of moves) expect(body).toContain('SAVPF 0 8\r');
      const { callId } = status === 200 ? moves[1] : client.dialog;
      expect(decodeURIComponent(refer.headers['refer-to'])).toContain(`Replaces=${callId};`);

      const sentTracks = () =>
        media.connections
          .filter(({ connectionState }) => connectionState !== 'closed')
          .map(({ transceivers }) => transceivers[0].sender.track);
      expect(sentTracks()).toEqual([null, null]);
      peer.reply(refer, 403);
      await pass(100);
      expect(sentTracks()).toEqual(media.microphones);
    },
  );

  test('goes ahead when the socket drops during that move', async () => {
    const { engine, network, peer, place, take } = await registeredEngine();
    const [colleague, client] = [await place(), await take({ from: '<sip:+14155550170@peer.test>' })];
    engine.transfer(colleague.callId, { callId: client.callId });
    await peer.next({ method: 'INVITE' });
    peer.habits.INVITE = (request) => peer.reply(request, 200, { body: sdpOf() });
    network.cut();
    await pass(5000);
    expect(peer.seen({ method: 'REFER' })).toHaveLength(1);
  });

  test('names an incoming call as its far end knows it, and takes two hang-ups for success', async () => {
    const { engine, events, peer, place, take } = await registeredEngine();
    const [first, second] = [await place(), await take({ from: '<sip:203@peer.test>' })];
    peer.habits.INVITE = (request) => peer.reply(request, 488);
    engine.transfer(first.callId, { callId: second.callId });
    const refer = await peer.next({ method: 'REFER' });
    const ourTag = second.answer.headers.to.split('tag=')[1];
    expect(decodeURIComponent(refer.headers['refer-to'])).toBe(
      `<sip:203@peer.test?Replaces=${second.dialog.callId};to-tag=peer;from-tag=${ourTag}>`,
    );
    peer.reply(refer, 202);
    for (const { dialog } of [first, second]) await dialog.ask('BYE');
    expect(endsIn(events)).toMatchObject([{ reason: 'transferred' }, { reason: 'transferred' }]);
    expectNothingOpen();
  });
});

describe('their transfer', () => {
  const referTo = (target) => ({ headers: { 'Refer-To': `<${target}>` } });

  test('is not followed beyond the directory', async () => {
    const { peer, take } = await registeredEngine();
    const { dialog } = await take();
    expect(await dialog.ask('REFER', referTo('sip:+19005550100@peer.test'))).toMatchObject({ status: 403 });
    expect(peer.seen({ method: 'INVITE' })).toEqual([]);
  });

  test('that fails is reported, and the call goes on', async () => {
    const { events, peer, take } = await registeredEngine();
    await (await take()).dialog.ask('REFER', referTo('sip:203@peer.test'));
    peer.reply(await peer.next({ method: 'INVITE' }), 486);
    await pass(100);
    expect(peer.seen({ method: 'NOTIFY' }).map(({ body }) => body.split(' ')[1])).toEqual(['100', '486']);
    expect(endsIn(events)).toEqual([]);
  });

  test('goes through our own phone system, and outlives their hang-up', async () => {
    const { events, take, acceptInvite } = await registeredEngine();
    const { callId, dialog } = await take();
    await dialog.ask(
      'REFER',
      referTo('sip:203@other.test?Replaces=a%3Bto-tag%3Db%3Bfrom-tag%3Dc%0D%0AEvil:1'),
    );
    await dialog.ask('BYE');
    const { uri, headers } = await acceptInvite();
    expect([uri, headers.replaces]).toEqual(['sip:203@peer.test', 'a;to-tag=b;from-tag=c Evil:1']);
    expect(await events.next({ type: 'peerChanged' })).toMatchObject({ callId, peer: { number: '203' } });
    expect(endsIn(events)).toEqual([]);
  });
});
