import {
  FieldValue,
  Timestamp,
  type DocumentSnapshot,
  type Query,
  type Transaction,
} from 'firebase-admin/firestore';

import type { ServerContext } from './context';

const CHUNK_SIZE = 100;

/** A document's fields without its sync stamp. They are trusted: the server wrote them, or the rules checked them. */
function fieldsOf<Fields>(snapshot: DocumentSnapshot): Fields {
  const { syncedAt, ...fields } = snapshot.data() ?? {};
  return fields as Fields;
}

export async function readDocument<Fields>(
  { db }: ServerContext,
  path: string,
  transaction?: Transaction,
): Promise<Fields | null> {
  const snapshot = await (transaction?.get(db.doc(path)) ?? db.doc(path).get());
  return snapshot.exists ? fieldsOf(snapshot) : null;
}

/** In the order of `paths`, with null for each that is missing. */
export async function readDocuments<Fields>(
  { db }: ServerContext,
  paths: string[],
  transaction?: Transaction,
): Promise<(Fields | null)[]> {
  if (paths.length === 0) return [];
  const snapshots = await (transaction ?? db).getAll(...paths.map((path) => db.doc(path)));
  return snapshots.map((snapshot) => (snapshot.exists ? fieldsOf(snapshot) : null));
}

export async function readQuery<Fields>(query: Query, transaction?: Transaction): Promise<Fields[]> {
  const { docs } = await (transaction?.get(query) ?? query.get());
  return docs.map((snapshot) => fieldsOf(snapshot));
}

/** Stamps a document that phones mirror, so that their next sync finds it. */
export function synced<Fields extends object>(fields: Fields): Fields & { syncedAt: FieldValue } {
  return { ...fields, syncedAt: FieldValue.serverTimestamp() };
}

/** Has Firestore's TTL policy delete the document some time after `atMs`. */
export function expiring<Fields extends object>(
  fields: Fields,
  atMs: number,
): Fields & { expiresAt: Timestamp } {
  return { ...fields, expiresAt: Timestamp.fromMillis(atMs) };
}

/** Parts of a long list that are each small enough for one transaction. */
export function* chunksOf<Item>(items: Item[]): Generator<Item[]> {
  for (let start = 0; start < items.length; start += CHUNK_SIZE) yield items.slice(start, start + CHUNK_SIZE);
}
