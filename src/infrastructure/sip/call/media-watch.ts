import { NO_STATS, qualityBetween } from '../media/media-stats';
import type { CallCore } from './call.types';

interface MediaListener {
  /** False while quiet is normal: before the answer, on hold, and during a rescue or a transfer. */
  expectsMedia(): boolean;
  arrived(): void;
  disconnected(): void;
}

const TICK_MS = 200;
/** Some 17 packets. ICE itself notices a dead path only after 6 s. */
const STALL_MS = 350;
const SILENCE_MS = 4000;
const REPORT_MS = 2000;

/** Reads a call's incoming packets, which tell of a lost network sooner than anything else does. */
export async function watchMedia(call: CallCore, listener: MediaListener): Promise<void> {
  const { life, line } = call;
  let packets = 0;
  let isFlowing = false;
  let isSilent = false;
  let wasConnected = false;
  let quietSince = Date.now();
  let reported = { stats: NO_STATS, at: Date.now() };

  for (;;) {
    await life.wait(TICK_MS);
    const { media } = call;
    const stats = await life.during(media.read());
    const now = Date.now();
    const arrived = stats.receivedPackets > 0 && stats.receivedPackets !== packets;
    packets = stats.receivedPackets;

    if (arrived || !listener.expectsMedia() || media.isHeldByPeer) {
      quietSince = now;
      isFlowing = arrived;
    } else if (isFlowing && now - quietSince >= STALL_MS) {
      isFlowing = false;
      line.link.check('urgent');
    }
    if (arrived) listener.arrived();

    const silent = now - quietSince >= SILENCE_MS;
    if (silent !== isSilent) call.tell({ type: 'silence', silent: (isSilent = silent) });

    if (now - reported.at >= REPORT_MS) {
      const quality = qualityBetween(reported.stats, stats);
      reported = { stats, at: now };
      // With no packets to go by, only the socket can show that the network is still there.
      if (!quality) line.link.check('routine');
      else if (call.isAnswered) call.tell({ type: 'quality', quality });
    }

    wasConnected ||= media.state === 'connected';
    if (!call.isAnswered || call.isTransferring) continue;
    const isLost = wasConnected && !arrived && /disconnected|failed/.test(media.state);
    if (isLost || (!wasConnected && media.foundNoRoute)) listener.disconnected();
    else if (media.state === 'failed') call.finish('media_failed');
  }
}
