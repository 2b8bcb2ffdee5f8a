import type { Lifetime } from '../lifetime';
import { isSuccess } from '../wire/statuses';
import type { CallCore } from './call.types';

/** Brings the far end round to the user's latest wish, however fast that changes. */
export class Hold {
  private wanted = false;
  private agreed = false;
  private isPaused = false;
  private asking?: Lifetime;

  constructor(private readonly call: CallCore) {}

  /** From the press of Hold until the far end has agreed to resume. */
  get isOn(): boolean {
    return this.wanted || this.agreed;
  }

  set(held: boolean): void {
    if (!this.call.isAnswered) return;
    this.wanted = held;
    this.call.applyAudio();
    void this.ask();
  }

  pause(): void {
    this.isPaused = true;
    this.asking?.end();
    this.call.leg.negotiation.holding = this.agreed;
  }

  proceed(): void {
    this.isPaused = false;
    void this.ask();
  }

  private async ask(): Promise<void> {
    const { call, wanted, agreed } = this;
    // A new leg is held in a second step: Asterisk stops the music when it replaces one.
    const isSettled = wanted === agreed && wanted === call.leg.negotiation.holding;
    if (isSettled || this.isPaused || this.asking?.ended === false) return;
    const asking = (this.asking = call.leg.life.child());
    call.leg.negotiation.holding = wanted;
    const accepted = isSuccess(await asking.during(call.leg.reinvite(asking)));
    asking.end();

    if (accepted) this.agreed = wanted;
    else this.wanted = call.leg.negotiation.holding = agreed;
    call.applyAudio();
    if (wanted !== agreed) call.tell(accepted ? { type: 'hold', held: wanted } : { type: 'holdRefused' });
    void this.ask();
  }
}
