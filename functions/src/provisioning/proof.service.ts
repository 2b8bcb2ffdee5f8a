import { warn } from 'firebase-functions/logger';

import { Failure, reasonOf } from '@/contracts/failures';
import { MINUTE_MS } from '@/contracts/limits';
import type { ProvisionRequest } from '@/contracts/provisioning';

import { readPhoneSystem } from '../companies/company.store';
import type { ServerContext } from '../core/context';
import { refundQuotas, spendQuotas, type Quota } from '../core/rate-limit';
import { readClaim, type Claim } from './claim.service';

const GUESS_WINDOW_MS = 15 * MINUTE_MS;
const GUESSES_PER_EXTENSION = 5;
/** Looser, since a whole office may share one address. */
const GUESSES_PER_CALLER = 100;

/** A SIP password that the phone system has just accepted for this claim. */
export interface Proven {
  claim: Claim;
  password: string;
}

async function isAccepted(context: ServerContext, { claim, password }: Proven): Promise<boolean> {
  const { socketUrl, domain } = claim.system;
  const { extension, sipUsername: username } = claim.holder;
  const result = await context.phoneSystem.checkLogin({ socketUrl, domain, extension, username, password });
  if ('detail' in result) {
    warn('The phone system gave no verdict on a password.', { domain, extension, detail: result.detail });
    throw new Failure('phone_system_unreachable');
  }
  return result.outcome === 'accepted';
}

async function proveByToken(context: ServerContext, claim: Claim): Promise<Proven> {
  const { current } = claim.secret;
  const proven = current && { claim, password: context.sealer.open(current.sealed, claim.secretPath) };
  if (!proven || !(await isAccepted(context, proven))) throw new Failure('secret_outdated');
  return proven;
}

/** The guess is counted before the phone system is asked, so that parallel guesses count too. */
async function proveByPassword(
  context: ServerContext,
  guess: Proven | null,
  quotas: Quota[],
): Promise<Proven> {
  if (!(await spendQuotas(context, quotas))) throw new Failure('too_many_attempts');
  try {
    if (!guess || !(await isAccepted(context, guess))) throw new Failure('wrong_credentials');
  } catch (error) {
    if (reasonOf(error) === 'phone_system_unreachable') await refundQuotas(context, quotas);
    throw error;
  }
  await refundQuotas(context, quotas);
  return guess;
}

/** An unknown domain or extension is counted and answered exactly as a wrong password is. */
export async function prove(
  context: ServerContext,
  request: ProvisionRequest,
  callerAddress: string,
): Promise<Proven> {
  const { domain, extension, proof } = request;
  const system = await readPhoneSystem(context, domain);
  const claim = system && (await readClaim(context, system, request));
  if (claim?.token) return proveByToken(context, claim);
  if ('token' in proof) throw new Failure('wrong_credentials');

  // A signed-in phone has an allowance of its own, so that nobody else's guesses can lock it out.
  const ownDevice = claim?.device?.uid === claim?.holder.uid ? claim?.device : null;
  const limits = ownDevice
    ? [{ key: `guesses by device ${ownDevice.id}`, limit: GUESSES_PER_EXTENSION }]
    : [
        { key: `guesses at ${extension}@${domain}`, limit: GUESSES_PER_EXTENSION },
        { key: `guesses from ${callerAddress}`, limit: GUESSES_PER_CALLER },
      ];
  const quotas = limits.map((limit) => ({ ...limit, windowMs: GUESS_WINDOW_MS }));
  return proveByPassword(context, claim && { claim, password: proof.password }, quotas);
}
