import * as z from 'zod/mini';

import { callRecordSchema } from './calls';
import { clientSchema } from './clients';
import { conferenceSchema } from './conferences';
import { colleagueSchema } from './directory';
import { conversationSchema, messageSchema, receiptSchema } from './messages';
import { noticeSchema } from './notices';
import { chosenPresenceField } from './presence';
import { settingsSchema } from './settings';

// In the order in which a phone opens them and gives them room: the small and urgent first, history last.
const schemas = {
  presence: z.object({ id: z.literal('presence'), state: chosenPresenceField }),
  settings: z.object({ id: z.literal('settings'), changes: z.partial(settingsSchema) }),
  receipts: z.extend(receiptSchema, { id: z.string() }),
  conversations: conversationSchema,
  conferences: conferenceSchema,
  notices: noticeSchema,
  clients: clientSchema,
  directory: colleagueSchema,
  calls: callRecordSchema,
  messages: messageSchema,
};

/** What a phone keeps a copy of. `presence` and `settings` hold one record each, named as they are. */
export type Collection = keyof typeof schemas;
export type Mirrored = { [Name in Collection]: z.infer<(typeof schemas)[Name]> };

export const MIRRORED_SCHEMAS: { [Name in Collection]: z.ZodMiniType<Mirrored[Name]> } = schemas;
export const COLLECTIONS = Object.keys(schemas) as Collection[];

/** These grow without end, so a phone holds their newest part and fetches the rest on demand. */
export type History = 'calls' | 'messages';

export function isHistory(collection: Collection): collection is History {
  return collection === 'calls' || collection === 'messages';
}

/** These are small and can lose a record without a tombstone, so a phone listens to all of each. */
export type HeardWhole = 'presence' | 'settings' | 'conferences';

export function isHeardWhole(collection: Collection): collection is HeardWhole {
  return collection === 'presence' || collection === 'settings' || collection === 'conferences';
}

/** Where a call or a message stands in its history; 0 for any other record. */
export function historyTimeOf(record: Mirrored[Collection]): number {
  if ('sentAt' in record) return record.sentAt;
  return 'startedAt' in record ? record.startedAt : 0;
}

export interface Changes<Name extends Collection = Collection> {
  collection: Name;
  records: Mirrored[Name][];
  deletedIds: string[];
}
