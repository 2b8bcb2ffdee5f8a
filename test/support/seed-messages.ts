import { Timestamp } from 'firebase-admin/firestore';

import { conversationIdOf } from '@/contracts/messages';
import { paths } from '@/contracts/paths';
import { devContext } from '@/dev/emulators/dev-context';
import { synced } from '@/functions/src/core/documents';

/** Stores a past conversation in which two people took turns, and which both have read. */
export async function seedMessages(uids: [string, string], bodies: string[], { lastAt, everyMs }) {
  const { db } = devContext();
  const conversationId = conversationIdOf(...uids);
  const memberIds = [...uids].sort();
  const batch = db.batch();
  bodies.forEach((body, index) => {
    const createdAt = lastAt - (bodies.length - 1 - index) * everyMs;
    const message = { id: `at-${createdAt}`, conversationId, senderId: uids[index % 2], body, createdAt };
    const stored = { ...message, memberIds, status: 'pending', sentAt: Timestamp.fromMillis(createdAt) };
    batch.set(db.collection(paths.messages(conversationId)).doc(message.id), stored);
  });
  const receipt = synced({ memberIds, deliveredUpTo: lastAt, readUpTo: lastAt });
  for (const uid of uids) batch.set(db.collection(paths.receipts(conversationId)).doc(uid), receipt);
  await batch.commit();
}
