let serial = 0;

export const sdpOf = ({ direction = 'sendrecv', id = 1, kinds = ['host'] } = {}) =>
  [
    'v=0',
    `o=- ${id} 2 IN IP4 127.0.0.1`,
    'm=audio 9 UDP/TLS/RTP/SAVPF 111 0 8',
    'a=rtpmap:111 opus/48000/2',
    `a=fingerprint:sha-256 ${id}`,
    `a=${direction}`,
    ...kinds.map((kind) => `a=candidate:1 1 udp 1 192.0.2.1 9 typ ${kind}`),
    '',
  ].join('\r\n');

const usual = () => ({
  connections: [] as FakeConnection[],
  microphones: [] as { enabled: boolean; released: boolean }[],
  /** When each kind of candidate is found, in ms. */
  candidates: { host: 1 } as Record<string, number>,
  connects: true,
  allowMicrophone: async () => undefined,
});

/** What the phone's WebRTC does, for a test to steer. */
export const media = { ...usual(), reset: () => Object.assign(media, usual()) };

/** Only what react-native-webrtc has, with the offer and answer states of RFC 8829 §3.2. */
class FakeConnection extends EventTarget {
  id = ++serial;
  signalingState = 'stable';
  connectionState = 'new';
  iceGatheringState = 'new';
  remoteDescription = null;
  receives = true;
  kinds: string[] = [];
  packets = 0;
  transceivers = [];

  constructor({ iceServers }) {
    super();
    // As the real one does; frozen settings would throw here.
    iceServers.forEach((server) => delete server.urls);
    media.connections.push(this);
  }

  get localDescription() {
    return { sdp: sdpOf(this) };
  }

  getTransceivers = () => this.transceivers;
  createOffer = async () => ({ type: 'offer', sdp: sdpOf(this) });
  createAnswer = async () => ({ type: 'answer', sdp: sdpOf(this) });
  close = () => (this.signalingState = this.connectionState = 'closed');

  addTransceiver() {
    const sender = { track: null, replaceTrack: async (track) => (sender.track = track) };
    this.transceivers.push({ sender, receiver: { track: { kind: 'audio', enabled: true } } });
    return this.transceivers.at(-1);
  }

  async setLocalDescription({ type, sdp }) {
    if (type === 'answer') await new Promise((resolve) => setTimeout(resolve, 5));
    // As in libwebrtc, a candidate found since the description was made is lost.
    this.kinds = this.kinds.filter((kind) => sdp.includes(`typ ${kind}`));
    this.step(type, 'have-local-offer', 'have-remote-offer');
    if (this.iceGatheringState !== 'new') return;
    this.iceGatheringState = Object.keys(media.candidates).length > 0 ? 'gathering' : 'complete';
    for (const [kind, delayMs] of Object.entries(media.candidates)) {
      setTimeout(() => this.kinds.push(kind) && this.dispatchEvent(new Event('icecandidate')), delayMs);
    }
  }

  async setRemoteDescription(description) {
    this.step(description.type, 'have-remote-offer', 'have-local-offer');
    this.remoteDescription = description;
    if (this.transceivers.length === 0) this.addTransceiver();
    await new Promise((resolve) => setTimeout(resolve, 5));
  }

  async getStats() {
    if (this.connectionState === 'connected' && this.receives) this.packets += 10;
    return new Map([['in', { id: 'in', type: 'inbound-rtp', packetsReceived: this.packets }]]);
  }

  step(type, afterOffer, beforeAnswer) {
    const allowed = type === 'offer' ? ['stable', afterOffer] : [beforeAnswer];
    if (!allowed.includes(this.signalingState)) throw new Error(`An ${type} in ${this.signalingState}`);
    this.signalingState = type === 'offer' ? afterOffer : 'stable';
    if (type === 'answer' && this.connectionState === 'new')
      this.connectionState = media.connects ? 'connected' : 'connecting';
  }
}

function registerGlobals() {
  function RTCSessionDescription(description) {
    return description;
  }
  Object.assign(globalThis, { window: globalThis, RTCPeerConnection: FakeConnection, RTCSessionDescription });
}

const mediaDevices = {
  async getUserMedia() {
    await media.allowMicrophone();
    const track = { enabled: true, released: false };
    media.microphones.push(track);
    return { getTracks: () => [track], release: () => (track.released = true) };
  },
};

export const reactNativeWebRtc = { registerGlobals, mediaDevices, RTCPeerConnection: FakeConnection };
