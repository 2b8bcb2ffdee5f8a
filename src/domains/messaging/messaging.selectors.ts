import { createSelector, weakMapMemoize } from '@reduxjs/toolkit';

import { conversationIdOf, peerIdOf, type Message, type MessageMark } from '@/contracts/messages';
import type { OutboxItem } from '@/contracts/stored-sync';
import type { WriteOf } from '@/contracts/writes';

import { selectOlder, selectPartsOf, selectSyncState, type OlderState } from '../mirror/mirror.selectors';
import { inOrder } from '../outbox/outbox.rules';
import { selectUnsentIn } from '../outbox/outbox.selectors';
import type { RootState, Selector } from '../shared/store.types';
import { selectChats, selectOwnId } from './chats.selectors';
import { markOf, NO_RECEIPT, type Chat } from './messaging.rules';

export interface ChatMessage {
  id: string;
  own: boolean;
  body: string;
  /** The server's time, or the phone's while the message is unsent. */
  at: number;
  /** Always `read` for the peer's messages, which show no mark. */
  mark: MessageMark;
  /** For `retryWrite` and `discardWrite`, while the message is in the outbox. */
  itemId?: string;
}

export interface ChatSummary {
  peerId: string;
  last: ChatMessage | null;
  unread: number;
  draft: string;
}

export interface Thread {
  /** Oldest first, and what is unsent last. */
  messages: ChatMessage[];
  older: OlderState;
  loaded: boolean;
}

// A message keeps its identity until its mark changes, so that its row is not drawn again.
const fromStored = weakMapMemoize(
  ({ id, body, sentAt }: Message, own: boolean, mark: MessageMark): ChatMessage => ({
    id,
    own,
    body,
    at: sentAt,
    mark,
  }),
);
const fromUnsent = weakMapMemoize(
  ({ id: itemId, status }: OutboxItem, { message }: WriteOf<'message'>): ChatMessage => ({
    id: message.id,
    own: true,
    body: message.body,
    at: message.createdAt,
    mark: status,
    itemId,
  }),
);

function show(message: Message, peerId: string, peerReceipt = NO_RECEIPT): ChatMessage {
  const own = message.senderId !== peerId;
  return fromStored(message, own, own ? markOf(message, peerReceipt) : 'read');
}

const selectUnsentByPeer = createSelector(
  [selectOwnId, selectUnsentIn('messages'), selectPartsOf('messages')],
  (ownId, items, parts) => {
    const byPeer: Record<string, ChatMessage[]> = {};
    for (const item of inOrder(Object.values(items))) {
      if (item.write.kind !== 'message') continue;
      const { id, conversationId } = item.write.message;
      if (parts[conversationId]?.records[id]) continue;
      (byPeer[peerIdOf(conversationId, ownId)] ??= []).push(fromUnsent(item, item.write));
    }
    return byPeer;
  },
);

export function selectChatWith(state: RootState, peerId: string): Chat | undefined {
  return selectChats(state)[conversationIdOf(selectOwnId(state), peerId)];
}

/** Newest first, with chats that so far hold only something unsent or a draft. */
export const selectChatList: Selector<ChatSummary[]> = createSelector(
  [selectOwnId, selectChats, selectUnsentByPeer, (state: RootState) => state.messaging.drafts],
  (ownId, chats, unsent, drafts) => {
    const peerIds = [
      ...Object.values(chats).map((chat) => chat.peerId),
      ...Object.keys({ ...unsent, ...drafts }),
    ];
    return [...new Set(peerIds)]
      .map((peerId) => {
        const chat = chats[conversationIdOf(ownId, peerId)];
        const [stored, waiting] = [chat?.messages.at(-1), unsent[peerId]?.at(-1)];
        const unread = chat?.unread ?? 0;
        // A failed message can be days old, and gives way to what is unread.
        const last = (unread === 0 && waiting) || (stored ? show(stored, peerId, chat?.peerReceipt) : null);
        const activeAt = last ? Math.max(stored?.sentAt ?? 0, waiting?.at ?? 0) : Number.MAX_SAFE_INTEGER;
        return { peerId, last, activeAt, unread, draft: drafts[peerId] ?? '' };
      })
      .filter(({ last, draft }) => last || draft.trim())
      .sort((one, other) => other.activeAt - one.activeAt);
  },
);

const selectMessages = createSelector(
  [
    (state: RootState, peerId: string) => selectChatWith(state, peerId)?.messages,
    (state: RootState, peerId: string) => selectChatWith(state, peerId)?.peerReceipt,
    (state: RootState, peerId: string) => selectUnsentByPeer(state)[peerId],
    (_state: RootState, peerId: string) => peerId,
  ],
  (stored = [], peerReceipt, unsent = [], peerId) => [
    ...stored.map((message) => show(message, peerId, peerReceipt)),
    // The conversation can tell of its last message just before the thread does.
    ...unsent.filter(({ id }) => id !== stored.at(-1)?.id),
  ],
);

export const selectThread: (state: RootState, peerId: string) => Thread = createSelector(
  [
    selectMessages,
    (state: RootState, peerId: string) =>
      selectOlder(state, 'messages', conversationIdOf(selectOwnId(state), peerId)),
    (state: RootState) => selectSyncState(state, 'messages') !== 'loading',
  ],
  (messages, older, loaded) => ({ messages, older, loaded }),
);

export const selectUnreadTotal: Selector<number> = createSelector([selectChats], (chats) =>
  Object.values(chats).reduce((total, chat) => total + chat.unread, 0),
);

export function selectDraft(state: RootState, peerId: string): string {
  return state.messaging.drafts[peerId] ?? '';
}

export const selectDraftCount: Selector<number> = ({ messaging }) =>
  Object.values(messaging.drafts).filter((draft) => draft.trim()).length;

/** Where the unread messages began when the conversation was opened. */
export function selectFirstUnreadId({ messaging: { open } }: RootState, peerId: string): string | null {
  return open?.peerId === peerId ? (open.firstUnreadId ?? null) : null;
}
