import { combineSlices, configureStore, createAction, createListenerMiddleware } from '@reduxjs/toolkit';
import type { Reducer, StoreEnhancer } from '@reduxjs/toolkit';

import type { Ports } from '@/src/ports/ports';

import type { AppStore } from './scope';
import type { RootState } from './store.types';

/** Puts every slice back to its start, but for those that belong to the device. */
export const accountForgotten = createAction('accountForgotten');

const DEVICE_SLICES = ['surroundings', 'alerts', 'preferences', 'permissions'];

/** How long screens may wait to hear of a batched action. A response within 100 ms still feels instant. */
export const SCREENS_WAIT_MS = 100;

/** It sits beneath the batching. */
const withWatch: StoreEnhancer<Pick<AppStore, 'watch'>> = (create) => (reducer, state) => {
  const store = create(reducer, state);
  return { ...store, watch: store.subscribe };
};

export function createStore(ports: Ports, slices: Parameters<typeof combineSlices>): AppStore {
  const combined = combineSlices(...slices) as unknown as Reducer<RootState>;
  const reducer: Reducer<RootState> = (state, action) => {
    if (!state || !accountForgotten.match(action)) return combined(state, action);
    const kept = Object.entries(state).filter(([name]) => DEVICE_SLICES.includes(name));
    return combined(Object.fromEntries(kept) as unknown as RootState, action);
  };

  return configureStore({
    reducer,
    devTools: false,
    middleware: (defaults) =>
      // The two checks walk the whole state on each action, which stalls with thousands of records.
      defaults({ thunk: { extraArgument: ports }, immutableCheck: false, serializableCheck: false }).prepend(
        createListenerMiddleware().middleware,
      ),
    enhancers: (defaults) =>
      defaults({ autoBatch: { type: 'timer', timeout: SCREENS_WAIT_MS } }).concat(withWatch),
  });
}
