import type { EndReason } from '@/contracts/calls';
import type { Notice } from '@/contracts/notices';

import type { Listener, Unsubscribe } from './subscription';

/** `caller` is a name or a readable number; null when withheld. A notice replaces one with the same id. */
export type DeviceNotice = { id: string } & (
  | { kind: 'incoming_call'; callId: string; caller: string | null }
  | { kind: 'missed_call'; caller: string | null; reason: EndReason }
  | { kind: 'line_refused' }
  | { kind: 'message'; peerId: string; senderName: string; body: string }
  | {
      kind: Exclude<Notice['kind'], 'missed_call'> | 'conference_reminder';
      conferenceId: string;
      title: string;
      hostName: string;
      startAt: number;
    }
);

export interface NoticeResponse {
  notice: DeviceNotice;
  action: 'open' | 'answer' | 'decline';
}

/** The words that the system shows for the app, in the user's language. */
export interface NoticeWording {
  describe(notice: DeviceNotice): { title: string; body: string };
  answer: string;
  decline: string;
  channels: Record<'calls' | 'missedCalls' | 'messages' | 'conferences' | 'line', string>;
  standby: Record<'line' | 'call', { title: string; body: string }>;
}

export interface PushGateway {
  /** Readies this device for an account's notices. No vendor is involved: the token is the device's id. */
  registerToken(token: string): Promise<void>;
  /** Removes every shown and scheduled notice, and shows no more. */
  unregisterToken(): Promise<void>;
  setWording(wording: NoticeWording): void;
  /** Shows it now, or at the time given. Without permission it does nothing. */
  show(notice: DeviceNotice, at?: number): Promise<void>;
  dismiss(noticeId: string): Promise<void>;
  /** Keeps the app running off screen, where the platform allows: to stay registered, or for a call. */
  keepAwake(purpose: 'line' | 'call' | null): Promise<void>;
  /** A response made before anyone listened is delivered to the first listener. */
  onResponse(listener: Listener<NoticeResponse>): Unsubscribe;
}
