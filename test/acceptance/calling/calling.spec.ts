import { callScreen } from '../../support/app/call-steps';
import { expect, expectConversation, test } from '../fixtures';

const announced = ({ page }, text) =>
  expect(page.getByRole('status').filter({ hasText: text })).toBeAttached();

async function pressByKeyboard(phone, name) {
  await expect(async () => {
    await phone.page.keyboard.press('Tab');
    expect(await phone.button(name).evaluate((button) => button === document.activeElement)).toBe(true);
  }).toPass({ intervals: [0] });
  await phone.page.keyboard.press('Enter');
}

async function look(phone, name, options?) {
  await phone.expectAccessible();
  await phone.screenshots(name, options);
}

test('checks 9 and 12: a call left unanswered, and one under do-not-disturb, are missed', async ({
  signedIn,
}) => {
  const [ada, bruno] = await Promise.all([signedIn(0), signedIn(1)]);
  await bruno.openTab('Calls');
  await expect(bruno.page.getByText('No calls yet')).toBeVisible();
  await look(bruno, 'calls-empty');

  await test.step('9: unanswered for 30 s', async () => {
    await ada.dial(bruno.extension);
    await announced(bruno, `Incoming call, ${ada.name}`);
    await announced(ada, `Ringing, ${bruno.name}`);
    await Promise.all([look(bruno, 'incoming-call'), look(ada, 'outgoing-call')]);

    const missed = bruno.button(/^Ada Whitlock.*Missed · Not answered/);
    await expect(missed).toBeVisible({ timeout: 45_000 });
    await bruno.tab('Missed').click();
    await expect(missed).toBeVisible();

    await expect(callScreen(ada).getByRole('alert')).toContainText('Not answered');
    await look(ada, 'call-failed');
  });

  await test.step('12: do not disturb', async () => {
    await bruno.button('Settings').click();
    await bruno.page.getByRole('radio', { name: 'Do not disturb' }).check();
    await bruno.button('Back').click();
    await bruno.page.evaluate(() => {
      const note = () => (globalThis.rang ||= document.body.textContent.includes('Incoming call'));
      new MutationObserver(note).observe(document.body, { childList: true, subtree: true });
    });

    await ada.button('Call again').click();
    await expect(bruno.button(/^Ada Whitlock.*Missed · Do not disturb/)).toBeVisible();
    expect(await bruno.page.evaluate(() => globalThis.rang)).toBe(false);
    await look(bruno, 'calls', { wide: true });

    await bruno.button('Call details').first().click();
    await expect(bruno.page.getByText('because Do not disturb was on')).toBeVisible();
    await look(bruno, 'call-details');
  });
});

test('a call is placed, answered and ended by keyboard alone', async ({ signedIn }) => {
  const [ada, bruno] = await Promise.all([signedIn(0), signedIn(1)]);
  await ada.page.keyboard.type(bruno.extension);
  await expect(ada.field('Number')).toHaveValue(bruno.extension);
  await expect(ada.page.getByText(bruno.name)).toBeVisible();
  await look(ada, 'keypad', { wide: true });
  await ada.page.keyboard.press('Enter');

  await announced(bruno, `Incoming call, ${ada.name}`);
  await pressByKeyboard(bruno, 'Answer');
  await expectConversation(ada, bruno);
  await announced(ada, `Active, ${bruno.name}`);
  await look(ada, 'in-call', { wide: true });

  await pressByKeyboard(ada, 'Keypad');
  await ada.page.keyboard.type('42#');
  await expect(callScreen(ada)).toContainText('•••');
  await pressByKeyboard(bruno, 'Transfer');
  await expect(bruno.button(/Chloé Marchetti/)).toBeVisible();
  await expect(callScreen(bruno).getByRole('heading', { name: 'Transfer' })).toBeFocused();
  await Promise.all([look(ada, 'in-call-keys'), look(bruno, 'transfer')]);

  await bruno.page.keyboard.press('Escape');
  await pressByKeyboard(bruno, 'End');
  await expect(callScreen(ada)).toBeHidden();
  await expect(ada.field('Number')).toBeFocused();
  await expect(callScreen(bruno)).toBeHidden();

  await test.step('Enter answers and Escape ends', async () => {
    await bruno.page.keyboard.type(`${ada.extension}\n`);
    await announced(ada, `Incoming call, ${bruno.name}`);
    await expect(async () => {
      await ada.page.keyboard.press('Enter');
      expect(await ada.button('End').isVisible()).toBe(true);
    }).toPass({ intervals: [250] });
    await announced(bruno, `Active, ${ada.name}`);
    await ada.page.keyboard.press('Escape');
    await expect(callScreen(bruno)).toBeHidden();
  });
});
