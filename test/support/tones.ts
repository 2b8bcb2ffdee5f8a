/** In Hz. None is near a harmonic of another, a key tone or a ringing tone. */
export const PHONE_TONES = [550, 1010, 1410, 1790, 2290];
export const OUTSIDE_TONES = [2530, 2910, 3170, 2410, 2670];

/** The rate of the samples that `tonesIn` takes, and how many it needs. */
export const LISTENING = { rate: 8000, samples: 1024 };

const QUIETEST_DB = -66;
const RANGE_DB = 32;
const PROMINENCE_DB = 12;
const NEIGHBOUR_HZ = 35;

/** 16-bit mono. Whole seconds loop without a click. */
export function toneWav(tone: number, rate: number, seconds: number) {
  const second = Int16Array.from(
    { length: rate },
    (_, at) => 8000 * Math.sin((2 * Math.PI * tone * at) / rate),
  );
  const sound = Buffer.alloc(second.byteLength * seconds, Buffer.from(second.buffer));
  const header = Buffer.alloc(44);
  header.write('RIFF....WAVEfmt ');
  header.writeUInt32LE(36 + sound.length, 4);
  [16, 0x0001_0001, rate, rate * 2, 0x0010_0002].forEach((field, at) =>
    header.writeUInt32LE(field, 16 + 4 * at),
  );
  header.write('data', 36);
  header.writeUInt32LE(sound.length, 40);
  return Buffer.concat([header, sound]);
}

/** One bin of a Fourier transform under a Hann window, in dB below full scale. */
function levelAt(frequency: number, samples: number[]) {
  let [real, imaginary] = [0, 0];
  samples.forEach((sample, at) => {
    const weighted = sample * Math.sin((Math.PI * at) / samples.length) ** 2;
    const angle = (2 * Math.PI * frequency * at) / LISTENING.rate;
    real += weighted * Math.cos(angle);
    imaginary += weighted * Math.sin(angle);
  });
  return 20 * Math.log10((4 * Math.hypot(real, imaginary)) / samples.length);
}

/** Which of our tones stand out in samples between -1 and 1, lowest first. A click or a hiss is none of them. */
export function tonesIn(samples: number[]) {
  const levels = [...PHONE_TONES, ...OUTSIDE_TONES].map((tone) => ({ tone, level: levelAt(tone, samples) }));
  const floor = Math.max(QUIETEST_DB, ...levels.map(({ level }) => level - RANGE_DB));
  const beside = (tone) =>
    Math.max(levelAt(tone - NEIGHBOUR_HZ, samples), levelAt(tone + NEIGHBOUR_HZ, samples));
  return levels
    .filter(({ tone, level }) => level > floor && level > beside(tone) + PROMINENCE_DB)
    .map(({ tone }) => tone);
}
