import { spawn, type ChildProcess } from 'node:child_process';
import { once } from 'node:events';
import { closeSync, openSync, readFileSync } from 'node:fs';
import { createServer, type AddressInfo, type Socket } from 'node:net';
import path from 'node:path';

import { checkPrerequisites } from '../prerequisites';
import { EMULATOR_ENVIRONMENT } from './emulator-environment';
import { cliEnvironment, PROJECT_FOLDER, writeEmulatorProject } from './emulator-project';
import { EMULATORS } from './emulator-settings';

const LOG_FILE = path.join(PROJECT_FOLDER, 'emulators.log');
const LINES_SHOWN = 12;

interface Emulators {
  stop(): Promise<void>;
}

interface EmulatorOptions {
  /** A PEM file that the functions trust beside the usual authorities, for a phone system under test. */
  trustedCertificate?: string;
}

/** The CLI writes to a file: a pipe that broke would crash it, and leave its Java process behind. */
function runWithEmulators(command: string, { trustedCertificate }: EmulatorOptions): ChildProcess {
  const log = openSync(LOG_FILE, 'w');
  const only = Object.keys(EMULATORS.ports).join(',');
  const cli = spawn(
    'firebase',
    ['emulators:exec', '--project', EMULATORS.projectId, '--only', only, command],
    {
      cwd: PROJECT_FOLDER,
      env: { ...cliEnvironment(), ...(trustedCertificate && { NODE_EXTRA_CA_CERTS: trustedCertificate }) },
      stdio: ['ignore', log, log],
      // Ctrl-C would kill the functions in mid-call, and the CLI would then wait a minute for them.
      detached: true,
    },
  );
  closeSync(log);
  return cli;
}

function failureToStart(): Error {
  const ending = readFileSync(LOG_FILE, 'utf8').split('\n').slice(-LINES_SHOWN).join('\n');
  return new Error(`The emulators did not start. ${LOG_FILE} ends:\n${ending}`);
}

/** Starts Auth, Firestore and the dev functions, and points this process and its children at them. */
export async function startEmulators(options: EmulatorOptions = {}): Promise<Emulators> {
  await checkPrerequisites(EMULATORS.ports);
  await writeEmulatorProject();

  // They are ready when the command connects, and end when its connection does: also if this process is killed.
  const anchor = createServer().listen(0, EMULATORS.host);
  await once(anchor, 'listening');
  const { port, address } = anchor.address() as AddressInfo;
  const cli = runWithEmulators(`node -e "net.connect(${port}, '${address}').resume()"`, options);
  const ended = once(cli, 'close').then(() => undefined);
  const connected = new Promise<Socket>((resolve) => anchor.once('connection', resolve));
  const tether = await Promise.race([connected, ended]).finally(() => anchor.close());
  if (!tether) throw failureToStart();

  Object.assign(process.env, EMULATOR_ENVIRONMENT);
  return {
    stop() {
      tether.destroy();
      return ended;
    },
  };
}
