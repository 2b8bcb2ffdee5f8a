import type { AccountWatcher } from '../shared/watcher.types';
import { selectOnCall, selectSound } from './calling.selectors';
import { happened } from './calling.slice';
import { lineChanged } from './line.slice';

export const watchCallAudio: AccountWatcher = ({ ports: { audio }, dispatch, keep, onChange }) => {
  keep(audio.onRoutes((routes) => dispatch(lineChanged({ routes }))));
  keep(audio.onInterruption((interrupted) => dispatch(happened({ type: 'interrupted', interrupted }))));
  onChange(selectOnCall, (onCall, was = false) => onCall !== was && audio.setInCall(onCall));
  onChange(selectSound, (sound, was = null) => sound !== was && audio.play(sound));
  keep(() => {
    audio.play(null);
    audio.setInCall(false);
  });
};
