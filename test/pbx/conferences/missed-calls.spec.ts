import { paths } from '@/contracts/paths';
import { devContext } from '@/dev/emulators/dev-context';

import { freePort } from '../../support/processes';
import { expect, expectConversation } from '../fixtures';
import { test, untilAsked } from './hooked-company';

const countOf = (collection: string) => async () => (await devContext().db.collection(collection).get()).size;

test('calls missed with the app closed are in Calls once, with their reasons, and stay deleted', async ({
  signedIn,
  newOutsideLine,
}) => {
  const name = '${SHELL(id)} $[1+1]';
  const [ada, caller] = [await signedIn(0), await newOutsideLine({ name })];
  const entries = ada.button(/Missed · /);
  const callWhileClosed = async (notices: number) => {
    await ada.kill();
    caller.dial(ada.callerIdNumber);
    await expect.poll(countOf(paths.notices(ada.uid))).toBe(notices);
    await ada.open();
    await ada.openTab('Calls');
  };

  await callWhileClosed(1);
  await expect(entries).toHaveText([/Phone unreachable/]);
  await expect(entries).toContainText(name);
  await entries.click({ delay: 900 });
  await expect.poll(countOf(paths.tombstones(ada.uid))).toBe(1);

  await ada.button('Settings').click();
  await ada.page.getByRole('radio', { name: 'Do not disturb' }).click();
  const chosen = async () => (await devContext().db.doc(paths.ownPresence(ada.uid)).get()).get('state');
  await expect.poll(chosen).toBe('dnd');
  await callWhileClosed(2);
  await expect(entries).toHaveText([/Do not disturb/]);
  expect(caller.endings()).toEqual([expect.stringContaining('480'), expect.stringContaining('486')]);
});

test('a suspended app’s call goes to the mobile, which presses 1; with the function dead, the app still rings', async ({
  asterisk,
  signedIn,
  newOutsideLine,
}) => {
  const [ada, caller, mobile] = [await signedIn(0), await newOutsideLine(), await newOutsideLine()];
  await ada.button('Settings').click();
  await ada.button(/Ring my mobile/).click();
  await ada.field('Mobile number').fill(mobile.number);
  await ada.button('Save').click();
  await expect(ada.button(/Ring my mobile/)).toContainText('555-0171');

  ada.network.stall(asterisk.wssPort);
  caller.dial('201');
  await untilAsked(asterisk, 'Read', 'followme');
  expect(caller.state()).toBe('calling');
  mobile.press('1');
  await expectConversation(caller, mobile);
  expect(mobile.callers()).toMatchObject([{ number: ada.callerIdNumber }]);
  mobile.hangUp();
  await ada.restart();
  await ada.connected();
  expect(await countOf(paths.notices(ada.uid))()).toBe(0);

  await asterisk.configure({ hookUrl: `http://127.0.0.1:${await freePort()}/hook` });
  caller.dial('201');
  await ada.button('Answer').click();
  await expectConversation(caller, ada);
});
