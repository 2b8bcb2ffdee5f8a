import { initializeApp, type App } from 'firebase-admin/app';
import { getFirestore } from 'firebase-admin/firestore';

import { createContext, type ServerContext, type ServerParts } from '@/functions/src/core/context';
import { createSipPhoneSystem, isTlsSocket } from '@/functions/src/phone-system/sip-phone-system.adapter';

import { DEV_SEALING_KEY, EMULATOR_ENVIRONMENT } from './emulator-environment';
import { EMULATORS } from './emulator-settings';
import { retryLostTransactions } from './lost-transactions';

const LOOPBACK_SOCKET = /^ws:\/\/(127\.0\.0\.1|localhost):\d+(\/|$)/;

let context: ServerContext | undefined;

/** The shipped parts, but for a key that is no secret and the stand-in PBX's socket, which has no TLS. */
export function devParts(app: App): ServerParts {
  retryLostTransactions(getFirestore(app));
  return {
    app,
    phoneSystem: createSipPhoneSystem({ allows: (url) => isTlsSocket(url) || LOOPBACK_SOCKET.test(url) }),
    sealingKey: () => DEV_SEALING_KEY,
  };
}

/** Lets any process call the functions' own modules against the emulators. */
export function devContext(): ServerContext {
  Object.assign(process.env, EMULATOR_ENVIRONMENT);
  return (context ??= createContext(devParts(initializeApp({ projectId: EMULATORS.projectId }, 'dev'))));
}
