import { createServer } from 'node:http';

import sirv from 'sirv';

import { startEmulators } from '@/dev/emulators/start-emulators';

import { exportApp } from './app/export-app';
import { testCertificate } from './certificate';
import { listen } from './processes';

const SERVICES = {
  emulators: () => startEmulators({ trustedCertificate: testCertificate().certificateFile }),
  async app() {
    const server = createServer(sirv(await exportApp(), { single: true, etag: true }));
    return { address: `http://127.0.0.1:${await listen(server)}`, stop: () => server.close() };
  },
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
