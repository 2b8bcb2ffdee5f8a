import { breakSettings } from '../../support/app/break-settings';
import { expectCall, expectNoCall, pickParty } from '../../support/app/call-steps';
import { expect, expectConversation, expectHearing, test } from '../fixtures';

test('calls through the stand-in PBX are audible', async ({ company, pbx, signedIn }) => {
  const [ada, bruno, brunosTablet] = await Promise.all([signedIn(0), signedIn(1), signedIn(1)]);
  const hangUp = async (...phones) => {
    for (const phone of phones) await phone.button('End').click();
    await expectNoCall(ada, bruno, brunosTablet);
  };

  await test.step('the echo test', async () => {
    await ada.dial('*43');
    await expectHearing(ada, [ada]);
  });

  await test.step('a second call waits, is answered, and goes on when a screen crashes', async () => {
    const hangUpOutside = await pbx.ring({
      domain: company.domain,
      extension: ada.extension,
      number: '+14155550171',
    });
    await expectCall(ada, '(415) 555-0171', 'Incoming call');
    await ada.expectAccessible();
    await ada.button('Answer').click();
    await expectHearing(ada, [pbx]);
    await ada.expectAccessible();
    await ada.button('Minimize call').click();
    await ada.expectAccessible();

    await breakSettings(ada.page);
    await ada.button('Settings').click();
    await expect(ada.page.getByText('This screen ran into a problem')).toBeVisible();
    await ada.expectAccessible();
    await expectHearing(ada, [pbx]);
    await ada.button('Back').click();
    hangUpOutside();
    await ada.button(/^Return to call, Echo test/).click();
    await hangUp(ada);
  });

  await test.step('phone to phone, where both devices ring and hold goes to the far phone', async () => {
    await ada.dial(bruno.extension);
    await expectCall(brunosTablet, ada.name, 'Incoming call');
    await bruno.button('Answer').click();
    await expectNoCall(brunosTablet);
    await expectConversation(ada, bruno);
    await ada.button('Hold').click();
    await Promise.all([expectHearing(ada, []), expectHearing(bruno, [])]);
    await ada.button('Resume').click();
    await expectConversation(ada, bruno);
    await hangUp(bruno);
  });

  await test.step('a conference room', async () => {
    const all = [ada, bruno, brunosTablet];
    await Promise.all(all.map((phone) => phone.dial(company.company.conferenceRooms[0])));
    await expectConversation(...all);
    await hangUp(...all);
  });

  await test.step('the pretend outside line, transferred to a colleague', async () => {
    await ada.dial('415 555 0170');
    await expectHearing(ada, [pbx]);
    await pickParty(ada, 'Transfer', bruno.name);
    await ada.expectAccessible();
    await ada.button('Transfer now').click();
    await expectCall(bruno, '(415) 555-0170', 'Incoming call');
    await bruno.button('Answer').click();
    await expectHearing(bruno, [pbx]);
    await hangUp(bruno);
  });
});
