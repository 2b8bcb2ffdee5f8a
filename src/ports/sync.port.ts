import type { Identity } from '@/contracts/account';
import type { Changes, Collection, HeardWhole, History, Mirrored } from '@/contracts/mirrored';

import type { Listener, Unsubscribe } from './subscription';

export type SyncEvent =
  /** `current` is true while the server is heard, and has told all that it knows. */
  | { type: 'changes'; changes: Changes; current: boolean }
  /** Every record of a collection that is heard whole. */
  | { type: 'whole'; records: Mirrored[Collection][] }
  /** The server's clock has passed this time. It comes with the user's own heartbeats. */
  | { type: 'serverTime'; time: number }
  /** The watch goes on trying by itself. */
  | { type: 'failed' };

export interface OlderRequest {
  collection: History;
  /** The conversation, for messages. Calls are one part. */
  part: string;
  /** Records of this very millisecond are included. */
  upTo: number;
  count: number;
}

/** Loads answer from the server or reject with a `Failure`: an empty cache never passes for an answer. */
export interface SyncBackend {
  /** The whole collection or, given a count, that many of its newest records. */
  load(
    identity: Identity,
    collection: Exclude<Collection, HeardWhole>,
    count?: number,
  ): Promise<Mirrored[Collection][]>;
  /** Newest first. */
  loadOlder(identity: Identity, request: OlderRequest): Promise<Mirrored[History][]>;
  /** Reports what was written or deleted after `since` on the server's clock, and then each change. */
  watch(
    identity: Identity,
    collection: Collection,
    since: number,
    listener: Listener<SyncEvent>,
  ): Unsubscribe;
  /** Opens new connections now, without waiting out the pause that failures have built up. */
  reconnect(): Promise<void>;
}
