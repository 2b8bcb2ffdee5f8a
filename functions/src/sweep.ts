import type { ServerContext } from './core/context';
import { sweepPresence } from './presence/presence.service';

/** The work of each minute. */
export async function sweep(context: ServerContext): Promise<void> {
  await sweepPresence(context);
}
