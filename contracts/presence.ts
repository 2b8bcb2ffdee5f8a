import * as z from 'zod/mini';

import { idField, timeField } from './fields';

export const CHOSEN_PRESENCES = ['available', 'busy', 'away', 'dnd'] as const;
export const chosenPresenceField = z.enum(CHOSEN_PRESENCES);
export type ChosenPresence = z.infer<typeof chosenPresenceField>;

/** The copy that colleagues hear. Someone without one is offline. */
export const shownPresenceSchema = z.object({
  id: idField,
  state: z.enum([...CHOSEN_PRESENCES, 'on_call', 'offline']),
  updatedAt: timeField,
});
export type ShownPresence = z.infer<typeof shownPresenceSchema>;
export type Presence = ShownPresence['state'];

/** `presence/{uid}`, which its owner merges into. `Stamp` is the SDK's server timestamp. */
export interface OwnPresence<Stamp> {
  tenantId: string;
  /** Available until the user chooses. A heartbeat never sends it. */
  state?: ChosenPresence;
  updatedAt?: Stamp;
  heartbeatAt?: Stamp;
  /** Renewed by each beat of a device in a call, so the mark of a killed app runs out by itself. */
  onCall?: Record<string, Stamp>;
}
