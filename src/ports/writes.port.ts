import type { Identity } from '@/contracts/account';
import type { Changes } from '@/contracts/mirrored';
import type { Write } from '@/contracts/writes';

/**
 * Makes one try, and queues nothing. Resolves with the record as the server now holds it, or rejects with a
 * `Failure`. A new message resolves with no record, since only a listener learns its `sentAt`.
 * Once `signal` has aborted, no further request is made.
 */
export type SendWrite = (identity: Identity, write: Write, signal: AbortSignal) => Promise<Changes>;
