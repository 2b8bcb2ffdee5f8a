import type { Transaction } from 'firebase-admin/firestore';

import { Failure } from '@/contracts/failures';
import { MINUTE_MS } from '@/contracts/limits';
import type { ProvisionRequest } from '@/contracts/provisioning';

import type { PhoneSystemRecord } from '../companies/company.store';
import type { ServerContext } from '../core/context';
import { sha256 } from '../core/hashing';
import { readDevice, type Device } from '../devices/device.store';
import { readExtension, type Extension } from '../extensions/extension.store';
import { readSipSecret, sipSecretPath, type SipSecret } from '../extensions/sip-secret.store';
import { findSetupToken, type SetupToken } from './setup-token.store';

/** So long, the phone that spent a token may ask again: its reply may have been lost. */
const REPEAT_MS = 15 * MINUTE_MS;

/** What is stored about the extension that a request asks for. */
export interface Claim {
  system: PhoneSystemRecord;
  holder: Extension;
  secret: SipSecret;
  secretPath: string;
  /** The phone's earlier binding, if it has one. */
  device: Device | null;
  /** Null when the request is to be judged as a SIP password. */
  token: SetupToken | null;
}

function refuseUnusableToken({ holder, device }: Claim, token: SetupToken, now: number): void {
  const { use } = token;
  // A phone that was revoked since has no binding, so it cannot use the repeat to come back.
  const isRepeat = use && device?.id === use.deviceId && now < use.at + REPEAT_MS;
  if (use && !isRepeat) throw new Failure('already_used', 'This code was already used.');
  if (token.hash !== holder.setupTokenHash || (!use && now >= token.validUntil)) {
    throw new Failure('code_expired');
  }
}

/** Null for an unknown extension. Throws when the request holds a token of it that cannot be used. */
export async function readClaim(
  context: ServerContext,
  system: PhoneSystemRecord,
  { extension, proof, deviceSecret }: Pick<ProvisionRequest, 'extension' | 'proof' | 'deviceSecret'>,
  transaction?: Transaction,
): Promise<Claim | null> {
  const { tenantId } = system;
  const secretPath = sipSecretPath(tenantId, extension);
  const [holder, secret, device, found] = await Promise.all([
    readExtension(context, tenantId, extension, transaction),
    readSipSecret(context, secretPath, transaction),
    readDevice(context, sha256(deviceSecret), transaction),
    findSetupToken(context, 'token' in proof ? proof.token : proof.password, transaction),
  ]);
  if (!holder) return null;

  const token = found?.tenantId === tenantId && found.extension === extension ? found : null;
  const claim = { system, holder, secret, secretPath, device, token };
  if (token) refuseUnusableToken(claim, token, context.now());
  return claim;
}
