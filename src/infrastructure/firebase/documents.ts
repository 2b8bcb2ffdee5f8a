import { Timestamp, type DocumentSnapshot } from 'firebase/firestore';
import type * as z from 'zod/mini';

import { receiptIdOf } from '@/contracts/messages';
import { MIRRORED_SCHEMAS, type Collection, type Mirrored } from '@/contracts/mirrored';

/** A document's fields and id, with each timestamp rounded down to a millisecond. */
export function fieldsOf(snapshot: DocumentSnapshot): Record<string, unknown> {
  const fields: Record<string, unknown> = { ...snapshot.data(), id: snapshot.id };
  for (const [name, value] of Object.entries(fields)) {
    if (value instanceof Timestamp) fields[name] = Math.floor(value.toMillis());
  }
  return fields;
}

/** What this version of the app cannot understand is passed over, so that it never hides the rest. */
export function validOnes<Value>(schema: z.ZodMiniType<Value>, candidates: unknown[]): Value[] {
  return candidates.flatMap((candidate) => schema.safeParse(candidate).data ?? []);
}

function shapeOf(collection: Collection, snapshot: DocumentSnapshot, ownId: string): unknown {
  const fields = fieldsOf(snapshot);
  switch (collection) {
    case 'presence':
      return { id: collection, state: fields.state };
    case 'settings':
      return { id: collection, changes: fields };
    case 'receipts':
      return { ...fields, id: receiptIdOf(snapshot.ref.parent.parent?.id ?? '', snapshot.id, ownId) };
    default:
      return fields;
  }
}

export function recordsOf<Name extends Collection>(
  collection: Name,
  snapshots: DocumentSnapshot[],
  ownId: string,
): Mirrored[Name][] {
  const shapes = snapshots.filter((one) => one.exists()).map((one) => shapeOf(collection, one, ownId));
  return validOnes(MIRRORED_SCHEMAS[collection], shapes);
}
