import type { Wiring } from './wiring.types';

export const callingWiring: Wiring = {};
