import {
  MediaStream,
  MediaStreamTrack,
  RTCPeerConnection,
  RtpHeader,
  RtpPacket,
  usePCMU as pcmu,
} from 'werift';

import { decodeSample, encodeSample, FRAME_SAMPLES, SILENCE, type Frame } from './sound';

/** The WebRTC connection between the stand-in and one phone. */
export interface MediaLeg {
  offer(): Promise<string>;
  answer(offer: string): Promise<string>;
  takeAnswer(answer: string): Promise<void>;
  /** The phone's next frame. */
  read(): Frame;
  write(frame: Frame): void;
  quietForMs(): number;
  close(): void;
}

const MOST_FRAMES_WAITING = 10;

export function createMediaLeg(): MediaLeg {
  // werift asks a public STUN host even with no ICE servers, unless it is lite.
  const connection = new RTCPeerConnection({
    iceLite: true,
    iceServers: [],
    iceUseIpv4: false,
    iceUseIpv6: false,
    iceAdditionalHostAddresses: ['127.0.0.1'],
    iceInterfaceAddresses: { udp4: '127.0.0.1' },
    codecs: { audio: [pcmu()] },
  });
  const track = new MediaStreamTrack({ kind: 'audio' });
  connection.addTrack(track, new MediaStream([track]));
  let waiting: Frame[] = [];
  let heardAt = Date.now();
  let sent = 0;
  let held = false;

  connection.onTrack.once((remote) =>
    remote.onReceiveRtp.subscribe(({ payload }) => {
      waiting = [...waiting, Array.from(payload, decodeSample)].slice(-MOST_FRAMES_WAITING);
      heardAt = Date.now();
    }),
  );

  // A .local candidate would make werift ask the local network for that name.
  const take = (type: 'offer' | 'answer', sdp: string): Promise<void> =>
    connection.setRemoteDescription({ type, sdp: sdp.replace(/^a=candidate:.*\.local .*\r\n/gm, '') });

  async function describe(type: 'offer' | 'answer'): Promise<string> {
    await connection.setLocalDescription(
      await (type === 'offer' ? connection.createOffer() : connection.createAnswer()),
    );
    return connection.localDescription?.sdp ?? '';
  }

  return {
    offer: () => describe('offer'),
    async answer(offer) {
      held = /^a=(sendonly|inactive)/m.test(offer);
      await take('offer', offer);
      return describe('answer');
    },
    takeAnswer: (answer) => take('answer', answer),
    read: () => waiting.shift() ?? SILENCE,
    write(frame) {
      if (held) return;
      sent += 1;
      const header = new RtpHeader({
        sequenceNumber: sent & 0xffff,
        timestamp: (sent * FRAME_SAMPLES) >>> 0,
      });
      track.writeRtp(new RtpPacket(header, Buffer.from(frame.map(encodeSample))));
    },
    quietForMs: () => Date.now() - heardAt,
    close: () => void connection.close(),
  };
}
