import { initializeApp } from 'firebase-admin/app';
import { setGlobalOptions } from 'firebase-functions/options';
import { defineSecret } from 'firebase-functions/params';

import { SEALING_KEY_NAME } from './src/core/sealing';
import { create } from './src/create';
import { createSipPhoneSystem } from './src/phone-system/sip-phone-system.adapter';

/** Written into the bundle, since the Firebase CLI hides the shell's environment from the code it deploys. */
declare const FUNCTIONS_REGION: string;

const sealingKey = defineSecret(SEALING_KEY_NAME);
setGlobalOptions({ region: FUNCTIONS_REGION, secrets: [sealingKey] });

export const functions = create({
  app: initializeApp(),
  phoneSystem: createSipPhoneSystem(),
  sealingKey: () => sealingKey.value(),
});
