import { acknowledge, dialogName } from '../jssip-internals';
import type { Lifetime } from '../lifetime';
import { hasCandidate } from '../media/ice-gathering';
import type { MediaPath } from '../media/media-path';
import { replacesHeaders } from '../wire/headers';
import { isSuccess, STATUS } from '../wire/statuses';
import type { CallCore } from './call.types';

const LISTEN_MS = 120;
const REGATHER_MS = 100;
const CONNECT_WITHIN_MS = 3000;
const CONNECT_POLL_MS = 50;
const BETWEEN_ROUNDS_MS = 250;

/** Tries until the new network gives a candidate. */
export async function gatherAfresh(call: CallCore, life: Lifetime): Promise<MediaPath> {
  for (;;) {
    const media = call.supply.create();
    life.keep(() => media === call.media || media.close());
    if (hasCandidate(await life.during(media.describe('offer').catch(() => '')))) return media;
    media.close();
    await life.wait(REGATHER_MS);
  }
}

/**
 * RFC 3891: a new dialog, with a new peer connection, takes the place of our own.
 * It begins in G.711, so that Asterisk makes a new transcoder. In Debian's build the old one drops
 * our packets whenever their random sequence numbers start lower than before: every other time.
 */
export async function replaceDialog(
  call: CallCore,
  life: Lifetime,
  beginsInG711 = call.isAnswered,
): Promise<boolean> {
  const dialog = call.leg.session && dialogName(call.leg.session);
  if (!dialog) return false;
  const headers = replacesHeaders(dialog);
  const { extension } = call.line.registration;
  // A proxy needs the far end's number. Asterisk takes any that its dialplan knows, as it surely knows ours.
  for (const number of new Set([call.peer.number ?? extension, extension])) {
    const media = await gatherAfresh(call, life);
    const status = await life.during(call.moveTo(life, { media, number, headers, beginsInG711 }));
    if (status === STATUS.notAcceptable && beginsInG711) return replaceDialog(call, life, false);
    if (isSuccess(status) || status === STATUS.noSuchCall) return isSuccess(status);
  }
  return false;
}

/** Leaves the far end with no transcoder that would drop the next speaker's packets in the same way. */
export async function shedTranscoder(call: CallCore, life: Lifetime): Promise<void> {
  for (let isDone = false; !isDone;) {
    await untilRecovered(call, life);
    if (call.life.ended) return;
    const attempt = call.life.child();
    void replaceDialog(call, attempt)
      .then(() => connects(call, attempt))
      .then(() => attempt.end());
    // An answer would go to a socket that is gone, so give way to the rescue and begin again.
    while (!attempt.ended && !call.isRecovering) await life.wait(CONNECT_POLL_MS);
    isDone = attempt.ended;
    attempt.end();
  }
}

export async function untilRecovered(call: CallCore, life: Lifetime): Promise<void> {
  while (call.isRecovering && !call.life.ended) await life.wait(CONNECT_POLL_MS);
}

/** Resolves when an answered call has its signalling and its media again. It tries for as long as `life` lasts. */
export async function rescue(call: CallCore, life: Lifetime): Promise<void> {
  // The far end takes no new INVITE while it misses the ACK for our last.
  if (call.leg.session) acknowledge(call.leg.session);
  for (let round = 0; ; round++) {
    const renewed = !(await isReceiving(call, life)) && (await renewMedia(call, life));
    // A plain re-INVITE says which socket now reaches us (RFC 3261 §12.2), and offers every codec again.
    if ((await connects(call, life)) && (isSuccess(await call.leg.reinvite(life)) || renewed)) return;
    await life.wait(BETWEEN_ROUNDS_MS * 2 ** round);
  }
}

/** Never by an ICE restart: with Asterisk, Chromium keeps the old credentials and falls silent 6 s later. */
async function renewMedia(call: CallCore, life: Lifetime): Promise<boolean> {
  if (await replaceDialog(call, life)) return true;
  const status = await call.leg.reinvite(life, await gatherAfresh(call, life));
  call.applyAudio();
  return isSuccess(status);
}

async function isReceiving({ media }: CallCore, life: Lifetime): Promise<boolean> {
  const before = await media.read();
  await life.wait(LISTEN_MS);
  const after = await life.during(media.read());
  return after.receivedPackets > before.receivedPackets && media.state === 'connected';
}

async function connects({ media }: CallCore, life: Lifetime): Promise<boolean> {
  for (let waited = 0; waited < CONNECT_WITHIN_MS; waited += CONNECT_POLL_MS) {
    if (media.state === 'connected') return true;
    await life.wait(CONNECT_POLL_MS);
  }
  return false;
}
