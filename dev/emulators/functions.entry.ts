import { initializeApp } from 'firebase-admin/app';
import { setGlobalOptions } from 'firebase-functions/options';

import { create } from '@/functions/src/create';

import { devParts } from './dev-context';
import { EMULATORS } from './emulator-settings';

setGlobalOptions({ region: EMULATORS.region });

export const functions = create(devParts(initializeApp()));
