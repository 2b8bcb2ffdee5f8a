import { accountWiring } from './wiring/account.wiring';
import { callingWiring } from './wiring/calling.wiring';
import { conferencesWiring } from './wiring/conferences.wiring';
import { openingsWiring } from './wiring/openings.wiring';
import { peopleWiring } from './wiring/people.wiring';
import { syncWiring } from './wiring/sync.wiring';
import type { Wiring } from './wiring/wiring.types';

// Openings start last, so that the others are listening when a waiting notice response is delivered.
export const DOMAINS: Wiring[] = [
  accountWiring,
  syncWiring,
  peopleWiring,
  callingWiring,
  conferencesWiring,
  openingsWiring,
];
