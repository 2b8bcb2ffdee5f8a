import * as z from 'zod/mini';

import { FAILURE_REASONS } from './failures';
import { idField, timeField } from './fields';
import { COLLECTIONS } from './mirrored';
import { writeSchema } from './writes';

export const outboxItemSchema = z.object({
  id: idField,
  /** Its place in the queue. A counter, since a phone's clock can be set back. */
  order: z.int(),
  write: writeSchema,
  /** Only a message is ever `sent`: it stays until the mirror has heard its place in the thread. */
  status: z.enum(['pending', 'failed', 'sent']),
  reason: z.nullable(z.enum(FAILURE_REASONS)),
});
export type OutboxItem = z.infer<typeof outboxItemSchema>;

/** The stored copy of the collection holds every change up to this time on the server's clock. */
export const cursorSchema = z.object({ collection: z.enum(COLLECTIONS), syncedUpTo: timeField });

export const draftSchema = z.object({ peerId: idField, body: z.string() });

/** The changed fields of a form that was neither saved nor discarded, as they were typed. */
export const keptFormSchema = z.object({ id: z.string(), changes: z.record(z.string(), z.unknown()) });
export type KeptForm = z.infer<typeof keptFormSchema>;
