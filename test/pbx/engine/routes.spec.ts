import { DAY_MS } from '@/contracts/limits';

import { startCoturn, startSilentIceServer } from '../../support/network/ice-servers';
import { answerNext, connect, expect, expectConversation, expectHearing, test } from './fixtures';

/** As in asterisk/rtp.conf. */
const MEDIA_PORTS = '10000-20000';

const kindsIn = (message) =>
  [...new Set([...message.matchAll(/ udp .* typ (\w+)/g)].map(([, kind]) => kind))].sort();

test('offers and answers hold each kind of candidate, and TURN carries a call past blocked UDP', async ({
  keep,
  newOutsideLine,
  newRoamingExtension,
}) => {
  const [coturn, ada, client] = await Promise.all([
    keep(startCoturn()),
    newRoamingExtension(),
    newOutsideLine(),
  ]);
  const useServers = (iceServers) => ada.register({ ...ada.registration, iceServers });
  const expectGatheredAhead = async () => {
    await expect.poll(async () => kindsIn(await ada.gathered())).toHaveLength(3);
    expect(await ada.census()).toMatchObject({ microphones: 0 });
  };
  const hangUp = async (callId) => {
    await ada.hangup(callId);
    await client.reaches('idle');
  };

  ada.roaming.drop(`udp sport ${MEDIA_PORTS}`, `udp dport ${MEDIA_PORTS}`);
  await test.step('outdated credentials give no relay, and the silence is reported', async () => {
    await useServers(coturn.iceServers('udp', Date.now() - DAY_MS));
    const callId = await ada.call(client.number);
    await ada.next({ callId, type: 'silence', silent: true });
    await expectHearing(ada, []);
    await hangUp(callId);
  });

  await test.step('over UDP, as caller and as callee', async () => {
    await useServers(coturn.iceServers('udp'));
    await ada.prepare();
    await expectGatheredAhead();
    const placed = await ada.call(client.number);
    await expectConversation(ada, client);
    expect(await ada.census()).toMatchObject({ connections: 1 });
    expect(kindsIn(ada.sent(/^INVITE/).at(-1))).toEqual(['host', 'relay', 'srflx']);
    await hangUp(placed);

    client.dial(ada.number);
    await expectGatheredAhead();
    const taken = await answerNext(ada);
    await expectConversation(ada, client);
    const answer = ada.sent(/^SIP\/2.0 200.*m=audio/s).at(-1);
    expect(kindsIn(answer)).toEqual(['host', 'relay', 'srflx']);
    // The answer that went out early must be true of the one that was then applied.
    const essence = (sdp) => sdp.match(/^a=(ssrc:\d+|ice-\S+|fingerprint.*|setup.*|sendrecv)/gm);
    expect(essence(answer)).toEqual(essence(await ada.gathered()));
    await hangUp(taken);
  });

  ada.roaming.drop('meta l4proto udp');
  await test.step('over TCP, with no UDP at all', async () => {
    await useServers(coturn.iceServers('tcp'));
    await ada.call(client.number);
    await expectConversation(ada, client);
  });
});

test('servers that never answer stall neither dialling nor answering', async ({ keep, newExtension }) => {
  const { iceServers } = await keep(startSilentIceServer());
  const [ada, bruno] = await Promise.all([newExtension({ iceServers }), newExtension({ iceServers })]);
  // Gathering would go on for 40 s, which is longer than these wait.
  await connect(ada, bruno);
  await expectConversation(ada, bruno);
  expect(kindsIn(ada.sent(/^INVITE/)[0])).toEqual(['host']);
});
