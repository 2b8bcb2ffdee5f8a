import { addListener, type Store, type UnknownAction } from '@reduxjs/toolkit';

import type { Ports } from '@/src/ports/ports';
import type { Unsubscribe } from '@/src/ports/subscription';

import type { AppDispatch, RootState } from './store.types';
import type { Scope } from './watcher.types';

export type AppStore = Omit<Store<RootState>, 'dispatch'> & {
  dispatch: AppDispatch;
  /** Unlike `subscribe`, which screens use, it is never put off by a batched action. */
  watch: Store['subscribe'];
};

export function openScope(store: AppStore, ports: Ports): { scope: Scope; close: Unsubscribe } {
  const controller = new AbortController();
  const { signal } = controller;
  const cleanUps: Unsubscribe[] = [];
  signal.addEventListener('abort', () => cleanUps.forEach((cleanUp) => cleanUp()));

  const keep: Scope['keep'] = (cleanUp) => {
    if (signal.aborted) cleanUp();
    else cleanUps.push(cleanUp);
  };

  const scope: Scope = {
    ports,
    signal,
    keep,
    getState: store.getState,
    dispatch: ((action: UnknownAction) =>
      signal.aborted ? undefined : store.dispatch(action)) as AppDispatch,
    onChange(selector, listener) {
      let current = selector(store.getState());
      keep(
        store.watch(() => {
          if (signal.aborted) return;
          const previous = current;
          current = selector(store.getState());
          if (!Object.is(current, previous)) listener(current, previous);
        }),
      );
      if (!signal.aborted) listener(current, undefined);
    },
    onAction(creator, listener) {
      const request = addListener({ matcher: creator.match, effect: (action) => void listener(action) });
      // The listener middleware answers this action with its unsubscribe function.
      keep(store.dispatch(request) as unknown as Unsubscribe);
    },
  };
  return { scope, close: () => controller.abort() };
}
