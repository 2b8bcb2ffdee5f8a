import type { SdpType } from '../jssip-internals';
import { Lifetime } from '../lifetime';
import type { WebRtc } from '../platform.types';
import { asTwoWay, isHolding, isTwoWay, prefersG711, withoutCandidates } from '../wire/sdp';
import { gatheredDescription, hasCandidate, type IceServers } from './ice-gathering';
import { type MediaStats, NO_STATS, summarize } from './media-stats';

/** One peer connection, made on first use. It negotiates without the microphone, which joins when it is open. */
export class MediaPath {
  private readonly life = new Lifetime();
  private made: RTCPeerConnection | null = null;
  private madeAt = 0;
  private audio?: RTCRtpTransceiver;
  private microphone: MediaStreamTrack | null = null;
  private audible = true;
  private isPlaying = false;
  private firstOffer?: Promise<void>;
  private triedOffer: string | null = null;
  private lastTurn: Promise<unknown> = Promise.resolve();

  constructor(
    private readonly webRtc: WebRtc,
    private readonly iceServers: IceServers,
  ) {}

  get state(): RTCPeerConnectionState {
    return this.made?.connectionState ?? 'new';
  }

  /** Just after a change of network, a peer connection can still be bound to the old address and find nothing. */
  get foundNoRoute(): boolean {
    const sdp = this.made?.localDescription?.sdp;
    return sdp !== undefined && this.made?.iceGatheringState === 'complete' && !hasCandidate(sdp);
  }

  get isHeldByPeer(): boolean {
    return isHolding(this.made?.remoteDescription?.sdp ?? '');
  }

  get speaksG711(): boolean {
    return prefersG711(this.made?.remoteDescription?.sdp ?? '');
  }

  /** Gathers for a call that may be placed. A failure shows when the offer is asked for. */
  prepareOffer(): void {
    this.describe('offer').catch(() => undefined);
  }

  /**
   * Gathers while the phone rings, by a trial answer; a candidate pool is thrown away when one answers.
   * It has no address to send to, and it does not receive, since playing starts an iPhone's microphone.
   */
  prepareAnswer(offer: string): void {
    if (!isTwoWay(offer)) return;
    void this.inTurn(async () => {
      if (this.made) return;
      await this.setRemote('offer', withoutCandidates(offer), 'sendonly');
      await this.setLocal('answer');
      this.triedOffer = offer;
    });
  }

  async describe(type: SdpType): Promise<string> {
    const { connection, triedOffer } = this;
    if (type === 'offer') {
      await this.lastTurn;
      // A later offer is applied only with its answer, so a refusal leaves nothing to roll back.
      if (connection.remoteDescription) return (await connection.createOffer()).sdp ?? '';
      this.audio ??= connection.addTransceiver('audio', { direction: 'sendrecv' });
      await (this.firstOffer ??= this.setLocal('offer'));
      return this.gathered();
    }
    this.triedOffer = null;
    const apply = (): Promise<void> => this.inTurn(() => this.setLocal('answer'));
    if (!triedOffer) return apply().then(() => this.gathered());
    // First, because a candidate that comes while one description replaces another is in neither.
    const trial = await this.gathered();
    // The real answer differs from the trial only in direction, so the caller need not wait for it.
    void apply();
    return asTwoWay(trial);
  }

  async accept(type: SdpType, sdp: string): Promise<void> {
    const applied = this.inTurn(async () => {
      if (type === 'answer' && this.connection.remoteDescription) await this.setLocal('offer');
      await this.setRemote(type, sdp, 'sendrecv');
    });
    if (sdp !== this.triedOffer) await applied;
  }

  setAudio(microphone: MediaStreamTrack | null, audible: boolean): void {
    this.microphone = microphone;
    this.audible = audible;
    if (!this.audio || this.life.ended) return;
    const { sender, receiver } = this.audio;
    receiver.track.enabled = audible;
    if (sender.track !== microphone) void this.life.during(sender.replaceTrack(microphone));
    // The speaker opens while the call rings, and not between the tap and the INVITE.
    if (this.isPlaying || !(microphone || this.made?.remoteDescription)) return;
    this.isPlaying = true;
    this.life.keep(this.webRtc.play(receiver.track));
  }

  async read(): Promise<MediaStats> {
    // On a phone, a connection that closes meanwhile rejects.
    return this.made?.getStats().then(summarize, () => NO_STATS) ?? NO_STATS;
  }

  close(): void {
    this.life.end();
  }

  private get connection(): RTCPeerConnection {
    if (this.made) return this.made;
    const connection = this.webRtc.createConnection({
      // react-native-webrtc rewrites these objects, and the store's are frozen.
      iceServers: this.iceServers.map((server) => ({ ...server })),
    });
    this.madeAt = Date.now();
    this.life.keep(() => connection.close());
    return (this.made = connection);
  }

  /** Descriptions are applied in order: a 200 can arrive while its 183 is still being applied. */
  private inTurn(step: () => Promise<void>): Promise<void> {
    const turn = this.lastTurn.then(step);
    this.lastTurn = turn.catch(() => undefined);
    return turn;
  }

  private async setRemote(type: SdpType, sdp: string, direction: RTCRtpTransceiverDirection): Promise<void> {
    const { connection } = this;
    await connection.setRemoteDescription({ type, sdp });
    const all = connection.getTransceivers();
    const audio = (this.audio ??= all.find(({ receiver }) => receiver.track.kind === 'audio'));
    if (!audio) throw new Error('The offer holds no audio.');
    for (const other of all) if (other.direction === 'recvonly') other.direction = 'inactive';
    audio.direction = direction;
    this.setAudio(this.microphone, this.audible);
  }

  private async setLocal(type: SdpType): Promise<void> {
    const { connection } = this;
    await connection.setLocalDescription(
      await (type === 'offer' ? connection.createOffer() : connection.createAnswer()),
    );
  }

  private gathered(): Promise<string> {
    return gatheredDescription(this.life, this.connection, this.iceServers, this.madeAt);
  }
}
