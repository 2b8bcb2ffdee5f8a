import { setTimeout as sleep } from 'node:timers/promises';

import type { App } from 'firebase-admin/app';
import { getAuth, type Auth } from 'firebase-admin/auth';
import { getFirestore, type Firestore } from 'firebase-admin/firestore';

import type { PhoneSystem } from '../phone-system/phone-system.port';
import { createSealer, type Sealer } from './sealing';

/** What an entry point chooses. */
export interface ServerParts {
  app: App;
  phoneSystem: PhoneSystem;
  /** Asked at first use: a function secret has no value while the functions are being deployed. */
  sealingKey(): string;
}

export interface ServerContext {
  db: Firestore;
  auth: Auth;
  sealer: Sealer;
  phoneSystem: PhoneSystem;
  now(): number;
  sleep(ms: number): Promise<void>;
}

export function createContext({ app, phoneSystem, sealingKey }: ServerParts): ServerContext {
  return {
    db: getFirestore(app),
    auth: getAuth(app),
    sealer: createSealer(sealingKey),
    phoneSystem,
    now: Date.now,
    sleep,
  };
}
