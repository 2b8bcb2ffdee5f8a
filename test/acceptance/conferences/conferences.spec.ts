import { text } from 'node:stream/consumers';

import { expect, expectConversation, test } from '../fixtures';

const TITLE = 'Quarterly budget review with the regional teams';
const newYork = new Intl.DateTimeFormat('sv', {
  timeZone: 'America/New_York',
  dateStyle: 'short',
  timeStyle: 'short',
});
const inMinutes = (minutes: number) => newYork.format(Date.now() + minutes * 60_000);

/** A Sunday of next year, on or after this day. */
function sundayFrom(month: number, day: number) {
  const from = new Date(Date.UTC(new Date().getFullYear() + 1, month - 1, day));
  return new Date(from.setUTCDate(day + ((7 - from.getUTCDay()) % 7))).toISOString().slice(0, 10);
}

test('check 11: a past start is refused; one in 5 minutes can be joined, and the invitee is told', async ({
  signedIn,
}) => {
  const [ada, bruno] = await Promise.all([signedIn(0), signedIn(1, { timezoneId: 'Asia/Kolkata' })]);
  const told = async () => (await bruno.notices()).map(({ notice }) => `${notice.kind}: ${notice.title}`);
  const saveFor = async (start: string) => {
    const [date, time] = start.split(' ');
    await ada.field('Start date').fill(date);
    await ada.field('Start time').fill(time);
    await ada.button('Save').click();
  };
  const inspect = async (phone, name: string, options?) => {
    await phone.expectAccessible();
    await phone.screenshots(`conferences-${name}`, options);
  };

  await test.step('the form', async () => {
    await ada.openTab('Conferences');
    await expect(ada.page.getByText('Nothing scheduled')).toBeVisible();
    await ada.screenshots('conferences-empty');
    await ada.button('New conference').click();
    await ada.field('Title').fill(TITLE);
    await ada.button('Add participants').click();
    await ada.page.getByRole('checkbox', { name: bruno.name }).click();
    await ada.field('Search a name or type a number').fill('(415) 555-0170');
    await ada.button(/Use this number/).click();
    await inspect(ada, 'picker');
    await ada.button('Done').click();

    await saveFor(inMinutes(-5));
    await expect(ada.page.getByRole('alert').first()).toHaveText('The start must be in the future');
    await saveFor(`${sundayFrom(3, 8)} 02:30`);
    await expect(ada.page.getByRole('alert').first()).toContainText('skip this time');
    await saveFor(`${sundayFrom(11, 1)} 01:30`);
    await expect(ada.page.getByRole('alert').first()).toHaveText('Choose which of the two you mean');
    await inspect(ada, 'form', { wide: true });
  });

  await test.step('the invitation', async () => {
    const startAt = Date.now() + 5 * 60_000;
    await ada.field('PIN (optional)').fill('0042');
    await saveFor(newYork.format(startAt));
    await expect(ada.button('Join')).toBeEnabled();
    await expect.poll(told).toEqual([`conference_invited: ${TITLE}`]);

    await bruno.openTab('Conferences');
    const inKolkata = new Date(startAt).toLocaleTimeString('en-US', {
      timeZone: 'Asia/Kolkata',
      timeStyle: 'short',
    });
    await expect(bruno.button(/Hosted by Ada/)).toContainText(inKolkata);
    await Promise.all([inspect(ada, 'detail'), inspect(bruno, 'list', { wide: true })]);

    const [file] = await Promise.all([
      ada.page.waitForEvent('download'),
      ada.button('Calendar file').click(),
    ]);
    expect(await text(await file.createReadStream())).toContain(
      'LOCATION:+12025550199\\,\\,8001#\\,\\,0042#',
    );
  });

  await test.step('the meeting', async () => {
    await bruno.tapNotice((await bruno.notices())[0].notice);
    for (const phone of [ada, bruno]) await phone.button('Join').click();
    await expectConversation(ada, bruno);
    for (const phone of [ada, bruno]) await phone.button('End').click();
  });

  await test.step('a removal reaches an app that was closed', async () => {
    await bruno.kill();
    await ada.button('Edit').click();
    await ada.button(`Remove ${bruno.name}`).click();
    await ada.button('Save').click();
    await expect(ada.button('Share invitation')).toBeVisible();
    await bruno.open();
    await expect.poll(told).toEqual([`conference_removed: ${TITLE}`]);
    await bruno.openTab('Conferences');
    await expect(bruno.page.getByText('Nothing scheduled')).toBeVisible();
  });
});
