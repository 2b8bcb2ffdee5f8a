import type { EndReason } from '@/contracts/calls';

import { mayOffer, type Reply, type RTCSession, type SdpType, sendReinvite } from '../jssip-internals';
import type { Lifetime } from '../lifetime';
import type { MediaPath } from '../media/media-path';
import { readRetryAfterMs } from '../wire/headers';
import { createOriginStamp, isEncrypted, withHold, withOnlyG711 } from '../wire/sdp';
import { isSuccess, STATUS } from '../wire/statuses';

const OFFER_TRIES = 4;
const BUSY_POLL_MS = 50;

/** A dialog's offers and answers (RFC 3264). */
export class Negotiation {
  /** Whether our descriptions put the far end on hold. */
  holding = false;
  beginsInG711 = false;
  isOffering = false;
  private hasRemote = false;
  private readonly stampOrigin = createOriginStamp();

  constructor(
    private readonly life: Lifetime,
    public media: MediaPath,
    private readonly fail: (reason: EndReason) => void,
  ) {
    life.keep(() => this.media.close());
  }

  useMedia(media: MediaPath): void {
    if (media !== this.media) this.media.close();
    this.media = media;
  }

  async describeLocal(type: SdpType, media: MediaPath = this.media): Promise<string> {
    const sdp = this.stampOrigin(await this.orFail(media.describe(type), 'media_failed'));
    if (this.beginsInG711 && !this.hasRemote) return withOnlyG711(sdp);
    return this.holding ? withHold(sdp) : sdp;
  }

  acceptRemote(type: SdpType, sdp: string): Promise<void> {
    const isSafe = isEncrypted(sdp);
    const accepted = isSafe ? this.media.accept(type, sdp) : Promise.reject(new Error('Unencrypted media.'));
    // RFC 3261 §14.2: a later offer can be turned down, and the call goes on as it was.
    if (type === 'offer' && this.hasRemote) return this.life.during(accepted);
    this.hasRemote = true;
    return this.orFail(accepted, isSafe ? 'media_failed' : 'insecure_media');
  }

  async reoffer(life: Lifetime, session: RTCSession, media?: MediaPath): Promise<number> {
    for (let tries = 1; ; tries++) {
      // RFC 3261 §14.1: one INVITE at a time, in either direction.
      while (this.isOffering || !mayOffer(session)) {
        if (session.isEnded()) return STATUS.none;
        await life.wait(BUSY_POLL_MS);
      }
      const reply = await life.during(this.offer(life, session, media));
      const delayMs = retryDelayMs(session, reply);
      if (delayMs === null || tries === OFFER_TRIES) return reply.status;
      await life.wait(delayMs);
    }
  }

  private async offer(life: Lifetime, session: RTCSession, media?: MediaPath): Promise<Reply> {
    this.isOffering = true;
    try {
      const offer = await this.describeLocal('offer', media);
      if (life.ended) return { status: STATUS.none, response: null };
      const reply = await sendReinvite(session, offer);
      if (isSuccess(reply.status) && reply.response?.body && !this.life.ended) {
        if (media) this.useMedia(media);
        await this.acceptRemote('answer', reply.response.body);
      }
      return reply;
    } finally {
      this.isOffering = false;
    }
  }

  /** A failure ends the leg, and with it whatever awaits the result. */
  private orFail<Value>(work: Promise<Value>, reason: EndReason): Promise<Value> {
    work.catch(() => this.fail(reason));
    return this.life.during(work);
  }
}

function retryDelayMs(session: RTCSession, { status, response }: Reply): number | null {
  // RFC 3261 §14.1: when offers cross, the side that placed the call waits longer.
  if (status === STATUS.requestPending) {
    return session.direction === 'outgoing' ? 2100 + Math.random() * 1900 : Math.random() * 2000;
  }
  // RFC 3261 §14.2: the far end is still busy with an earlier INVITE.
  return status === STATUS.serverError && response?.hasHeader('Retry-After')
    ? readRetryAfterMs(response)
    : null;
}
