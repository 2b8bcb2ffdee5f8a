import * as z from 'zod/mini';

import { idField, textField, timeField } from './fields';
import { LIMITS } from './limits';

/** One thread for each pair, also when both begin it offline. */
export function conversationIdOf(oneId: string, otherId: string): string {
  return [oneId, otherId].sort().join('_');
}

export function peerIdOf(conversationId: string, ownId: string): string {
  return conversationId.startsWith(`${ownId}_`)
    ? conversationId.slice(ownId.length + 1)
    : conversationId.slice(0, -ownId.length - 1);
}

/** Names a member's receipt on a phone. The user's own goes by the id of its conversation. */
export function receiptIdOf(conversationId: string, memberId: string, ownId: string): string {
  return memberId === ownId ? conversationId : `${conversationId}/${memberId}`;
}

export const unsentMessageSchema = z.object({
  id: idField,
  conversationId: idField,
  senderId: idField,
  body: textField(LIMITS.messageLength),
  createdAt: timeField,
});
export type UnsentMessage = z.infer<typeof unsentMessageSchema>;

/** `sentAt` is the server's time. A stored message never changes: its mark is derived. */
export const messageSchema = z.extend(unsentMessageSchema, { sentAt: timeField });
export type Message = z.infer<typeof messageSchema>;
export type MessageMark = 'pending' | 'sent' | 'delivered' | 'read' | 'failed';

/** Each is the `sentAt`, rounded down to a millisecond, of the peer's last message that got so far. */
export const receiptSchema = z.object({ deliveredUpTo: timeField, readUpTo: timeField });
export type Receipt = z.infer<typeof receiptSchema>;

export const conversationSchema = z.object({
  id: idField,
  tenantId: idField,
  memberIds: z.tuple([idField, idField]),
  lastMessageAt: timeField,
  lastMessage: messageSchema,
  unreadCounts: z.record(idField, z.int()),
});
export type Conversation = z.infer<typeof conversationSchema>;
