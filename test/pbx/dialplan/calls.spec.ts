import { sampleCompany } from '../../support/sample-session';
import { expect, expectConversation } from '../fixtures';
import { test } from './scripted-hook';

test('a caller’s name stays text, a withheld number stays withheld, and a report is repeated until taken', async ({
  asterisk,
  hook,
  newOutsideLine,
}) => {
  const name = 'A)${SET(GLOBAL(X)=1)},&reason=b^$[1+1]:2';
  hook.answers.missed = () => (hook.asked('missed').length === 1 ? 503 : { verdict: 'noted' });
  (await newOutsideLine({ name })).dial('2025550101');

  await expect.poll(() => hook.asked('missed')).toHaveLength(2);
  const { call } = hook.asked('ring')[0];
  const report = {
    call,
    name: name.replace(':', '-'),
    extension: '201',
    reason: 'phone_unreachable',
    from: '+14155550170',
  };
  expect(hook.asked('missed')).toMatchObject([report, report]);
  expect(await asterisk.cli('dialplan show globals')).not.toMatch(/\bX=/);

  (await newOutsideLine({ withheld: true })).dial('201');
  await expect.poll(() => hook.asked('missed')[2]).toMatchObject({ from: '' });
  await expect.poll(asterisk.channels).toEqual([]);
  expect(asterisk.log()).not.toContain(`Bearer ${hook.key}`);
});

test('each missed call is reported with its reason, and an answered or declined one is not', async ({
  asterisk,
  hook,
  newDeskPhone,
  newOutsideLine,
}) => {
  const desk = await newDeskPhone(asterisk.logins[0], { autoAnswer: false });
  const caller = await newOutsideLine();
  const ringThen = async (act) => {
    caller.dial('201');
    await desk.reaches('ringing');
    await act();
    await expect.poll(asterisk.channels).toEqual([]);
  };

  await ringThen(() => desk.answer().then(caller.hangUp));
  await ringThen(desk.hangUp);
  await ringThen(caller.hangUp);
  await asterisk.cli('dialplan set global LONGCORD_RING_SECONDS 2');
  await ringThen(() => desk.reaches('idle'));
  hook.answers.ring = () => ({ verdict: 'do_not_disturb' });
  caller.dial('201');

  await expect
    .poll(() => hook.asked('missed').map(({ reason }) => reason))
    .toEqual(['caller_hung_up', 'not_answered', 'do_not_disturb']);
  expect(desk.callers()).toHaveLength(4);
});

test('a silent hook does not keep a call from going through', async ({
  asterisk,
  hook,
  newDeskPhone,
  newOutsideLine,
}) => {
  hook.answers.ring = () => 'silence';
  const desk = await newDeskPhone(asterisk.logins[0]);
  const caller = await newOutsideLine();
  caller.dial('201');
  await expectConversation(caller, desk);
});

async function callUntilMobileIsAsked({ asterisk, hook, newOutsideLine }) {
  const [caller, mobile] = [await newOutsideLine(), await newOutsideLine()];
  hook.answers.ring = () => ({ verdict: 'ring_or_mobile' });
  hook.answers.mobile = () => ({ verdict: 'dial', number: mobile.number, callerId: '+12025550101' });
  caller.dial('201');
  await expect.poll(asterisk.channels).toContainEqual(expect.stringContaining('!Read!'));
  expect(caller.state()).toBe('calling');
  return [caller, mobile];
}

for (const [behaviour, act] of [
  ['hangs up', (mobile) => mobile.hangUp()],
  ['presses 2', (mobile) => mobile.press('2')],
]) {
  test(`a mobile that answers and ${behaviour} leaves the caller to the office voicemail`, async ({
    asterisk,
    hook,
    newOutsideLine,
  }) => {
    await asterisk.configure({ mailboxes: ['201'] });
    const [, mobile] = await callUntilMobileIsAsked({ asterisk, hook, newOutsideLine });
    act(mobile);

    await expect.poll(asterisk.channels).toContainEqual(expect.stringContaining('!VoiceMail!201@default'));
    await expect.poll(() => hook.asked('missed')).toMatchObject([{ reason: 'phone_unreachable' }]);
  });
}

test('a call that the mobile takes is missed only if the caller left before the 1', async ({
  asterisk,
  hook,
  newOutsideLine,
}) => {
  const [caller, mobile] = await callUntilMobileIsAsked({ asterisk, hook, newOutsideLine });
  mobile.press('1');
  await caller.reaches('talking').then(caller.hangUp);
  await expect.poll(asterisk.channels).toEqual([]);
  expect(hook.asked('missed')).toEqual([]);

  const [impatient, lateMobile] = await callUntilMobileIsAsked({ asterisk, hook, newOutsideLine });
  impatient.hangUp();
  await impatient.reaches('idle');
  lateMobile.press('1');
  await expect.poll(() => hook.asked('missed')).toMatchObject([{ from: impatient.number }]);
});

test('a caller who is transferred to nobody comes back', async ({
  asterisk,
  hook,
  newDeskPhone,
  newOutsideLine,
}) => {
  const desk = await newDeskPhone(asterisk.logins[0], { autoAnswer: false });
  const decliner = await newDeskPhone(asterisk.logins[1], { autoAnswer: false });
  const caller = await newOutsideLine();
  caller.dial('201');
  await desk.answer();

  const takeBack = () => desk.answer().then(() => expectConversation(caller, desk));
  hook.answers.ring = ({ extension }) => ({ verdict: extension === '204' ? 'do_not_disturb' : 'ring' });

  for (const [target, status] of Object.entries({ 203: 503, 204: 486 })) {
    desk.transfer(target);
    await expect.poll(desk.log).toContain(`transfer failed: ${status}`);
    await takeBack();
  }
  desk.transfer('202');
  await decliner.reaches('ringing').then(decliner.hangUp);
  await takeBack();
  expect(caller.endings()).toEqual([]);
});

test('the outside-line prefix stays off the trunk, and the main number takes the documented route', async ({
  asterisk,
  newDeskPhone,
  newOutsideLine,
}) => {
  await asterisk.configure({
    company: { ...sampleCompany, dialForm: 'national', outsidePrefix: '9' },
    dialplan: '[longcord-incoming](+)\nexten => +12025550100,1,Goto(longcord-extensions,201,1)',
  });
  const desk = await newDeskPhone(asterisk.logins[0]);
  const [client, dispatcher] = [await newOutsideLine(), await newOutsideLine({ number: '911' })];

  for (const [dialled, line, onTrunk] of [
    ['94155550171', client, '4155550171'],
    ['911', dispatcher, '911'],
    ['9911', dispatcher, '911'],
  ]) {
    desk.dial(dialled);
    await line.reaches('talking');
    expect([await line.dialledAs(), line.callers().at(-1).number]).toEqual([onTrunk, '+12025550101']);
    line.hangUp();
    await expect.poll(asterisk.channels).toEqual([]);
  }
  client.dial(sampleCompany.mainNumber);
  await desk.reaches('talking');
});
