import { fieldOverrides, indexes } from '@/firestore.indexes.json';

interface QueryShape {
  collection: string;
  group?: boolean;
  equal?: string[];
  contains?: string[];
  /** Also the field of a range, which Firestore orders by. */
  order?: [string, 'asc' | 'desc'][];
}

const ORDERS = { asc: 'ASCENDING', desc: 'DESCENDING' };

/** Null when firestore.indexes.json serves the query, which the emulator never checks. Else what it needs. */
export function missingIndex({ collection, group, equal = [], contains = [], order = [] }: QueryShape) {
  const needed = [
    ...contains.map((field) => `${field} CONTAINS`),
    ...equal.map((field) => `${field} ASCENDING`),
    ...order.map(([field, direction]) => `${field} ${ORDERS[direction]}`),
  ];
  const isExempt = fieldOverrides.some(
    (one) => one.collectionGroup === collection && needed[0]?.startsWith(`${one.fieldPath} `),
  );
  const isAutomatic = needed.length <= 1 && !group && !isExempt;
  const isDeclared = indexes.some(
    ({ collectionGroup, queryScope, fields }) =>
      collectionGroup === collection &&
      queryScope === (group ? 'COLLECTION_GROUP' : 'COLLECTION') &&
      String(fields.map((one) => `${one.fieldPath} ${one.order ?? one.arrayConfig}`)) === String(needed),
  );
  return isAutomatic || isDeclared ? null : `${collection}: ${needed.join(', ')}`;
}
