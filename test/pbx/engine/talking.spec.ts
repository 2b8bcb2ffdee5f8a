import {
  answerNext,
  connect,
  expect,
  expectConversation,
  expectHearing,
  expectNothingOpen,
  test,
} from './fixtures';

test('mute outlasts hold, keys arrive once and in order, and quality is reported', async ({
  newExtension,
  newOutsideLine,
}) => {
  const [ada, client] = await Promise.all([
    newExtension({ displayName: 'Ada "<x>"\r\nEvil: 1' }),
    newOutsideLine(),
  ]);
  const callId = await ada.call(client.number, ada.login.callerIdNumber);
  await expectConversation(ada, client);
  const [invite] = ada.sent(/^INVITE/);
  expect(invite).toContain('From: "Ada \\"<x>\\" Evil: 1" <');
  expect(invite).toContain(`P-Preferred-Identity: <sip:${ada.login.callerIdNumber}@`);

  await Promise.all([...'1123#'].map((key) => ada.sendDtmf(callId, key)));
  await expect.poll(client.keys).toBe('1123#');

  await ada.mute(callId, true);
  await expectHearing(client, []);
  for (const held of [true, false]) {
    await ada.hold(callId, held);
    expect(await client.hears()).toEqual([]);
    await ada.next({ type: 'hold', held });
    await expectHearing(ada, held ? [] : [client]);
    expect(await client.hears()).toEqual([]);
  }
  await ada.mute(callId, false);
  await expectConversation(ada, client);

  const { quality } = await ada.next({ type: 'quality' });
  expect(Object.values(quality).filter(Number.isFinite)).toHaveLength(3);
  const reading = await ada.readAudio(callId);
  expect(Math.min(reading.sentEnergy, reading.receivedEnergy, reading.receivedPackets)).toBeGreaterThan(0);
});

test('each refusal has its plain reason', async ({ asterisk, newExtension }) => {
  await asterisk.configure({ dialplan: '[longcord](+)\nexten = _70XX,1,Hangup(${EXTEN:2})' });
  const ada = await newExtension();
  const refusals = [
    ['7017', 486, 'busy'],
    ['799', 404, 'unknown_number'],
    ['7019', 480, 'unavailable'],
    ['7021', 403, 'forbidden'],
    ['7034', 503, 'service_down'],
  ];
  for (const [number, status, reason] of refusals) {
    expect(await ada.next({ callId: await ada.call(number) })).toMatchObject({ type: 'failed', reason });
    expect(ada.wire.some(({ text }) => text.startsWith(`SIP/2.0 ${status}`))).toBe(true);
  }
  await expectNothingOpen(ada);
});

test('two devices ring: one declines, answers or signs out, and the other knows', async ({
  newExtension,
  newOutsideLine,
}) => {
  const [phone, client] = await Promise.all([newExtension(), newOutsideLine()]);
  const tablet = await newExtension({ login: phone.login });
  const ringBoth = () => {
    client.dial(phone.number);
    return Promise.all([phone, tablet].map((device) => device.next({ type: 'incoming' })));
  };
  const takeOnTablet = async ({ callId }) => {
    await tablet.answer(callId);
    await client.reaches('talking');
    await tablet.hangup(callId);
    await client.reaches('idle');
  };

  const [declined, ringingOn] = await ringBoth();
  expect(declined.reference).toMatch(/^[\da-f-]{36}$/);
  expect(ringingOn.reference).toBe(declined.reference);
  await phone.hangup(declined.callId);
  await expect.poll(() => phone.sent(/^SIP\/2.0 486/)).toHaveLength(1);
  await takeOnTablet(ringingOn);

  const [elsewhere, taken] = await ringBoth();
  await takeOnTablet(taken);
  await phone.next({ callId: elsewhere.callId, type: 'ended', reason: 'answered_elsewhere' });

  for (const offline of [false, true]) {
    await phone.register(phone.registration);
    if (offline) await phone.next({ status: 'connected' });
    await phone.setOffline(offline);
    await phone.unregister();
    await phone.setOffline(false);
    client.dial(phone.number);
    await takeOnTablet(await tablet.next({ type: 'incoming' }));
    expect(phone.seen({ type: 'incoming' })).toHaveLength(2);
  }
});

test('a caller is shown as text, or as nobody when withheld', async ({ asterisk, newExtension }) => {
  const [ada, bruno] = await Promise.all([newExtension(), newExtension()]);
  const ringAda = ` same = n,Goto(longcord-ring,${ada.number},1)`;
  const dialplan = [
    '[longcord](+)',
    'exten = 701,1,Set(CALLERID(name)=${URIDECODE(Zo%C3%AB%20%22Z%22%20%3Csip:9%40x%3E)})',
    ' same = n,Set(CALLERID(num)=4155550170)',
    ringAda,
    'exten = 702,1,Set(CALLERID(pres)=prohib)',
    ringAda,
    'exten = 703,1,Set(CALLERID(all)=)',
    ringAda,
  ];
  await asterisk.configure({ dialplan: dialplan.join('\n') });
  const nobody = { number: null, name: null };
  const callers = { 701: { number: '4155550170', name: 'Zoë "Z" <sip:9@x>' }, 702: nobody, 703: nobody };
  for (const [number, expected] of Object.entries(callers)) {
    await bruno.call(number);
    const { callId, peer } = await ada.next({ type: 'incoming' });
    expect(peer).toEqual(expected);
    await ada.hangup(callId);
  }
});

test('a second call waits, is taken, and is swapped with the first', async ({
  newExtension,
  newOutsideLine,
}) => {
  const [ada, bruno, client] = await Promise.all([newExtension(), newExtension(), newOutsideLine()]);
  const [first, atBruno] = await connect(ada, bruno);
  client.dial(ada.number);
  await client.reaches('calling');
  await expectConversation(ada, bruno);

  await ada.hold(first, true);
  const second = await answerNext(ada);
  await Promise.all([expectConversation(ada, client), expectHearing(bruno, [])]);
  await Promise.all([ada.hold(second, true), ada.hold(first, false)]);
  await Promise.all([expectConversation(ada, bruno), expectHearing(client, [])]);

  await bruno.hangup(atBruno);
  await ada.next({ callId: first, reason: 'peer_hung_up' });
  await ada.hold(second, false);
  await expectConversation(ada, client);
});
