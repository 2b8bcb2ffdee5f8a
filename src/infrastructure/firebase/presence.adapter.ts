import {
  deleteField,
  doc,
  onSnapshot,
  serverTimestamp,
  setDoc,
  type QuerySnapshot,
} from 'firebase/firestore';

import { paths } from '@/contracts/paths';
import { shownPresenceSchema } from '@/contracts/presence';
import type { PresenceBackend } from '@/src/ports/presence.port';

import type { FirebaseConnection } from './connection';
import { fieldsOf, validOnes } from './documents';
import { withFailures } from './failures';
import { keepListening, WITH_METADATA } from './keep-listening';
import { plans, queryOf } from './queries';

export function createPresence(connection: FirebaseConnection): PresenceBackend {
  return {
    beat(identity, onCall) {
      const { uid, tenantId, deviceId } = identity;
      const now = serverTimestamp();
      const beat = { tenantId, heartbeatAt: now, onCall: { [deviceId]: onCall ? now : deleteField() } };
      return withFailures(() =>
        setDoc(doc(connection.firestoreOf(identity), paths.ownPresence(uid)), beat, { merge: true }),
      );
    },

    watch(identity, ids, listener) {
      const hear = ({ metadata, docs }: QuerySnapshot): void => {
        if (!metadata.fromCache) listener(validOnes(shownPresenceSchema, docs.map(fieldsOf)));
      };
      return keepListening(connection, identity, (firestore, fail) => [
        onSnapshot(queryOf(firestore, plans.presence(identity, ids)), WITH_METADATA, hear, fail),
      ]);
    },
  };
}
