import { initializeApp, type FirebaseOptions } from 'firebase/app';
import { initializeAuth, signOut, type Auth } from 'firebase/auth';
import {
  disableNetwork,
  enableNetwork,
  initializeFirestore,
  terminate,
  type Firestore,
} from 'firebase/firestore';
import { getFunctions, type Functions } from 'firebase/functions';

import type { Identity } from '@/contracts/account';
import { Failure } from '@/contracts/failures';
import type { SecretStore } from '@/src/ports/device.port';

import { authPersistenceIn } from './auth-persistence';

/** Lets an entry point direct each service elsewhere before its first use. */
export interface ServicePreparation {
  auth(auth: Auth): void;
  firestore(firestore: Firestore): void;
  functions(functions: Functions): void;
}

export interface FirebaseSettings {
  options: FirebaseOptions;
  functionsRegion: string;
  prepare?: ServicePreparation;
}

export interface FirebaseConnection {
  auth: Auth;
  functions: Functions;
  /** Ask each time: sign-out replaces the instance. Throws `signed_out` unless this is who is signed in. */
  firestoreOf(identity: Identity): Firestore;
  reconnect(): Promise<void>;
  close(): Promise<void>;
}

export async function connectFirebase(
  { options, functionsRegion, prepare }: FirebaseSettings,
  secrets: SecretStore,
): Promise<FirebaseConnection> {
  const app = initializeApp(options, { automaticDataCollectionEnabled: false });
  const auth = initializeAuth(app, { persistence: authPersistenceIn(secrets) });
  prepare?.auth(auth);
  const functions = getFunctions(app, functionsRegion);
  prepare?.functions(functions);
  let firestore: Firestore | null = null;
  let closing = false;

  await auth.authStateReady();
  return {
    auth,
    functions,
    firestoreOf({ uid }) {
      if (closing || auth.currentUser?.uid !== uid) throw new Failure('signed_out');
      if (!firestore) {
        firestore = initializeFirestore(app, {});
        prepare?.firestore(firestore);
      }
      return firestore;
    },
    async reconnect() {
      // The SDK runs them in the order asked, and asking at once leaves no gap for a sign-out.
      if (firestore) await Promise.all([disableNetwork(firestore), enableNetwork(firestore)]);
    },
    async close() {
      // A queued write outlives signOut, so the instance that holds it has to go too.
      const used = firestore;
      firestore = null;
      closing = true;
      try {
        await Promise.all([used && terminate(used), signOut(auth)]);
      } finally {
        closing = false;
      }
    },
  };
}
