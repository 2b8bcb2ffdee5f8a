import { useSyncExternalStore } from 'react';

import { SECOND_MS } from '@/contracts/limits';

/** One timer set for midnight would miss a phone that sleeps through it, or that changes zone. */
const CHECK_EVERY_MS = 5 * SECOND_MS;

// Every row of a list subscribes, so they share one timer.
const checks = new Set<() => void>();
let timer: ReturnType<typeof setInterval> | undefined;

function subscribe(check: () => void): () => void {
  if (checks.size === 0) timer = setInterval(() => checks.forEach((one) => one()), CHECK_EVERY_MS);
  checks.add(check);
  return () => {
    checks.delete(check);
    if (checks.size === 0) clearInterval(timer);
  };
}

const read = (): number => new Date().setHours(0, 0, 0, 0);

/** When the viewer's day began. */
export function useToday(): number {
  return useSyncExternalStore(subscribe, read);
}
