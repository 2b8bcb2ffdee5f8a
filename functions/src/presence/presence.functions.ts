import { onDocumentWritten } from 'firebase-functions/firestore';

import { paths } from '@/contracts/paths';

import type { ServerContext } from '../core/context';
import type { ServerFunctions } from '../core/functions.types';
import { isPlainHeartbeat, type StoredPresence } from './presence.rules';
import { showPresence } from './presence.service';

export function createPresenceFunctions(context: ServerContext): ServerFunctions {
  return {
    presenceWritten: onDocumentWritten(
      { document: paths.ownPresence('{uid}'), retry: true },
      async ({ data: change }) => {
        const before = (change?.before.data() ?? null) as StoredPresence | null;
        const after = (change?.after.data() ?? null) as StoredPresence | null;
        const tenantId = (after ?? before)?.tenantId;
        if (!change || !tenantId || isPlainHeartbeat(before, after, context.now())) return;
        await showPresence(context, tenantId, change.after.id);
      },
    ),
  };
}
