import { classifyDialled, toWireForm, type Dialled } from '@/contracts/dialling';
import { mainEmergencyNumber } from '@/contracts/emergency';

import { selectAccount, selectCompany, selectPaused } from '../account/account.selectors';
import { selectPermissions } from '../account/permissions.slice';
import { changeSession } from '../account/session.service';
import { selectPersonByNumber } from '../directory/directory.selectors';
import { peerOf } from '../history/history.rules';
import { alertRaised, type AlertCodes } from '../shared/alerts.slice';
import type { Selector, Thunk } from '../shared/store.types';
import { selectOnline } from '../shared/surroundings.slice';
import { MOST_CALLS } from './calling.rules';
import { selectLineStatus, selectLiveCall, selectLiveCalls } from './calling.selectors';
import { happened } from './calling.slice';
import type { CallsEvent } from './calling.types';

export interface CallOptions {
  peerName?: string | null;
  /** The digits are a colleague's extension as well as an emergency number, and the user means the colleague. */
  asExtension?: boolean;
  /** Asks the one who is called whether they will take this other call. */
  consultFor?: string | null;
}

type Target = Exclude<Dialled, { kind: 'empty' | 'invalid' }>;
type Obstacle = keyof AlertCodes | null;

const selectLineObstacle: Selector<Obstacle> = (state) => {
  if (!selectOnline(state)) return 'callOffline';
  if (selectPaused(state)) return 'callLinePaused';
  return ['refused', 'insecure'].includes(selectLineStatus(state)) ? 'callLineRefused' : null;
};

const selectCallsObstacle: Selector<Obstacle> = (state) => {
  const calls = selectLiveCalls(state);
  if (calls.some((call) => call.state === 'connecting')) return 'stillConnecting';
  return calls.length >= MOST_CALLS ? 'tooManyCalls' : null;
};

/** By the company's rules, and the emergency numbers of the country that this phone is set to. */
export const readDialled =
  (typed: string): Thunk<Dialled> =>
  (_dispatch, getState, { device }) =>
    classifyDialled(typed, { ...selectCompany(getState()), phoneRegion: device.region });

const dial =
  ({ kind, number, afterAnswer }: Target, options: CallOptions): Thunk<string> =>
  (dispatch, getState, { engine, device }) => {
    const state = getState();
    const callId = device.newId();
    const isOutside = kind === 'external' || kind === 'emergency';

    // The engine starts before anything is drawn, so it may fail before the state machine knows the call.
    const early: CallsEvent[] = [];
    const stopListening = engine.onCall((event) => event.type === 'failed' && early.push(event));
    engine.dial({
      callId,
      number: toWireForm(number, selectCompany(state)),
      callerIdNumber: isOutside ? selectAccount(state).callerIdNumber : null,
    });
    stopListening();
    if (afterAnswer) engine.sendDtmf(callId, afterAnswer);

    const peer = peerOf(number, options.peerName ?? selectPersonByNumber(state, number)?.name);
    const consultFor = options.consultFor ?? null;
    dispatch(happened({ type: 'placed', callId, peer, consultFor }));
    for (const event of early) dispatch(happened(event));
    return callId;
  };

/** The phone's own dialler needs neither our network nor our microphone, and it sends the caller's position. */
const handOffEmergency =
  (number: string, byPhoneSystem: string): Thunk<Promise<void>> =>
  async (dispatch, getState, { device }) => {
    if (await device.openDialler(number)) return;
    // A pause must stop neither this call nor the call back.
    void dispatch(changeSession({ paused: false }));
    const state = getState();
    if (selectLineObstacle(state) || selectPermissions(state).microphone === 'denied') {
      dispatch(alertRaised('emergencyUnreachable'));
      return;
    }
    dispatch(dial({ kind: 'emergency', number: byPhoneSystem, digits: byPhoneSystem, afterAnswer: '' }, {}));
    dispatch(alertRaised('emergencyByPhoneSystem'));
  };

export const callEmergencyServices =
  (): Thunk<Promise<void>> =>
  (dispatch, getState, { device }) => {
    const { region } = selectCompany(getState());
    return dispatch(
      handOffEmergency(mainEmergencyNumber(device.region ?? region), mainEmergencyNumber(region)),
    );
  };

/** Gives the call's id. Null when the number went to the phone's dialler, or an alert says why there is no call. */
export const placeCall =
  (typed: string, options: CallOptions = {}): Thunk<string | null> =>
  (dispatch, getState) => {
    const dialled = dispatch(readDialled(typed));
    if (dialled.kind === 'empty') return null;
    if (dialled.kind === 'emergency' && !options.asExtension) {
      void dispatch(handOffEmergency(dialled.number, dialled.digits));
      return null;
    }

    const obstacle = selectLineObstacle(getState()) ?? selectCallsObstacle(getState());
    if (obstacle || !('number' in dialled)) {
      dispatch(alertRaised(obstacle ?? 'notANumber'));
      return null;
    }
    const target: Target =
      dialled.kind === 'emergency' ? { ...dialled, kind: 'extension', number: dialled.digits } : dialled;
    return dispatch(dial(target, options));
  };

export const prepareToCall =
  (): Thunk =>
  (_dispatch, _getState, { engine }) =>
    engine.prepare();

/** Cancels, declines or ends. */
export const hangUp =
  (callId: string): Thunk =>
  (_dispatch, _getState, { engine }) =>
    engine.hangup(callId);

/** Answers a ringing call or resumes a held one. A call still being placed cannot be held, so it is cancelled. */
export const takeCall =
  (callId: string): Thunk =>
  (dispatch, getState, { engine }) => {
    const call = selectLiveCall(getState(), callId);
    if (!call) return;
    for (const other of selectLiveCalls(getState())) {
      if (other !== call && other.state === 'connecting') engine.hangup(other.id);
    }
    if (!call.taken) engine.answer(callId);
    dispatch(happened({ type: 'taken', callId }));
  };

export const playKey =
  (key: string): Thunk =>
  (_dispatch, _getState, { audio }) =>
    audio.playKey(key);

/** Keys go straight to the engine: they may be a PIN, so they never enter the store. */
export const sendKey =
  (callId: string, key: string): Thunk =>
  (dispatch, _getState, { engine }) => {
    engine.sendDtmf(callId, key);
    dispatch(playKey(key));
  };

export const chooseAudioRoute =
  (routeId: string): Thunk<Promise<void>> =>
  (dispatch, _getState, { audio }) =>
    audio.chooseRoute(routeId).catch(() => void dispatch(alertRaised('routeRefused')));
