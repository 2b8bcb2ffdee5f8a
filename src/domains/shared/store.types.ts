import type { ThunkAction, ThunkDispatch, UnknownAction } from '@reduxjs/toolkit';

import type { Ports } from '@/src/ports/ports';

/** Each slice adds itself here by module augmentation, so no domain imports the store. */
export interface RootState {}

export type AppDispatch = ThunkDispatch<RootState, Ports, UnknownAction>;
export type Thunk<Result = void> = ThunkAction<Result, RootState, Ports, UnknownAction>;
export type Selector<Value> = (state: RootState) => Value;
