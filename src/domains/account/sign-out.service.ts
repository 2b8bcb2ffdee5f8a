import type { SecretStore } from '@/src/ports/device.port';

import { alertRaised } from '../shared/alerts.slice';
import { accountForgotten } from '../shared/create-store';
import { ACCOUNT_KEY_PREFIX, accountKey } from '../shared/storage-keys';
import type { Thunk } from '../shared/store.types';
import { sessionSettled, signOutBegan } from './account.slice';
import { SECRET_KEYS } from './account-keys';

async function readRetired(secrets: SecretStore): Promise<string[]> {
  return (await secrets.get(SECRET_KEYS.retiredDevices))?.split(' ') ?? [];
}

function writeRetired(secrets: SecretStore, retired: string[]): Promise<void> {
  const key = SECRET_KEYS.retiredDevices;
  return retired.length > 0 ? secrets.set(key, retired.join(' ')) : secrets.remove(key);
}

async function retireDeviceSecret(secrets: SecretStore): Promise<void> {
  const deviceSecret = await secrets.get(SECRET_KEYS.device);
  if (deviceSecret) await writeRetired(secrets, [...(await readRetired(secrets)), deviceSecret]);
  await secrets.remove(SECRET_KEYS.device);
}

/** Tells the server of past sign-outs. One that fails stays stored, for the next time that there is a network. */
export const releaseRetiredDevices = (): Thunk<Promise<void>> => async (_dispatch, _getState, ports) => {
  const released = new Set<string>();
  await Promise.allSettled(
    (await readRetired(ports.secrets)).map(async (deviceSecret) => {
      await (await ports.backend()).call('releaseDevice', { deviceSecret });
      released.add(deviceSecret);
    }),
  );
  if (released.size === 0) return;
  await writeRetired(
    ports.secrets,
    (await readRetired(ports.secrets)).filter((secret) => !released.has(secret)),
  );
};

/** One user's data can be spared, so that their unsent items outlive a damaged session. */
export const forgetStoredAccounts =
  (sparedUid?: string): Thunk<Promise<void>> =>
  async (_dispatch, _getState, { storage }) => {
    const isSpared = (key: string): boolean => !!sparedUid && key.startsWith(accountKey(sparedUid, ''));
    await storage.remove(
      (await storage.keys()).filter((key) => key.startsWith(ACCOUNT_KEY_PREFIX) && !isSpared(key)),
    );
  };

/** Works offline too. */
export const signOut = (): Thunk<Promise<void>> => async (dispatch, getState, ports) => {
  if (!getState().account.settled) return;
  // This ends the account's watchers, so that none writes after the wipe.
  dispatch(signOutBegan());
  const steps = await Promise.allSettled([
    ports.engine.unregister(),
    ports.push.unregisterToken(),
    ports.sharing.forgetFiles(),
    ports.secrets.remove(SECRET_KEYS.sipLogin),
    retireDeviceSecret(ports.secrets),
    dispatch(forgetStoredAccounts()),
    ports.backend().then((backend) => backend.session.signOut()),
  ]);
  dispatch(accountForgotten());
  dispatch(sessionSettled(null));
  if (steps.some((step) => step.status === 'rejected')) dispatch(alertRaised('unexpected'));
  void dispatch(releaseRetiredDevices());
};
