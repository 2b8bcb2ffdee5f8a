import { expect, expectConversation, expectHearing, test } from './fixtures';

/** The engine calls, and the peer answers. */
async function talk({ phone, peer }) {
  const media = await peer.newMedia();
  const callId = await phone.call('202');
  const invite = await answerInvite(peer, media);
  await expectConversation(phone, peer);
  return { callId, media, dialog: peer.dialogOf(invite) };
}

async function answerInvite(peer, media) {
  const invite = await peer.next({ method: 'INVITE' });
  peer.reply(invite, 200, { body: await media.answer(invite.body) });
  await peer.next({ method: 'ACK', callId: invite.callId, cseq: invite.cseq });
  return invite;
}

async function offer(dialog, media, headers = {}) {
  const response = await dialog.ask('INVITE', { headers, body: await media.offer() });
  await media.accept(response.body);
  dialog.send('ACK');
  return response;
}

test('ringback lasts until early audio really comes, and the call starts at the answer', async ({
  scripted: { phone, peer },
}) => {
  const media = await peer.newMedia();
  const callId = await phone.call('202');
  const invite = await peer.next({ method: 'INVITE' });
  peer.reply(invite, 180);
  await phone.next({ type: 'ringing', earlyAudio: false });

  await media.sendPackets(false);
  const body = await media.answer(invite.body);
  peer.reply(invite, 183, { body });
  await expectHearing(peer, [phone]);
  expect(phone.seen({ callId })).toHaveLength(1);
  await media.sendPackets(true);
  await phone.next({ type: 'ringing', earlyAudio: true });
  await expectHearing(phone, [peer]);
  expect(phone.seen({ type: 'active' })).toEqual([]);

  peer.reply(invite, 200, { body });
  await phone.next({ type: 'active' });
  await expectConversation(phone, peer);
});

test('a refused hold leaves the call as it was, and crossed holds both end up right', async ({
  scripted,
}) => {
  const { phone, peer } = scripted;
  const { callId, media, dialog } = await talk(scripted);
  await phone.hold(callId, true);
  peer.reply(await peer.next({ method: 'INVITE' }), 488);
  await phone.next({ type: 'holdRefused' });
  await expectConversation(phone, peer);

  await phone.hold(callId, true);
  const ours = await peer.next({ method: 'INVITE' });
  await media.direct('sendonly');
  expect(await dialog.ask('INVITE', { body: await media.offer() })).toMatchObject({ status: 491 });
  const retried = await media.offer();
  peer.reply(ours, 491);
  await media.accept((await dialog.ask('INVITE', { body: retried })).body);
  dialog.send('ACK');
  expect((await answerInvite(peer, media)).cseq).toBeGreaterThan(ours.cseq);
  await phone.next({ type: 'hold', held: true });

  await media.direct('sendrecv');
  expect((await offer(dialog, media)).body).toContain('a=sendonly');
  await Promise.all([expectHearing(peer, []), expectHearing(phone, [])]);
  await phone.hold(callId, false);
  await answerInvite(peer, media);
  await expectConversation(phone, peer);
});

test('a muted call stays muted through their offer, their transfer and their takeover', async ({
  scripted,
}) => {
  const { phone, peer } = scripted;
  const { callId, media, dialog } = await talk(scripted);
  await phone.mute(callId, true);
  await expectHearing(peer, []);
  const expectOnlyListening = async () => {
    await expectHearing(phone, [peer]);
    expect(await peer.hears()).toEqual([]);
  };

  const withOurOffer = await dialog.ask('INVITE');
  dialog.send('ACK', { body: await media.answer(withOurOffer.body) });
  await expectOnlyListening();

  await dialog.ask('REFER', { headers: { 'Refer-To': '<sip:203@peer.test>' } });
  const second = peer.dialogOf(await answerInvite(peer, await peer.newMedia()));
  expect(await phone.next({ type: 'peerChanged' })).toMatchObject({ callId, peer: { number: '203' } });
  await peer.next({ method: 'BYE', callId: dialog.callId });
  await expectOnlyListening();

  const third = peer.newDialog('"Dora" <sip:204@peer.test>');
  await offer(third, await peer.newMedia(), { Replaces: second.name() });
  expect(await phone.next({ type: 'peerChanged' })).toMatchObject({ callId, peer: { name: 'Dora' } });
  await peer.next({ method: 'BYE', callId: second.callId });
  await expectOnlyListening();

  await phone.mute(callId, false);
  await expectConversation(phone, peer);
  expect(await phone.census()).toMatchObject({ connections: 1, microphones: 1, players: 1 });
  expect(phone.seen({ type: 'incoming' })).toEqual([]);
});

test('where Replaces is refused, a new peer connection takes over within the dialog', async ({
  scripted,
}) => {
  const { phone, peer } = scripted;
  const { media, dialog } = await talk(scripted);
  await media.sendPackets(false);
  await expectHearing(phone, []);
  phone.network.cut();
  for (const number of ['202', '201'])
    peer.reply(await peer.next({ method: 'INVITE', uri: `sip:${number}@peer.test` }), 420);

  const renewed = await peer.newMedia();
  expect(await answerInvite(peer, renewed)).toMatchObject({ callId: dialog.callId });
  await answerInvite(peer, renewed);
  await phone.next({ reconnecting: false });
  await expectConversation(phone, peer);
  expect(await phone.census()).toMatchObject({ connections: 1, players: 1 });
});
