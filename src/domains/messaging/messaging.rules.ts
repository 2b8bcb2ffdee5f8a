import { mergeReceipt } from '@/contracts/merges';
import type { Conversation, Message, MessageMark, Receipt } from '@/contracts/messages';
import type { WriteOf } from '@/contracts/writes';

import type { Part } from '../mirror/mirror.rules';

/** What the server holds of one conversation, as far as this phone knows it. */
export interface Chat {
  id: string;
  peerId: string;
  messages: Message[];
  /** The peer's messages. */
  incoming: Message[];
  ownReceipt: Receipt;
  peerReceipt: Receipt;
  unread: number;
}

export const NO_RECEIPT: Receipt = { deliveredUpTo: 0, readUpTo: 0 };

/** Oldest first. The conversation's own last message stands in where the thread is not on this phone. */
export function storedMessagesOf(part?: Part<Message>, conversation?: Conversation): Message[] {
  const messages = Object.values(part?.records ?? {});
  if (conversation && !part?.records[conversation.lastMessage.id]) messages.push(conversation.lastMessage);
  return messages.sort((one, other) => one.sentAt - other.sentAt || one.createdAt - other.createdAt);
}

export function markOf({ sentAt }: Message, readersReceipt: Receipt): MessageMark {
  if (sentAt <= readersReceipt.readUpTo) return 'read';
  return sentAt <= readersReceipt.deliveredUpTo ? 'delivered' : 'sent';
}

/** Whether the first says something that the second does not. */
export function goesPast(receipt: Receipt, held: Receipt = NO_RECEIPT): boolean {
  return receipt.deliveredUpTo > held.deliveredUpTo || receipt.readUpTo > held.readUpTo;
}

/** What the peer has yet to be told, if anything. */
export function dueReceiptOf(chat: Chat, read: boolean): WriteOf<'receipt'> | null {
  // Unread messages that are not on this phone are older than the last one that is.
  const last = chat.incoming.at(-1) ?? (chat.unread > 0 ? chat.messages.at(-1) : undefined);
  const upTo = last?.sentAt ?? 0;
  const receipt = mergeReceipt(chat.ownReceipt, { deliveredUpTo: upTo, readUpTo: read ? upTo : 0 });
  return goesPast(receipt, chat.ownReceipt) ? { kind: 'receipt', conversationId: chat.id, receipt } : null;
}
