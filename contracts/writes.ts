import * as z from 'zod/mini';

import { callRecordSchema } from './calls';
import { CLIENT_FIELDS, clientSchema } from './clients';
import { conferencePlanSchema } from './conferences';
import { idField } from './fields';
import { receiptSchema, unsentMessageSchema } from './messages';
import type { Collection } from './mirrored';
import { chosenPresenceField } from './presence';
import { settingsSchema } from './settings';

/** Everything that the outbox carries. Each is safe to send twice. */
export const writeSchema = z.discriminatedUnion('kind', [
  z.object({ kind: z.literal('message'), message: unsentMessageSchema }),
  z.object({ kind: z.literal('receipt'), conversationId: idField, receipt: receiptSchema }),
  // A new client is stored whole; an edit merges only `changed`.
  z.object({ kind: z.literal('client'), client: clientSchema, changed: z.array(z.enum(CLIENT_FIELDS)) }),
  z.object({ kind: z.literal('call'), call: callRecordSchema }),
  z.object({ kind: z.literal('delete'), collection: z.enum(['clients', 'calls']), id: idField }),
  z.object({ kind: z.literal('settings'), changes: z.partial(settingsSchema) }),
  z.object({ kind: z.literal('presence'), state: chosenPresenceField }),
  z.object({ kind: z.literal('conference'), plan: conferencePlanSchema }),
  z.object({ kind: z.literal('cancelConference'), id: idField }),
]);
export type Write = z.infer<typeof writeSchema>;
export type WriteOf<Kind extends Write['kind']> = Extract<Write, { kind: Kind }>;

/** The record that a write changes. */
export function targetOf(write: Write): { collection: Collection; id: string } {
  switch (write.kind) {
    case 'message':
      return { collection: 'messages', id: write.message.id };
    case 'receipt':
      return { collection: 'receipts', id: write.conversationId };
    case 'client':
      return { collection: 'clients', id: write.client.id };
    case 'call':
      return { collection: 'calls', id: write.call.id };
    case 'delete':
      return { collection: write.collection, id: write.id };
    case 'settings':
    case 'presence':
      return { collection: write.kind, id: write.kind };
    case 'conference':
      return { collection: 'conferences', id: write.plan.id };
    case 'cancelConference':
      return { collection: 'conferences', id: write.id };
  }
}
