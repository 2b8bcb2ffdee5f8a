import { Failure } from '@/contracts/failures';
import { LIMITS } from '@/contracts/limits';
import { conversationIdOf } from '@/contracts/messages';

import { loadOlderPage } from '../mirror/mirror.service';
import { enqueue } from '../outbox/outbox.service';
import type { Thunk } from '../shared/store.types';
import { selectOwnId } from './chats.selectors';
import { dueReceiptOf } from './messaging.rules';
import { selectChatWith } from './messaging.selectors';
import { messageLeft, messageQueued, messageReturned } from './messaging.slice';

/**
 * Empties the draft at once. If the message cannot be stored, its text is back in the draft and this rejects:
 * with `invalid_request` for a blank or overlong one, else as `enqueue` does.
 */
export const sendMessage =
  (peerId: string, typed: string): Thunk<Promise<void>> =>
  async (dispatch, getState, ports) => {
    const senderId = selectOwnId(getState());
    const body = typed.trim();
    if (!body || body.length > LIMITS.messageLength || peerId === senderId)
      throw new Failure('invalid_request');

    const conversationId = conversationIdOf(senderId, peerId);
    const message = { id: ports.device.newId(), conversationId, senderId, body, createdAt: Date.now() };
    const stillSignedIn = (): boolean => selectOwnId(getState()) === senderId;
    dispatch(messageLeft({ peerId, text: body }));
    try {
      await dispatch(enqueue({ kind: 'message', message }));
    } catch (error) {
      if (stillSignedIn()) dispatch(messageReturned({ peerId, text: body }));
      throw error;
    }
    if (stillSignedIn()) dispatch(messageQueued());
  };

export const loadOlder =
  (peerId: string): Thunk<Promise<void>> =>
  (dispatch, getState) =>
    dispatch(loadOlderPage('messages', conversationIdOf(selectOwnId(getState()), peerId)));

export const markRead =
  (peerId: string): Thunk<Promise<void>> =>
  async (dispatch, getState) => {
    const chat = selectChatWith(getState(), peerId);
    const receipt = chat && dueReceiptOf(chat, true);
    if (receipt) await dispatch(enqueue(receipt));
  };
