import {
  doc,
  getDocsFromServer,
  onSnapshot,
  type DocumentSnapshot,
  type Firestore,
  type QuerySnapshot,
} from 'firebase/firestore';

import type { Identity } from '@/contracts/account';
import type { Changes, Collection } from '@/contracts/mirrored';
import { paths } from '@/contracts/paths';
import type { Listener, Unsubscribe } from '@/src/ports/subscription';
import type { SyncBackend, SyncEvent } from '@/src/ports/sync.port';

import type { FirebaseConnection } from './connection';
import { fieldsOf, recordsOf } from './documents';
import { failureOf } from './failures';
import { keepListening, WITH_METADATA } from './keep-listening';
import { plans, queryOf, type Queried, type QueryPlan } from './queries';

interface Watch {
  firestore: Firestore;
  identity: Identity;
  tell: Listener<SyncEvent>;
  fail: Listener<unknown>;
}

function notHeard(collection: Collection): SyncEvent {
  return { type: 'changes', changes: { collection, records: [], deletedIds: [] }, current: false };
}

function watchDocument(
  { firestore, identity: { uid }, tell, fail }: Watch,
  name: 'presence' | 'settings',
): Unsubscribe {
  const path = name === 'presence' ? paths.ownPresence(uid) : paths.settings(uid);
  const hear = (snapshot: DocumentSnapshot): void => {
    if (snapshot.metadata.fromCache) return tell(notHeard(name));
    if (snapshot.metadata.hasPendingWrites) return;
    tell({ type: 'whole', records: recordsOf(name, [snapshot], uid) });
    const { heartbeatAt } = fieldsOf(snapshot);
    if (typeof heartbeatAt === 'number') tell({ type: 'serverTime', time: heartbeatAt });
  };
  return onSnapshot(doc(firestore, path), WITH_METADATA, hear, fail);
}

function watchConferences({ firestore, identity, tell, fail }: Watch): Unsubscribe {
  const hear = ({ metadata, docs }: QuerySnapshot): void =>
    tell(
      metadata.fromCache
        ? notHeard('conferences')
        : { type: 'whole', records: recordsOf('conferences', docs, identity.uid) },
    );
  return onSnapshot(queryOf(firestore, plans.all(identity, 'conferences')), WITH_METADATA, hear, fail);
}

function watchChanges(
  { firestore, identity, tell, fail }: Watch,
  collection: Queried,
  since: number,
): Unsubscribe[] {
  const unheard = new Set<QueryPlan>();
  function listen(plan: QueryPlan, read: (written: DocumentSnapshot[]) => Partial<Changes>): Unsubscribe {
    const hear = (snapshot: QuerySnapshot): void => {
      if (snapshot.metadata.fromCache) unheard.add(plan);
      else unheard.delete(plan);
      const written = snapshot
        .docChanges()
        .flatMap((change) => (change.type === 'removed' ? [] : change.doc));
      const changes = { collection, records: [], deletedIds: [], ...read(written) };
      tell({ type: 'changes', changes, current: unheard.size === 0 });
    };
    unheard.add(plan);
    return onSnapshot(queryOf(firestore, plan), WITH_METADATA, hear, fail);
  }

  const records = listen(plans.changed(identity, collection, since), (written) => ({
    records: recordsOf(collection, written, identity.uid),
  }));
  if (collection !== 'clients' && collection !== 'calls') return [records];
  const tombstones = listen(plans.deleted(identity, collection, since), (written) => ({
    deletedIds: written.map(({ id }) => id),
  }));
  return [records, tombstones];
}

export function createSync(connection: FirebaseConnection): SyncBackend {
  let reconnections = 0;

  async function read(identity: Identity, plan: QueryPlan): Promise<DocumentSnapshot[]> {
    const before = reconnections;
    try {
      return (await getDocsFromServer(queryOf(connection.firestoreOf(identity), plan))).docs;
    } catch (error) {
      // Reconnecting fails every load that is under way, though nothing is wrong.
      if (reconnections === before) throw failureOf(error);
      return read(identity, plan);
    }
  }

  return {
    async load(identity, collection, count) {
      const plan = count ? plans.newest(identity, collection, count) : plans.all(identity, collection);
      return recordsOf(collection, await read(identity, plan), identity.uid);
    },
    loadOlder: async (identity, request) =>
      recordsOf(request.collection, await read(identity, plans.older(identity, request)), identity.uid),
    watch: (identity, collection, since, tell) =>
      keepListening(
        connection,
        identity,
        (firestore, fail) => {
          const watch = { firestore, identity, tell, fail };
          if (collection === 'presence' || collection === 'settings')
            return [watchDocument(watch, collection)];
          return collection === 'conferences'
            ? [watchConferences(watch)]
            : watchChanges(watch, collection, since);
        },
        () => tell({ type: 'failed' }),
      ),
    reconnect() {
      reconnections += 1;
      return connection.reconnect();
    },
  };
}
