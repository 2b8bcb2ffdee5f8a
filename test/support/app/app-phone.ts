import { expect } from '@playwright/test';

import { expectAccessible, saveScreenshots } from './looks';

/** The first call of a function starts its process, which is slow on a busy machine. */
const SETUP_TIMEOUT = { timeout: 60_000 };

/** A phone with the app at `url` on it, and the steps that many tests take. */
export function withApp(phone, url: string) {
  const { page, context, network } = phone;
  const button = (name: string | RegExp) => page.getByRole('button', { name, exact: true });
  const field = (name: string | RegExp) =>
    page.getByLabel(name, { exact: true }).and(page.locator('input:visible, textarea:visible'));
  const tab = (name: string) => page.getByRole('tab', { name: new RegExp(`^${name}`) });
  const lineStatus = page
    .getByRole('status')
    .filter({ hasText: /Connect|No line|Paused/ })
    .first();

  const installedFiles = `${url}/**`;
  async function serveInstalled(route) {
    const response = await fetch(route.request().url());
    const body = Buffer.from(await response.arrayBuffer());
    await route.fulfill({ status: response.status, contentType: response.headers.get('content-type'), body });
  }

  const app = {
    ...phone,
    button,
    field,
    tab,
    lineStatus,
    open: (link = '/') => page.goto(new URL(link, url).href),
    /** The app ends with no time to say goodbye. What it stored stays. */
    async kill() {
      const { refuses } = network;
      network.refuses = () => true;
      network.stall();
      // A screen that is closing would step back in the browser's history, and so undo the leaving.
      await page.evaluate(() => void (history.go = () => undefined));
      await page.goto('about:blank');
      network.cut();
      network.refuses = refuses;
    },
    async restart() {
      await app.kill();
      await app.open();
    },
    /** An installed app has its own files also without a network. */
    async setOffline(offline: boolean) {
      if (offline) await context.route(installedFiles, serveInstalled);
      await phone.setOffline(offline);
      if (!offline) await context.unroute(installedFiles);
    },
    async submitSetup({ domain, extension, password }) {
      await field('Server domain').fill(domain);
      await field('Extension number').fill(extension);
      await field('Password').fill(password);
      await button('Submit').click();
    },
    /** From a submitted Setup to a connected line. */
    async finishSetup() {
      await button('Continue').click(SETUP_TIMEOUT);
      await app.connected();
    },
    connected: () => expect(lineStatus).toContainText('Connected'),
    openTab: (name: string) => tab(name).click(),
    async dial(number: string) {
      await app.openTab('Keypad');
      await page.getByRole('textbox').fill(number);
      await button('Call').click();
    },
    /** What the PushGateway shows or has scheduled, as `{ notice, at, words }`. */
    notices: () => page.evaluate(() => globalThis.pushGateway.notices),
    tapNotice: (notice, action = 'open') =>
      page.evaluate((response) => globalThis.pushGateway.respond(response), { notice, action }),
    expectAccessible: () => expectAccessible(page),
    screenshots: (name: string, options?: { wide: boolean }) => saveScreenshots(page, name, options),
  };
  return app;
}
