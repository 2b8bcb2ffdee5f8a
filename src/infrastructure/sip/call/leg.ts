import type { EndReason } from '@/contracts/calls';
import type { Party } from '@/src/ports/call-engine.port';

import {
  connect,
  type EndEvent,
  type IncomingRequest,
  type IncomingResponse,
  mendSession,
  type Reply,
  type RTCSession,
  type SessionHooks,
} from '../jssip-internals';
import type { Lifetime } from '../lifetime';
import type { Invitation, Line } from '../line/line';
import type { MediaPath } from '../media/media-path';
import { addressOf, readSeconds, wasAnsweredElsewhere } from '../wire/headers';
import { readAssertedParty } from '../wire/parties';
import { isChallenge, isSuccess, reasonOfStatus, STATUS } from '../wire/statuses';
import { Negotiation } from './negotiation';

interface LegListener extends Pick<SessionHooks, 'referred'> {
  ringing(): void;
  answered(): void;
  identified(peer: Party): void;
  replaced(invitation: Invitation): void;
  ended(reason: EndReason): void;
}

/** RFC 4028 §4 recommends this interval. JsSIP's own 90 s is less than many servers take. */
const SESSION_EXPIRES_SEC = 1800;
/** JsSIP must not open a microphone of its own. */
const mediaConstraints = { audio: false, video: false };

/** One SIP dialog and its media. A call moves to another leg when it is transferred or rescued. */
export class Leg {
  readonly negotiation: Negotiation;
  session: RTCSession | null = null;
  /** Only a call's present leg has one. */
  listener: LegListener | null = null;
  endReason: EndReason | null = null;

  constructor(
    readonly life: Lifetime,
    private readonly line: Line,
    media: MediaPath,
  ) {
    this.negotiation = new Negotiation(life, media, (reason) => this.end(reason));
    life.keep(() => this.terminate());
  }

  /** Resolves with the final status. */
  async dial(number: string, headers: string[]): Promise<number> {
    let { status, response } = await this.invite(number, headers, SESSION_EXPIRES_SEC);
    if (status === STATUS.intervalTooSmall && !this.life.ended) {
      // RFC 4028 §7.3.
      const least = readSeconds(response, 'Min-SE');
      const interval = Math.max(least, SESSION_EXPIRES_SEC);
      ({ status, response } = await this.invite(number, [...headers, `Min-SE: ${least}`], interval));
    }
    if (isChallenge(status)) this.line.doubtPassword();
    if (status !== STATUS.ok) this.end(reasonOfStatus(status));
    return status;
  }

  receive({ session, request }: Invitation): void {
    // JsSIP unescapes a user part twice, so a caller with a percent sign would make our BYE throw.
    for (const { uri } of [request.from, request.parseHeader<typeof request.from>('Contact')]) {
      uri.user &&= uri.user.replace(/%/g, '%25');
    }
    this.attach(session);
    session.on('failed', (event) => this.end(reasonOfUnanswered(event)));
  }

  /** Resolves once our 200 is sent, or the leg has ended. */
  answer(): Promise<void> {
    return new Promise((resolve) => {
      this.life.keep(resolve);
      this.session?.on('accepted', () => resolve());
      this.session?.answer({ mediaConstraints, sessionTimersExpires: SESSION_EXPIRES_SEC });
    });
  }

  /** Renegotiates, over another media path if one is given, and resolves with the final status. */
  async reinvite(life: Lifetime, media?: MediaPath): Promise<number> {
    const status = this.session ? await this.negotiation.reoffer(life, this.session, media) : STATUS.none;
    // RFC 3261 §12.2.1.2: the far end has left, and its BYE did not reach us.
    if (status === STATUS.noSuchCall) this.end('peer_hung_up');
    return status;
  }

  end(reason: EndReason): void {
    if (this.life.ended) return;
    this.endReason = reason;
    this.life.end();
    this.listener?.ended(reason);
  }

  private invite(number: string, extraHeaders: string[], sessionTimersExpires: number): Promise<Reply> {
    return new Promise<Reply>((resolve) => {
      const session = this.line.newSession();
      this.attach(session);
      session.on('progress', () => this.listener?.ringing());
      session.on('accepted', () => resolve({ status: STATUS.ok, response: null }));
      session.on('failed', ({ message }) => {
        const response = message as IncomingResponse | null;
        const status = response?.status_code ?? STATUS.none;
        // A 200 fails when it has no SDP.
        resolve({ status: isSuccess(status) ? STATUS.notAcceptable : status, response });
      });
      const target = addressOf(number, this.line.registration.domain);
      connect(session, target, { extraHeaders, mediaConstraints, sessionTimersExpires });
    });
  }

  private attach(session: RTCSession): void {
    const { negotiation } = this;
    this.session = session;
    mendSession(session, {
      describeLocal: (type) => negotiation.describeLocal(type),
      acceptRemote: (type, sdp) => negotiation.acceptRemote(type, sdp),
      isOffering: () => negotiation.isOffering,
      refresh: () => void this.reinvite(this.life),
      referred: (refer, reply) => this.listener?.referred(refer, reply),
    });

    const identify = ({ request }: { request: IncomingRequest }): void => {
      const peer = readAssertedParty(request);
      if (peer) this.listener?.identified(peer);
    };
    session.on('reinvite', identify);
    session.on('update', identify);
    session.on('replaces', ({ request, accept }) => {
      let next = null as RTCSession | null;
      accept((made: RTCSession) => (next = made));
      if (next) this.listener?.replaced({ session: next, request });
    });
    // As caller, we tell only after our ACK, so that nothing we send next overtakes it.
    session.on(session.direction === 'incoming' ? 'accepted' : 'confirmed', () => this.listener?.answered());
    session.on('ended', (event) => this.end(reasonOfEnd(session, event)));
  }

  private terminate(): void {
    const { session } = this;
    const declines = session?.direction === 'incoming' && !session.start_time;
    // RFC 3261 §21.4.24: unlike 603, a 486 lets the user's other phones ring on.
    const status_code = this.endReason ? STATUS.notAcceptable : STATUS.busyHere;
    session?.terminate(declines ? { status_code } : {});
  }
}

function reasonOfUnanswered({ originator, message }: EndEvent): EndReason {
  if (originator !== 'remote') return 'not_answered';
  return wasAnsweredElsewhere(message) ? 'answered_elsewhere' : 'caller_hung_up';
}

function reasonOfEnd({ causes, start_time }: RTCSession, { cause }: EndEvent): EndReason {
  if (cause === causes.BYE) return start_time ? 'peer_hung_up' : 'caller_hung_up';
  if (cause === causes.NO_ACK) return 'not_acknowledged';
  return cause === causes.REQUEST_TIMEOUT ? 'network_lost' : 'media_failed';
}
