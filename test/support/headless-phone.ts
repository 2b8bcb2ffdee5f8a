import { deleteApp } from 'firebase/app';
import { connectAuthEmulator } from 'firebase/auth';
import { connectFirestoreEmulator } from 'firebase/firestore';
import { connectFunctionsEmulator } from 'firebase/functions';

import { COLLECTIONS } from '@/contracts/mirrored';
import { EMULATORS } from '@/dev/emulators/emulator-settings';
import { selectThread } from '@/src/domains/messaging/messaging.selectors';
import { selectSyncState } from '@/src/domains/mirror/mirror.selectors';
import { createFirebaseBackend } from '@/src/infrastructure/firebase/firebase-backend.adapter';

import { createFakePorts } from '../fakes/fake-ports';
import { startSignedIn, until } from './start-signed-in';
import { bindPhone } from './bind-phone';

const { projectId, host, region, ports: emulated } = EMULATORS;

/** Notes every document that the adapter hands to the app, by collection. */
function noteReads({ sync }, reads) {
  const note = (collection, documents) => (reads[collection] += documents.length);
  const { load, watch } = sync;
  sync.load = async (identity, collection, count) => {
    const records = await load(identity, collection, count);
    note(collection, records);
    return records;
  };
  sync.watch = (identity, collection, since, listener) =>
    watch(identity, collection, since, (event) => {
      if (event.changes) note(collection, [...event.changes.records, ...event.changes.deletedIds]);
      listener(event);
    });
}

/** The whole app but its screens, with the shipped adapter on the emulators and a fake device. It needs PHONE_SDK. */
export async function startHeadlessPhone(
  company,
  extension: string,
  firestorePort: number = emulated.firestore,
) {
  const {
    customToken,
    identity,
    deviceId,
    account,
    company: tenant,
    line,
  } = await bindPhone(company, extension);
  const ports = { ...createFakePorts(), backend: async () => phone.backend };
  let app;
  let firebaseApp;

  const prepare = {
    auth(auth) {
      firebaseApp = auth.app;
      connectAuthEmulator(auth, `http://${host}:${emulated.auth}`, { disableWarnings: true });
    },
    firestore: (firestore) => connectFirestoreEmulator(firestore, host, firestorePort),
    functions: (functions) => connectFunctionsEmulator(functions, host, emulated.functions),
  };

  const phone = {
    ...identity,
    identity,
    ports,
    backend: undefined,
    reads: {},
    dispatch: (action) => app.store.dispatch(action),
    read: (selector, ...rest) => selector(app.store.getState(), ...rest),
    until: (condition) => until(app.store, condition),
    synced: () =>
      phone.until((state) => COLLECTIONS.every((name) => selectSyncState(state, name) === 'synced')),
    thread: (peer) => phone.read(selectThread, peer.uid).messages,
    async start(signInWith?: string) {
      const settings = { options: { projectId, apiKey: 'any' }, functionsRegion: region, prepare };
      phone.backend = await createFirebaseBackend(settings, ports.secrets);
      if (signInWith) await phone.backend.session.signIn(signInWith);
      phone.reads = Object.fromEntries(COLLECTIONS.map((name) => [name, 0]));
      noteReads(phone.backend, phone.reads);
      app = await startSignedIn(ports, { deviceId, account, company: tenant, line });
    },
    async kill() {
      app.stop();
      await deleteApp(firebaseApp);
    },
    async restart() {
      await phone.kill();
      await phone.start();
    },
  };
  await phone.start(customToken);
  return phone;
}
