/** Why something did not happen. A callable sends one as `details.reason`; nothing branches on message text. */
export const FAILURE_REASONS = [
  'unreachable',
  'denied',
  'signed_out',
  'invalid_request',
  'not_found',
  'limit_reached',
  'storage_full',
  'unexpected',
  // Setup
  'wrong_credentials',
  'already_used',
  'code_expired',
  'secret_outdated',
  'too_many_attempts',
  'phone_system_unreachable',
  // Conferences, and calls that the phone system places
  'start_in_past',
  'no_room_free',
  'not_host',
  'conference_closed',
  'unknown_participant',
  'number_not_allowed',
  'feature_off',
] as const;

export type FailureReason = (typeof FAILURE_REASONS)[number];

export class Failure extends Error {
  constructor(
    readonly reason: FailureReason,
    message: string = reason,
    options?: ErrorOptions,
  ) {
    super(message, options);
    this.name = 'Failure';
  }
}

export function reasonOf(error: unknown): FailureReason {
  return error instanceof Failure ? error.reason : 'unexpected';
}
