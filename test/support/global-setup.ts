import { createServer } from 'node:http';

import { startEmulators } from '@/dev/emulators/start-emulators';

import { exportApp } from './app/export-app';
import { serveFolder } from './app/serve-folder';
import { testCertificate } from './certificate';
import { listen } from './processes';

const SERVICES = {
  emulators: () => startEmulators({ trustedCertificate: testCertificate().certificateFile }),
  app: () => exportApp().then(serveFolder),
  minifiedApp: () => exportApp({ minified: true }).then(serveFolder),
};

/**
 * What is slow to start lives here, in the runner, so that it outlasts a worker whose test has failed.
 * Each starts when a worker first asks for it: see `sharedService`.
 */
export default async function globalSetup() {
  testCertificate();
  const started = {};
  const desk = createServer((request, response) => {
    const name = request.url.slice(1);
    (started[name] ??= SERVICES[name]()).then(
      ({ address }) => response.end(address),
      (error) => response.writeHead(500).end(error.message),
    );
  });
  process.env.LONGCORD_TEST_SERVICES = `http://127.0.0.1:${await listen(desk)}`;

  return async () => {
    desk.close();
    await Promise.allSettled(Object.values(started).map(async (service) => (await service).stop()));
  };
}
