import path from 'node:path';
import { pathToFileURL } from 'node:url';

import { buildSync } from 'esbuild';

import { temporaryFolder, writeFiles } from '../processes';

/** An empty page that runs this script. */
export function bundlePage(script: string, { minify = false } = {}) {
  const folder = temporaryFolder('page');
  writeFiles(folder, { 'index.html': '<!doctype html><body><script src="page.js"></script>' });
  buildSync({
    entryPoints: [script],
    outfile: path.join(folder, 'page.js'),
    bundle: true,
    minify,
    resolveExtensions: ['.web.ts', '.ts', '.js'],
  });
  return { folder, url: pathToFileURL(path.join(folder, 'index.html')).href };
}
