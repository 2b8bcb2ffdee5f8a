import { createSelector } from '@reduxjs/toolkit';

import type { Receipt } from '@/contracts/messages';
import type { WriteOf } from '@/contracts/writes';

import { selectPartsOf, selectSyncState } from '../mirror/mirror.selectors';
import { selectUnsentIn } from '../outbox/outbox.selectors';
import { enqueue } from '../outbox/outbox.service';
import { itemsDropped } from '../outbox/outbox.slice';
import type { Selector } from '../shared/store.types';
import type { AccountWatcher } from '../shared/watcher.types';
import { selectChats, selectChatsKnown, selectPeerOnScreen } from './chats.selectors';
import { dueReceiptOf, goesPast } from './messaging.rules';
import { selectChatWith } from './messaging.selectors';
import { loadOlder } from './messaging.service';
import { firstUnreadFound } from './messaging.slice';

/** An opened thread with fewer messages than this fetches more without being scrolled. */
const SCREENFUL = 30;

/** A message that the server turns out to hold leaves the outbox, even if its own tries all seemed to fail. */
export const watchStoredMessages: AccountWatcher = ({ dispatch, onChange }) => {
  const selectStoredItemIds = createSelector(
    [selectUnsentIn('messages'), selectPartsOf('messages')],
    (items, parts) =>
      Object.values(items)
        .filter(
          ({ write }) =>
            write.kind === 'message' && parts[write.message.conversationId]?.records[write.message.id],
        )
        .map((item) => item.id),
  );
  onChange(selectStoredItemIds, (ids) => ids.length > 0 && dispatch(itemsDropped(ids)));
};

const selectDueReceipts: Selector<WriteOf<'receipt'>[]> = createSelector(
  [selectChats, selectChatsKnown, selectPeerOnScreen],
  (chats, known, peerOnScreen) =>
    Object.values(known ? chats : {}).flatMap(
      (chat) => dueReceiptOf(chat, chat.peerId === peerOnScreen) ?? [],
    ),
);

export const watchReceipts: AccountWatcher = ({ dispatch, onChange }) => {
  // Each is offered once, or one that the server refuses would be sent without end.
  const offered = new Map<string, Receipt>();
  onChange(selectDueReceipts, (due) => {
    const writes = due.filter(({ conversationId, receipt }) =>
      goesPast(receipt, offered.get(conversationId)),
    );
    if (writes.length === 0) return;
    for (const { conversationId, receipt } of writes) offered.set(conversationId, receipt);
    dispatch(enqueue(writes)).catch(() =>
      writes.forEach(({ conversationId }) => offered.delete(conversationId)),
    );
  });
};

export const watchOpenThread: AccountWatcher = ({ dispatch, getState, onChange }) => {
  onChange(
    (state) => (selectChatsKnown(state) ? state.messaging.open?.peerId : undefined),
    (peerId) => {
      const chat = peerId ? selectChatWith(getState(), peerId) : undefined;
      const first = chat?.incoming.find(({ sentAt }) => sentAt > chat.ownReceipt.readUpTo);
      if (first) dispatch(firstUnreadFound(first.id));
    },
  );
  onChange(
    (state) => (selectSyncState(state, 'messages') === 'synced' ? state.messaging.open?.peerId : undefined),
    (peerId) => {
      if (!peerId) return;
      if ((selectChatWith(getState(), peerId)?.messages.length ?? 0) < SCREENFUL)
        void dispatch(loadOlder(peerId));
    },
  );
};
