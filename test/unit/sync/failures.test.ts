import { FirebaseError } from 'firebase/app';
import { FunctionsError } from 'firebase/functions';

import { Failure } from '@/contracts/failures';
import { failureOf } from '@/src/infrastructure/firebase/failures';

test.each([
  ['already_used', new FunctionsError('failed-precondition', 'Any words', { reason: 'already_used' })],
  ['unexpected', new FunctionsError('failed-precondition', 'Any words', { reason: 'of_a_newer_server' })],
  ['unreachable', new FunctionsError('internal', 'internal')],
  ['unreachable', new FirebaseError('auth/network-request-failed', 'Any words')],
  ['unreachable', new FirebaseError('unavailable', 'Any words')],
  ['signed_out', new FunctionsError('unauthenticated', 'Any words')],
  ['denied', new FirebaseError('permission-denied', 'Any words')],
  ['storage_full', new Failure('storage_full')],
  ['unexpected', new TypeError('already used')],
  ['unexpected', undefined],
])('the reason is %s for %s', (reason, error) => {
  expect(failureOf(error).reason).toBe(reason);
});
