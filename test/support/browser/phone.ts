import type { BrowserContextOptions } from '@playwright/test';

import { showToCamera } from './camera';
import { addEars, listenTo } from './ears';
import { isThisMachine } from './network';

/** A handset as it leaves the factory: a blank page, and nothing stored. Permissions not listed are denied. */
export async function openPhone({ browser, network, tone, filmFile }, options: BrowserContextOptions = {}) {
  network.reset();
  const context = await browser.newContext({
    viewport: { width: 390, height: 844 },
    locale: 'en-US',
    timezoneId: 'America/New_York',
    permissions: ['microphone', 'camera', 'notifications'],
    ...options,
  });
  await addEars(context);

  /** Uncaught errors, and requests meant for another machine. Any of them fails the test. */
  const faults: string[] = [];
  const logged: string[] = [];
  const checkDestination = (request) => {
    const { hostname, href } = new URL(request.url());
    if (hostname && !network.hosts[hostname] && !isThisMachine(hostname))
      faults.push(`Outside request: ${href}`);
  };
  context.on('request', checkDestination);
  // One that the page's own policy blocks is announced too, but never leaves the browser.
  context.on('requestfailed', (request) => {
    const at = faults.indexOf(`Outside request: ${request.url()}`);
    if (at >= 0 && request.failure()?.errorText === 'csp') faults.splice(at, 1);
  });
  context.on('page', (opened) => opened.on('websocket', checkDestination));
  context.on('weberror', (uncaught) =>
    faults.push(`Uncaught: ${uncaught.error().stack || uncaught.error()}`),
  );
  context.on('console', (message) => logged.push(`${message.type()}: ${message.text()}`));
  const page = await context.newPage();

  return {
    tone,
    page,
    context,
    network,
    faults,
    log: () => logged.join('\n'),
    hears: () => listenTo(page),
    /** Text is shown as a QR code, a PNG as it is. */
    showToCamera: (shown: string | Buffer) => showToCamera(page, filmFile, shown),
    /** Airplane mode: the page is told, open sockets close and new ones fail. */
    async setOffline(offline: boolean) {
      network.refuses = () => offline;
      await context.setOffline(offline);
      if (offline) network.cut();
    },
    /** As when the app is killed: it gets no time to say goodbye. */
    async close() {
      network.refuses = () => true;
      network.cut();
      await context.close();
    },
  };
}
