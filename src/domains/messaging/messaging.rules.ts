import type { Conversation, Message, MessageMark, Receipt } from '@/contracts/messages';

import type { Part } from '../mirror/mirror.rules';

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
