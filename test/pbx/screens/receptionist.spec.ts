import {
  callScreen,
  connect,
  expectCall,
  expectNoCall,
  pickParty,
  rowOf,
} from '../../support/app/call-steps';
import { expect, expectConversation, expectHearing, test } from '../fixtures';

test('a receptionist juggles two calls and hands one over', async ({
  asterisk,
  signedIn,
  newOutsideLine,
}) => {
  const [ada, bruno, first, second] = await Promise.all([
    signedIn(0),
    signedIn(1),
    newOutsideLine({ name: 'Northwind' }),
    newOutsideLine({ name: 'Southgate' }),
  ]);
  const expectOnly = (talking, held) =>
    Promise.all([expectConversation(ada, talking), expectHearing(held, [])]);
  await connect(first, ada);
  await expectConversation(ada, first);

  await test.step('a second caller waits, and answering holds the first', async () => {
    second.dial(ada.extension);
    await expectCall(ada, 'Southgate', 'Incoming call');
    await expectConversation(ada, first);
    await ada.button('Answer').click();
    await expectOnly(second, first);
    await expect(callScreen(ada).getByRole('group', { name: 'Northwind' })).toContainText('On hold');
  });

  await test.step('swap, and the held caller gives up', async () => {
    await ada.button('Swap').click();
    await expectOnly(first, second);
    second.hangUp();
    await expect(ada.button('Swap')).toBeHidden();
    await expectConversation(ada, first);
  });

  await test.step('an added call holds the first, until it is resumed', async () => {
    await pickParty(ada, 'Add call', '415 555 0171');
    await expectOnly(second, first);
    await ada.button('End').click();
    await second.reaches('idle');
    await ada.button('Resume').click();
    await expectConversation(ada, first);
  });

  const askBruno = async () => {
    await pickParty(ada, 'Transfer', bruno.name);
    await ada.button('Ask first').click();
    await bruno.button('Answer').click();
    await expectOnly(bruno, first);
  };

  await test.step('asking first, then taking the call back', async () => {
    await askBruno();
    await ada.button('Take back').click();
    await expectConversation(ada, first);
    await expectNoCall(bruno);
  });

  await test.step('asking first, then completing the transfer', async () => {
    await askBruno();
    await ada.button('Complete transfer').click();
    await expectConversation(bruno, first);
    await expectCall(bruno, 'Northwind', 'Active');
    await expectNoCall(ada);
  });

  first.hangUp();
  await expectNoCall(bruno);
  await expect.poll(asterisk.channels).toEqual([]);
});

test('voicemail and desk-phone calls show in the app', async ({
  asterisk,
  company,
  signedIn,
  newDeskPhone,
}) => {
  const [{ extension }, , chloe] = company.people;
  await asterisk.configure({ mailboxes: [extension] });
  const desk = await newDeskPhone(chloe);
  const ada = await signedIn(0);

  await test.step('a colleague on a desk phone shows as on a call', async () => {
    await ada.openTab('Contacts');
    const row = rowOf(ada.page, new RegExp(`^${chloe.name}`));
    await expect(row).toContainText('Offline');
    desk.dial('*43');
    await expect(row).toContainText('On a call');
    desk.hangUp();
    await expect(row).toContainText('Offline');
  });

  await test.step('a message is counted on the Calls tab, and one tap reaches the mailbox', async () => {
    await asterisk.leaveVoicemail(extension);
    await expect(ada.tab('Calls')).toHaveAccessibleName('Calls, 1 new');
    await ada.openTab('Calls');
    await expect(ada.page.getByText('1 new voicemail')).toBeVisible();
    await ada.button('Listen').click();
    await expectCall(ada, 'Voicemail', 'Active');
    await expect.poll(asterisk.log).toMatch(/Playing 'vm-youhave/);
  });
});
