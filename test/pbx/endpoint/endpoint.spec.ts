import { TIMING } from '@/contracts/limits';

import { expect, expectConversation, test } from '../engine/fixtures';

test('a phone cannot claim another number, and its far end is released when it vanishes', async ({
  asterisk,
  newExtension,
  newOutsideLine,
}) => {
  const [phone, client] = await Promise.all([newExtension(), newOutsideLine()]);
  await phone.call(client.number, asterisk.logins[1].callerIdNumber);
  await expectConversation(phone, client);
  expect(client.callers()).toMatchObject([{ number: phone.login.callerIdNumber }]);

  const [, patience] = (await asterisk.cli(`pjsip show endpoint ${phone.number}`)).match(
    /rtp_timeout +: (\d+)/,
  );
  expect(patience * 1000).toBeGreaterThan(TIMING.callRecoveryMs);
  await phone.close();
  await client.reaches('idle', { timeout: 60_000 });
  expect(asterisk.log()).toContain('for lack of audio RTP activity');
});
