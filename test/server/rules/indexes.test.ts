import { fieldOverrides } from '@/firestore.indexes.json';
import { queries } from '@/functions/src/core/queries';

import { missingIndex } from '../support/indexes';

/** Takes a query down as it is built. Its arguments do not matter to its index. */
function shapeOf(build) {
  const shape = { collection: '', equal: [], contains: [] };
  const order = new Map();
  const recorder = {
    collection: (path) => ((shape.collection = path.split('/').at(-1)), recorder),
    orderBy: (field, direction = 'asc') => (order.set(field, direction), recorder),
    limit: () => recorder,
    where(field, operator) {
      if (['==', 'in'].includes(operator)) shape.equal.push(field);
      else if (operator === 'array-contains') shape.contains.push(field);
      else if (!order.has(field)) order.set(field, 'asc');
      return recorder;
    },
  };
  build(recorder, 1, 1, 1, 1);
  return { ...shape, order: [...order] };
}

test.each(Object.keys(queries))('an index serves %s', (name) => {
  expect(missingIndex(shapeOf(queries[name]))).toBeNull();
});

test('a query without its index is noticed', () => {
  const byBody = (db) => db.collection('messages').where('body', '==', '');
  expect(missingIndex(shapeOf(byBody))).toBe('messages: body ASCENDING');
  expect(missingIndex(shapeOf((db) => byBody(db).orderBy('sentAt')))).not.toBeNull();
});

test('everything that expires has a TTL policy', () => {
  const expiring = fieldOverrides.filter(({ ttl, fieldPath }) => ttl && fieldPath === 'expiresAt');
  expect(expiring.map((one) => one.collectionGroup)).toEqual(
    expect.arrayContaining(['bookings', 'conferences', 'notices', 'rateLimits', 'setupTokens', 'tombstones']),
  );
});
