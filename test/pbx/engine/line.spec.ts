import { randomUUID } from 'node:crypto';

import { expect, expectHearing, test } from './fixtures';

test('voicemail counts and desk-phone calls are reported, also on a new socket', async ({
  asterisk,
  newDeskPhone,
  newExtension,
}) => {
  await asterisk.configure({ mailboxes: [asterisk.logins[0].extension] });
  const desk = await newDeskPhone(asterisk.logins[3]);
  const ada = await newExtension();
  await ada.watchDeskPhones(['799', desk.number]);
  await asterisk.leaveVoicemail(ada.number);

  desk.dial('*43');
  await ada.next({ type: 'deskPhone', extension: desk.number, onCall: true });
  ada.network.cut();
  await ada.next({ type: 'deskPhone', onCall: false });
  await ada.next({ type: 'deskPhone', onCall: true });
  desk.hangUp();
  await ada.next({ type: 'deskPhone', onCall: false });
  await ada.next({ type: 'voicemail', unheard: 1 });
});

test('a restart ends the call and the line returns; a changed password is tried twice', async ({
  asterisk,
  newExtension,
}) => {
  const ada = await newExtension();
  const lost = await ada.call('*43');
  await expectHearing(ada, [ada]);
  await asterisk.restart();
  await ada.next({ status: 'retrying' });
  await ada.next({ status: 'connected' });
  // It ends or fails, by whether Asterisk is back within 20 s.
  await expect.poll(() => ada.readAudio(lost)).toBeNull();

  const password = randomUUID();
  await asterisk.configure({ extensions: [{ ...ada.login, password }, ...asterisk.logins.slice(1)] });
  const triesBefore = ada.sent(/^Authorization/m).length;
  await ada.watchDeskPhones(asterisk.logins.map(({ extension }) => extension));
  await ada.next({ status: 'refused' });
  await ada.checkConnection();
  await ada.register(ada.registration);
  await ada.next({ callId: await ada.call('*43'), reason: 'line_down' });
  expect(ada.sent(/^Authorization/m)).toHaveLength(triesBefore + 2);

  await ada.register({ ...ada.registration, password });
  await ada.next({ status: 'connected' });
  await ada.call('*43');
  await expectHearing(ada, [ada]);
});
