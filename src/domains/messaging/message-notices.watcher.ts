import { selectAccount, selectCompany } from '../account/account.selectors';
import {
  selectChosenPresence,
  selectColleagues,
  selectSettings,
  selectSyncState,
} from '../mirror/mirror.selectors';
import type { Copy } from '../mirror/mirror.slice';
import type { Selector } from '../shared/store.types';
import type { AccountWatcher } from '../shared/watcher.types';
import { selectChats, selectPeerOnScreen } from './chats.selectors';
import type { Chat } from './messaging.rules';

/** Until these are heard, a message may have been read elsewhere, or the user may have asked for quiet. */
const selectCanJudge: Selector<boolean> = (state) =>
  (['receipts', 'settings', 'presence'] as const).every((name) => selectSyncState(state, name) === 'synced');

const selectWantsNotices: Selector<boolean> = (state) =>
  selectSettings(state).notifyMessages && selectChosenPresence(state) !== 'dnd';

const noticeIdOf = (chat: Chat): string => `message-${chat.peerId}`;

/** One notice a conversation, for its newest unread message. It goes when that is read, on any device. */
export const watchMessageNotices: AccountWatcher = ({ ports, getState, onChange }) => {
  // Messages from before this phone's setup need no notice, nor do those in its own storage.
  const { provisionedAt } = selectAccount(getState());
  let stored: Copy = getState().mirror.messages;
  const handled = new Map<string, number>();
  const handledUpTo = ({ id }: Chat): number =>
    handled.get(id) ?? Math.max(provisionedAt, stored.from, stored.parts[id]?.newestAt ?? 0);

  function show(chat: Chat, body: string): void {
    const { peerId } = chat;
    const senderName = (selectColleagues(getState())[peerId] ?? selectCompany(getState())).name;
    void ports.push.show({ id: noticeIdOf(chat), kind: 'message', peerId, senderName, body });
  }

  function showNew(): void {
    const state = getState();
    if (!selectCanJudge(state)) return;

    for (const chat of Object.values(selectChats(state))) {
      const message = chat.incoming.at(-1);
      if (!message || message.sentAt <= handledUpTo(chat)) continue;
      handled.set(chat.id, message.sentAt);
      if (chat.unread > 0 && chat.peerId !== selectPeerOnScreen(state) && selectWantsNotices(state))
        show(chat, message.body);
    }
  }

  onChange(
    (state) => state.mirror.messages.restored,
    () => (stored = getState().mirror.messages),
  );
  onChange(selectCanJudge, showNew);
  onChange(selectChats, (chats, before = {}) => {
    for (const chat of Object.values(chats)) {
      if (chat.unread === 0 && before[chat.id]?.unread) void ports.push.dismiss(noticeIdOf(chat));
    }
    showNew();
  });
};
