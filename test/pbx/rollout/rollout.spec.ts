import { randomUUID } from 'node:crypto';
import { copyFileSync, readdirSync, readFileSync } from 'node:fs';
import { createServer } from 'node:https';
import path from 'node:path';

import sirv from 'sirv';

import { buildRelease, ROOT } from '../../release/build-release';
import { withApp } from '../../support/app/app-phone';
import { testCertificate } from '../../support/certificate';
import { listen, temporaryFolder } from '../../support/processes';
import { test as base, expect, expectConversation } from '../fixtures';
import { startFirebaseProxy, toEmulators } from './firebase-proxy';
import { typeCommand } from './terminal';

const WEB_HOST = 'phone.example.com';

const test = base.extend({
  /** The release web build, made outside the checkout, and Firebase, each under its public name. */
  releaseHosts: [
    async ({ emulators: _started }, use) => {
      const folder = temporaryFolder('release');
      await buildRelease(['web'], folder);
      const web = createServer(testCertificate(), sirv(path.join(folder, 'web')));
      const firebase = await startFirebaseProxy();
      await use({ ...firebase.hosts, [WEB_HOST]: await listen(web) });
      firebase.stop();
      web.close().closeAllConnections();
    },
    { scope: 'worker', timeout: 900_000 },
  ],

  releasePhone: ({ releaseHosts, newPhone }, use) =>
    use(async () => {
      const phone = withApp(await newPhone(), `https://${WEB_HOST}`);
      phone.network.hosts = releaseHosts;
      return phone;
    }),
});

/** The tool's commands in the page's numbered steps. */
function commandsOfThePage() {
  const sections = readFileSync(path.join(ROOT, 'documents/rollout.md'), 'utf8').split(/^## /m);
  const steps = sections.filter((section) => /^\d/.test(section)).join('');
  return steps.replaceAll('\\\n', '').match(/^npm run admin .*/gm);
}

/** The running Asterisk keeps its own ports and certificate, and finds the hook on the emulator. */
function install(asterisk, folder) {
  const names = readdirSync(folder).filter((name) => name.includes('longcord'));
  const files = names.map((name) => [name, toEmulators(readFileSync(path.join(folder, name), 'utf8'))]);
  expect(String(files)).not.toContain('https://');
  return asterisk.configure({ files: Object.fromEntries(files) });
}

test('following the rollout page leads from nothing to a call', async ({
  asterisk,
  releasePhone,
  newOutsideLine,
}) => {
  test.slow();
  const desk = temporaryFolder('administrator');
  const domain = `pbx-${randomUUID().slice(0, 8)}.example`;
  const onDesk = (...names) => readFileSync(path.join(desk, ...names), 'utf8');
  copyFileSync(path.join(ROOT, 'dev/cases/extensions/3cx.csv'), path.join(desk, 'extensions.csv'));

  for (const line of commandsOfThePage()) {
    const ours = line.replace(/wss:\S+/, asterisk.socketUrl).replaceAll('pbx.example.com', domain);
    const { code, stdout, stderr } = await typeCommand(ours, desk);
    expect(code, `${ours}\n${stdout}${stderr}`).toBe(0);
    if (line.includes('-- asterisk')) await install(asterisk, path.join(desk, 'asterisk-files', domain));
  }

  const [frontDesk, sales] = await Promise.all([releasePhone(), releasePhone()]);
  await test.step('one scans the QR code on their welcome page', async () => {
    await frontDesk.page.setContent(onDesk('welcome', domain, '301.html'));
    await frontDesk.expectAccessible();
    await frontDesk.screenshots('welcome-message', { wide: true });
    await frontDesk.showToCamera(await frontDesk.page.getByRole('img').screenshot());
    await frontDesk.open();
    await frontDesk.button('Accept').click();
    await frontDesk.button('Scan QR').click();
    await frontDesk.finishSetup();
  });

  await test.step('the other follows the link on theirs, and is asked first', async () => {
    await sales.page.setContent(onDesk('welcome', domain, '0303.html'));
    await sales.page.getByRole('link', { name: 'Open in the browser' }).click();
    await sales.button('Accept').click();
    await expect(sales.page.getByText(/Sales, East, extension 0303/)).toBeVisible({ timeout: 60_000 });
    await sales.button('Set up').click();
    await sales.finishSetup();
  });

  await test.step('they hear each other, and a client sees the business number', async () => {
    await frontDesk.dial('0303');
    await sales.button('Answer').click();
    await expectConversation(frontDesk, sales);
    await frontDesk.button('End').click();

    const client = await newOutsideLine();
    await sales.dial(client.number);
    await expectConversation(sales, client);
    expect(client.callers()).toMatchObject([{ number: '+12025550103' }]);
  });
});
