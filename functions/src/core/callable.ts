import {
  HttpsError,
  onCall,
  type CallableFunction,
  type CallableRequest,
  type FunctionsErrorCode,
} from 'firebase-functions/https';
import * as z from 'zod/mini';

import type { Identity } from '@/contracts/account';
import { Failure, type FailureReason } from '@/contracts/failures';
import { extensionField, idField } from '@/contracts/fields';
import { paths } from '@/contracts/paths';

import type { ServerContext } from './context';
import { readDocument } from './documents';

export type Callable<Reply> = CallableFunction<unknown, Promise<Reply>>;

const ERROR_CODES: Partial<Record<FailureReason, FunctionsErrorCode>> = {
  invalid_request: 'invalid-argument',
  signed_out: 'unauthenticated',
  denied: 'permission-denied',
  not_host: 'permission-denied',
  wrong_credentials: 'permission-denied',
  not_found: 'not-found',
  limit_reached: 'resource-exhausted',
  too_many_attempts: 'resource-exhausted',
  phone_system_unreachable: 'unavailable',
};

const identitySchema = z.object({
  uid: idField,
  tenantId: idField,
  extension: extensionField,
  deviceId: idField,
});

/** A function that anyone may call. A `Failure` that the handler throws reaches the app as `details.reason`. */
export function openCallable<Request, Reply>(
  schema: z.ZodMiniType<Request>,
  handle: (request: Request, call: CallableRequest<unknown>) => Promise<Reply>,
): Callable<Reply> {
  return onCall(async (call: CallableRequest<unknown>) => {
    try {
      const request = schema.safeParse(call.data);
      if (!request.success) throw new Failure('invalid_request');
      return await handle(request.data, call);
    } catch (error) {
      if (!(error instanceof Failure)) throw error;
      const { reason, message } = error;
      throw new HttpsError(ERROR_CODES[reason] ?? 'failed-precondition', message, { reason });
    }
  });
}

/** An ID token outlives its revocation by up to an hour, so the caller's device document must exist too. */
export function signedInCallable<Request, Reply>(
  context: ServerContext,
  schema: z.ZodMiniType<Request>,
  handle: (request: Request, identity: Identity) => Promise<Reply>,
): Callable<Reply> {
  return openCallable(schema, async (request, { auth }) => {
    const identity = identitySchema.safeParse({ ...auth?.token, uid: auth?.uid }).data;
    if (!identity) throw new Failure('signed_out');
    const device = await readDocument(context, `${paths.devices(identity.uid)}/${identity.deviceId}`);
    if (!device) throw new Failure('signed_out');
    return handle(request, identity);
  });
}

/** Google's front end appends the address that it saw. Earlier entries are the caller's own words. */
export function callerAddress({ rawRequest }: CallableRequest<unknown>): string {
  return rawRequest.get('x-forwarded-for')?.split(',').at(-1)?.trim() ?? rawRequest.ip ?? 'unknown';
}
