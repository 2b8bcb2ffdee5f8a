import type { Account, Identity } from '@/contracts/account';
import type { Callables } from '@/contracts/callables';
import type { Company } from '@/contracts/company';

import type { Listener, Unsubscribe } from './subscription';

/** Rejects with a `Failure`. */
export type CallFunction = <Name extends keyof Callables>(
  name: Name,
  request: Callables[Name]['request'],
) => Promise<Callables[Name]['reply']>;

export type SessionEvent =
  | { type: 'account'; account: Account }
  | { type: 'company'; company: Company }
  /** No stored sign-in fits this identity. The password brings it back, and nothing is wiped. */
  | { type: 'signInLost' }
  /** The server, never a cache, said that this device is no longer bound. */
  | { type: 'revoked' };

export interface SessionBackend {
  signIn(customToken: string): Promise<void>;
  /** Also drops every queued write and listener, so nothing is sent as the next user. */
  signOut(): Promise<void>;
  watch(identity: Identity, listener: Listener<SessionEvent>): Unsubscribe;
}
