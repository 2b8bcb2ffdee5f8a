import { startRuntime } from '@/app/start-runtime';
import type { Session } from '@/contracts/stored-account';
import { selectStage } from '@/src/domains/account/account.selectors';
import { PREFERENCES_KEY, SECRET_KEYS, SESSION_KEY } from '@/src/domains/account/account-keys';
import type { AppStore } from '@/src/domains/shared/scope';
import type { RootState } from '@/src/domains/shared/store.types';

import { createFakePorts } from '../fakes/fake-ports';
import { sampleSession } from './sample-session';

/** Resolves when the store's state satisfies the condition. */
export function until(store: AppStore, condition: (state: RootState) => unknown) {
  return new Promise<void>((resolve) => {
    const check = () => {
      if (!condition(store.getState())) return;
      stop();
      resolve();
    };
    const stop = store.watch(check);
    check();
  });
}

/** The whole app but its screens, over fakes, as after a restart. Pass the same ports again to restart it. */
export async function startSignedIn(ports = createFakePorts(), session: Partial<Session> = {}) {
  const preferences = { v: 1, licenseAcceptedAt: 1, theme: 'system', language: 'en' };
  ports.storage.values.set(PREFERENCES_KEY, JSON.stringify(preferences));
  ports.storage.values.set(SESSION_KEY, JSON.stringify({ ...sampleSession, ...session }));
  ports.secrets.values.set(SECRET_KEYS.device, ports.device.newSecret());
  ports.secrets.values.set(
    SECRET_KEYS.sipLogin,
    JSON.stringify({ username: '204', password: ports.device.newId() }),
  );

  const runtime = startRuntime(ports);
  await until(runtime.store, (state) => selectStage(state) !== 'waiting');
  return { ...runtime, ports };
}
