import { createSelector } from '@reduxjs/toolkit';

import { SECOND_MS, TIMING } from '@/contracts/limits';
import type { NoticeResponse, PushGateway } from '@/src/ports/push-gateway.port';

import { selectCallerLabel } from '../history/history.selectors';
import { noticeResponded } from '../shared/openings.slice';
import type { Selector } from '../shared/store.types';
import { selectForeground } from '../shared/surroundings.slice';
import type { AccountWatcher, Scope } from '../shared/watcher.types';
import { selectCallScreenShown, selectLiveCalls, selectOnCall } from './calling.selectors';
import { hangUp, takeCall } from './calling.service';
import type { Call } from './calling.types';

/** Made from the call's reference, so it is the same when the call is offered again to a restarted app. */
const noticeIdOf = (call: Call): string => `incoming-${call.recordId}`;

const without = (calls: Call[], others: Call[]): Call[] =>
  calls.filter((call) => !others.some(({ id }) => id === call.id));

const selectRingingOffScreen = createSelector([selectLiveCalls, selectForeground], (calls, foreground) =>
  calls.filter((call) => !call.taken && !foreground),
);

const selectAwakeFor: Selector<'line' | 'call' | null> = (state) => {
  if (selectOnCall(state)) return 'call';
  return ['off', 'refused', 'insecure'].includes(state.line.status) ? null : 'line';
};

/** Longer than a call's last tone, after which a timer gives the phone's audio back. */
const CLOSING_MS = 3 * SECOND_MS;

/** Off screen, Android runs timers only while the app is kept awake, and a call that has just ended needs them. */
function stayAwake({ ports: { push }, getState, keep, onChange }: Scope): void {
  let closing: ReturnType<typeof setTimeout> | undefined;
  const keepAwake: PushGateway['keepAwake'] = (purpose) => {
    clearTimeout(closing);
    return push.keepAwake(purpose);
  };

  onChange(selectAwakeFor, (purpose) => {
    if (!purpose && getState().calling.outcome) closing = setTimeout(() => void keepAwake(null), CLOSING_MS);
    else void keepAwake(purpose);
  });
  keep(() => void keepAwake(null));
}

export const watchCallNotices: AccountWatcher = (scope) => {
  const { getState, keep, onChange } = scope;
  const { push, device } = scope.ports;

  onChange(selectCallScreenShown, (shown) => device.showOverLockScreen(shown));
  onChange(selectRingingOffScreen, (ringing, before = []) => {
    for (const call of without(before, ringing)) void push.dismiss(noticeIdOf(call));
    for (const call of without(ringing, before)) {
      const caller = selectCallerLabel(getState(), call.peer);
      void push.show({ id: noticeIdOf(call), kind: 'incoming_call', callId: call.id, caller });
    }
  });
  keep(() => device.showOverLockScreen(false));
  stayAwake(scope);
};

const REFUSAL_NOTICE = { id: 'line-refused', kind: 'line_refused' } as const;

/** A refused line stays down until the user acts, and off screen they cannot see the header. */
export const watchRefusal: AccountWatcher = ({ ports: { push }, onChange }) =>
  onChange(
    (state) => state.line.status === 'refused' && !selectForeground(state),
    (isUnseen) => void (isUnseen ? push.show(REFUSAL_NOTICE) : push.dismiss(REFUSAL_NOTICE.id)),
  );

/** Answer or Decline may be pressed before the app knows of the call. It then waits for as long as a ring lasts. */
export const watchNoticeAnswers: AccountWatcher = ({ dispatch, getState, onAction, onChange }) => {
  let waiting: (NoticeResponse & { callId: string; until: number }) | null = null;

  const act = (): void => {
    if (!waiting || Date.now() > waiting.until) return;
    const { notice, action, callId } = waiting;
    const call = selectLiveCalls(getState()).find(
      (one) => one.id === callId || noticeIdOf(one) === notice.id,
    );
    if (!call) return;
    waiting = null;
    if (!call.taken) dispatch(action === 'answer' ? takeCall(call.id) : hangUp(call.id));
  };

  onAction(noticeResponded, ({ payload }) => {
    if (payload.notice.kind !== 'incoming_call' || payload.action === 'open') return;
    waiting = { ...payload, callId: payload.notice.callId, until: Date.now() + TIMING.ringMs };
    act();
  });
  onChange(selectLiveCalls, act);
};
