import type { UnknownAction } from '@reduxjs/toolkit';

import type { Identity } from '@/contracts/account';
import type { Ports } from '@/src/ports/ports';
import type { Unsubscribe } from '@/src/ports/subscription';

import type { AppDispatch, RootState, Selector } from './store.types';

/** What a watcher works with. All that it sets up here ends when the scope does. */
export interface Scope {
  ports: Ports;
  /** Does nothing once the scope has ended, so a late reply never reaches the next user. */
  dispatch: AppDispatch;
  getState(): RootState;
  signal: AbortSignal;
  /** Runs the clean-up when the scope ends, or at once if it has. */
  keep(cleanUp: Unsubscribe): void;
  /** Calls back now, and whenever the selected value changes. */
  onChange<Value>(
    selector: Selector<Value>,
    listener: (value: Value, previous: Value | undefined) => void,
  ): void;
  /** Calls back after the reducers have seen each matching action. */
  onAction<Action extends UnknownAction>(
    creator: { match(action: unknown): action is Action },
    listener: (action: Action) => void,
  ): void;
}

export interface AccountScope extends Scope {
  identity: Identity;
}

/** Runs as long as the app does. */
export type Watcher = (scope: Scope) => void | Promise<void>;
/** Runs from sign-in, or a start while signed in, until sign-out. */
export type AccountWatcher = (scope: AccountScope) => void | Promise<void>;
