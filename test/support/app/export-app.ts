import { createHash } from 'node:crypto';
import { once } from 'node:events';
import { existsSync, readdirSync, readFileSync, rmSync, statSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import { text } from 'node:stream/consumers';

import { runExpo } from '@/dev/launcher/run-expo';

const ROOT = path.join(__dirname, '../../..');
const SOURCES =
  'app assets components constants contracts dev hooks plugins public src babel.config.js metro.config.js package-lock.json';
const NOT_BUNDLED = /\/dev\/(\.\w+|android|ios|launcher|node_modules|pbx|seed)$/;

function filesIn(place: string): string[] {
  if (NOT_BUNDLED.test(place)) return [];
  if (!statSync(place).isDirectory()) return [place];
  return readdirSync(place).flatMap((name) => filesIn(path.join(place, name)));
}

/**
 * Gives the folder of a production export of the dev entry, which is made again only when a source has changed.
 * Tests take it unminified, so that a failure's stack has names in it.
 */
export async function exportApp({ minified = false } = {}) {
  const folder = path.join(ROOT, 'dev/.build', minified ? 'web-minified' : 'web');
  const hash = createHash('sha1');
  const files = SOURCES.split(' ').flatMap((source) => filesIn(path.join(ROOT, source)));
  for (const file of files) hash.update(file).update(readFileSync(file));
  const stamp = path.join(folder, `${hash.digest('hex')}.sources`);
  if (existsSync(stamp)) return folder;

  rmSync(folder, { recursive: true, force: true });
  const expo = runExpo(
    'export',
    '--platform',
    'web',
    ...(minified ? [] : ['--no-minify']),
    '--output-dir',
    folder,
  );
  const [[code], ...output] = await Promise.all([once(expo, 'exit'), text(expo.stdout), text(expo.stderr)]);
  if (code !== 0) throw new Error(`The web export failed:\n${output.join('').slice(-3000)}`);
  writeFileSync(stamp, '');
  return folder;
}
