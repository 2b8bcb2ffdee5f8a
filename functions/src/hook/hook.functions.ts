import { onRequest, type HttpsFunction } from 'firebase-functions/https';
import * as z from 'zod/mini';

import { e164Field } from '@/contracts/fields';

import { signedInCallable } from '../core/callable';
import type { ServerContext } from '../core/context';
import { setMobileNumber } from '../tolls/set-mobile-number';
import { answerHook } from './answer-hook';

export function createHookFunctions(
  context: ServerContext,
): Record<'hook' | 'setMobileNumber', HttpsFunction> {
  return {
    // A cold start outlasts the time that a ringing call waits for the answer.
    hook: onRequest({ minInstances: 1, invoker: 'public' }, async (request, response) => {
      const { status, body } = await answerHook(context, request.get('authorization'), request.body);
      response.status(status).json(body);
    }),
    setMobileNumber: signedInCallable(
      context,
      z.object({ number: z.nullable(e164Field) }),
      ({ number }, identity) => setMobileNumber(context, identity, number),
    ),
  };
}
