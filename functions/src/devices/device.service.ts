import type { ServerContext } from '../core/context';
import { readSipSecret, sipSecretPath, withBlocked } from '../extensions/sip-secret.store';
import { readDevice, unbindDevice } from './device.store';

/** A sign-out. The phone has forgotten the SIP password, so that stays usable. Safe to repeat. */
export function releaseDevice(context: ServerContext, deviceId: string): Promise<void> {
  return context.db.runTransaction(async (transaction) => {
    const device = await readDevice(context, deviceId, transaction);
    if (device) unbindDevice(context, transaction, device);
  });
}

/** Locks a phone out, and has Setup refuse the SIP password that it knows. Safe to repeat. */
export function revokeDevice(context: ServerContext, deviceId: string): Promise<void> {
  return context.db.runTransaction(async (transaction) => {
    const device = await readDevice(context, deviceId, transaction);
    if (!device) return;
    const path = sipSecretPath(device.tenantId, device.extension);
    const secret = await readSipSecret(context, path, transaction);
    transaction.set(context.db.doc(path), withBlocked(secret, [device.secretFingerprint]));
    unbindDevice(context, transaction, device);
  });
}
