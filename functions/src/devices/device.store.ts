import type { Transaction } from 'firebase-admin/firestore';

import { paths } from '@/contracts/paths';
import type { ProvisionRequest } from '@/contracts/provisioning';

import type { ServerContext } from '../core/context';
import { readDocument, readQuery } from '../core/documents';
import { queries } from '../core/queries';

/** The server's own record of a phone. The phone sees only its twin under its account. */
export interface Device {
  /** The hash of the phone's secret. */
  id: string;
  uid: string;
  tenantId: string;
  extension: string;
  platform: ProvisionRequest['platform'];
  createdAt: number;
  /** Of the SIP password that this phone was last given. */
  secretFingerprint: string;
}

const bindingPath = (id: string): string => `${paths.deviceBindings}/${id}`;
const ownPath = ({ uid, id }: Device): string => `${paths.devices(uid)}/${id}`;

export function readDevice(
  context: ServerContext,
  id: string,
  transaction?: Transaction,
): Promise<Device | null> {
  return readDocument(context, bindingPath(id), transaction);
}

export function listDevices({ db }: ServerContext, tenantId: string): Promise<Device[]> {
  return readQuery(queries.devicesOfCompany(db, tenantId));
}

export function listDevicesOf(
  { db }: ServerContext,
  uid: string,
  transaction?: Transaction,
): Promise<Device[]> {
  return readQuery(queries.devicesOfHolder(db, uid), transaction);
}

export function unbindDevice({ db }: ServerContext, transaction: Transaction, device: Device): void {
  transaction.delete(db.doc(ownPath(device))).delete(db.doc(bindingPath(device.id)));
}

export function bindDevice(
  { db }: ServerContext,
  transaction: Transaction,
  device: Device,
  before: Device | null,
): void {
  const { platform, createdAt, secretFingerprint } = device;
  const binding = db.doc(bindingPath(device.id));
  if (before?.uid === device.uid) {
    // The twin stays untouched: every rule reads it, so a change would bill each listener again.
    transaction.update(binding, { secretFingerprint });
    return;
  }
  if (before) transaction.delete(db.doc(ownPath(before)));
  transaction.set(binding, device).set(db.doc(ownPath(device)), { platform, createdAt });
}
