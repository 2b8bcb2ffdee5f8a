import { initializeApp, type FirebaseOptions } from 'firebase/app';
import { initializeAuth, signOut, type Auth } from 'firebase/auth';
import { initializeFirestore, terminate, type Firestore } from 'firebase/firestore';
import { getFunctions, type Functions } from 'firebase/functions';

import { authPersistence } from './auth-persistence';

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
  /** Ask each time: sign-out replaces the instance. */
  firestore(): Firestore;
  close(): Promise<void>;
}

export async function connectFirebase({
  options,
  functionsRegion,
  prepare,
}: FirebaseSettings): Promise<FirebaseConnection> {
  const app = initializeApp(options, { automaticDataCollectionEnabled: false });
  const auth = initializeAuth(app, { persistence: authPersistence });
  prepare?.auth(auth);
  const functions = getFunctions(app, functionsRegion);
  prepare?.functions(functions);
  let firestore: Firestore | null = null;

  await auth.authStateReady();
  return {
    auth,
    functions,
    firestore() {
      if (!firestore) {
        firestore = initializeFirestore(app, {});
        prepare?.firestore(firestore);
      }
      return firestore;
    },
    async close() {
      // A queued write outlives signOut, so the instance that holds it has to go too.
      const closing = firestore;
      firestore = null;
      await Promise.all([closing && terminate(closing), signOut(auth)]);
    },
  };
}
