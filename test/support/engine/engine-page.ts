import { createSipEngine } from '@/src/infrastructure/sip/sip-engine.adapter';
import { createWebRtc } from '@/src/infrastructure/sip/webrtc.web';

// The shipped engine alone on a page, with a count of all that it opens.
const connections = new Set<RTCPeerConnection>();
const microphones = new Set<MediaStreamTrack>();
const timers = new Set<number>();

const { setTimeout: set, clearTimeout: clear } = globalThis;
globalThis.setTimeout = (task, delayMs) => {
  const timer = set(() => timers.delete(timer) && task(), delayMs);
  timers.add(timer);
  return timer;
};
globalThis.clearTimeout = (timer) => timers.delete(timer) && clear(timer);

function census() {
  connections.forEach((each) => each.signalingState === 'closed' && connections.delete(each));
  microphones.forEach((each) => each.readyState === 'ended' && microphones.delete(each));
  const players = document.querySelectorAll('audio').length;
  return { connections: connections.size, microphones: microphones.size, players, timers: timers.size };
}

const browser = createWebRtc();
const engine = createSipEngine({
  webRtc: {
    ...browser,
    createConnection(configuration) {
      const connection = browser.createConnection(configuration);
      connections.add(connection);
      return connection;
    },
    async openMicrophone() {
      const microphone = await browser.openMicrophone();
      microphones.add(microphone.track);
      return microphone;
    },
  },
});

const report = (event) => globalThis.report({ ...event, at: Date.now() });
engine.onCall(report);
engine.onLine(report);

globalThis.engine = {
  ...engine,
  census,
  gathered: () =>
    [...connections].find((each) => each.signalingState !== 'closed')?.localDescription?.sdp ?? '',
  /** The directory is every three-digit number. */
  register: (registration) =>
    engine.register({ ...registration, mayFollowTransfer: (number) => number.length === 3 }),
};
