import type { Identity } from '@/contracts/account';
import type { ShownPresence } from '@/contracts/presence';

import type { Listener, Unsubscribe } from './subscription';

export interface PresenceBackend {
  /**
   * Says that this device is alive, and whether it is in a call. It never sends the chosen state.
   * Offline it neither resolves nor rejects until the network is back, so keep one in flight at most.
   */
  beat(identity: Identity, onCall: boolean): Promise<void>;
  /**
   * Reports the presence of 1 to 30 colleagues, or of the whole company: all of it on each change, and
   * only as the server tells it. Someone who has none is left out. It recovers from failures by itself.
   */
  watch(identity: Identity, ids: 'all' | readonly string[], listener: Listener<ShownPresence[]>): Unsubscribe;
}
