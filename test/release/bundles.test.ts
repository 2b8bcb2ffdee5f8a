import { existsSync, mkdtempSync, readdirSync, readFileSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import { logins } from '@/dev/logins.json';

import { buildRelease, RELEASE_SETTINGS, ROOT } from './build-release';
import { KNOWN_HOSTS } from './known-hosts';

const out = mkdtempSync(join(tmpdir(), 'longcord-release-'));
afterAll(() => rmSync(out, { recursive: true }));

function readAll(target: string, name: RegExp) {
  const folder = target === 'functions' ? join(ROOT, 'dist/functions') : join(out, target);
  return readdirSync(folder, { recursive: true, encoding: 'utf8' })
    .filter((file) => name.test(file))
    .map((file) => readFileSync(join(folder, file), 'utf8'));
}
const codeOf = (target: string) => readAll(target, /\.(js|hbc|html)$/).join('\n');
const sourcesOf = (target: string): string[] =>
  readAll(target, /\.map$/).flatMap((map) => JSON.parse(map).sources);

test('a build with missing or malformed settings names each one, and writes nothing', async () => {
  const failure = await buildRelease(['web'], join(out, 'refused'), {
    LONGCORD_FIREBASE_PROJECT_ID: 'https://My Project',
  }).catch((error) => error);

  expect(failure.code).toBe(1);
  expect(failure.stderr).toMatch(/Set LONGCORD_FIREBASE_PROJECT_ID to.*\n.*Set LONGCORD_FIREBASE_API_KEY to/);
  expect(existsSync(join(out, 'refused'))).toBe(false);
});

describe('the release', () => {
  beforeAll(() => buildRelease([], out), 20 * 60_000);

  test.each(['web', 'android', 'ios', 'functions'])(
    'for %s holds no stand-in and no test login',
    (target) => {
      const ours = sourcesOf(target).filter((source) => !source.includes('node_modules/'));
      expect(ours).toContainEqual(expect.stringContaining('contracts/failures.ts'));
      expect(ours.filter((source) => /(^|\/)(dev|test|bench)\//.test(source))).toEqual([]);

      const code = codeOf(target);
      expect(logins.filter(({ password }) => code.includes(password))).toEqual([]);
    },
  );

  test.each([
    [
      'web',
      'push-gateway.adapter.web.ts',
      /react-native-(webrtc|incall-manager|notify-kit)|expo-notifications/,
    ],
    ['android', 'push-gateway.adapter.android.ts', /^\/(src|components)\/.*\.web\.tsx?$/],
    ['ios', 'push-gateway.adapter.ts', /^\/(src|components)\/.*\.web\.tsx?$|notify-kit/],
  ])("for %s holds that platform's adapters and no other's", (target, own, foreign) => {
    const sources = sourcesOf(target);
    expect(sources).toContain(`/src/infrastructure/notices/${own}`);
    expect(sources.filter((source) => foreign.test(source))).toEqual([]);
  });

  test.each(['web', 'android', 'ios'])(
    'for %s names no host that we do not know the reason for',
    (target) => {
      // Hermes packs its strings end to end, so a host may run on into the next string.
      const named = codeOf(target).match(/(?<=(https?|wss?):\/\/|stuns?:|\bturns?:)([a-z\d-]+\.)+[a-z]{2,}/g);
      expect(named).toContainEqual(expect.stringContaining('securetoken.google.com'));
      expect(named.filter((host) => !KNOWN_HOSTS.some((known) => host.startsWith(known)))).toEqual([]);
    },
  );

  test('for the web carries the settings that it was built with', () => {
    const code = codeOf('web');
    expect(Object.values(RELEASE_SETTINGS).filter((value) => !code.includes(value))).toEqual([]);
  });
});
