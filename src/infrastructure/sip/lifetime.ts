import type { Unsubscribe } from '@/src/ports/subscription';

/** Owns timers and clean-ups. Work that awaits through it simply stops when it ends. */
export class Lifetime {
  ended = false;
  private readonly cleanUps = new Set<() => void>();

  /** Runs the clean-up at the end, or now if that has passed. The result withdraws it. */
  keep(cleanUp: () => void): Unsubscribe {
    if (this.ended) cleanUp();
    else this.cleanUps.add(cleanUp);
    return () => void this.cleanUps.delete(cleanUp);
  }

  /** Ends with this one, or sooner. */
  child(): Lifetime {
    const child = new Lifetime();
    child.keep(this.keep(() => child.end()));
    return child;
  }

  after(delayMs: number, task: () => void): Unsubscribe {
    const waiting = this.child();
    const timer = setTimeout(() => {
      waiting.end();
      task();
    }, delayMs);
    waiting.keep(() => clearTimeout(timer));
    return () => waiting.end();
  }

  wait(delayMs: number): Promise<void> {
    return new Promise((resolve) => this.after(delayMs, resolve));
  }

  during<Value>(work: Promise<Value>): Promise<Value> {
    return new Promise((resolve, reject) => {
      work.then(
        (value) => this.ended || resolve(value),
        (error: unknown) => this.ended || reject(error),
      );
    });
  }

  end(): void {
    if (this.ended) return;
    this.ended = true;
    this.cleanUps.forEach((cleanUp) => cleanUp());
    this.cleanUps.clear();
  }
}
