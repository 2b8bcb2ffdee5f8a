import { writeSetupCode, writeSetupLink } from '@/contracts/setup-code';

import { expectAccessible } from '../../support/app/looks';
import { expect, test } from '../fixtures';

test.use({ seed: { company: { features: { dialplan: true, guestDialOut: false, mobileFallback: true } } } });

const heading = (phone, name: string) => phone.page.getByRole('heading', { name, exact: true });
const storedKeys = (phone) => phone.page.evaluate(() => Object.keys(localStorage));

async function look(phone, name: string) {
  await phone.expectAccessible();
  await phone.screenshots(name);
}

test('checks 1 and 2: the license blocks until accepted, and a denied camera is explained', async ({
  freshInstall,
}) => {
  const phone = await freshInstall({ permissions: [] });
  await phone.button('Decline').click();
  await expect(phone.page.getByRole('alert')).toContainText('cannot be used');
  await look(phone, 'license');
  await phone.restart();
  await expect(heading(phone, 'License agreement')).toBeVisible();

  await phone.button('Accept').click();
  await expect(heading(phone, 'Setup')).toBeVisible();
  await phone.button('Submit').click();
  await expect(phone.page.getByRole('alert')).toHaveCount(3);
  await look(phone, 'setup');

  await phone.button('Scan QR').click();
  await expect(phone.page.getByText('Camera access is off')).toBeVisible();
  await phone.button('Open Settings').click();
  await expect(phone.page.getByText('address bar')).toBeVisible();
  await look(phone, 'camera-denied');
  await phone.button('Enter manually').click();
  await expect(phone.field('Server domain')).toBeVisible();

  const secondTab = await phone.context.newPage();
  await secondTab.goto(phone.page.url());
  await expect(secondTab.getByText('Longcord is open in another tab')).toBeVisible();
  await expectAccessible(secondTab);
});

test('checks 3 and 5: a scanned code must be a setup code, and works once', async ({
  freshInstall,
  company,
}) => {
  const permissions = ['camera', 'microphone'];
  const [first, second] = await Promise.all([freshInstall({ permissions }), freshInstall({ permissions })]);
  const code = await company.setupCode(company.people[0].extension);

  await first.showToCamera(JSON.stringify({ ...code, v: undefined }));
  await first.button('Accept').click();
  await first.button('Scan QR').click();
  await expect(first.page.getByText('Not a setup code')).toBeVisible();
  expect(await storedKeys(first)).toEqual(['longcord/preferences']);
  await look(first, 'scanner');

  await first.button('Back').click();
  await first.showToCamera(writeSetupCode(code));
  await first.button('Scan QR').click();
  await first.finishSetup();

  await second.showToCamera(writeSetupCode(code));
  await second.button('Accept').click();
  await second.button('Scan QR').click();
  await expect(second.page.getByRole('alert')).toContainText('already used');
  await expect(second.field('Server domain')).toHaveValue(company.domain);
  await look(second, 'setup-already-used');

  const [, colleague] = company.people;
  await second.open(writeSetupLink(await company.setupCode(colleague.extension), '/'));
  await expect(second.page.getByRole('dialog')).toContainText(company.company.name);
  await expect(second.page.getByRole('dialog')).toContainText(`extension ${colleague.extension}`);
  await look(second, 'setup-link');
  await second.button('Set up').click();
  await second.finishSetup();
});

test('check 4: manual entry leads to the keypad, which outlasts a restart, until sign-out', async ({
  freshInstall,
  company,
  pbx,
}) => {
  const phone = await freshInstall({ permissions: ['microphone'] });
  const { page, context } = phone;
  const [ada] = company.people;
  const domain = ` HTTPS://${company.domain.toUpperCase()}/ `;

  await phone.button('Accept').click();
  await phone.submitSetup({ ...ada, domain, password: `not ${ada.password}` });
  await expect(page.getByRole('alert')).toContainText('Wrong domain, extension or password');
  await phone.submitSetup({ ...ada, domain });
  await expect(page.getByRole('group', { name: 'Microphone' })).toContainText('Granted');
  await look(phone, 'permissions');
  await phone.finishSetup();
  await expect(page.getByText('Caller ID (202) 555-0101')).toBeVisible();

  await test.step('a restart with no network', async () => {
    await phone.setOffline(true);
    await phone.restart();
    await expect(page.getByText('Caller ID (202) 555-0101')).toBeVisible();
    await expect(page.getByText('No internet', { exact: true })).toBeVisible();
    await expect(phone.lineStatus).toContainText('No line');
    await look(phone, 'offline');
    await phone.setOffline(false);
    await phone.connected();
  });

  await test.step('Settings works by keyboard, and the focus follows screens and dialogs', async () => {
    await phone.button('Settings').press('Enter');
    await expect(heading(phone, 'Settings')).toBeFocused();
    for (const control of [
      page.getByRole('radio', { name: 'Away' }),
      page.getByRole('switch', { name: 'Pause' }),
    ]) {
      await control.press('Space');
      await expect(control).toBeChecked();
      await expect(control).toHaveCSS('outline-style', 'auto');
    }

    await phone.button('Sign out').press('Enter');
    await expect(page.getByRole('dialog').locator(':focus')).toContainText('Sign out of this phone?');
    await page.keyboard.press('Escape');
    await expect(phone.button('Sign out')).toBeFocused();
    await phone.button('Back').press('Enter');
    await expect(phone.button('Settings')).toBeFocused();
    await look(phone, 'paused');
    await phone.button('Resume').click();
    await phone.connected();
  });

  await test.step('a revoked microphone blocks everything behind its sheet', async () => {
    await context.clearPermissions();
    await context.grantPermissions([]);
    await expect(phone.button('Call emergency services')).toBeInViewport({ ratio: 1 });
    await expect(heading(phone, 'Microphone access is off')).toBeFocused();
    await page.keyboard.type('202');
    await look(phone, 'microphone-sheet');
    await page.setViewportSize({ width: 320, height: 568 });
    await expect(phone.button('Call emergency services')).toBeInViewport({ ratio: 1 });
    await context.grantPermissions(['microphone']);
    await expect(page.getByRole('alertdialog')).toBeHidden();
    await expect(phone.field('Number')).toHaveValue('');
  });

  await test.step('Test my line measures an echo', async () => {
    await phone.button('Settings').click();
    await look(phone, 'settings');
    await phone.button(/^Test my line/).click();
    await phone.button('Start test').click();
    await expect(page.getByRole('group', { name: 'Echo call' })).toContainText('sound came back');
    await expect(page.getByText('Allow notifications, or calls will not show')).toBeVisible();
    await look(phone, 'line-test');
    await phone.button('Back').click();
  });

  await phone.button(/^Ring my mobile/).click();
  await look(phone, 'mobile-fallback');
  await phone.button('Cancel').click();
  await phone.button('License agreement').click();
  await phone.expectAccessible();
  await phone.button('Back').click();

  await test.step('a password that the phone system now refuses is asked for again', async () => {
    await phone.button('Back').click();
    await phone.setOffline(true);
    pbx.logins[0].password += ' changed';
    await phone.setOffline(false);
    await phone.button('Sign in again').click();
    await look(phone, 'sign-in-again');
    await phone.button('Cancel').click();
  });

  await phone.button('Settings').click();
  await page.getByRole('radio', { name: 'Español' }).click();
  await expect(page.locator('html')).toHaveAttribute('lang', 'es');
  await phone.screenshots('settings-spanish');
  await phone.button('Cerrar sesión').click();
  await page.getByRole('dialog').getByRole('button', { name: 'Cerrar sesión' }).click();
  await expect(heading(phone, 'Configuración')).toBeVisible();
  await expect.poll(() => storedKeys(phone)).toEqual(['longcord/preferences']);
});
