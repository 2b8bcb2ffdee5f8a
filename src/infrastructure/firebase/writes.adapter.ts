import {
  doc,
  runTransaction,
  serverTimestamp,
  Timestamp,
  type DocumentReference,
  type Transaction,
} from 'firebase/firestore';

import type { Identity } from '@/contracts/account';
import { Failure, reasonOf } from '@/contracts/failures';
import { TIMING } from '@/contracts/limits';
import { mergeCall, mergeClient, mergeReceipt, mergeSettings } from '@/contracts/merges';
import { peerIdOf, type UnsentMessage } from '@/contracts/messages';
import type { Changes, Collection, Mirrored } from '@/contracts/mirrored';
import { paths } from '@/contracts/paths';
import { targetOf, type Write, type WriteOf } from '@/contracts/writes';
import type { CallFunction } from '@/src/ports/session.port';
import type { SendWrite } from '@/src/ports/writes.port';

import type { FirebaseConnection } from './connection';
import { recordsOf } from './documents';
import { withFailures } from './failures';

/** The record as the server now holds it. Of a message that was `created`, only the server knows the time. */
type Outcome = Mirrored[Collection] | 'deleted' | 'created';

interface Step {
  identity: Identity;
  transaction: Transaction;
  at(...path: [string, ...string[]]): DocumentReference;
}

async function read<Name extends Collection>(
  { transaction, identity }: Step,
  collection: Name,
  reference: DocumentReference,
): Promise<Mirrored[Name] | undefined> {
  return recordsOf(collection, [await transaction.get(reference)], identity.uid)[0];
}

function membersOf(conversationId: string, { uid }: Identity): string[] {
  return [uid, peerIdOf(conversationId, uid)].sort();
}

const placeOf = ({ at }: Step, message: UnsentMessage): DocumentReference =>
  at(paths.messages(message.conversationId), message.id);

async function storeUnlessDeleted<Name extends 'clients' | 'calls'>(
  step: Step,
  collection: Name,
  id: string,
  merge: (held: Mirrored[Name] | undefined) => Mirrored[Name],
): Promise<Outcome> {
  const { transaction, at, identity } = step;
  const reference = at(paths[collection](identity.uid), id);
  const [held, tombstone] = await Promise.all([
    read(step, collection, reference),
    transaction.get(at(paths.tombstones(identity.uid), id)),
  ]);
  if (tombstone.exists()) return 'deleted';
  const record = merge(held);
  if (JSON.stringify(record) !== JSON.stringify(held))
    transaction.set(reference, { ...record, syncedAt: serverTimestamp() });
  return record;
}

async function store(
  step: Step,
  write: Exclude<Write, WriteOf<'conference' | 'cancelConference'>>,
): Promise<Outcome> {
  const { transaction, at, identity } = step;
  const { uid, tenantId } = identity;
  const now = serverTimestamp();
  switch (write.kind) {
    case 'message': {
      const memberIds = membersOf(write.message.conversationId, identity);
      transaction.set(placeOf(step, write.message), {
        ...write.message,
        status: 'pending',
        memberIds,
        sentAt: now,
      });
      return 'created';
    }
    case 'receipt': {
      const reference = at(paths.receipts(write.conversationId), uid);
      const receipt = mergeReceipt(await read(step, 'receipts', reference), write.receipt);
      transaction.set(reference, {
        ...receipt,
        memberIds: membersOf(write.conversationId, identity),
        syncedAt: now,
      });
      return { ...receipt, id: write.conversationId };
    }
    case 'client':
      return storeUnlessDeleted(step, 'clients', write.client.id, (held) => mergeClient(held, write));
    case 'call':
      return storeUnlessDeleted(step, 'calls', write.call.id, (held) => mergeCall(held, write.call));
    case 'delete': {
      const expiresAt = Timestamp.fromMillis(Date.now() + TIMING.tombstoneMs);
      transaction.delete(at(paths[write.collection](uid), write.id));
      transaction.set(at(paths.tombstones(uid), write.id), {
        collection: write.collection,
        syncedAt: now,
        expiresAt,
      });
      return 'deleted';
    }
    case 'settings': {
      const reference = at(paths.settings(uid));
      const changes = mergeSettings((await read(step, 'settings', reference))?.changes ?? {}, write.changes);
      transaction.set(reference, { ...changes, syncedAt: now }, { merge: true });
      return { id: 'settings', changes };
    }
    case 'presence':
      transaction.set(
        at(paths.ownPresence(uid)),
        { tenantId, state: write.state, updatedAt: now },
        { merge: true },
      );
      return { id: 'presence', state: write.state };
  }
}

function changesOf(write: Write, outcome: Outcome): Changes {
  const { collection, id } = targetOf(write);
  return {
    collection,
    records: typeof outcome === 'string' ? [] : [outcome],
    deletedIds: outcome === 'deleted' ? [id] : [],
  };
}

export function createSendWrite(connection: FirebaseConnection, call: CallFunction): SendWrite {
  async function send(identity: Identity, write: Write, signal: AbortSignal): Promise<Outcome> {
    const firestore = connection.firestoreOf(identity);
    // Unlike a plain write, a transaction fails when there is no network, and is never sent later unasked.
    const transact = <Result>(work: (step: Step) => Promise<Result>): Promise<Result> =>
      withFailures(() =>
        runTransaction(
          firestore,
          async (transaction) => {
            const result = await work({ identity, transaction, at: (...path) => doc(firestore, ...path) });
            if (signal.aborted) throw new Failure('unreachable');
            return result;
          },
          { maxAttempts: 1 },
        ),
      );

    try {
      if (write.kind === 'conference') return await call('saveConference', write.plan);
      if (write.kind === 'cancelConference') return await call('cancelConference', { id: write.id });
      return await transact((step) => store(step, write));
    } catch (error) {
      // It was cancelled before its plan ever left the phone.
      if (write.kind === 'cancelConference' && reasonOf(error) === 'not_found') return 'deleted';
      if (write.kind !== 'message' || reasonOf(error) !== 'denied') throw error;
      // A message is sent without looking first, which saves a round trip. The rules deny writing it twice.
      const stored = await transact((step) => read(step, 'messages', placeOf(step, write.message)));
      if (!stored) throw error;
      return stored;
    }
  }

  return async (identity, write, signal) => changesOf(write, await send(identity, write, signal));
}
