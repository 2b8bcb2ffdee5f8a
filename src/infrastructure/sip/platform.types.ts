import type { Unsubscribe } from '@/src/ports/subscription';

export interface Microphone {
  track: MediaStreamTrack;
  release(): void;
}

/** All that differs between a browser and a phone. */
export interface WebRtc {
  createConnection(configuration: RTCConfiguration): RTCPeerConnection;
  openMicrophone(): Promise<Microphone>;
  /** Makes the far end audible, until the returned function is called. */
  play(track: MediaStreamTrack): Unsubscribe;
}

export type OpenSocket = (url: string) => WebSocket;
