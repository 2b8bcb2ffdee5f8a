import type { MediaLeg } from './media-leg';
import { FRAME_MS, mix, type Frame } from './sound';

/** What a phone is given to hear: itself, the others in a room, or a tune. */
export type Programme = 'echo' | { room: string } | { play(): Frame };

export interface Listener {
  leg: MediaLeg;
  programme: Programme;
}

const MOST_FRAMES_AT_ONCE = 10;

const roomOf = (programme: Programme): string | null =>
  programme !== 'echo' && 'room' in programme ? programme.room : null;

function playFrame(listeners: Listener[]): void {
  const voices = listeners.map((listener) => ({ ...listener, frame: listener.leg.read() }));
  for (const { leg, programme, frame } of voices) {
    if (programme === 'echo') leg.write(frame);
    else if ('play' in programme) leg.write(programme.play());
    else {
      const others = voices.filter(
        (voice) => voice.leg !== leg && roomOf(voice.programme) === programme.room,
      );
      leg.write(mix(others.map((voice) => voice.frame)));
    }
  }
}

/** Timers run late, so frames are counted against the clock. Returns its stop. */
export function startMixer(listeners: () => Listener[]): () => void {
  let playedUntil = performance.now();
  const timer = setInterval(() => {
    const now = performance.now();
    playedUntil = Math.max(playedUntil, now - MOST_FRAMES_AT_ONCE * FRAME_MS);
    for (; playedUntil < now; playedUntil += FRAME_MS) playFrame(listeners());
  }, FRAME_MS);
  return () => clearInterval(timer);
}
