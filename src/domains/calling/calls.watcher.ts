import type { EndReason } from '@/contracts/calls';
import { classifyDialled } from '@/contracts/dialling';
import { idField } from '@/contracts/fields';
import { TIMING } from '@/contracts/limits';
import type { CallEvent, Party } from '@/src/ports/call-engine.port';

import { selectCompany } from '../account/account.selectors';
import { selectPersonByNumber } from '../directory/directory.selectors';
import { peerOf, type Peer } from '../history/history.rules';
import { selectCalls, selectChosenPresence } from '../mirror/mirror.selectors';
import { alertRaised, type AlertCodes } from '../shared/alerts.slice';
import type { RootState, Selector } from '../shared/store.types';
import type { AccountWatcher } from '../shared/watcher.types';
import { selectLiveCall, selectLiveCalls } from './calling.selectors';
import { happened } from './calling.slice';
import type { Call, Calls } from './calling.types';

const ENDING_SHOWN_MS = 900;
const TRANSFER_ALERTS: Partial<Record<EndReason, keyof AlertCodes>> = {
  busy: 'transferBusy',
  unknown_number: 'transferUnknown',
  unavailable: 'transferUnavailable',
};

const selectDoNotDisturb: Selector<boolean> = (state) => selectChosenPresence(state) === 'dnd';

/** Phone systems show outside callers in national form, and contacts hold E.164. */
function identify(state: RootState, { number, name }: Party): Peer {
  if (number === null) return peerOf('', null);
  const dialled = classifyDialled(number, selectCompany(state));
  const known = dialled.kind === 'external' ? dialled.number : number;
  return peerOf(known, selectPersonByNumber(state, known)?.name ?? (name === number ? null : name));
}

/** A call that comes back after a transfer may carry its old reference, but it is a new entry. */
function isFreshReference(state: RootState, reference: string | null): reference is string {
  return (
    reference !== null &&
    idField.safeParse(reference).success &&
    !selectCalls(state)[reference]?.answeredAt &&
    !selectLiveCalls(state).some(({ recordId }) => recordId === reference)
  );
}

/** Feeds the engine's reports, and the ring timer, to the state machine. */
export const watchCalls: AccountWatcher = ({ ports, dispatch, getState, keep, onChange }) => {
  const { engine, device } = ports;
  const ringTimers = new Map<string, ReturnType<typeof setTimeout>>();

  const turnAway = (callId: string, reason: EndReason): void => {
    if (selectLiveCall(getState(), callId)?.taken) return;
    dispatch(happened({ type: 'ended', callId, reason }));
    engine.hangup(callId);
  };

  const arrive = ({ callId, peer, reference }: Extract<CallEvent, { type: 'incoming' }>): void => {
    const state = getState();
    const recordId = isFreshReference(state, reference) ? reference : device.newId();
    const doNotDisturb = selectDoNotDisturb(state);
    ringTimers.set(
      callId,
      setTimeout(() => turnAway(callId, 'not_answered'), TIMING.ringMs),
    );
    dispatch(happened({ type: 'arrived', callId, recordId, peer: identify(state, peer), doNotDisturb }));
    if (!selectLiveCall(getState(), callId)) engine.hangup(callId);
  };

  const report = (event: CallEvent): void => {
    if (event.type === 'incoming') return arrive(event);
    dispatch(
      happened(event.type === 'peerChanged' ? { ...event, peer: identify(getState(), event.peer) } : event),
    );

    if (event.type === 'ended' || event.type === 'failed') {
      clearTimeout(ringTimers.get(event.callId));
      ringTimers.delete(event.callId);
    } else if (event.type === 'holdRefused') {
      const isHeld = selectLiveCall(getState(), event.callId)?.state === 'held';
      dispatch(alertRaised(isHeld ? 'resumeRefused' : 'holdRefused'));
    } else if (event.type === 'transferFailed') {
      dispatch(alertRaised(TRANSFER_ALERTS[event.reason] ?? 'transferRefused'));
    }
  };

  keep(engine.onCall(report));
  keep(() => ringTimers.forEach((timer) => clearTimeout(timer)));
  // It may be switched on from another device, or become known only after a call has begun to ring.
  onChange(selectDoNotDisturb, (isOn) => {
    if (isOn) for (const { id } of selectLiveCalls(getState())) turnAway(id, 'do_not_disturb');
  });
};

/** An ordinary ending shows for a moment. A failure stays, with its reason and its redial. */
export const watchOutcome: AccountWatcher = ({ dispatch, keep, onChange }) => {
  let timer: ReturnType<typeof setTimeout> | undefined;
  onChange(
    (state) => state.calling.outcome,
    (outcome) => {
      clearTimeout(timer);
      if (!outcome || outcome.state === 'failed') return;
      timer = setTimeout(() => dispatch(happened({ type: 'outcomeDismissed' })), ENDING_SHOWN_MS);
    },
  );
  keep(() => clearTimeout(timer));
};

const isToBeHeld = (call: Call | undefined): boolean => !!call?.hold && call.answeredAt !== null;

/** Every call but the current one is muted too, so that a refused hold lets nobody listen in. */
const isToBeMuted = (call: Call | undefined, calls: Calls): boolean =>
  !!call?.taken && (call.muted || call.id !== calls.currentId);

/** Tells the engine of the holds and mutes that the state machine decides on. */
export const watchHoldAndMute: AccountWatcher = ({ ports: { engine }, onChange }) => {
  onChange(
    (state) => state.calling,
    (calls, before = calls) => {
      const pairs = calls.live.map((call) => [call, before.live.find(({ id }) => id === call.id)] as const);
      for (const [call, was] of pairs) {
        const muted = isToBeMuted(call, calls);
        if (muted !== isToBeMuted(was, before)) engine.mute(call.id, muted);
      }
      for (const [call, was] of pairs) {
        if (isToBeHeld(call) !== isToBeHeld(was)) engine.hold(call.id, isToBeHeld(call));
      }
    },
  );
};
