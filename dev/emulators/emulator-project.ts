import { copyFile, mkdir, writeFile } from 'node:fs/promises';
import { homedir } from 'node:os';
import path from 'node:path';

import { bundleFunctions } from '@/functions/bundle';

import { EMULATOR_ENVIRONMENT } from './emulator-environment';
import { EMULATORS } from './emulator-settings';

/** The CLI reads nothing above the folder of its firebase.json, so everything is gathered here. */
export const PROJECT_FOLDER = path.join(__dirname, '..', '.build', 'emulators');

export const HUB_PORT = 4400;

const RULES = 'firestore.rules';
const inProject = (...names: string[]): string => path.join(PROJECT_FOLDER, ...names);
const CLI_HOME = inProject('home');

function firebaseJson(): object {
  const { host, ports } = EMULATORS;
  const unusedPorts = { hub: HUB_PORT, logging: 4500, eventarc: 9299, tasks: 9499 };
  const addresses = Object.entries({ ...ports, ...unusedPorts }).map(([name, port]) => [
    name,
    { host, port },
  ]);
  return {
    firestore: { rules: RULES },
    functions: { source: 'functions' },
    emulators: { ...Object.fromEntries(addresses), ui: { enabled: false }, singleProjectMode: false },
  };
}

export async function writeEmulatorProject(): Promise<void> {
  const settingsFolder = path.join(CLI_HOME, 'configstore');
  // With a fresh message of the day and no consent to statistics, the CLI has nobody to call.
  const cliSettings = { motd: { fetched: Date.now() }, usage: false };
  const exports = Object.entries(EMULATOR_ENVIRONMENT).map(([name, value]) => `export ${name}=${value}\n`);

  await mkdir(settingsFolder, { recursive: true });
  await Promise.all([
    writeFile(path.join(settingsFolder, 'firebase-tools.json'), JSON.stringify(cliSettings)),
    writeFile(inProject('firebase.json'), JSON.stringify(firebaseJson())),
    writeFile(inProject('admin.env'), exports.join('')),
    copyFile(path.join(__dirname, '..', '..', RULES), inProject(RULES)),
    bundleFunctions({
      entry: path.join(__dirname, 'functions.entry.ts'),
      folder: inProject('functions'),
      region: EMULATORS.region,
    }),
  ]);
}

/** The CLI gets a home of its own, so it never sees the developer's Firebase login. */
export function cliEnvironment(): NodeJS.ProcessEnv {
  const { METADATA_SERVER_DETECTION, GCE_METADATA_HOST } = EMULATOR_ENVIRONMENT;
  return {
    // Where the CLI keeps the Firestore emulator that it downloads at its first start.
    FIREBASE_EMULATORS_PATH: path.join(homedir(), '.cache', 'firebase', 'emulators'),
    ...process.env,
    HOME: CLI_HOME,
    XDG_CONFIG_HOME: CLI_HOME,
    METADATA_SERVER_DETECTION,
    GCE_METADATA_HOST,
    NO_UPDATE_NOTIFIER: '1',
    npm_config_offline: 'true',
    FIREBASE_FUNCTIONS_DISCOVERY_OUTPUT_PATH: 'true',
    FUNCTIONS_DISCOVERY_TIMEOUT: '120',
    // Each call in flight takes a process, and a burst of messages would start fifty.
    FUNCTIONS_EMULATOR_PARALLEL: '3',
  };
}
