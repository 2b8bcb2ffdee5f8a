import { createSlice, type PayloadAction, type WithSlice } from '@reduxjs/toolkit';

interface MessagingState {
  open: {
    peerId: string;
    /** A second view of a conversation opens before the one that it covers closes. */
    views: number;
    /** Found once, and stays while the conversation is open. */
    firstUnreadId?: string;
  } | null;
  /** By peer. */
  drafts: Record<string, string>;
  /** Messages that have left their draft and are not yet stored in the outbox. */
  leaving: number;
}

const initialState: MessagingState = { open: null, drafts: {}, leaving: 0 };

type Typed = PayloadAction<{ peerId: string; text: string }>;

export const messagingSlice = createSlice({
  name: 'messaging',
  initialState,
  reducers: {
    conversationOpened(state, { payload: peerId }: PayloadAction<string>) {
      if (state.open?.peerId === peerId) state.open.views += 1;
      else state.open = { peerId, views: 1 };
    },
    conversationClosed(state, { payload: peerId }: PayloadAction<string>) {
      if (state.open?.peerId !== peerId) return;
      state.open.views -= 1;
      if (state.open.views === 0) state.open = null;
    },
    firstUnreadFound(state, { payload }: PayloadAction<string>) {
      if (state.open) state.open.firstUnreadId = payload;
    },
    draftChanged(state, { payload: { peerId, text } }: Typed) {
      if (text) state.drafts[peerId] = text;
      else delete state.drafts[peerId];
    },
    draftsRestored(state, { payload }: PayloadAction<Record<string, string>>) {
      state.drafts = { ...payload, ...state.drafts };
    },
    messageLeft(state, { payload: { peerId, text } }: Typed) {
      state.leaving += 1;
      if (state.drafts[peerId]?.trim() === text) delete state.drafts[peerId];
    },
    messageQueued(state) {
      state.leaving -= 1;
    },
    messageReturned(state, { payload: { peerId, text } }: Typed) {
      state.leaving -= 1;
      state.drafts[peerId] = [text, state.drafts[peerId] ?? []].flat().join('\n');
    },
  },
});

export const {
  conversationOpened,
  conversationClosed,
  firstUnreadFound,
  draftChanged,
  draftsRestored,
  messageLeft,
  messageQueued,
  messageReturned,
} = messagingSlice.actions;

declare module '@/src/domains/shared/store.types' {
  interface RootState extends WithSlice<typeof messagingSlice> {}
}
