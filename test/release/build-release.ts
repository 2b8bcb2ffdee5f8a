import { execFile } from 'node:child_process';
import { join } from 'node:path';
import { promisify } from 'node:util';

import { EMULATORS } from '@/dev/emulators/emulator-settings';

export const ROOT = join(__dirname, '../..');

/** Every test builds with the same settings, since they are part of Metro's cache key. */
export const RELEASE_SETTINGS = {
  LONGCORD_FIREBASE_PROJECT_ID: EMULATORS.projectId,
  LONGCORD_FIREBASE_API_KEY: 'release-test-key',
};

/** Runs a command with no release settings but the given ones. */
export function runWithSettings(
  [command, ...args]: string[],
  cwd = ROOT,
  settings: object = RELEASE_SETTINGS,
) {
  const inherited = Object.entries(process.env).filter(
    ([name]) => !/^(LONGCORD_|NODE_ENV$|JEST_)/.test(name),
  );
  const env = { ...Object.fromEntries(inherited), EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', ...settings };
  return promisify(execFile)(command, args, { cwd, env });
}

/** Each target lands in its own folder under `out`. */
export function buildRelease(targets: string[], out: string, settings?: object) {
  const build = ['npm', 'run', 'build', '--', ...targets, '--out', out, '--source-maps'];
  return runWithSettings(build, ROOT, settings);
}
