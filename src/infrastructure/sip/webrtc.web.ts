import type { WebRtc } from './platform.types';

export function createWebRtc(): WebRtc {
  return {
    createConnection: (configuration) => new RTCPeerConnection(configuration),
    async openMicrophone() {
      const stream = await navigator.mediaDevices.getUserMedia({ audio: true });
      const track = stream.getTracks()[0] as MediaStreamTrack;
      return { track, release: () => track.stop() };
    },
    play(track) {
      const element = document.createElement('audio');
      element.dataset.callAudio = '';
      element.autoplay = true;
      element.srcObject = new MediaStream([track]);
      // The CallAudio adapter sends the body's audio elements to the chosen output.
      document.body.append(element);
      return () => {
        element.srcObject = null;
        element.remove();
      };
    },
  };
}
