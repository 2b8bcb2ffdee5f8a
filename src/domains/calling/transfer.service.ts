import { toWireForm } from '@/contracts/dialling';

import { selectCompany } from '../account/account.selectors';
import { alertRaised } from '../shared/alerts.slice';
import type { Thunk } from '../shared/store.types';
import { selectLiveCall } from './calling.selectors';
import { hangUp, placeCall, readDialled, takeCall } from './calling.service';
import { happened } from './calling.slice';

const transfer =
  (callId: string, target: { number: string } | { callId: string }): Thunk =>
  (dispatch, getState, { engine }) => {
    const call = selectLiveCall(getState(), callId);
    if (!call || call.answeredAt === null || call.transferring) return;
    dispatch(happened({ type: 'transferAsked', callId }));
    engine.transfer(callId, target);
  };

/** False when the text is no number. */
export const transferNow =
  (callId: string, typed: string): Thunk<boolean> =>
  (dispatch, getState) => {
    const dialled = dispatch(readDialled(typed));
    if (!('number' in dialled)) {
      dispatch(alertRaised('notANumber'));
      return false;
    }
    const number = dialled.kind === 'emergency' ? dialled.digits : dialled.number;
    dispatch(transfer(callId, { number: toWireForm(number, selectCompany(getState())) }));
    return true;
  };

/** Holds the caller and rings the one who may take them. */
export const askFirst = (callId: string, typed: string): Thunk<string | null> =>
  placeCall(typed, { consultFor: callId, asExtension: true });

export const completeTransfer =
  (consultId: string): Thunk =>
  (dispatch, getState) => {
    const waitingId = selectLiveCall(getState(), consultId)?.consultFor;
    if (waitingId) dispatch(transfer(waitingId, { callId: consultId }));
  };

export const takeBack =
  (consultId: string): Thunk =>
  (dispatch, getState) => {
    const waitingId = selectLiveCall(getState(), consultId)?.consultFor;
    if (!waitingId) return;
    dispatch(hangUp(consultId));
    dispatch(takeCall(waitingId));
  };
