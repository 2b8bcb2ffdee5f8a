import { writeFile } from 'node:fs/promises';
import path from 'node:path';

import { build } from 'esbuild';

import { devDependencies, version } from '@/package.json';

const ROOT = path.join(__dirname, '..');
/** The platform loads these itself, so they stay outside the bundle. */
const PLATFORM_PACKAGES = ['firebase-admin', 'firebase-functions'] as const;

interface BundleSettings {
  /** A file that exports `functions`, the result of `create`. */
  entry: string;
  folder: string;
  region: string;
}

/** Writes a folder that the Firebase CLI can deploy or emulate. */
export async function bundleFunctions({ entry, folder, region }: BundleSettings): Promise<void> {
  await build({
    stdin: { contents: `module.exports = require(${JSON.stringify(entry)}).functions;`, resolveDir: ROOT },
    absWorkingDir: ROOT,
    outfile: path.join(folder, 'index.js'),
    bundle: true,
    platform: 'node',
    target: 'node20',
    sourcemap: true,
    external: [...PLATFORM_PACKAGES],
    define: { FUNCTIONS_REGION: JSON.stringify(region) },
    logLevel: 'warning',
  });
  const manifest = {
    name: 'longcord-functions',
    version,
    private: true,
    main: 'index.js',
    engines: { node: '22' },
    dependencies: Object.fromEntries(PLATFORM_PACKAGES.map((name) => [name, devDependencies[name]])),
  };
  await writeFile(path.join(folder, 'package.json'), `${JSON.stringify(manifest, null, 2)}\n`);
}

export function bundleReleaseFunctions(
  folder = path.join(ROOT, 'dist', 'functions'),
  region = process.env.LONGCORD_FUNCTIONS_REGION || 'us-central1',
): Promise<void> {
  return bundleFunctions({ entry: path.join(__dirname, 'release.entry.ts'), folder, region });
}
