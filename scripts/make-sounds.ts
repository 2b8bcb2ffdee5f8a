// Writes assets/sounds. Run it with `npx tsx scripts/make-sounds.ts`.
import { mkdirSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';

const FOLDER = join(__dirname, '../assets/sounds');
/** Telephone quality, which keeps the files small. */
const RATE = 8000;
const FADE_SECONDS = 0.005;

/** Times are in seconds. A struck note dies away like a bell; any other is held. */
interface Note {
  at: number;
  lasts: number;
  hertz: number[];
}

interface Sound {
  lasts: number;
  volume: number;
  notes: Note[];
  struck?: boolean;
}

function series(step: number, lasts: number, chords: number[][], from = 0): Note[] {
  return chords.map((hertz, index) => ({ at: from + index * step, lasts, hertz }));
}

const repeated = (times: number, hertz: number[]): number[][] => Array<number[]>(times).fill(hertz);
const melody = (...pitches: number[]): number[][] => pitches.map((pitch) => [pitch]);
const chime = [659, 831, 988, 1319, 988, 1319].map((pitch) => [pitch, pitch, 2 * pitch]);

const CALL_SOUNDS: Record<string, Sound> = {
  ringtone: {
    lasts: 3.2,
    volume: 0.55,
    struck: true,
    notes: [...series(0.13, 0.7, chime), ...series(0.13, 0.7, chime, 1.04)],
  },
  ringback: { lasts: 4, volume: 0.25, notes: series(0, 1.4, [[440, 480]]) },
  waiting: { lasts: 4, volume: 0.15, notes: series(0.3, 0.15, repeated(2, [440])) },
  busy: { lasts: 1.5, volume: 0.25, notes: series(0.58, 0.33, repeated(3, [480, 620])) },
  failure: { lasts: 0.9, volume: 0.15, notes: series(0.3, 0.28, melody(950, 1400, 1800)) },
  ended: { lasts: 0.35, volume: 0.2, notes: series(0.17, 0.14, melody(587, 440)) },
};

/** ITU-T Q.23: a key sounds the pitches of its row and of its column. */
const KEY_ROWS = { 697: '1 2 3', 770: '4 5 6', 852: '7 8 9', 941: 'star 0 hash' };
const KEY_COLUMNS = [1209, 1336, 1477];
const KEY_SOUNDS = Object.entries(KEY_ROWS).flatMap(([row, keys]) =>
  KEY_COLUMNS.map((column, index): [string, Sound] => [
    `key-${keys.split(' ')[index]}`,
    { lasts: 0.14, volume: 0.2, notes: series(0, 0.12, [[Number(row), column]]) },
  ]),
);

function levelAt(time: number, { notes, volume, struck }: Sound): number {
  let level = 0;
  for (const { at, lasts, hertz } of notes) {
    const age = time - at;
    if (age < 0 || age > lasts) continue;
    const fade = Math.min(1, age / FADE_SECONDS, (lasts - age) / FADE_SECONDS);
    const decay = struck ? Math.exp((-5 * age) / lasts) : 1;
    for (const pitch of hertz) level += (fade * decay * Math.sin(2 * Math.PI * pitch * age)) / hertz.length;
  }
  return level * volume;
}

/** One channel of 16-bit PCM. */
function toWav(sound: Sound): Buffer {
  const samples = Buffer.alloc(2 * Math.round(sound.lasts * RATE));
  for (let index = 0; index < samples.length / 2; index++) {
    samples.writeInt16LE(Math.round(levelAt(index / RATE, sound) * 0x7fff), 2 * index);
  }
  const header = Buffer.from('RIFF....WAVEfmt ....................data....');
  header.writeUInt32LE(header.length - 8 + samples.length, 4);
  header.writeUInt32LE(16, 16);
  header.writeUInt16LE(1, 20);
  header.writeUInt16LE(1, 22);
  header.writeUInt32LE(RATE, 24);
  header.writeUInt32LE(2 * RATE, 28);
  header.writeUInt16LE(2, 32);
  header.writeUInt16LE(16, 34);
  header.writeUInt32LE(samples.length, 40);
  return Buffer.concat([header, samples]);
}

mkdirSync(FOLDER, { recursive: true });
for (const [name, sound] of [...Object.entries(CALL_SOUNDS), ...KEY_SOUNDS]) {
  writeFileSync(join(FOLDER, `${name}.wav`), toWav(sound));
}
