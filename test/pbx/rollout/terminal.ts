import { exec } from 'node:child_process';
import path from 'node:path';

import { EMULATOR_ENVIRONMENT } from '@/dev/emulators/emulator-environment';

const ROOT = path.join(__dirname, '../../..');

/** Types an `npm run admin` line into a real shell in `folder`, with the emulators as its project. */
export function typeCommand(line: string, folder = ROOT) {
  const command = line.replace('npm run', `npm --silent --no-update-notifier --prefix "${ROOT}" run`);
  const options = { cwd: folder, env: { ...process.env, ...EMULATOR_ENVIRONMENT } };
  return new Promise<{ code: number; stdout: string; stderr: string }>((resolve) =>
    exec(command, options, (error, stdout, stderr) =>
      resolve({ code: error ? error.code : 0, stdout, stderr }),
    ),
  );
}
