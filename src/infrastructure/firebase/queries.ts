// Every query that the app makes, as data, so that a test can hold each against firestore.indexes.json.
import {
  collection,
  collectionGroup,
  documentId,
  limit,
  orderBy,
  query,
  Timestamp,
  where,
} from 'firebase/firestore';
import type { Firestore, Query, WhereFilterOp } from 'firebase/firestore';

import type { Identity } from '@/contracts/account';
import type { Collection } from '@/contracts/mirrored';
import { paths } from '@/contracts/paths';
import type { OlderRequest } from '@/src/ports/sync.port';

export type Queried = Exclude<Collection, 'presence' | 'settings'>;

const DOCUMENT_ID = '__name__';

export interface QueryPlan {
  /** A collection's path or, with `group`, the name of all the collections that are searched. */
  path: string;
  group?: true;
  filters: [field: string, operator: WhereFilterOp, value: unknown][];
  newestFirstBy?: string;
  count?: number;
}

function allOf({ uid, tenantId }: Identity, name: Queried): QueryPlan {
  const filters: QueryPlan['filters'] = [['memberIds', 'array-contains', uid]];
  if (name === 'messages' || name === 'receipts') return { path: name, group: true, filters };
  if (name === 'conversations' || name === 'conferences') return { path: paths[name], filters };
  return { path: name === 'directory' ? paths.directory(tenantId) : paths[name](uid), filters: [] };
}

function after(plan: QueryPlan, field: string, time: number): QueryPlan {
  return {
    ...plan,
    filters: [...plan.filters, [field, '>', Timestamp.fromMillis(time)]],
    newestFirstBy: field,
  };
}

const timeFieldOf = (name: Queried): string => (name === 'messages' ? 'sentAt' : 'startedAt');

export const plans = {
  // Ordered only so that it needs no index beside that of `changed`.
  all: (identity: Identity, name: Queried): QueryPlan => ({
    ...allOf(identity, name),
    newestFirstBy: 'syncedAt',
  }),
  newest: (identity: Identity, name: Queried, count: number): QueryPlan => ({
    ...allOf(identity, name),
    newestFirstBy: timeFieldOf(name),
    count,
  }),
  changed: (identity: Identity, name: Queried, since: number): QueryPlan =>
    after(allOf(identity, name), name === 'messages' ? 'sentAt' : 'syncedAt', since),
  deleted: ({ uid }: Identity, name: 'clients' | 'calls', since: number): QueryPlan =>
    after({ path: paths.tombstones(uid), filters: [['collection', '==', name]] }, 'syncedAt', since),
  older({ uid }: Identity, { collection: name, part, upTo, count }: OlderRequest): QueryPlan {
    const [path, before] =
      name === 'messages'
        ? [paths.messages(part), Timestamp.fromMillis(upTo + 1)]
        : [paths.calls(uid), upTo + 1];
    return { path, filters: [[timeFieldOf(name), '<', before]], newestFirstBy: timeFieldOf(name), count };
  },
  presence: ({ tenantId }: Identity, ids: 'all' | readonly string[]): QueryPlan => ({
    path: paths.shownPresence(tenantId),
    filters: ids === 'all' ? [] : [[DOCUMENT_ID, 'in', ids]],
  }),
};

export function queryOf(
  firestore: Firestore,
  { path, group, filters, newestFirstBy, count }: QueryPlan,
): Query {
  return query(
    group ? collectionGroup(firestore, path) : collection(firestore, path),
    ...filters.map(([field, operator, value]) =>
      where(field === DOCUMENT_ID ? documentId() : field, operator, value),
    ),
    ...(newestFirstBy ? [orderBy(newestFirstBy, 'desc')] : []),
    ...(count ? [limit(count)] : []),
  );
}
