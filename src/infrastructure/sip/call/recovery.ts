import { TIMING } from '@/contracts/limits';
import type { Unsubscribe } from '@/src/ports/subscription';

import type { Lifetime } from '../lifetime';
import type { CallCore } from './call.types';
import type { Hold } from './hold';

/** A call's time between losing its socket or its media, and having them again or failing. */
export class Recovery {
  private stopDeadline: Unsubscribe | null = null;
  private attempt?: Lifetime;

  constructor(
    private readonly call: CallCore,
    private readonly hold: Hold,
    private readonly restore: (life: Lifetime) => Promise<void>,
  ) {}

  get isUnderWay(): boolean {
    return this.stopDeadline !== null;
  }

  linkChanged(up: boolean): void {
    this.attempt?.end();
    this.begin();
    if (up) void this.run();
  }

  mediaLost(): void {
    if (!this.isUnderWay) this.linkChanged(this.call.line.link.isUp);
  }

  /** People who still hear each other are not cut off for want of a socket. */
  mediaArrived(): void {
    if (this.isUnderWay && !this.call.line.link.isUp) this.setDeadline();
  }

  private begin(): void {
    if (this.isUnderWay) return;
    this.setDeadline();
    this.hold.pause();
    this.call.tell({ type: 'reconnecting', reconnecting: true });
  }

  private setDeadline(): void {
    this.stopDeadline?.();
    this.stopDeadline = this.call.life.after(TIMING.callRecoveryMs, () => this.call.finish('network_lost'));
  }

  private async run(): Promise<void> {
    const attempt = (this.attempt = this.call.life.child());
    if (attempt.ended) return;
    await attempt.during(this.restore(attempt));
    attempt.end();
    this.stopDeadline?.();
    this.stopDeadline = null;
    this.call.tell({ type: 'reconnecting', reconnecting: false });
    this.hold.proceed();
  }
}
