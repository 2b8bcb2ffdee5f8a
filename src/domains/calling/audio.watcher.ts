import { SECOND_MS } from '@/contracts/limits';

import type { Selector } from '../shared/store.types';
import type { AccountWatcher } from '../shared/watcher.types';
import { selectOnCall, selectRingingCall, selectSound } from './calling.selectors';
import { happened } from './calling.slice';
import type { FinishedCall } from './calling.types';
import { lineChanged } from './line.slice';

const ENDED_TONE_MS = 0.8 * SECOND_MS;
const FAILURE_TONE_MS = 3 * SECOND_MS;

const selectSoundingOutcome: Selector<FinishedCall | null> = ({ calling }) =>
  calling.toneDue ? calling.outcome : null;

/** The closing tone belongs in the ear that held the call, not on the loudspeaker. A ring does not. */
const selectAudioTaken: Selector<boolean> = (state) =>
  selectOnCall(state) || (state.calling.toneDue && !selectRingingCall(state));

export const watchCallAudio: AccountWatcher = ({ ports: { audio }, dispatch, keep, onChange }) => {
  let toneTimer: ReturnType<typeof setTimeout> | undefined;

  keep(audio.onRoutes((routes) => dispatch(lineChanged({ routes }))));
  keep(audio.onInterruption((interrupted) => dispatch(happened({ type: 'interrupted', interrupted }))));
  onChange(selectAudioTaken, (taken, was = false) => taken !== was && audio.setInCall(taken));
  onChange(selectSound, (sound, was = null) => sound !== was && audio.play(sound));
  onChange(selectSoundingOutcome, (outcome) => {
    clearTimeout(toneTimer);
    if (!outcome) return;
    const length = outcome.state === 'failed' ? FAILURE_TONE_MS : ENDED_TONE_MS;
    toneTimer = setTimeout(() => dispatch(happened({ type: 'toneOver' })), length);
  });

  keep(() => {
    clearTimeout(toneTimer);
    audio.play(null);
    audio.setInCall(false);
  });
};
