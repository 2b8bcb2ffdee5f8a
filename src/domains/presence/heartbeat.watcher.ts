import { TIMING } from '@/contracts/limits';

import { selectOnCall } from '../calling/calling.selectors';
import { awaitBackend } from '../shared/await-backend';
import { selectForeground, selectOnline } from '../shared/surroundings.slice';
import type { AccountWatcher } from '../shared/watcher.types';

/** A call's first moments belong to its own requests, and to opening the microphone. */
const CALL_SET_UP_MS = 300;

/** Tells the server that this phone is in use, and whether it is in a call. The chosen state goes by the outbox. */
export const watchHeartbeat: AccountWatcher = async (scope) => {
  const { identity, getState, keep, onChange, signal } = scope;
  const { presence } = await awaitBackend(scope);
  let timer: ReturnType<typeof setTimeout> | undefined;
  let inFlight = false;
  let waiting = false;
  /** The server may hold this device's on-call mark. */
  let marked = false;

  const beatIn = (delayMs: number): void => {
    clearTimeout(timer);
    timer = setTimeout(beat, delayMs);
  };

  const beat = async (): Promise<void> => {
    if (signal.aborted) return;
    waiting = inFlight;
    if (inFlight) return;
    const onCall = selectOnCall(getState());
    // A call that ended in the background owes one more beat, to take its mark away.
    if (!selectOnline(getState()) || !(selectForeground(getState()) || onCall || marked)) return;

    beatIn(TIMING.heartbeatMs);
    inFlight = true;
    marked ||= onCall;
    // A lost beat needs no remedy but the next.
    const [{ status }] = await Promise.allSettled([presence.beat(identity, onCall)]);
    if (status === 'fulfilled') marked = onCall;
    inFlight = false;
    if (waiting) await beat();
  };

  keep(() => clearTimeout(timer));
  onChange(
    (state) => selectOnline(state) && (selectOnCall(state) ? 'call' : selectForeground(state) || 'hidden'),
    (use) => (use === 'call' ? beatIn(CALL_SET_UP_MS) : beat()),
  );
};
