import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { join } from 'node:path';

import { Argument, program } from 'commander';

import { bundleReleaseFunctions } from '@/functions/bundle';
import { readReleaseSettings } from '@/plugins/release-settings';

const ROOT = join(__dirname, '..');
const TARGETS = ['web', 'android', 'ios', 'functions'];
/** Hermes has no compiler for Linux on Arm. */
const HAS_HERMES = !(process.platform === 'linux' && process.arch === 'arm64');

interface Options {
  out: string;
  sourceMaps?: boolean;
}

async function exportApp(platform: string, { out, sourceMaps }: Options): Promise<void> {
  const args = ['export', '--platform', platform, '--output-dir', join(out, platform)];
  if (sourceMaps) args.push('--source-maps');
  if (!HAS_HERMES) args.push('--no-bytecode');
  const expo = spawn(process.execPath, [require.resolve('expo/bin/cli'), ...args], {
    cwd: ROOT,
    env: { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', NODE_ENV: 'production' },
    stdio: ['ignore', 'ignore', 'inherit'],
  });
  const [status] = await once(expo, 'exit');
  if (status !== 0) throw new Error(`The ${platform} bundle failed.`);
}

async function build(targets: string[], options: Options): Promise<void> {
  if (targets.some((target) => target !== 'functions')) readReleaseSettings(process.env);
  console.log(`Building ${targets.join(', ')}. A first build takes a few minutes.`);
  const results = await Promise.allSettled(
    targets.map(async (target) => {
      await (target === 'functions' ? bundleReleaseFunctions() : exportApp(target, options));
      console.log(`Built ${target}`);
    }),
  );
  for (const result of results) if (result.status === 'rejected') throw result.reason;
}

program
  .name('npm run build --')
  .description('Makes the release bundles, each in a folder of its own.')
  .addArgument(new Argument('[targets...]').choices(TARGETS).default(TARGETS, 'all'))
  .option('--out <folder>', "where the app's bundles go; the functions go where firebase.json looks", 'dist')
  .option('--source-maps', "write source maps beside the app's bundles")
  .action(build)
  .parseAsync()
  .catch((error: Error) => program.error(error.message));
