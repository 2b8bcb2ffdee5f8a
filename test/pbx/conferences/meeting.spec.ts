import { randomUUID } from 'node:crypto';

import { devContext } from '@/dev/emulators/dev-context';
import { cancelConference, saveConference } from '@/functions/src/conferences/conference.service';

import { inMinutes } from '../../support/sample-conferences';
import { expect, expectConversation } from '../fixtures';
import { test, untilAsked } from './hooked-company';

const hostOf = ({ company, people }) => ({ uid: people[0].uid, tenantId: company.id });

const schedule = (company, minutes: number, guestNumber: string) =>
  saveConference(devContext(), hostOf(company), {
    id: randomUUID(),
    title: 'Budget',
    startAt: inMinutes(minutes),
    durationMin: 30,
    participants: [
      ...company.people.slice(1, 3).map(({ uid }) => ({ colleagueId: uid })),
      { number: guestNumber },
    ],
    pin: null,
  });

test('three phones and a guest, who is rung and presses 1, each hear the other three', async ({
  asterisk,
  company,
  signedIn,
  newOutsideLine,
}) => {
  const guest = await newOutsideLine();
  await schedule(company, 5, guest.number);
  const phones = await Promise.all([0, 1, 2].map((index) => signedIn(index)));
  const [ada, ...invitees] = phones;
  const join = (phone) => phone.openTab('Conferences').then(() => phone.button('Join Budget').click());

  await Promise.all(invitees.map(join));
  await expectConversation(...invitees);
  expect(guest.callers()).toEqual([]);

  await join(ada);
  await untilAsked(asterisk, 'Read', 'followme');
  guest.press('1');
  await expectConversation(...phones, guest);
  expect(guest.callers()).toMatchObject([{ number: ada.callerIdNumber }]);
});

test('a stranger, a wrong PIN, an early caller and a cancelled room are refused; the right PIN is not', async ({
  asterisk,
  company,
  newDeskPhone,
  newOutsideLine,
}) => {
  const invitee = await newDeskPhone(company.people[1]);
  const stranger = await newOutsideLine();
  const inRoom = async () => (await asterisk.channels()).filter((line) => line.includes('!ConfBridge!'));
  const expectRefusal = async (room: string) => {
    const before = invitee.endings().length;
    invitee.dial(room);
    await expect.poll(() => invitee.endings().slice(before)).toEqual([expect.stringContaining('403')]);
  };

  await expectRefusal((await schedule(company, 60, stranger.number)).channelId);

  const { id, channelId, pin } = await schedule(company, 5, stranger.number);
  const loggedBefore = asterisk.log().length;
  const prompts = () =>
    asterisk
      .log()
      .slice(loggedBefore)
      .match(/Playing 'conf-\w*pin/g) ?? [];
  stranger.dial(channelId);
  for (const [index, keys] of ['#', '12#', `${pin}0#`].entries()) {
    await expect.poll(prompts).toHaveLength(index + 1);
    stranger.press(keys);
  }
  await expect.poll(stranger.endings).toHaveLength(1);
  expect(asterisk.log().slice(loggedBefore)).not.toContain('ConfBridge(');

  stranger.dial(channelId);
  await untilAsked(asterisk, 'ReadExten', 'conf-getpin');
  stranger.press(`${pin}#`);
  await expect.poll(inRoom).toHaveLength(1);

  await cancelConference(devContext(), hostOf(company), id);
  await expectRefusal(channelId);
});
