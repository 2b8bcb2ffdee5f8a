import { selectIdentity, selectStage } from '@/src/domains/account/account.selectors';
import { alertRaised } from '@/src/domains/shared/alerts.slice';
import { createStore } from '@/src/domains/shared/create-store';
import { openScope, type AppStore } from '@/src/domains/shared/scope';
import type { Selector } from '@/src/domains/shared/store.types';
import type { Scope } from '@/src/domains/shared/watcher.types';
import type { Ports } from '@/src/ports/ports';
import type { Unsubscribe } from '@/src/ports/subscription';

import { DOMAINS } from './domains';

export interface Runtime {
  store: AppStore;
  stop(): void;
}

const selectRunningDevice: Selector<string | null> = (state) =>
  selectStage(state) === 'phone' ? selectIdentity(state).deviceId : null;

async function run<Given extends Scope>(
  watcher: (scope: Given) => void | Promise<void>,
  scope: Given,
): Promise<void> {
  try {
    await watcher(scope);
  } catch (error) {
    // A watcher that sign-out cut short has nothing left to report.
    if (scope.signal.aborted) return;
    scope.dispatch(alertRaised('unexpected'));
    throw error;
  }
}

/** Starts everything but the screens, so that calls and sync go on whatever is drawn. */
export function startRuntime(ports: Ports, domains = DOMAINS): Runtime {
  const store = createStore(
    ports,
    domains.flatMap((domain) => domain.slices ?? []),
  );
  const app = openScope(store, ports);
  let closeAccount: Unsubscribe | undefined;

  app.scope.keep(() => closeAccount?.());
  app.scope.onChange(selectRunningDevice, (deviceId) => {
    closeAccount?.();
    if (!deviceId) return;
    const account = openScope(store, ports);
    closeAccount = account.close;
    const scope = { ...account.scope, identity: selectIdentity(store.getState()) };
    for (const watcher of domains.flatMap((domain) => domain.accountWatchers ?? [])) void run(watcher, scope);
  });
  for (const watcher of domains.flatMap((domain) => domain.watchers ?? [])) void run(watcher, app.scope);

  return { store, stop: app.close };
}
