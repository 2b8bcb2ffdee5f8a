import type { LineStatus } from '@/contracts/line';
import type { LineEvent, Registration } from '@/src/ports/call-engine.port';

import {
  forgetSocket,
  type IncomingRequest,
  lastInviteResponses,
  type RTCSession,
  type RTCSessionEvent,
} from '../jssip-internals';
import { Lifetime } from '../lifetime';
import type { OpenSocket } from '../platform.types';
import { isDiallable } from '../wire/headers';
import { backoffMs } from './backoff';
import { Link } from './link';
import { Registrar } from './registrar';
import { Subscriptions, type Topic } from './subscriptions';
import { deskPhoneTopic, voicemailTopic } from './topics';
import { UnansweredRequests } from './unanswered-requests';
import { loadUserAgent, type UserAgent } from './user-agent';

export interface Invitation {
  session: RTCSession;
  request: IncomingRequest;
}

interface LineOwner {
  openSocket: OpenSocket;
  hasCalls(): boolean;
  emit(event: LineEvent): void;
  invited(invitation: Invitation): void;
  linkChanged(up: boolean): void;
}

const LOGIN_PARTS = ['username', 'password', 'loginVersion'] as const;

/** One extension's standing with its phone system, from sign-in to sign-out. */
export class Line {
  readonly link: Link;
  private readonly life = new Lifetime();
  private readonly unanswered = new UnansweredRequests();
  private readonly voicemail: Topic;
  private deskPhones = new Map<string, Topic>();
  private subscribed?: { subscriptions: Subscriptions; life: Lifetime };
  // Both exist before the first socket opens.
  private agent!: UserAgent;
  private registrar?: Registrar;

  constructor(
    public registration: Registration,
    private readonly owner: LineOwner,
  ) {
    this.voicemail = voicemailTopic(registration.extension, registration.domain, owner.emit);
    this.link = new Link(this.life, {
      openSocket: () => owner.openSocket(this.registration.socketUrl),
      isWanted: () => this.registrar?.isRefused === false,
      hasCalls: owner.hasCalls,
      probe: () => this.agent.probe(),
      opened: () => this.registrar?.register(),
      failed: () => this.socketLost(),
      received: (message) => {
        this.unanswered.settle(message);
        this.agent.receive(message);
      },
    });
    this.start(0);
  }

  update(next: Registration): void {
    const previous = this.registration;
    this.registration = next;
    if (!this.registrar) return;
    this.agent.setLogin(next);
    const moved = next.socketUrl !== previous.socketUrl;
    if (!moved && LOGIN_PARTS.every((part) => next[part] === previous[part])) return;
    if (this.registrar.isRefused) this.report('connecting');
    this.registrar.loginChanged();
    if (this.link.isUp && !moved) this.registrar.register();
    else this.link.connect();
  }

  newSession(): RTCSession {
    return this.agent.newSession();
  }

  doubtPassword(): void {
    this.registrar?.doubtPassword();
  }

  watchDeskPhones(extensions: readonly string[]): void {
    const topicOf = (extension: string): Topic =>
      this.deskPhones.get(extension) ?? deskPhoneTopic(extension, this.registration.domain, this.owner.emit);
    this.deskPhones = new Map(extensions.filter(isDiallable).map((each) => [each, topicOf(each)]));
    this.subscribed?.subscriptions.set([this.voicemail, ...this.deskPhones.values()]);
  }

  async close(): Promise<void> {
    await this.registrar?.unregister();
    this.life.end();
  }

  /** In a browser JsSIP is a download of its own, which can fail like any other. */
  private start(failures: number): void {
    this.life.during(loadUserAgent(this.registration, (message) => this.send(message))).then(
      (agent) => this.use(agent),
      () => {
        this.report('retrying');
        this.life.after(backoffMs(failures), () => this.start(failures + 1));
      },
    );
  }

  private use(agent: UserAgent): void {
    const { ua } = (this.agent = agent);
    this.life.keep(() => ua.stop());
    agent.setLogin(this.registration);
    this.registrar = new Registrar(this.life, ua, (status, answered) => {
      if (answered && !this.link.isUp) this.socketConfirmed();
      if (status === 'connected') this.subscribe();
      else this.unsubscribe();
      this.report(status);
    });
    ua.on('newRTCSession', ({ session, request }: RTCSessionEvent) => {
      // One with Replaces belongs to a call that we already have.
      if (session.direction !== 'incoming' || request.hasHeader('Replaces')) return;
      this.owner.invited({ session, request: request as IncomingRequest });
    });
    // Asterisk sends voicemail counts unasked; other servers wait for the subscription.
    ua.on('sipEvent', ({ request }) => this.voicemail.notified(request.body));
    this.link.connect();
  }

  private send(message: string): void {
    // A kept request must not overtake the ones that wait before it.
    if (!this.unanswered.keep(message) || this.link.isUp) this.link.send(message);
  }

  private socketConfirmed(): void {
    this.link.confirm();
    [...lastInviteResponses(this.agent.ua), ...this.unanswered.all()].forEach((each) => this.link.send(each));
    this.owner.linkChanged(true);
  }

  private socketLost(): void {
    this.unsubscribe();
    forgetSocket(this.agent.ua);
    this.registrar?.socketLost();
    this.owner.linkChanged(false);
    if (!this.registrar?.isRefused) this.report('retrying');
  }

  private subscribe(): void {
    if (this.subscribed) return;
    const life = this.life.child();
    this.subscribed = {
      life,
      subscriptions: new Subscriptions(life, this.agent.ua, () => this.doubtPassword()),
    };
    this.watchDeskPhones([...this.deskPhones.keys()]);
  }

  private unsubscribe(): void {
    this.subscribed?.life.end();
    this.subscribed = undefined;
  }

  private report(status: LineStatus): void {
    this.owner.emit({ type: 'status', status });
  }
}
