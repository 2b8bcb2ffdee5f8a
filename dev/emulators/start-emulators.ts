import { spawn, spawnSync } from 'node:child_process';
import { createWriteStream } from 'node:fs';
import path from 'node:path';
import { createInterface } from 'node:readline';

import { EMULATOR_ENVIRONMENT } from './emulator-environment';
import { cliEnvironment, PROJECT_FOLDER, writeEmulatorProject } from './emulator-project';
import { EMULATORS } from './emulator-settings';

const READY = 'emulators-ready';
/** The emulators live as long as this command, which ends with our pipe: also when this process is killed. */
const HOLD_OPEN = `node -e "console.log('${READY}'); process.stdin.resume()"`;
const LOG_FILE = path.join(PROJECT_FOLDER, 'emulators.log');
const LINES_SHOWN = 12;

export interface Emulators {
  stop(): Promise<void>;
}

interface EmulatorOptions {
  /** A PEM file that the functions trust beside the usual authorities, for a phone system under test. */
  trustedCertificate?: string;
}

/** Starts Auth, Firestore and the dev functions, and points this process and its children at them. */
export async function startEmulators({ trustedCertificate }: EmulatorOptions = {}): Promise<Emulators> {
  if (spawnSync('java', ['-version']).status !== 0) {
    throw new Error('The Firestore emulator needs Java 17 or later on PATH.');
  }
  await writeEmulatorProject();

  const only = Object.keys(EMULATORS.ports).join(',');
  const cli = spawn(
    'firebase',
    ['emulators:exec', '--project', EMULATORS.projectId, '--only', only, HOLD_OPEN],
    {
      cwd: PROJECT_FOLDER,
      env: { ...cliEnvironment(), ...(trustedCertificate && { NODE_EXTRA_CA_CERTS: trustedCertificate }) },
    },
  );
  const ended = new Promise<void>((resolve) => cli.once('close', () => resolve()));
  const log = createWriteStream(LOG_FILE);
  void ended.then(() => log.end());

  await new Promise<void>((resolve, reject) => {
    let lastLines: string[] = [];
    for (const input of [cli.stdout, cli.stderr]) {
      createInterface({ input }).on('line', (line) => {
        log.write(`${line}\n`);
        lastLines = [...lastLines, line].slice(-LINES_SHOWN);
        if (line === READY) resolve();
      });
    }
    cli.once('error', (cause) =>
      reject(new Error('The Firebase CLI is not on PATH: npm install --global firebase-tools@14', { cause })),
    );
    void ended.then(() =>
      reject(new Error(`The emulators did not start. ${LOG_FILE} ends:\n${lastLines.join('\n')}`)),
    );
  });

  Object.assign(process.env, EMULATOR_ENVIRONMENT);
  return {
    stop() {
      cli.stdin.destroy();
      return ended;
    },
  };
}
