import { mediaDevices, registerGlobals, RTCPeerConnection as NativeConnection } from 'react-native-webrtc';

import type { WebRtc } from './platform.types';

export function createWebRtc(): WebRtc {
  // JsSIP looks for WebRTC among the globals.
  registerGlobals();
  return {
    createConnection: (configuration) =>
      new NativeConnection(configuration as object) as unknown as RTCPeerConnection,
    async openMicrophone() {
      const stream = await mediaDevices.getUserMedia({ audio: true });
      // Here `stop()` only disables a track; `release()` gives the microphone back.
      return { track: stream.getTracks()[0] as unknown as MediaStreamTrack, release: () => stream.release() };
    },
    // The native library plays every remote track by itself.
    play: () => () => undefined,
  };
}
