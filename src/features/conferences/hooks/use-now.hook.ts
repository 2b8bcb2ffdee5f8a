import { useSyncExternalStore } from 'react';

import { SECOND_MS } from '@/contracts/limits';

const STEP_MS = 10 * SECOND_MS;

const read = (): number => Math.floor(Date.now() / STEP_MS) * STEP_MS;

function subscribe(check: () => void): () => void {
  const timer = setInterval(check, SECOND_MS);
  return () => clearInterval(timer);
}

/** The time in steps that fall on each whole minute, so that Join opens and closes by itself. */
export function useNow(): number {
  return useSyncExternalStore(subscribe, read);
}
