import type { CallQuality, CallRecord, EndReason } from '@/contracts/calls';
import type { CallEvent } from '@/src/ports/call-engine.port';

import type { Peer } from '../history/history.rules';

export interface Call extends Pick<CallRecord, 'direction' | 'state' | 'startedAt' | 'answeredAt'> {
  id: string;
  /** The id of its history entry. */
  recordId: string;
  /** Who is at the other end now, which a transfer changes. */
  peer: Peer;
  /** Whom the user called; null on an incoming call. */
  dialled: Peer | null;
  /** The user placed it or pressed Answer. Until then it rings. */
  taken: boolean;
  /** The far end rings, and the sound of it is ours or theirs. */
  ringback: 'local' | 'remote' | null;
  /** Why it should be on hold. `state` says whether the phone system agreed. */
  hold: 'user' | 'interruption' | null;
  muted: boolean;
  reconnecting: boolean;
  silent: boolean;
  transferring: boolean;
  /** Why the last transfer failed. */
  transferFault: EndReason | null;
  /** The call that the user means to hand to this one's peer. */
  consultFor: string | null;
  quality: { latest: CallQuality; mean: CallQuality; readings: number } | null;
}

export interface FinishedCall extends Call {
  endedAt: number;
  reason: EndReason;
}

export interface Calls {
  live: Call[];
  /** The one call that gets the user's voice. */
  currentId: string | null;
  /** Finished calls on their way to history. */
  unlogged: FinishedCall[];
  /** How the user's last call ended, for as long as that is shown. */
  outcome: FinishedCall | null;
  /** The user left the call screen for the rest of the app. */
  minimised: boolean;
}

/** Something that concerns one call: a report of the engine, or the user's action. */
export type OneCallEvent =
  | Exclude<CallEvent, { type: 'incoming' | 'peerChanged' }>
  | ({ callId: string } & (
      | { type: 'peerChanged'; peer: Peer }
      /** The user answers it, or turns back to it. */
      | { type: 'taken' }
      | { type: 'holdAsked' }
      | { type: 'muted'; muted: boolean }
      | { type: 'transferAsked' }
    ));

export type CallsEvent =
  | OneCallEvent
  | { type: 'placed'; callId: string; peer: Peer; consultFor: string | null }
  | { type: 'arrived'; callId: string; peer: Peer; recordId: string; doNotDisturb: boolean }
  | { type: 'interrupted'; interrupted: boolean }
  | { type: 'minimised'; minimised: boolean }
  | { type: 'outcomeDismissed' }
  | { type: 'logged' };
