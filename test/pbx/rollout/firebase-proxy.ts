import { request } from 'node:http';
import { createServer } from 'node:https';

import { EMULATORS } from '@/dev/emulators/emulator-settings';

import { testCertificate } from '../../support/certificate';
import { listen } from '../../support/processes';

const { projectId, host, region, ports } = EMULATORS;

/** Each of Firebase's host names, with the port and path under which an emulator answers for it. */
const ROUTES = {
  'identitytoolkit.googleapis.com': [ports.auth, '/identitytoolkit.googleapis.com'],
  'securetoken.googleapis.com': [ports.auth, '/securetoken.googleapis.com'],
  'firestore.googleapis.com': [ports.firestore, ''],
  [`${region}-${projectId}.cloudfunctions.net`]: [ports.functions, `/${projectId}/${region}`],
};

export const toEmulators = (text: string) =>
  text.replace(/https:\/\/([\w.-]+)/g, (address, name) =>
    ROUTES[name] ? `http://${host}:${ROUTES[name].join('')}` : address,
  );

/** Lets a release build, which knows of no emulator, reach them over TLS. `hosts` is for a phone's network. */
export async function startFirebaseProxy() {
  const server = createServer(testCertificate(), (incoming, response) => {
    const [port, prefix] = ROUTES[incoming.headers.host];
    const headers = { ...incoming.headers, host: `${host}:${port}` };
    const outgoing = request({
      host,
      port,
      headers,
      method: incoming.method,
      path: prefix + incoming.url,
      agent: false,
    });
    outgoing.on('response', (answer) => answer.pipe(response.writeHead(answer.statusCode, answer.headers)));
    outgoing.on('error', () => response.destroy());
    response.on('close', () => outgoing.destroy());
    incoming.pipe(outgoing);
  });
  const port = await listen(server);
  return {
    hosts: Object.fromEntries(Object.keys(ROUTES).map((name) => [name, port])),
    stop: () => server.close().closeAllConnections(),
  };
}
