import { createServer } from 'node:http';
import path from 'node:path';

import { expect } from '@playwright/test';
import { build } from 'esbuild';
import sirv from 'sirv';

import { test } from '../../support/browser/fixtures';
import { listen as listenOnFreePort, temporaryFolder, writeFiles } from '../../support/processes';
import { callNotice, messageNotice } from '../../support/sample-notices';
import { noticesOf, recordSoundsAndNotices, setHidden, soundsOf } from './watch-browser';

let server;
let url;

test.beforeAll(async () => {
  const outdir = temporaryFolder('adapters');
  writeFiles(outdir, { 'index.html': '<body><script src="adapters-page.js"></script>' });
  await build({
    entryPoints: [path.join(__dirname, 'adapters-page.ts')],
    outdir,
    bundle: true,
    logLevel: 'error',
    alias: { 'react-native': 'react-native-web' },
    resolveExtensions: ['.web.tsx', '.web.ts', '.web.js', '.tsx', '.ts', '.js'],
    loader: { '.wav': 'file', '.js': 'jsx' },
    assetNames: '[name]',
    banner: { js: 'var global = window, __DEV__ = false, process = { env: { EXPO_OS: "web" } };' },
  });
  server = createServer(sirv(outdir));
  url = `http://127.0.0.1:${await listenOnFreePort(server)}/`;
});
test.afterAll(() => server?.close());

async function openAdapters(phone, fragment = '') {
  await phone.context.addInitScript(recordSoundsAndNotices);
  await phone.page.goto(url + fragment);
  return phone;
}
const reported = (page, name: string) => expect.poll(() => page.evaluate((key) => heard[key], name));

test('secrets outlive a reload, sealed under a key that cannot leave; full storage says so', async ({
  newPhone,
}) => {
  const { page } = await openAdapters(await newPhone());
  await page.evaluate(() => ports.secrets.set('login', 'pässword 🔑'));
  await page.reload();
  expect(await page.evaluate(() => ports.secrets.get('login'))).toBe('pässword 🔑');

  const stored = await page.evaluate(async () => {
    const resultOf = (request) =>
      new Promise((resolve) => (request.onsuccess = () => resolve(request.result)));
    const database = await resultOf(indexedDB.open('longcord-secrets'));
    const { key, sealed } = await resultOf(
      database.transaction('secrets').objectStore('secrets').get('login'),
    );
    return {
      extractable: key.extractable,
      text: new TextDecoder().decode(sealed) + JSON.stringify(localStorage),
    };
  });
  expect(stored).toEqual({ extractable: false, text: expect.not.stringContaining('ssword') });
  expect(
    await page.evaluate(() => ports.secrets.remove('login').then(() => ports.secrets.get('login'))),
  ).toBeNull();

  const afterOverflow = await page.evaluate(async () => {
    await ports.storage.set('note', 'old');
    const { reason } = await ports.storage.set('note', 'x'.repeat(11_000_000)).catch((failure) => failure);
    return [reason, await ports.storage.get('note')];
  });
  expect(afterOverflow).toEqual(['storage_full', 'old']);
});

test('a link is reported once and leaves the address bar; network and visibility are followed', async ({
  newPhone,
}) => {
  const { page, context } = await openAdapters(await newPhone(), '#v=1&token=abc');
  await page.evaluate(() => listen('links', ports.device.onLink));
  expect(page.url()).toBe(url);
  await page.goto(`${url}#link=${encodeURIComponent('tel:+12025550147')}`);
  await reported(page, 'links').toEqual([`${url}#v=1&token=abc`, 'tel:+12025550147']);

  await page.reload();
  await page.evaluate(() =>
    ['onLink', 'onNetwork', 'onForeground'].forEach((name) => listen(name, ports.device[name])),
  );
  await Promise.all([context.setOffline(true), setHidden(page, true)]);
  await reported(page, 'onNetwork').toEqual(expect.arrayContaining([true, false]));
  await reported(page, 'onForeground').toEqual([true, false]);
  await reported(page, 'onLink').toEqual([]);
  expect(await page.evaluate(() => ports.device.openDialler('911'))).toBe(false);
});

test('a second tab hands its link to the first, and runs once that has closed', async ({ newPhone }) => {
  const { page: second, context } = await newPhone();
  const first = await context.newPage();
  const run = (page) =>
    page.evaluate(() => {
      listen('links', ports.device.onLink);
      listen('turn', (tell) => ports.device.runAlone(() => tell('waits')).then(() => tell('runs')));
    });
  await first.goto(url).then(() => run(first));
  await reported(first, 'turn').toEqual(['runs']);

  await second.goto(`${url}#link=tel:204`).then(() => run(second));
  await reported(first, 'links').toEqual(['tel:204']);
  await reported(second, 'turn').toEqual(['waits']);
  await first.close();
  await reported(second, 'turn').toEqual(['waits', 'runs']);
});

test('permissions are read without a prompt, and a revoked one is noticed; sharing copies or downloads', async ({
  newPhone,
}) => {
  const permissions = ['microphone', 'clipboard-read', 'clipboard-write'];
  const { page, context } = await openAdapters(await newPhone({ permissions }));
  const ask = (how: string, kind: string) =>
    page.evaluate(([method, of]) => ports.permissions[method](of), [how, kind]);
  await page.evaluate(() => listen('changes', ports.permissions.onChange));
  expect(await ask('check', 'microphone')).toBe('granted');
  expect(await ask('request', 'camera')).toBe('denied');
  expect(await ask('request', 'contacts')).toBe('unavailable');

  const copied = await page.evaluate(async () => [
    await ports.sharing.shareText('Dial in'),
    await navigator.clipboard.readText(),
  ]);
  expect(copied).toEqual(['copied', 'Dial in']);
  const file = { name: 'plan.ics', mimeType: 'text/calendar', content: 'Reunión #1\r\n100%' };
  const [download] = await Promise.all([
    page.waitForEvent('download'),
    page.evaluate((shared) => ports.sharing.shareFile(shared), file),
  ]);
  const content = Buffer.concat(await (await download.createReadStream()).toArray()).toString();
  expect([download.suggestedFilename(), content]).toEqual([file.name, file.content]);

  await context.clearPermissions();
  await reported(page, 'changes').not.toHaveLength(0);
  expect(await ask('check', 'microphone')).toBe('undecided');
});

test('sounds replace each other, and all but the ringtone follow the chosen output', async ({ newPhone }) => {
  const { page } = await openAdapters(await newPhone());
  for (const sound of ['ringtone', 'ringback', 'waiting', null]) {
    await page.evaluate((name) => ports.audio.play(name), sound);
    await expect.poll(() => soundsOf(page)).toEqual(sound ? [sound] : []);
  }

  await page.evaluate(() => listen('routes', ports.audio.onRoutes));
  const routes = () => page.evaluate(() => heard.routes.at(-1));
  const sinks = () => page.evaluate(() => made.Audio.map(({ sinkId }) => sinkId));
  await expect.poll(async () => (await routes()).available.length).toBeGreaterThan(1);
  const { id } = (await routes()).available.at(-1);
  await page.evaluate((chosen) => ports.audio.chooseRoute(chosen), id);
  await page.evaluate(() => document.body.append(new Audio()));
  await expect.poll(sinks).toEqual(['', id, id, id]);
  expect((await routes()).currentId).toBe(id);

  await page.evaluate(() => ports.audio.chooseRoute('an unplugged headset'));
  expect(await sinks()).toEqual(['', '', '', '']);
});

test('notices show, open and go; the line holds a lock against tab freezing', async ({ newPhone }) => {
  const { page } = await openAdapters(await newPhone());
  const locks = () => page.evaluate(async () => (await navigator.locks.query()).held.length);
  await page.evaluate(
    async (notices) => {
      await ports.push.registerToken('device-1');
      await ports.push.keepAwake('line');
      await ports.push.keepAwake('call');
      for (const notice of notices) await ports.push.show(notice);
    },
    [callNotice, messageNotice, messageNotice],
  );
  expect(await noticesOf(page)).toEqual([
    { title: 'Ana', stays: true },
    { title: 'Bo', stays: false },
  ]);
  await expect.poll(locks).toBe(1);

  await page.evaluate(() => made.Notification.at(-1).dispatchEvent(new Event('click')));
  await page.evaluate(() => listen('responses', ports.push.onResponse));
  await reported(page, 'responses').toEqual([{ notice: messageNotice, action: 'open' }]);

  await page.evaluate(() => ports.push.unregisterToken());
  expect(await noticesOf(page)).toEqual([]);
  await expect.poll(locks).toBe(0);
});
