import type { UA } from 'jssip';

import { SECOND_MS } from '@/contracts/limits';

import { abandon, type Subscriber } from '../jssip-internals';
import type { Lifetime } from '../lifetime';
import { backoffMs } from './backoff';

export interface Topic {
  address: string;
  event: string;
  accept: string;
  notified(body: string): void;
  /** What was reported can no longer be trusted. */
  lapsed?(): void;
}

const EXPIRES_SEC = 600;
/** RFC 6665 §4.1.3: after these, asking again is no use. */
const FINAL_REASONS = ['rejected', 'noresource', 'invariant'];

/** Keeps a set of subscriptions (RFC 6665) for as long as one registration on one socket lasts. */
export class Subscriptions {
  private wanted: readonly Topic[] = [];
  private readonly begun = new Map<Topic, Subscriber>();
  private awaited: Subscriber | null = null;
  private lapses = 0;

  constructor(
    private readonly life: Lifetime,
    private readonly ua: UA,
    private readonly doubtPassword: () => void,
  ) {
    life.keep(() => this.begun.forEach(abandon));
  }

  set(topics: readonly Topic[]): void {
    this.wanted = topics;
    for (const [topic, subscriber] of this.begun) {
      if (topics.includes(topic)) continue;
      this.begun.delete(topic);
      subscriber.terminate();
      topic.lapsed?.();
    }
    this.beginNext();
  }

  /** One at a time, or an outdated password would be tried once for each row on screen. */
  private beginNext(): void {
    const topic = this.wanted.find((wanted) => !this.begun.has(wanted));
    if (!topic || this.awaited || this.life.ended) return;

    const subscriber = this.ua.subscribe(topic.address, topic.event, topic.accept, { expires: EXPIRES_SEC });
    const isCurrent = (): boolean => this.begun.get(topic) === subscriber;
    const proceed = (): void => {
      this.awaited = null;
      this.beginNext();
    };
    subscriber.on('accepted', proceed);
    subscriber.on('notify', (_isFinal, _request, body = '') => isCurrent() && topic.notified(body));
    subscriber.on('terminated', (code, reason = '', retryAfterSec) => {
      if (isCurrent()) topic.lapsed?.();
      if (code === subscriber.C.SUBSCRIBE_AUTHENTICATION_FAILED) return this.doubtPassword();
      if (this.awaited === subscriber) return proceed();
      if (!isCurrent() || FINAL_REASONS.includes(reason)) return;
      this.life.after((retryAfterSec || 0) * SECOND_MS + backoffMs(this.lapses++), () => {
        if (isCurrent()) this.begun.delete(topic);
        this.beginNext();
      });
    });
    this.begun.set(topic, (this.awaited = subscriber));
    subscriber.subscribe();
  }
}
