import type { Wiring } from './wiring.types';

export const syncWiring: Wiring = {};
