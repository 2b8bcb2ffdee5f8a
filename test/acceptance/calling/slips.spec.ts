import { expectCall, expectNoCall } from '../../support/app/call-steps';
import { expect, test } from '../fixtures';

test('a slip of the hand costs neither a call nor a form', async ({ signedIn }) => {
  const ada = await signedIn(0);
  const { page } = ada;

  await test.step('the second half of a double click on Call lands on End', async () => {
    await ada.dial('*43');
    await ada.button('End').hover();
    await page.mouse.down({ clickCount: 2 });
    await page.mouse.up({ clickCount: 2 });
    await expectCall(ada, 'Echo test', 'Active');
  });

  await test.step('the browser asks before it leaves a call', async () => {
    const asked = page.waitForEvent('dialog').then((dialog) => dialog.dismiss());
    await Promise.all([asked, page.evaluate(() => location.reload())]);
    await ada.button('End').click();
    await expectNoCall(ada);
  });

  await test.step('a finger that lifts after deleting a row does not press the next', async () => {
    await ada.dial('*43');
    await ada.button('End').click();
    await ada.openTab('Calls');
    const rows = ada.button(/^Echo test/);
    await expect(rows).toHaveCount(2);
    const { x, y, width, height } = await rows.first().boundingBox();
    const input = await ada.context.newCDPSession(page);
    const touchPoints = [{ x: x + width / 2, y: y + height / 2 }];
    await input.send('Input.dispatchTouchEvent', { type: 'touchStart', touchPoints });
    await page.waitForFunction(() => document.body.textContent.includes('Call deleted'));
    await input.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [] });
    await ada.button('Undo').click();
    await expect(rows).toHaveCount(2);
    await expectNoCall(ada);
  });

  await test.step('the browser’s Back closes a screen, and a changed form asks first', async () => {
    await ada.openTab('Contacts');
    await ada.button('Add client').click();
    await ada.field('Name').fill('Half typed');
    await page.goBack();
    await ada.button('Keep editing').click();
    await expect(ada.field('Name')).toHaveValue('Half typed');
    await page.goBack();
    await ada.button('Discard').click();
    await expect(ada.tab('Contacts')).toHaveAttribute('aria-selected', 'true');
    await ada.button('Settings').click();
    await expect(ada.button('Sign out')).toBeVisible();
    await page.goBack();
    await expect(ada.button('Add client')).toBeVisible();
    await page.goBack();
    await expect(ada.tab('Keypad')).toHaveAttribute('aria-selected', 'true');
  });
});
