import { fork, type ChildProcess } from 'node:child_process';
import { cpSync } from 'node:fs';
import path from 'node:path';

const PROJECT = path.dirname(__dirname);

const ENVIRONMENT = {
  EXPO_OFFLINE: '1',
  EXPO_NO_TELEMETRY: '1',
  // Without this, the dev server announces itself on the local network.
  EXPO_UNSTABLE_HEADLESS: '1',
  // Lazy bundles cannot lie above the project's folder, as all of ours do.
  EXPO_NO_METRO_LAZY: '1',
  EXPO_NO_TYPESCRIPT_SETUP: '1',
  EXPO_PUBLIC_FOLDER: path.join(PROJECT, '.build/public'),
  BROWSER: 'none',
};

/** Runs Expo's command line on the dev entry. */
export function runExpo(...args: string[]): ChildProcess {
  // Expo takes no public folder from outside its project, not even through a link.
  cpSync(path.join(PROJECT, '../public'), ENVIRONMENT.EXPO_PUBLIC_FOLDER, { recursive: true });
  return fork(require.resolve('expo/bin/cli'), [...args, PROJECT], {
    env: { ...process.env, ...ENVIRONMENT },
    // macOS gives ::1 for localhost first, where the second phone's 127.0.0.1 would find no server.
    execArgv: ['--dns-result-order=ipv4first'],
    silent: true,
  });
}
