import type { Transaction } from 'firebase-admin/firestore';

import { prepareHostDeparture } from '../conferences/conference.service';
import type { ServerContext } from '../core/context';
import { listDevicesOf, unbindDevice } from '../devices/device.store';
import { extensionPath, readExtension, writeDirectoryRow, type Extension } from './extension.store';
import { passwordStateOf, readSipSecret, sipSecretPath, withBlocked } from './sip-secret.store';

/**
 * Reads what a holder's leaving needs, and returns the writes, since a transaction reads first.
 * Their Auth user stays: a phone must still be able to see that its device document is gone.
 */
export async function prepareDeparture(
  context: ServerContext,
  transaction: Transaction,
  tenantId: string,
  holder: Extension,
): Promise<() => void> {
  const devices = await listDevicesOf(context, holder.uid, transaction);
  const cancelConferences = await prepareHostDeparture(context, transaction, holder);
  return () => {
    cancelConferences();
    for (const device of devices) unbindDevice(context, transaction, device);
    writeDirectoryRow(context, transaction, tenantId, holder, false);
  };
}

/** Its setup code is void from then on, since the extension's document is what names the valid one. */
export function removeExtension(
  context: ServerContext,
  tenantId: string,
  extension: string,
): Promise<{ needsNewPassword: boolean }> {
  return context.db.runTransaction(async (transaction) => {
    const path = sipSecretPath(tenantId, extension);
    const holder = await readExtension(context, tenantId, extension, transaction);
    const before = await readSipSecret(context, path, transaction);
    const depart = holder && (await prepareDeparture(context, transaction, tenantId, holder));

    const secret = withBlocked(before, before.disclosed);
    depart?.();
    transaction.set(context.db.doc(path), secret);
    transaction.delete(context.db.doc(extensionPath(tenantId, extension)));
    return { needsNewPassword: passwordStateOf(secret) === 'blocked' };
  });
}
