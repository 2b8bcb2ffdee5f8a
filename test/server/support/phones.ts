import { randomUUID } from 'node:crypto';

import { deleteApp, initializeApp } from 'firebase/app';
import { connectAuthEmulator, initializeAuth, signInWithCustomToken } from 'firebase/auth';
import { connectFirestoreEmulator, getFirestore, setLogLevel } from 'firebase/firestore';
import { connectFunctionsEmulator, getFunctions, httpsCallable } from 'firebase/functions';

import { EMULATORS } from '@/dev/emulators/emulator-settings';
import type { SeededCompany } from '@/dev/seed/seed-company';

import { bindPhone } from '../../support/bind-phone';

const { projectId, host, region, ports } = EMULATORS;
const apps = [];

setLogLevel('silent');
afterAll(() => Promise.all(apps.splice(0).map(deleteApp)));

/** The app's own SDK on the emulators, not signed in. A refused `call` rejects with `details.reason`. */
export function newPhone() {
  const app = initializeApp({ projectId, apiKey: 'any' }, randomUUID());
  apps.push(app);
  const auth = initializeAuth(app);
  const db = getFirestore(app);
  const functions = getFunctions(app, region);
  connectAuthEmulator(auth, `http://${host}:${ports.auth}`, { disableWarnings: true });
  connectFirestoreEmulator(db, host, ports.firestore);
  connectFunctionsEmulator(functions, host, ports.functions);
  return {
    auth,
    db,
    signIn: (customToken: string) => signInWithCustomToken(auth, customToken),
    call: async (name: string, request: unknown) => (await httpsCallable(functions, name)(request)).data,
  };
}

export async function signedInPhone(company: SeededCompany, extension: string) {
  const phone = newPhone();
  const bound = await bindPhone(company, extension);
  await phone.signIn(bound.customToken);
  return { ...phone, ...bound };
}
