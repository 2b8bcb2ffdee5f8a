import * as z from 'zod/mini';

import { Failure, FAILURE_REASONS, type FailureReason } from '@/contracts/failures';

const sdkErrorSchema = z.object({
  code: z.string(),
  message: z.string(),
  details: z.catch(
    z.optional(z.object({ reason: z.catch(z.enum(FAILURE_REASONS), 'unexpected') })),
    undefined,
  ),
});

const REASON_OF_CODE: Record<string, FailureReason> = {
  'permission-denied': 'denied',
  unauthenticated: 'signed_out',
  'user-token-expired': 'signed_out',
  'user-disabled': 'signed_out',
  'invalid-argument': 'invalid_request',
  // The SDKs report a request that got no answer under all of these.
  unavailable: 'unreachable',
  'deadline-exceeded': 'unreachable',
  'network-request-failed': 'unreachable',
  cancelled: 'unreachable',
  internal: 'unreachable',
  unknown: 'unreachable',
  // A busy server, or a race with another device: a later try gets through.
  'resource-exhausted': 'unreachable',
  aborted: 'unreachable',
  'already-exists': 'unreachable',
  'failed-precondition': 'unreachable',
};

export function failureOf(error: unknown): Failure {
  if (error instanceof Failure) return error;
  const { data } = sdkErrorSchema.safeParse(error);
  const reason = data && (data.details?.reason ?? REASON_OF_CODE[data.code.replace(/^\w+\//, '')]);
  return new Failure(reason ?? 'unexpected', data?.message, { cause: error });
}

/** Whatever the request throws becomes a `Failure`. */
export async function withFailures<Result>(request: () => Promise<Result>): Promise<Result> {
  try {
    return await request();
  } catch (error) {
    throw failureOf(error);
  }
}
