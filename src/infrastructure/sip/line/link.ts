import type { Unsubscribe } from '@/src/ports/subscription';

import type { Lifetime } from '../lifetime';
import { backoffMs } from './backoff';

interface LinkOwner {
  openSocket(): WebSocket;
  isWanted(): boolean;
  /** A request that any SIP server answers. */
  probe(): string;
  hasCalls(): boolean;
  opened(): void;
  received(message: string): void;
  /** A socket was lost, or could not be opened. */
  failed(): void;
}

/** How long a probe may go unanswered before a second socket races it, and before the first is given up. */
const PATIENCE = {
  routine: { raceMs: 2000, giveUpMs: 6000 },
  urgent: { raceMs: 300, giveUpMs: 3000 },
};
export type Urgency = keyof typeof PATIENCE;

/** RFC 5626 §4.4.1, and short enough for the NATs and proxies that close a quiet socket at 30 s. */
const KEEP_ALIVE_MS = 25_000;
const OPEN_WITHIN_MS = { idle: 10_000, inCall: 4000 };
const CONFIRM_WITHIN_MS = 10_000;
const STABLE_AFTER_MS = 5000;
const FRESH_ATTEMPT_MS = 1000;

/** The socket to the phone system, and the one owner of the decision to open another. */
export class Link {
  private current: { socket: WebSocket; life: Lifetime; confirmed: boolean } | null = null;
  /** The opening of the next socket, or the wait before it. */
  private next?: Lifetime;
  private lastAttemptAt = 0;
  private failures = 0;
  private probing?: Lifetime;
  private stopKeepAlive?: Unsubscribe;

  constructor(
    private readonly life: Lifetime,
    private readonly owner: LinkOwner,
  ) {}

  get isUp(): boolean {
    return this.current?.confirmed ?? false;
  }

  /** Opens a socket, which replaces the present one only once it is open. */
  connect(): void {
    this.next?.end();
    if (!this.owner.isWanted()) return;
    const attempt = (this.next = this.life.child());
    this.lastAttemptAt = Date.now();
    const fail = (): void => {
      attempt.end();
      if (!this.current) this.retry();
    };
    try {
      const socket = this.owner.openSocket();
      const spare = attempt.keep(() => discard(socket));
      socket.onclose = fail;
      socket.onopen = () => {
        spare();
        attempt.end();
        this.adopt(socket);
      };
      attempt.after(OPEN_WITHIN_MS[this.owner.hasCalls() ? 'inCall' : 'idle'], fail);
    } catch {
      fail();
    }
  }

  /** The phone system has answered on this socket. */
  confirm(): void {
    if (this.current) this.current.confirmed = true;
  }

  send(message: string): void {
    this.current?.socket.send(message);
  }

  /**
   * A new socket takes three round trips and a probe one. So when the new one wins, the old one is
   * dead, however slow the network: no timeout has to be guessed.
   */
  check(urgency: Urgency): void {
    if (!this.current) {
      if (urgency === 'urgent' && Date.now() - this.lastAttemptAt > FRESH_ATTEMPT_MS) this.connect();
      return;
    }
    if (!this.isUp) return;
    if (!this.probing || this.probing.ended) {
      this.probing = this.current.life.child();
      this.send(this.owner.probe());
    }
    const { probing } = this;
    probing.after(PATIENCE[urgency].giveUpMs, () => this.retry());
    probing.after(PATIENCE[urgency].raceMs, () => {
      if (!this.next?.ended) return;
      this.connect();
      const rival = this.next;
      probing.keep(() => rival.end());
    });
  }

  private adopt(socket: WebSocket): void {
    if (this.current) this.drop();
    const life = this.life.child();
    const current = { socket, life, confirmed: false };
    life.keep(() => discard(socket));
    this.current = current;
    life.after(CONFIRM_WITHIN_MS, () => current.confirmed || this.retry());
    life.after(STABLE_AFTER_MS, () => current.confirmed && (this.failures = 0));
    socket.binaryType = 'arraybuffer';
    socket.onclose = () => this.retry();
    socket.onmessage = ({ data }: MessageEvent<string | ArrayBuffer>) => {
      this.probing?.end();
      this.stopKeepAlive?.();
      this.stopKeepAlive = life.after(KEEP_ALIVE_MS, () => this.check('routine'));
      // RFC 7118 §4.2: a message may come in a text or a binary frame.
      this.owner.received(typeof data === 'string' ? data : new TextDecoder().decode(data));
    };
    this.owner.opened();
  }

  private drop(): void {
    this.current?.life.end();
    this.current = null;
    this.owner.failed();
  }

  private retry(): void {
    this.drop();
    const failures = this.failures++;
    // Someone who is on a call cannot wait out a long pause.
    const delayMs = this.owner.hasCalls() ? Math.sign(failures) * backoffMs(0) : backoffMs(failures);
    this.lastAttemptAt = 0;
    this.next?.end();
    this.next = this.life.child();
    this.next.after(delayMs, () => this.connect());
  }
}

function discard(socket: WebSocket): void {
  socket.onclose = socket.onmessage = null;
  // React Native on Android cannot close a socket that is still opening.
  socket.onopen = () => socket.close();
  socket.close();
}
