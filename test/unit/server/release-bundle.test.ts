import { execFileSync } from 'node:child_process';
import { mkdtempSync, readFileSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { EMULATOR_ENVIRONMENT } from '@/dev/emulators/emulator-environment';
import { bundleReleaseFunctions } from '@/functions/bundle';

const PACKAGES = path.join(__dirname, '../../../node_modules');

test('the release bundle describes itself to `firebase deploy`, with no key at hand', async () => {
  const folder = mkdtempSync(path.join(tmpdir(), 'longcord-functions-'));
  const manifestFile = path.join(folder, 'manifest.json');
  await bundleReleaseFunctions(folder, 'europe-west1');
  execFileSync(process.execPath, [path.join(PACKAGES, '.bin/firebase-functions')], {
    cwd: folder,
    env: {
      ...EMULATOR_ENVIRONMENT,
      LONGCORD_SEALING_KEY: '',
      NODE_PATH: PACKAGES,
      FUNCTIONS_MANIFEST_OUTPUT_PATH: manifestFile,
    },
  });
  const { endpoints } = JSON.parse(readFileSync(manifestFile, 'utf8'));
  rmSync(folder, { recursive: true });

  expect(new Set(Object.values(endpoints).flatMap(({ region }) => region))).toEqual(
    new Set(['europe-west1']),
  );
  const unsealing = { callableTrigger: {}, secretEnvironmentVariables: [{ key: 'LONGCORD_SEALING_KEY' }] };
  const retried = { eventTrigger: { retry: true } };
  expect(endpoints).toMatchObject({
    provision: unsealing,
    lineSettings: unsealing,
    presenceWritten: retried,
    messageCreated: retried,
    receiptWritten: retried,
    hook: { minInstances: 1 },
    sweep: { scheduleTrigger: { schedule: '* * * * *' }, timeoutSeconds: 180 },
  });
});
