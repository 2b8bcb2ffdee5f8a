import { connectAuthEmulator } from 'firebase/auth';
import { connectFirestoreEmulator } from 'firebase/firestore';
import { connectFunctionsEmulator } from 'firebase/functions';

import { realPorts } from '@/app/real-ports';
import { startApp } from '@/app/start-app';

import { EMULATORS } from './emulators/emulator-settings';
import { createFakePushGateway } from './fake-push-gateway';

const { projectId, region, host, ports } = EMULATORS;

const shipped = realPorts(
  { firebase: { options: { projectId, apiKey: 'emulated' }, functionsRegion: region } },
  {
    allowLoopbackWs: true,
    firebasePreparation: {
      auth: (auth) => connectAuthEmulator(auth, `http://${host}:${ports.auth}`, { disableWarnings: true }),
      firestore: (firestore) => connectFirestoreEmulator(firestore, host, ports.firestore),
      functions: (functions) => connectFunctionsEmulator(functions, host, ports.functions),
    },
  },
);

const pushGateway = createFakePushGateway(shipped.push);
// Tests, and a developer's console, read and answer notices here.
Object.assign(globalThis, { pushGateway });

startApp({ ...shipped, push: pushGateway });
