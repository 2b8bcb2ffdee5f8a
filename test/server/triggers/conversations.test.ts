import { randomUUID } from 'node:crypto';

import { Timestamp } from 'firebase-admin/firestore';

import { conversationIdOf, conversationSchema } from '@/contracts/messages';
import { paths } from '@/contracts/paths';
import { recomputeConversation } from '@/functions/src/conversations/conversation.service';

import { context, newCompany, untilDocument } from '../support/server';

let ada, bruno, tenantId, conversationId, path;

beforeEach(async () => {
  const { company, people } = await newCompany();
  [ada, bruno] = people.map(({ uid }) => uid);
  tenantId = company.id;
  conversationId = conversationIdOf(ada, bruno);
  path = `${paths.conversations}/${conversationId}`;
});

/** Sent half a millisecond into that second, as server timestamps are finer than receipts. */
function send(senderId, body, second) {
  const message = { id: randomUUID(), conversationId, senderId, body, createdAt: 1, status: 'pending' };
  const sentAt = new Timestamp(second, 500_000);
  return context.db.doc(`${paths.messages(conversationId)}/${message.id}`).set({ ...message, sentAt });
}

const read = (uid, readUpTo) =>
  context.db.doc(`${paths.receipts(conversationId)}/${uid}`).set({ deliveredUpTo: readUpTo, readUpTo });
const unreadBecomes = (byAda, byBruno) =>
  untilDocument(path, (data) => data?.unreadCounts[ada] === byAda && data.unreadCounts[bruno] === byBruno);

test('the conversation follows its messages and receipts, whatever their order', async () => {
  await send(ada, 'Third', 30);
  await send(bruno, 'Second', 20);
  await send(ada, 'First', 10);
  expect(conversationSchema.parse(await unreadBecomes(1, 2))).toMatchObject({
    id: conversationId,
    tenantId,
    memberIds: [ada, bruno].sort(),
    lastMessageAt: 30_000,
    lastMessage: { body: 'Third', senderId: ada, sentAt: 30_000 },
  });

  await read(bruno, 10_000);
  await unreadBecomes(1, 1);
  await read(bruno, 30_000);
  await unreadBecomes(1, 0);
});

test('triggers that repeat or overlap count nothing twice, and rewrite nothing', async () => {
  const recompute = () => recomputeConversation(context, conversationId);
  await recompute();
  expect((await context.db.doc(path).get()).exists).toBe(false);

  await send(ada, 'Hello', 10);
  await Promise.all([recompute(), recompute(), recompute()]);
  await send(ada, 'Again', 20);
  await Promise.all([recompute(), recompute(), recompute()]);
  const stored = await context.db.doc(path).get();
  expect(stored.get('unreadCounts')).toEqual({ [ada]: 0, [bruno]: 2 });

  await recompute();
  expect((await context.db.doc(path).get()).updateTime).toEqual(stored.updateTime);
});
