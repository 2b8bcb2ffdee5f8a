import { createSelector, weakMapMemoize } from '@reduxjs/toolkit';

import { mergeReceipt } from '@/contracts/merges';
import { peerIdOf, receiptIdOf, type Conversation, type Message } from '@/contracts/messages';

import type { Part } from '../mirror/mirror.rules';
import { selectConversations, selectPartsOf, selectReceipts } from '../mirror/mirror.selectors';
import { selectUnsentIn } from '../outbox/outbox.selectors';
import type { RootState, Selector } from '../shared/store.types';
import { selectForeground } from '../shared/surroundings.slice';
import { NO_RECEIPT, storedMessagesOf, type Chat } from './messaging.rules';

/** Empty while signed out: a screen that is being taken down may still ask. */
export const selectOwnId: Selector<string> = (state) => state.account.session?.account.id ?? '';

// Kept for each thread, so that a new message sorts only its own.
const sortThread = weakMapMemoize(
  (part: Part<Message> | undefined, conversation: Conversation | undefined, ownId: string) => {
    const messages = storedMessagesOf(part, conversation);
    return { messages, incoming: messages.filter((message) => message.senderId !== ownId) };
  },
);

const countAfter = weakMapMemoize(
  (messages: Message[], time: number) => messages.filter((message) => message.sentAt > time).length,
);

/** By conversation id. */
export const selectChats: Selector<Record<string, Chat>> = createSelector(
  [
    selectOwnId,
    selectPartsOf('messages'),
    (state: RootState) => state.mirror.messages.from,
    selectConversations,
    selectReceipts,
    selectUnsentIn('receipts'),
  ],
  (ownId, parts, from, conversations, receipts, unsentReceipts) => {
    const chatOf = (id: string): Chat => {
      const peerId = peerIdOf(id, ownId);
      const { messages, incoming } = sortThread(parts[id], conversations[id], ownId);
      const unsent = unsentReceipts[id]?.write;
      const ownReceipt = mergeReceipt(receipts[id], unsent?.kind === 'receipt' ? unsent.receipt : NO_RECEIPT);
      const peerReceipt = receipts[receiptIdOf(id, peerId, ownId)] ?? NO_RECEIPT;

      // The phone's own count needs no trigger to have run. The server's serves where messages are missing.
      const counted = countAfter(incoming, ownReceipt.readUpTo);
      const knowsAll =
        (parts[id]?.from ?? from) <= ownReceipt.readUpTo ||
        messages.some(({ sentAt }) => sentAt <= ownReceipt.readUpTo);
      const unread = knowsAll ? counted : Math.max(counted, conversations[id]?.unreadCounts[ownId] ?? 0);
      return { id, peerId, messages, incoming, ownReceipt, peerReceipt, unread };
    };
    return Object.fromEntries(Object.keys({ ...conversations, ...parts }).map((id) => [id, chatOf(id)]));
  },
);

/** False until the phone has a whole copy of the chats, its own or the server's. */
export const selectChatsKnown: Selector<boolean> = ({ mirror }) =>
  [mirror.messages, mirror.conversations, mirror.receipts].every(({ cursor }) => cursor !== null);

/** The colleague whose conversation the user is looking at. */
export const selectPeerOnScreen: Selector<string | undefined> = (state) =>
  selectForeground(state) ? state.messaging.open?.peerId : undefined;
