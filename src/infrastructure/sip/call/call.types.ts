import type { EndReason } from '@/contracts/calls';
import type { CallEvent, Party } from '@/src/ports/call-engine.port';

import type { Lifetime } from '../lifetime';
import type { Line } from '../line/line';
import type { MediaPath } from '../media/media-path';
import type { MediaSupply } from '../media/media-supply';
import type { WebRtc } from '../platform.types';
import type { Leg } from './leg';

export interface CallSurroundings {
  line: Line;
  webRtc: WebRtc;
  supply: MediaSupply;
  emit(event: CallEvent): void;
}

type WithoutId<Event> = Event extends unknown ? Omit<Event, 'callId'> : never;
export type CallNews = WithoutId<CallEvent>;

export interface Move {
  media: MediaPath;
  number: string;
  headers: string[];
  beginsInG711?: boolean;
  /** Gets the final status while the old leg can still carry a message. */
  beforeLeaving?(status: number): void;
}

/** A call, as its parts (hold, keys, recovery, transfer, the media watch) see it. */
export interface CallCore {
  readonly life: Lifetime;
  readonly line: Line;
  readonly supply: MediaSupply;
  readonly leg: Leg;
  readonly media: MediaPath;
  readonly peer: Party;
  readonly isAnswered: boolean;
  readonly isRecovering: boolean;
  /** From our REFER until its outcome. */
  isTransferring: boolean;
  /** Just after a transfer has failed at its target. Asterisk has by then taken the caller away, and sends no BYE. */
  mayBeDeserted: boolean;
  tell(news: CallNews): void;
  identify(peer: Party): void;
  /** Brings the microphone and the far end's sound in line with mute and hold. */
  applyAudio(): void;
  /** Unlike mute, which sends silence, this stops the packets. */
  setSending(sending: boolean): void;
  /** Dials another leg, and carries the call on there if it is answered. Resolves with the final status. */
  moveTo(life: Lifetime, move: Move): Promise<number>;
  finish(reason: EndReason): void;
}
