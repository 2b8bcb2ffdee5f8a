import { SEALING_KEY_NAME } from '@/functions/src/core/sealing';

import { EMULATORS } from './emulator-settings';

const { projectId, host, region, ports } = EMULATORS;

export const DEV_SEALING_KEY = 'this-key-seals-only-emulated-secrets';

/** Sends the Admin SDK to the emulators, and keeps it from looking for a cloud metadata server. */
export const EMULATOR_ENVIRONMENT = {
  GCLOUD_PROJECT: projectId,
  FIRESTORE_EMULATOR_HOST: `${host}:${ports.firestore}`,
  FIREBASE_AUTH_EMULATOR_HOST: `${host}:${ports.auth}`,
  METADATA_SERVER_DETECTION: 'none',
  GCE_METADATA_HOST: `${host}:1`,
  LONGCORD_FUNCTIONS_REGION: region,
  [SEALING_KEY_NAME]: DEV_SEALING_KEY,
};
