import { isDeepStrictEqual } from 'node:util';

import { GrpcStatus, type DocumentSnapshot, type Timestamp } from 'firebase-admin/firestore';

import type { Account } from '@/contracts/account';
import type { Conversation, Message, Receipt } from '@/contracts/messages';
import { paths } from '@/contracts/paths';

import type { ServerContext } from '../core/context';
import { readDocument, readQuery, synced } from '../core/documents';
import { queries } from '../core/queries';

type StoredMessage = Omit<Message, 'sentAt'> & { sentAt: Timestamp };

const OVERTAKEN: unknown[] = [GrpcStatus.ALREADY_EXISTS, GrpcStatus.FAILED_PRECONDITION];

async function countUnread(
  context: ServerContext,
  conversationId: string,
  readerId: string,
  senderId: string,
): Promise<number> {
  const receipt = await readDocument<Receipt>(context, `${paths.receipts(conversationId)}/${readerId}`);
  // A receipt is rounded down to a millisecond, and covers the whole of it.
  const unread = queries.messagesSince(context.db, conversationId, senderId, (receipt?.readUpTo ?? 0) + 1);
  return (await unread.count().get()).data().count;
}

async function summarize(context: ServerContext, stored: DocumentSnapshot): Promise<Conversation | null> {
  const [one = '', other = ''] = stored.id.split('_');
  const known = stored.data() as Conversation | undefined;
  const [[last], unreadByOne, unreadByOther, owner] = await Promise.all([
    readQuery<StoredMessage>(queries.lastMessage(context.db, stored.id)),
    countUnread(context, stored.id, one, other),
    countUnread(context, stored.id, other, one),
    known ?? readDocument<Account>(context, paths.account(one)),
  ]);
  if (!last || !owner) return null;

  const { id, conversationId, senderId, body, createdAt } = last;
  const sentAt = last.sentAt.toMillis();
  return {
    id: stored.id,
    tenantId: owner.tenantId,
    memberIds: [one, other],
    lastMessageAt: sentAt,
    lastMessage: { id, conversationId, senderId, body, createdAt, sentAt },
    unreadCounts: { [one]: unreadByOne, [other]: unreadByOther },
  };
}

/**
 * Works the conversation's document out afresh, so triggers may repeat and come in any order. A transaction
 * would lock the messages against their senders, so it writes only if nobody else has, and else starts again.
 */
export async function recomputeConversation(context: ServerContext, conversationId: string): Promise<void> {
  const document = context.db.doc(`${paths.conversations}/${conversationId}`);
  for (;;) {
    const stored = await document.get();
    const summary = await summarize(context, stored);
    const { syncedAt, ...shown } = stored.data() ?? {};
    if (!summary || isDeepStrictEqual(summary, shown)) return;

    try {
      if (stored.exists) await document.update(synced(summary), { lastUpdateTime: stored.updateTime });
      else await document.create(synced(summary));
      return;
    } catch (error) {
      if (!OVERTAKEN.includes((error as { code?: unknown }).code)) throw error;
    }
  }
}
