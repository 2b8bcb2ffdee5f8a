import { httpsCallable } from 'firebase/functions';

import type { Callables } from '@/contracts/callables';
import { SECOND_MS } from '@/contracts/limits';
import type { Backend } from '@/src/ports/backend.port';
import type { SecretStore } from '@/src/ports/device.port';
import type { CallFunction } from '@/src/ports/session.port';

import { connectFirebase, type FirebaseSettings } from './connection';
import { withFailures } from './failures';
import { createPresence } from './presence.adapter';
import { createSession } from './session.adapter';
import { createSync } from './sync.adapter';
import { createSendWrite } from './writes.adapter';

/** Enough for a cold function that has to ask the phone system. */
const CALL_TIMEOUT_MS = 30 * SECOND_MS;

export async function createFirebaseBackend(
  settings: FirebaseSettings,
  secrets: SecretStore,
): Promise<Backend> {
  const connection = await connectFirebase(settings, secrets);

  const call: CallFunction = async (name, request) => {
    const callable = httpsCallable<typeof request, Callables[typeof name]['reply']>(
      connection.functions,
      name,
      {
        timeout: CALL_TIMEOUT_MS,
      },
    );
    return (await withFailures(() => callable(request))).data;
  };

  return {
    call,
    send: createSendWrite(connection, call),
    session: createSession(connection),
    presence: createPresence(connection),
    sync: createSync(connection),
  };
}
