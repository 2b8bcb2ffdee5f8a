import { expect, expectConversation } from '../fixtures';
import { test } from './scripted-hook';

const ADMIT = { verdict: 'admit', bridge: 'abc123', guests: '' };

test('without a hook, a room is a plain room', async ({ asterisk, newDeskPhone, newOutsideLine }) => {
  const callers = [await newDeskPhone(asterisk.logins[0]), await newOutsideLine()];
  for (const caller of callers) caller.dial('8001');
  await expectConversation(...callers);
});

test('a room asks a failing hook twice, and stays closed without an answer', async ({
  hook,
  newOutsideLine,
}) => {
  const caller = await newOutsideLine();
  caller.dial('8001');
  await expect.poll(caller.endings).toEqual([expect.stringContaining('403')]);
  expect(hook.asked('room')).toHaveLength(2);

  hook.answers.room = () => (hook.asked('room').length === 3 ? 500 : ADMIT);
  caller.dial('8001');
  await caller.reaches('talking');
});

test('the dial-in number takes a room and a PIN, which keeps its zeros and is not logged', async ({
  asterisk,
  hook,
  newOutsideLine,
}) => {
  const pin = '00739158';
  hook.answers.room = (request) => (request.pin === pin ? ADMIT : { verdict: 'ask_pin' });
  const guest = await newOutsideLine();
  guest.dial('+12025550199');
  await expect.poll(asterisk.log).toContain('conf-getconfno.');
  guest.press('8002#');
  await expect
    .poll(() => hook.asked('room'))
    .toMatchObject([{ room: '8002', extension: '', from: guest.number }]);
  guest.press(`${pin}#`);

  await expect.poll(asterisk.channels).toContainEqual(expect.stringContaining('!ConfBridge!longcord-abc123'));
  expect(asterisk.log()).not.toContain(pin);
});

test('a guest who was rung cannot stay on the company’s bill for ever', async ({
  asterisk,
  hook,
  newDeskPhone,
  newOutsideLine,
}) => {
  await asterisk.configure({ dialplan: '[globals]\nLONGCORD_GUEST_SECONDS=2' });
  const [host, guest] = [await newDeskPhone(asterisk.logins[0]), await newOutsideLine()];
  hook.answers.room = () => ({ ...ADMIT, guests: guest.number });
  host.dial('8001');
  await expect.poll(asterisk.channels).toContainEqual(expect.stringContaining('!Read!'));
  guest.press('1');

  await guest.reaches('idle');
  expect(asterisk.log()).toMatch(/ConfBridge\("Local\/.*longcord-abc123/);
  expect(host.state()).toBe('talking');
});

test('the trunk reaches no outside line and no mailbox', async ({ newOutsideLine }) => {
  const [caller, other] = [await newOutsideLine(), await newOutsideLine()];
  for (const [index, number] of [other.number, '911', '*97'].entries()) {
    caller.dial(number);
    await expect.poll(() => caller.endings()[index]).toContain('404');
  }
});
