import { COLLECTIONS, isHeardWhole, isHistory } from '@/contracts/mirrored';
import { plans } from '@/src/infrastructure/firebase/queries';

import { missingIndex } from '../../server/support/indexes';

const me = { uid: 'me', tenantId: 'tenant', extension: '204', deviceId: 'device' };
const followed = COLLECTIONS.filter((name) => !isHeardWhole(name));
const histories = COLLECTIONS.filter(isHistory);

const made = {
  all: ['conferences', ...followed.filter((name) => !isHistory(name))].map((name) => plans.all(me, name)),
  newest: histories.map((name) => plans.newest(me, name, 10)),
  changed: followed.map((name) => plans.changed(me, name, 1)),
  deleted: ['clients', 'calls'].map((name) => plans.deleted(me, name, 1)),
  older: histories.map((collection) => plans.older(me, { collection, part: 'ana_me', upTo: 1, count: 10 })),
  presence: ['all', ['ana']].map((ids) => plans.presence(me, ids)),
};

test.each(Object.keys(plans))('firestore.indexes.json serves every `%s` query of the app', (name) => {
  const missing = made[name].map(({ path, group, filters, newestFirstBy }) => {
    const fieldsWith = (operator) =>
      filters.filter((filter) => filter[1] === operator).map(([field]) => field);
    return missingIndex({
      collection: path.split('/').at(-1),
      group,
      equal: fieldsWith('=='),
      contains: fieldsWith('array-contains'),
      order: newestFirstBy ? [[newestFirstBy, 'desc']] : [],
    });
  });
  expect(missing).toEqual(made[name].map(() => null));
});
