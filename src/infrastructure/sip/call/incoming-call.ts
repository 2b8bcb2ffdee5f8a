import { sendInDialog } from '../jssip-internals';
import type { Lifetime } from '../lifetime';
import type { Invitation } from '../line/line';
import { readReference } from '../wire/headers';
import { readCaller } from '../wire/parties';
import { isEncrypted } from '../wire/sdp';
import { isSuccess, STATUS } from '../wire/statuses';
import { Call } from './call';
import type { CallSurroundings } from './call.types';
import { KEY_HEADERS } from './keys';

const ANSWER_WITHIN_MS = 2000;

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

  /** A CANCEL may have gone to the old socket, so ask whether the caller is still there. */
  protected async resumeRinging(life: Lifetime): Promise<void> {
    if (!this.isTaken) {
      this.leg.negotiation.useMedia(this.supply.create());
      this.gatherAhead();
    }
    if (await life.during(this.hasCallerLeft())) this.finish('caller_hung_up');
  }

  private async hasCallerLeft(): Promise<boolean> {
    const { session } = this.invitation;
    // RFC 3311 §5.1. It also tells the phone system which socket now reaches us.
    const { status } = await sendInDialog(session, 'UPDATE', {
      extraHeaders: [`Contact: ${session.contact}`],
    });
    if (!isSuccess(status)) return status === STATUS.noSuchCall;
    // Asterisk keeps the dialog of a call that it could not cancel, but leaves an empty key press in it unanswered.
    const asked = sendInDialog(session, 'INFO', { extraHeaders: KEY_HEADERS });
    return !(await Promise.race([asked, this.life.wait(ANSWER_WITHIN_MS)])) && !this.isTaken;
  }

  private gatherAhead(): void {
    const { body } = this.invitation.request;
    // RFC 3261 §13.2.1: an INVITE with no offer gets ours in the 200.
    if (body) this.media.prepareAnswer(body);
    else this.media.prepareOffer();
  }
}
