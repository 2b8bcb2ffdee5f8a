import type { Wiring } from './wiring.types';

export const peopleWiring: Wiring = {};
