import { sendInDialog } from '../jssip-internals';
import type { Lifetime } from '../lifetime';
import type { Invitation } from '../line/line';
import { readReference } from '../wire/headers';
import { readCaller } from '../wire/parties';
import { isEncrypted } from '../wire/sdp';
import { STATUS } from '../wire/statuses';
import { Call } from './call';
import type { CallSurroundings } from './call.types';

export class IncomingCall extends Call {
  private isTaken = false;

  constructor(
    id: string,
    private readonly invitation: Invitation,
    surroundings: CallSurroundings,
  ) {
    super(id, readCaller(invitation.request), surroundings, surroundings.supply.create());
  }

  start(): void {
    const { request } = this.invitation;
    this.leg.receive(this.invitation);
    this.tell({ type: 'incoming', peer: this.peer, reference: readReference(request) });
    if (request.body && !isEncrypted(request.body)) this.leg.end('insecure_media');
    // The screen is drawn first.
    this.life.after(0, () => this.gatherAhead());
  }

  /** Media connects while the microphone opens. */
  answer(): void {
    if (this.isTaken) return;
    this.isTaken = true;
    this.openMicrophone();
    void this.leg.answer();
  }

  hangup(): void {
    this.finish(this.isAnswered ? 'hung_up' : 'declined');
  }

  /** A CANCEL may have gone to the old socket, so ask whether the caller is still there (RFC 3311 §5.1). */
  protected async resumeRinging(life: Lifetime): Promise<void> {
    if (!this.isTaken) {
      this.leg.negotiation.useMedia(this.supply.create());
      this.gatherAhead();
    }
    const { session } = this.invitation;
    const asked = sendInDialog(session, 'UPDATE', { extraHeaders: [`Contact: ${session.contact}`] });
    if ((await life.during(asked)).status === STATUS.noSuchCall) this.finish('caller_hung_up');
  }

  private gatherAhead() {
    const { body } = this.invitation.request;
    // RFC 3261 §13.2.1: an INVITE with no offer gets ours in the 200.
    if (body) this.media.prepareAnswer(body);
    else this.media.prepareOffer();
  }
}
