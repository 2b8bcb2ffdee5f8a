import type { UA } from 'jssip';

import type { LineStatus } from '@/contracts/line';
import type { Unsubscribe } from '@/src/ports/subscription';

import { type IncomingResponse, registerAfresh } from '../jssip-internals';
import type { Lifetime } from '../lifetime';
import { readRetryAfterMs } from '../wire/headers';
import { isChallenge, STATUS } from '../wire/statuses';
import { backoffMs } from './backoff';

/** Phone systems ban an address, and so a whole office, after a few wrong passwords. */
const PASSWORD_TRIES = 2;
const UNREGISTER_WITHIN_MS = 1000;

/** Keeps this phone's contact at the phone system (RFC 3261 §10.2). */
export class Registrar {
  private wrongPasswords = 0;
  private failures = 0;
  private stopRetry?: Unsubscribe;

  constructor(
    private readonly life: Lifetime,
    private readonly ua: UA,
    private readonly report: (status: LineStatus, answered: boolean) => void,
  ) {
    ua.on('registered', () => {
      this.wrongPasswords = this.failures = 0;
      report('connected', true);
    });
    ua.on('registrationFailed', ({ response }) => this.failed(response));
  }

  get isRefused(): boolean {
    return this.wrongPasswords >= PASSWORD_TRIES;
  }

  register(): void {
    this.stopRetry?.();
    if (!this.isRefused) registerAfresh(this.ua);
  }

  loginChanged(): void {
    this.wrongPasswords = 0;
  }

  /** Another request's password was turned down. A REGISTER settles whether it is the password's fault. */
  doubtPassword(): void {
    if (this.wrongPasswords > 0) return;
    this.wrongPasswords++;
    this.register();
  }

  socketLost(): void {
    this.stopRetry?.();
  }

  unregister(): Promise<void> {
    this.stopRetry?.();
    return new Promise((resolve) => {
      if (!this.ua.isRegistered()) return resolve();
      this.ua.on('unregistered', () => resolve());
      this.life.after(UNREGISTER_WITHIN_MS, resolve);
      this.ua.unregister();
    });
  }

  private failed(response: IncomingResponse | null): void {
    const status = response?.status_code ?? STATUS.none;
    if (isChallenge(status) || status === STATUS.forbidden) this.wrongPasswords++;
    const delayMs = readRetryAfterMs(response) + backoffMs(this.failures++);
    this.stopRetry?.();
    this.stopRetry = this.life.after(delayMs, () => this.register());
    this.report(this.isRefused ? 'refused' : 'retrying', response !== null);
  }
}
