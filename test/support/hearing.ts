import { expect } from '@playwright/test';

const tonesOf = (speakers) => speakers.map(({ tone }) => tone).sort((a, b) => a - b);

/** Waits until a phone or an outside line hears exactly these speakers. An empty list is silence. */
export async function expectHearing(listener, speakers, options: { timeout?: number } = {}) {
  // One sample can fall into a gap in the sound, which must not pass for silence.
  const heard = async () => {
    const tones = [...(await listener.hears()), ...(await listener.hears()), ...(await listener.hears())];
    return [...new Set<number>(tones)].sort((a, b) => a - b);
  };
  await expect
    .poll(heard, { message: `tones heard by the ${listener.tone} Hz side`, intervals: [0], ...options })
    .toEqual(tonesOf(speakers));
}

/** Each hears all of the others, and not itself. */
export async function expectConversation(...parties) {
  const othersThan = (party) => parties.filter((other) => other !== party);
  await Promise.all(parties.map((party) => expectHearing(party, othersThan(party))));
}
