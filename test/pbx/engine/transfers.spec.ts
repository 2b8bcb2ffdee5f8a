import { answerNext, connect, expect, expectConversation, expectNothingOpen, test } from './fixtures';

test('a blind transfer comes back from an unknown or absent target, and reaches a real one', async ({
  asterisk,
  newExtension,
  newOutsideLine,
}) => {
  const [ada, bruno, client] = await Promise.all([newExtension(), newExtension(), newOutsideLine()]);
  const [, first] = await connect(bruno, ada);

  await ada.transfer(first, { number: '799' });
  await ada.next({ type: 'transferFailed', reason: 'unknown_number' });
  await expectConversation(ada, bruno);

  // Asterisk has let go of our leg by the time it knows, so the caller rings again.
  await ada.transfer(first, { number: asterisk.logins[4].extension });
  await ada.next({ callId: first, type: 'ended' });
  const second = await answerNext(ada);
  await expectConversation(ada, bruno);

  await ada.transfer(second, { number: client.number });
  await ada.next({ callId: second, type: 'ended', reason: 'transferred' });
  await expectConversation(bruno, client);
  await expectNothingOpen(ada);
});

test('an attended transfer joins two calls, whoever placed them, and each sees the other', async ({
  newExtension,
}) => {
  const [ada, bruno, carla] = await Promise.all([newExtension(), newExtension(), newExtension()]);
  for (const adaAsks of [true, false]) {
    const [atBruno, caller] = await connect(bruno, ada);
    await ada.hold(caller, true);
    const asked = adaAsks ? (await connect(ada, carla))[0] : (await connect(carla, ada))[1];
    await expectConversation(ada, carla);

    await ada.transfer(caller, { callId: asked });
    for (const callId of [caller, asked]) await ada.next({ callId, type: 'ended', reason: 'transferred' });
    await expectConversation(bruno, carla);
    const { peer } = await bruno.next({ callId: atBruno, type: 'peerChanged' });
    expect(peer).toEqual({ number: carla.number, name: carla.login.name });
    await bruno.hangup(atBruno);
  }
  expect(ada.seen({ type: 'peerChanged' })).toEqual([]);
  await expectNothingOpen(ada);
});

test('a client or a desk phone that we rang hears the colleague who takes it over', async ({
  asterisk,
  newDeskPhone,
  newExtension,
  newOutsideLine,
}) => {
  const desk = await newDeskPhone(asterisk.logins[3]);
  const [ada, bruno, outside] = await Promise.all([newExtension(), newExtension(), newOutsideLine()]);
  // Each phone numbers its packets from a random start, so one transfer proves little.
  for (const client of [outside, desk].flatMap((party) => Array(4).fill(party))) {
    const caller = await ada.call(client.number);
    await expectConversation(ada, client);
    await ada.hold(caller, true);
    const [asked, atBruno] = await connect(ada, bruno);
    await ada.transfer(caller, { callId: asked });
    await ada.next({ callId: caller, type: 'ended', reason: 'transferred' });
    await expectConversation(bruno, client);
    await bruno.hangup(atBruno);
    await client.reaches('idle');
  }
  await expectNothingOpen(ada);
});
