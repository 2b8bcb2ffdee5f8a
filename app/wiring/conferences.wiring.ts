import type { Wiring } from './wiring.types';

export const conferencesWiring: Wiring = {};
