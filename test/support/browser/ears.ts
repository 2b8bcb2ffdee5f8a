import { LISTENING, tonesIn } from '../tones';

/** Runs in the page before its own scripts. It records what media elements play, as a person would hear it. */
function installEars({ rate, samples }) {
  const players = new Set<HTMLMediaElement>();
  const source = Object.getOwnPropertyDescriptor(HTMLMediaElement.prototype, 'srcObject');
  Object.defineProperty(HTMLMediaElement.prototype, 'srcObject', {
    ...source,
    set(stream) {
      if (stream) players.add(this);
      else players.delete(this);
      source.set.call(this, stream);
    },
  });

  let context: AudioContext;
  globalThis.recordSpeaker = async () => {
    context ??= new AudioContext({ sampleRate: rate });
    const analyser = new AnalyserNode(context, { fftSize: samples });
    const inputs = [...players]
      .filter((player) => !player.paused && !player.muted && player.volume > 0)
      .map((player) => player.srcObject as MediaStream)
      .filter((stream) => stream.getAudioTracks().length > 0)
      .map((stream) => context.createMediaStreamSource(stream));
    inputs.forEach((input) => input.connect(analyser));

    const full = context.currentTime + (1.5 * samples) / rate;
    while (context.currentTime < full) await new Promise((resolve) => setTimeout(resolve, 20));
    const sound = new Float32Array(samples);
    analyser.getFloatTimeDomainData(sound);
    inputs.forEach((input) => input.disconnect());
    return sound.join();
  };
}

export const addEars = (context) => context.addInitScript(installEars, LISTENING);

/** Listens for a moment, and gives the tones that the page plays from calls. */
export async function listenTo(page) {
  const sound = await page.evaluate(() => globalThis.recordSpeaker());
  return tonesIn(sound.split(',').map(Number));
}
