import type { DialRequest } from '@/src/ports/call-engine.port';

import type { Lifetime } from '../lifetime';
import { callerIdHeaders } from '../wire/headers';
import { Call } from './call';
import type { CallSurroundings } from './call.types';
import { gatherAfresh, replaceDialog, rescue } from './rescue';

const LINE_WITHIN_MS = 5000;

export class OutgoingCall extends Call {
  private progress: 'none' | 'ringing' | 'earlyAudio' = 'none';

  constructor(
    private readonly request: DialRequest,
    surroundings: CallSurroundings,
  ) {
    super(request.callId, { number: request.number, name: null }, surroundings, surroundings.supply.take());
  }

  /** The far end starts to ring while the microphone opens. */
  start(): void {
    if (this.line.link.isUp) this.dial();
    else {
      this.life.after(LINE_WITHIN_MS, () => this.leg.session ?? this.finish('line_down'));
      this.line.link.check('urgent');
    }
    this.openMicrophone();
  }

  hangup(): void {
    this.finish(this.isAnswered ? 'hung_up' : 'cancelled');
  }

  override linkChanged(up: boolean): void {
    if (this.leg.session) return super.linkChanged(up);
    if (!up) return;
    this.leg.negotiation.useMedia(this.supply.create());
    this.dial();
  }

  /** Responses go to the socket that is gone. If one was the answer, take that call over; if not, ring again. */
  protected async resumeRinging(life: Lifetime): Promise<void> {
    if (await replaceDialog(this, life)) return;
    const media = await gatherAfresh(this, life);
    // Some proxies do pass the answer on to our new socket.
    if (this.isAnswered) return rescue(this, life);
    this.startOver(media);
    this.progress = 'none';
    this.dial();
  }

  protected override ringing(): void {
    if (this.progress !== 'none' || this.isAnswered) return;
    this.progress = 'ringing';
    this.tell({ type: 'ringing', earlyAudio: false });
  }

  /** RFC 3960 §3.2: local ringback gives way when packets come, not when a 183 promises them. */
  protected override mediaArrived(): void {
    super.mediaArrived();
    if (this.progress === 'earlyAudio' || this.isAnswered) return;
    this.progress = 'earlyAudio';
    this.tell({ type: 'ringing', earlyAudio: true });
  }

  private dial(): void {
    const { number, callerIdNumber } = this.request;
    this.applyAudio();
    void this.leg.dial(number, callerIdHeaders(callerIdNumber, this.line.registration.domain));
  }
}
