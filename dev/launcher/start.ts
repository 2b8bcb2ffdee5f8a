import { once } from 'node:events';
import path from 'node:path';
import { createInterface } from 'node:readline';
import { pathToFileURL } from 'node:url';

import { EMULATORS } from '../emulators/emulator-settings';
import { startEmulators } from '../emulators/start-emulators';
import { startSweeps } from '../emulators/start-sweeps';
import { domain, logins } from '../logins.json';
import { startPbx } from '../pbx/start-pbx';
import { checkPrerequisites } from '../prerequisites';
import { seedLivedInCompany } from '../seed/seed-lived-in';
import { runExpo } from './run-expo';

const PORTS = { app: 8081, pbx: 5066, ...EMULATORS.ports };
const OUTSIDE_NUMBER = '+14155550170';

const stops: (() => unknown)[] = [];
let stopping = false;

async function stop(problem?: string): Promise<void> {
  if (stopping) return;
  stopping = true;
  console.error(problem ?? '\nStopping…');
  await Promise.allSettled(stops.map((each) => each()));
  process.exit(problem ? 1 : 0);
}

async function serveApp(): Promise<void> {
  const expo = runExpo('start', '--web', '--localhost', '--port', String(PORTS.app));
  const ended = once(expo, 'close');
  stops.push(() => expo.kill() && ended);

  // What Expo says as it starts matters only if it fails.
  let opening = '';
  void ended.then(() => stop(`${opening}The app’s server has stopped.`));
  const outputs = [expo.stdout, expo.stderr];
  await new Promise<void>((resolve) => {
    for (const output of outputs)
      output?.on('data', (text) => /Waiting on/.test((opening += text)) && resolve());
  });
  opening = '';
  for (const output of outputs) output?.removeAllListeners('data').pipe(process.stdout);
}

const greeting = (welcomeFolder: string): string => `
Longcord is running. The first page takes a minute to build.

  A phone          http://localhost:${PORTS.app}
  A second phone   http://127.0.0.1:${PORTS.app}
  Setup QR codes   ${pathToFileURL(path.resolve(welcomeFolder))}

  Server domain    ${domain}
${logins.map(({ extension, password, name }) => `  ${extension.padEnd(16)} ${password.padEnd(20)} ${name}`).join('\n')}

The last login has no data yet. Dial *43 to hear yourself, or any outside number.
To be called from outside, type an extension here and press Enter.
Ctrl-C stops everything.
`;

async function start(): Promise<void> {
  await checkPrerequisites(PORTS);
  console.log('Starting the emulators, the stand-in phone system and the app…');
  const pbx = await startPbx({ port: PORTS.pbx, logins });
  const emulators = startEmulators();
  stops.push(pbx.stop, async () => (await emulators).stop());
  await Promise.all([emulators, serveApp()]);
  const { welcomeFolder } = await seedLivedInCompany({ socketUrl: pbx.socketUrl });
  stops.push(startSweeps());

  console.log(greeting(welcomeFolder));
  for await (const typed of createInterface({ input: process.stdin })) {
    const login = logins.find(({ extension }) => extension === typed.trim());
    if (login) await pbx.ring({ domain, extension: login.extension, number: OUTSIDE_NUMBER });
  }
}

for (const signal of ['SIGINT', 'SIGTERM', 'SIGHUP']) process.on(signal, () => void stop());
start().catch((error: Error) => stop(error.message));
