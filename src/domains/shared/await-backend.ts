import { SECOND_MS } from '@/contracts/limits';
import type { Backend } from '@/src/ports/backend.port';

import { pause } from './pause';
import type { Scope } from './watcher.types';

const RETRY_MS = 5 * SECOND_MS;

/** For a watcher that asks only once. A browser downloads the backend's code, which can fail for a while. */
export async function awaitBackend({ ports, signal }: Scope): Promise<Backend> {
  for (;;) {
    try {
      return await ports.backend();
    } catch (error) {
      await pause(RETRY_MS, signal);
      if (signal.aborted) throw error;
    }
  }
}
