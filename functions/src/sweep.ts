import { sweepConferences } from './conferences/sweep-conferences';
import type { ServerContext } from './core/context';
import { sweepPresence } from './presence/presence.service';

/** The work of each minute. */
export async function sweep(context: ServerContext): Promise<void> {
  await Promise.all([sweepPresence(context), sweepConferences(context)]);
}
