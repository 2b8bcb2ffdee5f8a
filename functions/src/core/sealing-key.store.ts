import { Failure } from '@/contracts/failures';
import { paths } from '@/contracts/paths';

import type { ServerContext } from './context';
import { readDocument } from './documents';
import { SEALING_KEY_NAME } from './sealing';

/** Refuses a key other than the project's first, with which secrets would be sealed that nothing can open. */
export async function confirmSealingKey(context: ServerContext): Promise<void> {
  const fingerprint = context.sealer.fingerprint('', paths.sealingKey);
  const first = await readDocument<{ fingerprint: string }>(context, paths.sealingKey);
  if (!first) await context.db.doc(paths.sealingKey).set({ fingerprint });
  else if (first.fingerprint !== fingerprint) {
    throw new Failure('denied', `${SEALING_KEY_NAME} is not the key that sealed this project's secrets.`);
  }
}
