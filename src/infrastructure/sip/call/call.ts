import type { EndReason } from '@/contracts/calls';
import { SECOND_MS } from '@/contracts/limits';
import type { Party } from '@/src/ports/call-engine.port';

import { Lifetime } from '../lifetime';
import type { Invitation, Line } from '../line/line';
import type { MediaPath } from '../media/media-path';
import type { MediaSupply } from '../media/media-supply';
import { readCaller } from '../wire/parties';
import { STATUS } from '../wire/statuses';
import type { CallCore, CallNews, CallSurroundings, Move } from './call.types';
import { Hold } from './hold';
import { Keys } from './keys';
import { Leg } from './leg';
import { watchMedia } from './media-watch';
import { Recovery } from './recovery';
import { rescue } from './rescue';
import { followTransfer } from './transfer';

const ORDINARY_ENDS: EndReason[] = [
  'hung_up',
  'peer_hung_up',
  'transferred',
  'declined',
  'answered_elsewhere',
  'not_answered',
  'caller_hung_up',
  'cancelled',
];
/** One a second: time to plug a headset back in. */
const MICROPHONE_RETRIES = 5;

/** What the user knows as one call, over however many dialogs and peer connections it takes. */
export abstract class Call implements CallCore {
  readonly life = new Lifetime();
  readonly line: Line;
  readonly supply: MediaSupply;
  readonly hold: Hold = new Hold(this);
  readonly keys: Keys = new Keys(this);
  leg: Leg;
  isAnswered = false;
  isTransferring = false;
  mayBeDeserted = false;
  private readonly recovery: Recovery = new Recovery(this, this.hold, (life) =>
    this.isAnswered ? rescue(this, life) : this.resumeRinging(life),
  );
  private successor: Leg | null = null;
  private microphone: MediaStreamTrack | null = null;
  private isMuted = false;
  private isSending = true;

  constructor(
    private readonly id: string,
    public peer: Party,
    private readonly surroundings: CallSurroundings,
    media: MediaPath,
  ) {
    this.line = surroundings.line;
    this.supply = surroundings.supply;
    this.leg = new Leg(this.life.child(), this.line, media);
    this.listen();
    void watchMedia(this, {
      expectsMedia: () =>
        this.isAnswered &&
        !(this.hold.isOn || this.isTransferring || this.recovery.isUnderWay || this.successor),
      arrived: () => this.mediaArrived(),
      disconnected: () => {
        if (this.mayBeDeserted) this.finish('transferred');
        else if (!this.successor) this.recovery.mediaLost();
      },
    });
  }

  get media(): MediaPath {
    return this.leg.negotiation.media;
  }

  get isRecovering(): boolean {
    return this.recovery.isUnderWay;
  }

  abstract hangup(): void;

  /** Picks up a call that was still ringing when its socket was lost. */
  protected abstract resumeRinging(life: Lifetime): Promise<void>;

  protected ringing?(): void;

  linkChanged(up: boolean): void {
    this.recovery.linkChanged(up);
  }

  mute(muted: boolean): void {
    this.isMuted = muted;
    this.applyAudio();
  }

  setSending(sending: boolean): void {
    this.isSending = sending;
    this.applyAudio();
  }

  applyAudio(media: MediaPath = this.media): void {
    // Mute belongs to the track, so no renegotiation or new peer connection can undo it.
    if (this.microphone) this.microphone.enabled = !this.isMuted && !this.hold.isOn;
    media.setAudio(this.isSending ? this.microphone : null, !this.hold.isOn);
  }

  tell(news: CallNews): void {
    if (!this.life.ended) this.surroundings.emit({ ...news, callId: this.id });
  }

  identify(peer: Party): void {
    if (peer.number !== this.peer.number) this.tell({ type: 'peerChanged', peer: (this.peer = peer) });
  }

  async moveTo(life: Lifetime, move: Move): Promise<number> {
    const leg = this.beginSuccessor(move.media);
    leg.negotiation.beginsInG711 = move.beginsInG711 ?? false;
    const spare = life.keep(() => leg.life.end());
    const status = await leg.dial(move.number, move.headers);
    spare();
    move.beforeLeaving?.(status);
    this.settleSuccessor(leg);
    return status;
  }

  finish(reason: EndReason): void {
    if (this.life.ended) return;
    this.life.end();
    const type = ORDINARY_ENDS.includes(reason) ? 'ended' : 'failed';
    this.surroundings.emit({ type, reason, callId: this.id });
  }

  protected openMicrophone(retries = 0): void {
    this.surroundings.webRtc.openMicrophone().then(
      ({ track, release }) => {
        const open = this.life.child();
        open.keep(release);
        if (open.ended) return;
        this.microphone = track;
        this.applyAudio();
        // A headset was unplugged, or the permission taken away.
        track.onended = () => {
          open.end();
          if (!this.life.ended) this.openMicrophone(MICROPHONE_RETRIES);
        };
      },
      () => {
        if (retries === 0) this.finish('no_microphone');
        else this.life.after(SECOND_MS, () => this.openMicrophone(retries - 1));
      },
    );
  }

  protected mediaArrived(): void {
    this.recovery.mediaArrived();
  }

  protected startOver(media: MediaPath): void {
    this.switchTo(new Leg(this.life.child(), this.line, media));
  }

  private listen(): void {
    this.leg.listener = {
      ringing: () => this.ringing?.(),
      answered: () => this.answered(),
      identified: (peer) => this.identify(peer),
      replaced: (invitation) => void this.acceptReplacement(invitation),
      referred: (refer, reply) =>
        this.successor ? reply(STATUS.requestPending) : void followTransfer(this, refer, reply),
      // The far end may hang up the old leg before the new one is answered.
      ended: (reason) => this.successor ?? this.legEnded(reason),
    };
  }

  private legEnded(reason: EndReason): void {
    // Asterisk meets an offer in a deserted call with a BYE.
    const wasTakenAway = this.isTransferring || (this.mayBeDeserted && this.leg.negotiation.isOffering);
    this.finish(wasTakenAway && reason === 'peer_hung_up' ? 'transferred' : reason);
  }

  private answered(): void {
    const isNews = !this.isAnswered;
    this.isAnswered = true;
    if (isNews) this.tell({ type: 'active' });
    if (!this.recovery.isUnderWay) this.hold.proceed();
    void this.keys.flush();
  }

  /** RFC 3891 §3: someone takes the far end's place, with no ringing. */
  private async acceptReplacement(invitation: Invitation): Promise<void> {
    const leg = this.beginSuccessor(this.supply.create());
    leg.receive(invitation);
    await leg.answer();
    this.settleSuccessor(leg);
    if (leg === this.leg) this.identify(readCaller(invitation.request));
  }

  private beginSuccessor(media: MediaPath): Leg {
    this.successor?.life.end();
    this.successor = new Leg(this.life.child(), this.line, media);
    this.applyAudio(media);
    return this.successor;
  }

  private settleSuccessor(leg: Leg): void {
    if (this.successor !== leg) return;
    this.successor = null;
    if (leg.life.ended) {
      if (this.leg.endReason) this.legEnded(this.leg.endReason);
      return;
    }
    this.switchTo(leg);
    this.answered();
  }

  private switchTo(leg: Leg): void {
    this.leg.life.end();
    this.leg = leg;
    this.listen();
    this.applyAudio();
  }
}
