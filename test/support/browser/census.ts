/** Runs in the page before its own scripts. It forgets what has closed, so that it keeps nothing alive itself. */
function installCensus() {
  const connections = new Set<RTCPeerConnection>();
  const microphones = new Set<MediaStreamTrack>();
  const timers = new Set<number>();

  globalThis.RTCPeerConnection = class extends RTCPeerConnection {
    constructor(configuration) {
      super(configuration);
      connections.add(this);
    }
  };

  const { getUserMedia } = MediaDevices.prototype;
  MediaDevices.prototype.getUserMedia = async function (constraints) {
    const stream = await getUserMedia.call(this, constraints);
    stream.getTracks().forEach((track) => microphones.add(track));
    return stream;
  };

  for (const kind of ['Timeout', 'Interval']) {
    const [set, clear] = [globalThis[`set${kind}`], globalThis[`clear${kind}`]];
    globalThis[`set${kind}`] = (task, delayMs, ...given) => {
      const timer = set(() => {
        if (kind === 'Timeout') timers.delete(timer);
        task(...given);
      }, delayMs);
      timers.add(timer);
      return timer;
    };
    globalThis[`clear${kind}`] = (timer) => timers.delete(timer) && clear(timer);
  }

  globalThis.openConnections = () => {
    connections.forEach((each) => each.signalingState === 'closed' && connections.delete(each));
    return [...connections];
  };
  globalThis.census = () => {
    microphones.forEach((each) => each.readyState === 'ended' && microphones.delete(each));
    return {
      connections: globalThis.openConnections().length,
      microphones: microphones.size,
      players: document.querySelectorAll('audio').length,
      timers: timers.size,
    };
  };
}

/** Gives the pages that follow a global `census()`, a count of all that they hold open. */
export const addCensus = (page) => page.addInitScript(installCensus);
