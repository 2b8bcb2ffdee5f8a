import type { CallQuality, EndReason } from '@/contracts/calls';
import type { LineSettings, LineStatus, SipLogin } from '@/contracts/line';

import type { Listener, Unsubscribe } from './subscription';

export interface Registration extends SipLogin, Pick<LineSettings, 'socketUrl' | 'iceServers'> {
  domain: string;
  extension: string;
  displayName: string;
  /** The same across restarts, so that the phone system replaces this phone's old contact. */
  deviceId: string;
  /** Changes when the user enters the password again. One that was refused is then tried afresh. */
  loginVersion: number;
  /** Whether a transfer that the far end asks for may be followed to this number. */
  mayFollowTransfer(number: string): boolean;
}

/** As the phone system gave it. A withheld number is null. */
export interface Party {
  number: string | null;
  name: string | null;
}

export interface DialRequest {
  callId: string;
  /** In the company's wire form, not yet escaped. */
  number: string;
  /** Set on every external call. */
  callerIdNumber: string | null;
}

export type CallEvent = { callId: string } & (
  | { type: 'incoming'; peer: Party; reference: string | null }
  /** The far end rings. With `earlyAudio` it sends its own sound, so local ringback stops. */
  | { type: 'ringing'; earlyAudio: boolean }
  | { type: 'active' }
  | { type: 'hold'; held: boolean }
  /** The call stays as it was. */
  | { type: 'holdRefused' }
  /** The call is still ours. */
  | { type: 'transferFailed'; reason: EndReason }
  | { type: 'peerChanged'; peer: Party }
  | { type: 'reconnecting'; reconnecting: boolean }
  /** Connected, but no media arrives. */
  | { type: 'silence'; silent: boolean }
  | { type: 'quality'; quality: CallQuality }
  /** One of these two comes exactly once for each call, and nothing after it. */
  | { type: 'ended'; reason: EndReason }
  | { type: 'failed'; reason: EndReason }
);

export type LineEvent =
  | { type: 'status'; status: LineStatus }
  | { type: 'voicemail'; unheard: number }
  | { type: 'deskPhone'; extension: string; onCall: boolean };

/** Sound energy so far, which grows while there is sound. */
export interface AudioReading {
  sentEnergy: number;
  receivedEnergy: number;
  receivedPackets: number;
}

/** Commands return at once and answer through events. One for an unknown call does nothing. */
export interface CallEngine {
  /** Calling it again applies what changed, and drops no call. */
  register(registration: Registration): void;
  /** Ends every call and removes this phone's contact alone. Settles quickly, also offline. */
  unregister(): Promise<void>;
  /** A hint that the network changed or the app woke. The engine alone decides whether to reconnect. */
  checkConnection(): void;
  /** A call is likely soon: find network routes now. Never opens the microphone. */
  prepare(): void;
  dial(request: DialRequest): void;
  answer(callId: string): void;
  /** Cancels, declines or ends. A decline is always "busy here", so the user's other phones ring on. */
  hangup(callId: string): void;
  hold(callId: string, held: boolean): void;
  mute(callId: string, muted: boolean): void;
  /** Keys go in order; a comma is a pause. */
  sendDtmf(callId: string, keys: string): void;
  /** Blind to a number, or attended to another of our calls. Success ends them as `transferred`. */
  transfer(callId: string, target: { number: string } | { callId: string }): void;
  /** Replaces the set of extensions whose desk-phone calls are reported. */
  watchDeskPhones(extensions: readonly string[]): void;
  readAudio(callId: string): Promise<AudioReading | null>;
  onCall(listener: Listener<CallEvent>): Unsubscribe;
  onLine(listener: Listener<LineEvent>): Unsubscribe;
}
