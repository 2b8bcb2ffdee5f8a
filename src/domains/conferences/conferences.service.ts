import type { Sharing } from '@/src/ports/device.port';

import { enqueue } from '../outbox/outbox.service';
import type { Thunk } from '../shared/store.types';
import type { ConferenceDraft } from './conference-form.rules';

/** Gives the conference's id once the plan is stored on the device. Without `id` it is a new one. */
export const saveConference =
  (draft: ConferenceDraft, id?: string): Thunk<Promise<string>> =>
  async (dispatch, _getState, { device }) => {
    const plan = { ...draft, id: id ?? device.newId() };
    await dispatch(enqueue({ kind: 'conference', plan }));
    return plan.id;
  };

export const cancelConference = (id: string): Thunk<Promise<void>> =>
  enqueue({ kind: 'cancelConference', id });

export const shareInvitationText =
  (text: string): Thunk<ReturnType<Sharing['shareText']>> =>
  (_dispatch, _getState, { sharing }) =>
    sharing.shareText(text);

export const shareCalendarFile =
  (content: string): Thunk<Promise<void>> =>
  (_dispatch, _getState, { sharing }) =>
    sharing.shareFile({ name: 'conference.ics', mimeType: 'text/calendar', content });
