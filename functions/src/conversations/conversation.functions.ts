import { onDocumentCreated, onDocumentWritten } from 'firebase-functions/firestore';

import { paths } from '@/contracts/paths';

import type { ServerContext } from '../core/context';
import type { ServerFunctions } from '../core/functions.types';
import { recomputeConversation } from './conversation.service';

export function createConversationFunctions(context: ServerContext): ServerFunctions {
  const recompute = async ({ conversationId }: Record<string, string>): Promise<void> => {
    if (conversationId) await recomputeConversation(context, conversationId);
  };

  return {
    messageCreated: onDocumentCreated(
      { document: `${paths.messages('{conversationId}')}/{id}` as string, retry: true },
      ({ params }) => recompute(params),
    ),

    receiptWritten: onDocumentWritten(
      { document: `${paths.receipts('{conversationId}')}/{uid}` as string, retry: true },
      async ({ params, data: change }) => {
        const onlyDelivered = (change?.before.get('readUpTo') ?? 0) === change?.after.get('readUpTo');
        if (!onlyDelivered) await recompute(params);
      },
    ),
  };
}
