import type { SdpType } from '../jssip-internals';
import { Lifetime } from '../lifetime';
import type { WebRtc } from '../platform.types';
import { isHolding } from '../wire/sdp';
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
  private previewed?: Promise<void>;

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

  /** Gathers while the phone rings. Setting the answer too would start an iPhone's microphone. */
  prepareAnswer(offer: string): void {
    if (this.made) return;
    this.previewed = this.accept('offer', offer);
    this.previewed.catch(() => undefined);
  }

  async describe(type: SdpType): Promise<string> {
    const { connection } = this;
    if (type === 'answer') return this.apply(await connection.createAnswer());
    // A later offer is applied only with its answer, so a refusal leaves nothing to roll back.
    if (connection.remoteDescription) return (await connection.createOffer()).sdp ?? '';
    if (!this.audio) this.use(connection.addTransceiver('audio', { direction: 'sendrecv' }));
    await (this.firstOffer ??= connection.createOffer().then((offer) => this.apply(offer)));
    return connection.localDescription?.sdp ?? '';
  }

  async accept(type: SdpType, sdp: string): Promise<void> {
    const { connection, previewed } = this;
    this.previewed = undefined;
    if (previewed) return previewed;

    const isFirst = !connection.remoteDescription;
    if (type === 'answer' && !isFirst) await connection.setLocalDescription(await connection.createOffer());
    await connection.setRemoteDescription({ type, sdp });
    for (const transceiver of connection.getTransceivers()) {
      if (!this.audio && transceiver.receiver.track.kind === 'audio') this.use(transceiver);
      else if (transceiver !== this.audio) transceiver.direction = 'inactive';
    }
    if (!this.audio) throw new Error('The offer holds no audio.');
    if (isFirst) this.life.keep(this.webRtc.play(this.audio.receiver.track));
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
      iceCandidatePoolSize: 1,
    });
    this.madeAt = Date.now();
    this.life.keep(() => connection.close());
    return (this.made = connection);
  }

  private use(audio: RTCRtpTransceiver) {
    audio.direction = 'sendrecv';
    this.audio = audio;
    this.setAudio(this.microphone, this.audible);
  }

  private async apply(description: RTCSessionDescriptionInit) {
    await this.connection.setLocalDescription(description);
    return gatheredDescription(this.life, this.connection, this.iceServers, this.madeAt);
  }
}
