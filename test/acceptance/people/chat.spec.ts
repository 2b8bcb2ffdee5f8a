import { DAY_MS, MINUTE_MS } from '@/contracts/limits';

import { bubble, chatWith, mark, send } from '../../support/app/chat-steps';
import { seedMessages } from '../../support/seed-messages';
import { expect, test } from '../fixtures';

test('check 10: a message written offline is pending, then sent, delivered and read from its notice', async ({
  signedIn,
}) => {
  const [ada, bruno] = await Promise.all([signedIn(0), signedIn(1)]);
  await ada.openTab('Chat');
  await expect(ada.page.getByText('Start a chat with a colleague')).toBeVisible();
  await ada.expectAccessible();
  await ada.screenshots('chats-empty');
  await ada.button('New chat').click();
  await expect(chatWith(ada, bruno)).toBeVisible();
  await ada.expectAccessible();
  await ada.screenshots('new-chat');
  await chatWith(ada, bruno).click();

  await Promise.all([ada.setOffline(true), bruno.setOffline(true)]);
  await ada.field('Message').fill('Lunch at one?');
  await ada.button('Send').click();
  await expect(mark(ada, 'Lunch')).toHaveAccessibleName('Pending');
  await ada.page.keyboard.type('Or');
  await ada.page.keyboard.press('Shift+Enter');
  await ada.page.keyboard.type('two');

  await ada.restart();
  await ada.openTab('Chat');
  await expect(chatWith(ada, bruno)).toContainText('Draft: Or two');
  await chatWith(ada, bruno).click();
  await expect(ada.field('Message')).toHaveValue('Or\ntwo');
  await expect(mark(ada, 'Lunch')).toHaveAccessibleName('Pending');
  await ada.screenshots('conversation-offline');

  await ada.setOffline(false);
  await expect(mark(ada, 'Lunch')).toHaveAccessibleName('Sent');
  await bruno.setOffline(false);
  await expect(mark(ada, 'Lunch')).toHaveAccessibleName('Delivered');
  await expect(bruno.tab('Chat')).toHaveAccessibleName('Chat, 1 new');

  await expect.poll(bruno.notices).toMatchObject([{ words: { title: ada.name, body: 'Lunch at one?' } }]);
  await bruno.tapNotice((await bruno.notices())[0].notice);
  await expect(bubble(bruno, 'Lunch at one?')).toBeVisible();
  await expect(mark(ada, 'Lunch')).toHaveAccessibleName('Read');
  await expect.poll(bruno.notices).toEqual([]);

  await send(bruno, 'Yes <b>please</b>: www.example.com, or ring (202) 555-0177');
  await expect(bubble(ada, 'Yes <b>please</b>').getByRole('link')).toHaveText([
    'www.example.com',
    '(202) 555-0177',
  ]);
  await ada.expectAccessible();
  await ada.page.getByRole('link', { name: '(202) 555-0177' }).press('Enter');
  await expect(ada.button('Save as client')).toBeVisible();
});

test('a new desktop shows a long chat beside the list, scrolls back to its start, and keeps it offline', async ({
  signedIn,
  company,
}) => {
  const [ada, bruno] = company.people;
  const bodies = Array.from({ length: 60 }, (_, index) => `Line ${index}.`);
  await seedMessages([ada.uid, bruno.uid], bodies, { lastAt: Date.now() - DAY_MS, everyMs: 60 * MINUTE_MS });
  const desk = await signedIn(ada, { viewport: { width: 1200, height: 800 } });
  await desk.openTab('Chat');
  await desk.button('New chat').click();
  await chatWith(desk, bruno).click();
  await expect(chatWith(desk, bruno)).toContainText('Line 59.');
  await desk.openTab('Keypad');
  await desk.openTab('Chat');
  await expect(bubble(desk, 'Line 59.')).toBeInViewport();
  await desk.expectAccessible();

  await bubble(desk, 'Line 59.').hover();
  await expect(async () => {
    await desk.page.mouse.wheel(0, -20_000);
    await expect(bubble(desk, 'Line 0.')).toBeInViewport({ timeout: 500 });
  }).toPass();
  await expect(desk.button('Go to the newest message')).toBeVisible();

  // Tab and screen readers follow the page's order, which reused rows must keep.
  const drawn = (await desk.page.getByRole('article').allTextContents()).map(
    (row) => row.match(/Line \d+\./)[0],
  );
  expect(drawn).toEqual(bodies.filter((body) => drawn.includes(body)));

  // Under another screen a list keeps its place, and still draws only the rows near it.
  await desk.button('View colleague').click();
  await desk.expectAccessible();
  expect(await desk.page.locator('article').count()).toBeLessThan(bodies.length);
  await desk.button('Back').click();
  await expect(bubble(desk, 'Line 0.')).toBeInViewport();

  await send(desk, 'Back to today');
  await expect(bubble(desk, 'Back to today')).toBeInViewport();

  await desk.setOffline(true);
  await desk.restart();
  await desk.openTab('Chat');
  await chatWith(desk, bruno).click();
  await expect(bubble(desk, 'Line 59.')).toBeInViewport();
});
