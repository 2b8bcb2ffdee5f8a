import { type Reply, sendInDialog } from '../jssip-internals';
import type { CallCore } from './call.types';

export const KEY_HEADERS = ['Content-Type: application/dtmf-relay'];

const TONE_MS = 100;
const GAP_MS = 70;
const PAUSE_MS = 2000;

/** Sends keys by INFO (RFC 6086 §2), since react-native-webrtc has no DTMF sender. */
export class Keys {
  private readonly waiting: string[] = [];
  private isSending = false;

  constructor(private readonly call: CallCore) {}

  add(keys: string): void {
    this.waiting.push(...(keys.match(/[\dA-D*#,]/g) ?? []));
    void this.flush();
  }

  async flush(): Promise<void> {
    const { life, isAnswered } = this.call;
    if (this.isSending || !isAnswered) return;
    this.isSending = true;
    for (let key = this.waiting.shift(); key; key = this.waiting.shift()) {
      if (key === ',') await life.wait(PAUSE_MS);
      else await life.during(Promise.all([this.send(key), life.wait(TONE_MS + GAP_MS)]));
    }
    this.isSending = false;
  }

  private send(key: string): Promise<Reply> | null {
    const { session } = this.call.leg;
    const body = `Signal=${key}\r\nDuration=${TONE_MS}\r\n`;
    return session && sendInDialog(session, 'INFO', { extraHeaders: KEY_HEADERS, body });
  }
}
