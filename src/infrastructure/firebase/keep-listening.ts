import { onIdTokenChanged } from 'firebase/auth';
import type { Firestore } from 'firebase/firestore';

import type { Identity } from '@/contracts/account';
import type { FailureReason } from '@/contracts/failures';
import { SECOND_MS } from '@/contracts/limits';
import type { Listener, Unsubscribe } from '@/src/ports/subscription';

import type { FirebaseConnection } from './connection';
import { failureOf } from './failures';

const REOPEN_MS = 30 * SECOND_MS;

/** Also tells when the same documents go from cached to confirmed, and back. */
export const WITH_METADATA = { includeMetadataChanges: true };

/**
 * The SDK sees a listener through outages, but one that was refused is over for good.
 * This opens such listeners again: after a while, and at once on a new sign-in.
 */
export function keepListening(
  connection: FirebaseConnection,
  identity: Identity,
  listen: (firestore: Firestore, fail: Listener<unknown>) => Unsubscribe[],
  onFailure?: Listener<FailureReason>,
): Unsubscribe {
  let listeners: Unsubscribe[] = [];
  let timer: ReturnType<typeof setTimeout> | undefined;

  function close(): void {
    clearTimeout(timer);
    listeners.splice(0).forEach((stop) => stop());
  }
  function fail(error: unknown): void {
    close();
    timer = setTimeout(open, REOPEN_MS);
    onFailure?.(failureOf(error).reason);
  }
  function open(): void {
    if (listeners.length > 0) return;
    try {
      listeners = listen(connection.firestoreOf(identity), fail);
    } catch (error) {
      fail(error);
    }
  }

  // This also reports the present sign-in, which opens the listeners for the first time.
  const stopReopening = onIdTokenChanged(connection.auth, open);
  return () => {
    stopReopening();
    close();
  };
}
