import { randomUUID } from 'node:crypto';

import { callRecordSchema } from '@/contracts/calls';
import { clientSchema } from '@/contracts/clients';
import { conferenceSchema } from '@/contracts/conferences';
import { conversationSchema } from '@/contracts/messages';
import { paths } from '@/contracts/paths';
import { seedLivedInCompany } from '@/dev/seed/seed-lived-in';

import { context } from '../support/server';

async function filledTabs(uid) {
  const shared = (path) => context.db.collection(path).where('memberIds', 'array-contains', uid);
  const tabs = [
    [context.db.collection(paths.clients(uid)), clientSchema],
    [context.db.collection(paths.calls(uid)), callRecordSchema],
    [shared(paths.conversations), conversationSchema],
    [shared(paths.conferences), conferenceSchema],
  ];
  const records = tabs.map(async ([query, schema]) =>
    (await query.get()).docs.map((one) => schema.parse(one.data())),
  );
  return (await Promise.all(records)).filter((tab) => tab.length > 0).length;
}

test('the dev company has sound records on every tab, and one login with nothing', async () => {
  const { people } = await seedLivedInCompany({
    socketUrl: 'wss://127.0.0.1:1/ws',
    domain: `${randomUUID()}.example`,
  });
  expect(await Promise.all(people.map(({ uid }) => filledTabs(uid)))).toEqual([
    ...Array(people.length - 1).fill(4),
    0,
  ]);
});
