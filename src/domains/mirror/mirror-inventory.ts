import type { Collection } from '@/contracts/mirrored';

import { CACHE } from '../outbox/account-store';
import type { Part } from './mirror.rules';

export const CURSORS_NAME = `${CACHE}cursors`;

export function storedNameOf(collection: Collection, part = ''): string {
  return `${CACHE}${collection}/${part}`;
}

/** What the device holds, so that only what differs is written. */
export interface Inventory {
  /** By stored name. A size of 0 is a part that was left out for want of room. */
  parts: Map<string, { part: Part | null; size: number }>;
  cursors: Map<Collection, number>;
}
