import { setTimeout as sleep } from 'node:timers/promises';

import { SWEEP_INTERVAL_MS } from '@/functions/src/presence/presence.service';
import { sweep } from '@/functions/src/sweep';

import { devContext } from './dev-context';

/** Stands in for Cloud Scheduler, which the emulators lack. Returns its stop. */
export function startSweeps(): () => void {
  const stopping = new AbortController();
  const { signal } = stopping;
  const context = { ...devContext(), sleep: (ms: number) => sleep(ms, undefined, { signal }) };
  const timer = setInterval(() => {
    sweep(context).catch((error: unknown) => signal.aborted || console.error('A sweep failed:', error));
  }, SWEEP_INTERVAL_MS);

  return () => {
    clearInterval(timer);
    stopping.abort();
  };
}
