import { signInWithCustomToken } from 'firebase/auth';
import { doc, onSnapshot, type DocumentSnapshot } from 'firebase/firestore';

import { accountSchema } from '@/contracts/account';
import { companySchema } from '@/contracts/company';
import type { FailureReason } from '@/contracts/failures';
import { paths } from '@/contracts/paths';
import type { SessionBackend } from '@/src/ports/session.port';
import type { Listener, Unsubscribe } from '@/src/ports/subscription';

import type { FirebaseConnection } from './connection';
import { fieldsOf } from './documents';
import { withFailures } from './failures';
import { keepListening, WITH_METADATA } from './keep-listening';

export function createSession(connection: FirebaseConnection): SessionBackend {
  return {
    async signIn(customToken) {
      await withFailures(() => signInWithCustomToken(connection.auth, customToken));
    },
    signOut: () => withFailures(connection.close),

    watch(identity, tell) {
      const listen = (
        path: string,
        hear: Listener<DocumentSnapshot>,
        onFailure?: Listener<FailureReason>,
      ): Unsubscribe => {
        const hearServer = (snapshot: DocumentSnapshot): void => {
          if (!snapshot.metadata.fromCache) hear(snapshot);
        };
        return keepListening(
          connection,
          identity,
          (firestore, fail) => [onSnapshot(doc(firestore, path), WITH_METADATA, hearServer, fail)],
          onFailure,
        );
      };

      const listeners = [
        listen(
          `${paths.devices(identity.uid)}/${identity.deviceId}`,
          (device) => device.exists() || tell({ type: 'revoked' }),
          // A phone may read its own device document even once revoked, so a refusal is about the sign-in.
          (reason) => (reason === 'signed_out' || reason === 'denied') && tell({ type: 'signInLost' }),
        ),
        listen(paths.account(identity.uid), (snapshot) => {
          const { data: account } = accountSchema.safeParse(fieldsOf(snapshot));
          if (account) tell({ type: 'account', account });
        }),
        listen(paths.tenant(identity.tenantId), (snapshot) => {
          const { data: company } = companySchema.safeParse(fieldsOf(snapshot));
          if (company) tell({ type: 'company', company });
        }),
      ];
      return () => listeners.forEach((stop) => stop());
    },
  };
}
