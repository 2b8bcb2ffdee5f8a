export const FRAME_MS = 20;
export const FRAME_SAMPLES = 160;

const RATE = 8000;
const FRAMES_PER_NOTE = 25;
const BIAS = 0x84;
const LOUDEST = 32_635;

/** 20 ms of 16-bit samples. */
export type Frame = number[];

export const SILENCE: Frame = Array<number>(FRAME_SAMPLES).fill(0);

/** G.711 μ-law. */
export function encodeSample(sample: number): number {
  const magnitude = Math.min(Math.abs(sample), LOUDEST) + BIAS;
  const exponent = 24 - Math.clz32(magnitude);
  return ~((sample < 0 ? 0x80 : 0) | (exponent << 4) | ((magnitude >> (exponent + 3)) & 0xf)) & 0xff;
}

export function decodeSample(byte: number): number {
  const bits = ~byte;
  const magnitude = ((((bits & 0xf) << 3) + BIAS) << ((bits >> 4) & 7)) - BIAS;
  return bits & 0x80 ? -magnitude : magnitude;
}

export function mix(frames: Frame[]): Frame {
  return SILENCE.map((_, at) => frames.reduce((sum, frame) => sum + (frame[at] ?? 0), 0));
}

/** Gives frame after frame of these notes, in Hz, round and round. */
export function tune(notes: readonly number[]): () => Frame {
  let [frames, phase] = [0, 0];
  return () => {
    const note = notes[Math.floor(frames++ / FRAMES_PER_NOTE) % notes.length] ?? 0;
    return SILENCE.map(() => Math.round(3000 * Math.sin((phase += (2 * Math.PI * note) / RATE))));
  };
}
