import type { LineStatus } from '@/contracts/line';
import type { AudioRoutes, CallSound } from '@/src/ports/call-audio.port';

import type { RootState, Selector } from '../shared/store.types';
import { selectOnline } from '../shared/surroundings.slice';
import type { Call, FinishedCall } from './calling.types';

/** A socket can look open for a while after the network has gone. */
export const selectLineStatus: Selector<LineStatus> = (state) =>
  state.line.status === 'connected' && !selectOnline(state) ? 'retrying' : state.line.status;

export const selectVoicemailCount: Selector<number> = (state) => state.line.voicemail;
export const selectAudioRoutes: Selector<AudioRoutes> = (state) => state.line.routes;

export const selectLiveCalls: Selector<Call[]> = (state) => state.calling.live;

export const selectLiveCall = (state: RootState, id: string | null): Call | undefined =>
  state.calling.live.find((call) => call.id === id);

export const selectCurrentCall: Selector<Call | undefined> = (state) =>
  selectLiveCall(state, state.calling.currentId);

export const selectRingingCall: Selector<Call | undefined> = (state) =>
  state.calling.live.find((call) => !call.taken);

/** A call was placed or answered. One that only rings does not count. */
export const selectOnCall: Selector<boolean> = (state) => state.calling.currentId !== null;

/** An ordinary ending does not pull the user back to a call screen that they had left. */
export const selectOutcome: Selector<FinishedCall | null> = ({ calling: { outcome, minimised } }) =>
  minimised && outcome?.state !== 'failed' ? null : outcome;

export const selectCallScreenShown: Selector<boolean> = (state) =>
  !!selectRingingCall(state) || (selectOnCall(state) ? !state.calling.minimised : !!selectOutcome(state));

/** The call whose state changed last, for a screen reader. */
export const selectAnnouncedCall: Selector<Call | null> = (state) => {
  const { outcome } = state.calling;
  const justEnded = outcome?.state === 'failed' ? null : outcome;
  return selectRingingCall(state) ?? justEnded ?? selectCurrentCall(state) ?? outcome;
};

export const selectSound: Selector<CallSound | null> = (state) => {
  if (selectRingingCall(state)) return selectOnCall(state) ? 'waiting' : 'ringtone';
  if (selectCurrentCall(state)?.ringback === 'local') return 'ringback';
  const { outcome } = state.calling;
  if (!outcome) return null;
  if (outcome.state !== 'failed') return 'ended';
  return outcome.reason === 'busy' ? 'busy' : 'failure';
};
