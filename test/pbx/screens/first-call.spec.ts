import {
  callScreen,
  connect,
  expectCall,
  expectNoCall,
  pickParty,
  rowOf,
} from '../../support/app/call-steps';
import { expect, expectConversation, expectHearing, test } from '../fixtures';

test('a phone is set up against Asterisk, and talks to the outside as the business', async ({
  company,
  freshInstall,
  newOutsideLine,
}) => {
  const { domain, people } = company;
  const [{ extension, password, callerIdNumber }] = people;
  const [ada, client] = await Promise.all([
    freshInstall(),
    newOutsideLine({ name: 'Northwind', autoAnswer: false }),
  ]);

  await test.step('a wrong password gets the inline error, and the right one a line', async () => {
    await ada.button('Accept').click();
    await ada.submitSetup({ domain, extension, password: `not-${password}` });
    await expect(ada.page.getByRole('alert')).toContainText('Wrong domain, extension or password', {
      timeout: 60_000,
    });
    await ada.submitSetup({ domain, extension, password });
    await ada.finishSetup();
  });

  await test.step('the outside line sees the business number that the keypad shows', async () => {
    await expect(ada.page.getByText('Caller ID (202) 555-0101')).toBeVisible();
    await ada.dial('(415) 555-0170');
    await expectCall(ada, '(415) 555-0170', 'Ringing');
    await client.answer();
    expect(client.callers().map(({ number }) => number)).toEqual([callerIdNumber]);
    await expectConversation(ada, client);
  });

  await test.step('keys arrive once and in order', async () => {
    await ada.button('Keypad').click();
    for (const key of '1123#') await callScreen(ada).getByRole('button', { name: key, exact: true }).click();
    await expect.poll(client.keys).toBe('1123#');
    await ada.button('End').click();
    await client.reaches('idle');
    expect(client.keys()).toBe('1123#');
  });

  await test.step('a call back to that number rings the phone', async () => {
    client.dial(callerIdNumber);
    await expectCall(ada, 'Northwind', 'Incoming call');
    await ada.button('Answer').click();
    await expectConversation(ada, client);
    client.hangUp();
    await expectNoCall(ada);
  });
});

test('two colleagues talk, mute and hold, and a transfer connects a third', async ({
  asterisk,
  signedIn,
}) => {
  const [ada, bruno, chloe] = await Promise.all([signedIn(0), signedIn(1), signedIn(2)]);

  await test.step('each hears the other, and not itself', async () => {
    await connect(ada, bruno);
    await expectConversation(ada, bruno);
    await expectCall(ada, bruno.name, 'Active');
    await expectCall(bruno, ada.name, 'Active');
  });

  await test.step('mute silences one way', async () => {
    await ada.button('Mute').click();
    await expectHearing(bruno, []);
    await expectHearing(ada, [bruno]);
    await ada.button('Mute').click();
    await expectConversation(ada, bruno);
  });

  await test.step('hold silences both ways', async () => {
    await bruno.button('Hold').click();
    await expectCall(bruno, ada.name, 'On hold');
    await Promise.all([expectHearing(ada, []), expectHearing(bruno, [])]);
    await bruno.button('Resume').click();
    await expectConversation(ada, bruno);
  });

  await test.step('a transfer to nobody leaves the call as it was', async () => {
    await pickParty(bruno, 'Transfer', '299');
    await bruno.button('Transfer now').click();
    await expect(bruno.page.getByText('Not transferred: that number does not exist.')).toBeVisible();
    await expectConversation(ada, bruno);
  });

  await test.step('a transfer connects the third phone, and the screens show the new party', async () => {
    await pickParty(bruno, 'Transfer', 'chloe', chloe.name);
    await bruno.button('Transfer now').click();
    await chloe.button('Answer').click();
    await expectConversation(ada, chloe);
    await expectCall(ada, chloe.name, 'Active');
    await expectCall(chloe, ada.name, 'Active');
    await expectNoCall(bruno);
    await expectHearing(bruno, []);
  });

  await chloe.button('End').click();
  await expectNoCall(ada, chloe);
  await expect.poll(asterisk.channels).toEqual([]);
});

test('one extension rings two devices, until one signs out', async ({
  asterisk,
  signedIn,
  newOutsideLine,
}) => {
  const [mobile, tablet, client] = await Promise.all([
    signedIn(0),
    signedIn(0),
    newOutsideLine({ name: 'Northwind' }),
  ]);
  const ringBoth = async () => {
    client.dial(mobile.extension);
    await Promise.all([mobile, tablet].map((device) => expectCall(device, 'Northwind', 'Incoming call')));
  };
  const talkOn = async (device) => {
    await device.button('Answer').click();
    await expectConversation(device, client);
    await expectNoCall(device === mobile ? tablet : mobile);
    client.hangUp();
    await expectNoCall(device);
  };

  await test.step('a call answered on one is a single entry, and not missed, on the other', async () => {
    await ringBoth();
    await talkOn(tablet);
    await mobile.openTab('Calls');
    await expect(rowOf(mobile.page, /^Northwind/)).toHaveText([/Incoming · 0:\d\d/]);
  });

  await test.step('when one declines, the other rings on', async () => {
    await ringBoth();
    await tablet.button('Decline').click();
    await expectNoCall(tablet);
    await talkOn(mobile);
  });

  await test.step('after a sign-out only the other rings', async () => {
    await tablet.button('Settings').click();
    await tablet.button('Sign out').click();
    await tablet.page.getByRole('dialog').getByRole('button', { name: 'Sign out' }).click();
    await expect(tablet.button('Scan QR')).toBeVisible();
    const contacts = async () => (await asterisk.cli('pjsip list contacts')).match(/Contact: +\d+\//g);
    await expect.poll(contacts).toHaveLength(1);
    client.dial(mobile.extension);
    await talkOn(mobile);
  });
});
