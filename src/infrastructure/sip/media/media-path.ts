import type { SdpType } from '../jssip-internals';
import { Lifetime } from '../lifetime';
import type { WebRtc } from '../platform.types';
import { isHolding, withoutCandidates } from '../wire/sdp';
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
  private firstOffer?: Promise<string>;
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

  /** Gathers for a call that may be placed. A failure shows when the offer is asked for. */
  prepareOffer(): void {
    this.describe('offer').catch(() => undefined);
  }

  /**
   * Gathers while the phone rings, by a trial answer; a candidate pool is thrown away when one answers.
   * It is inactive, or an iPhone would start its microphone, and it knows no address to contact.
   */
  prepareAnswer(offer: string): void {
    if (this.made) return;
    this.inTurn(async (connection) => {
      await this.setRemote('offer', withoutCandidates(offer), 'inactive');
      await connection.setLocalDescription(await connection.createAnswer());
    }).catch(() => undefined);
  }

  async describe(type: SdpType): Promise<string> {
    const { connection } = this;
    if (type === 'answer') return this.apply(await connection.createAnswer());
    // A later offer is applied only with its answer, so a refusal leaves nothing to roll back.
    if (connection.remoteDescription) return (await connection.createOffer()).sdp ?? '';
    this.audio ??= connection.addTransceiver('audio', { direction: 'sendrecv' });
    await (this.firstOffer ??= connection.createOffer().then((offer) => this.apply(offer)));
    return connection.localDescription?.sdp ?? '';
  }

  accept(type: SdpType, sdp: string): Promise<void> {
    return this.inTurn(async (connection) => {
      if (type === 'answer' && connection.remoteDescription) {
        await connection.setLocalDescription(await connection.createOffer());
      }
      await this.setRemote(type, sdp, 'sendrecv');
    });
  }

  setAudio(microphone: MediaStreamTrack | null, audible: boolean): void {
    this.microphone = microphone;
    this.audible = audible;
    if (!this.audio || this.life.ended) return;
    const { sender, receiver } = this.audio;
    receiver.track.enabled = audible;
    if (sender.track !== microphone) void this.life.during(sender.replaceTrack(microphone));
  }

  async read(): Promise<MediaStats> {
    // On a phone, a connection that closes meanwhile rejects.
    return this.made?.getStats().then(summarize, () => NO_STATS) ?? NO_STATS;
  }

  close(): void {
    this.life.end();
  }

  private get connection() {
    if (this.made) return this.made;
    const connection = this.webRtc.createConnection({
      // react-native-webrtc rewrites these objects, and the store's are frozen.
      iceServers: this.iceServers.map((server) => ({ ...server })),
    });
    this.madeAt = Date.now();
    this.life.keep(() => connection.close());
    return (this.made = connection);
  }

  /** A 200 can arrive while its 183 is still being applied. */
  private async inTurn(step: (connection: RTCPeerConnection) => Promise<void>) {
    const { connection } = this;
    const turn = this.lastTurn.then(() => step(connection));
    this.lastTurn = turn.catch(() => undefined);
    return turn;
  }

  private async setRemote(type: SdpType, sdp: string, direction: RTCRtpTransceiverDirection) {
    const { connection } = this;
    const isFirst = !connection.remoteDescription;
    await connection.setRemoteDescription({ type, sdp });
    const all = connection.getTransceivers();
    const audio = (this.audio ??= all.find(({ receiver }) => receiver.track.kind === 'audio'));
    if (!audio) throw new Error('The offer holds no audio.');
    for (const other of all) if (other.direction === 'recvonly') other.direction = 'inactive';
    audio.direction = direction;
    this.setAudio(this.microphone, this.audible);
    if (isFirst) this.life.keep(this.webRtc.play(audio.receiver.track));
  }

  private async apply(description: RTCSessionDescriptionInit) {
    await this.connection.setLocalDescription(description);
    return gatheredDescription(this.life, this.connection, this.iceServers, this.madeAt);
  }
}
