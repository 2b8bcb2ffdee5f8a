import type { CallQuality } from '@/contracts/calls';
import { SECOND_MS } from '@/contracts/limits';
import type { AudioReading } from '@/src/ports/call-engine.port';

export interface MediaStats extends AudioReading {
  lostPackets: number;
  jitterSec: number;
  roundTripSec: number;
}

export const NO_STATS: MediaStats = {
  sentEnergy: 0,
  receivedEnergy: 0,
  receivedPackets: 0,
  lostPackets: 0,
  jitterSec: 0,
  roundTripSec: 0,
};

type Entry = RTCStats & Partial<RTCInboundRtpStreamStats & RTCTransportStats & RTCIceCandidatePairStats>;

export function summarize(report: RTCStatsReport): MediaStats {
  const entries: Entry[] = [];
  report.forEach((entry: Entry) => entries.push(entry));
  const ofType = (type: RTCStatsType): Entry[] => entries.filter((entry) => entry.type === type);
  // A phone system may change its source mid-call, and each source has an entry.
  const inbound = ofType('inbound-rtp');
  const total = (of: Entry[], field: 'totalAudioEnergy' | 'packetsReceived' | 'packetsLost'): number =>
    of.reduce((sum, entry) => sum + (entry[field] ?? 0), 0);
  const pairId = ofType('transport')[0]?.selectedCandidatePairId;

  return {
    sentEnergy: total(ofType('media-source'), 'totalAudioEnergy'),
    receivedEnergy: total(inbound, 'totalAudioEnergy'),
    receivedPackets: total(inbound, 'packetsReceived'),
    lostPackets: total(inbound, 'packetsLost'),
    jitterSec: Math.max(0, ...inbound.map((entry) => entry.jitter ?? 0)),
    roundTripSec: entries.find(({ id }) => id === pairId)?.currentRoundTripTime ?? 0,
  };
}

/** Null when nothing arrived in between. Duplicates can make the count of lost packets fall (RFC 3550 §6.4.1). */
export function qualityBetween(before: MediaStats, now: MediaStats): CallQuality | null {
  const received = now.receivedPackets - before.receivedPackets;
  if (received <= 0) return null;
  const lost = Math.max(0, now.lostPackets - before.lostPackets);
  return {
    lossPercent: Math.round((1000 * lost) / (lost + received)) / 10,
    jitterMs: Math.round(now.jitterSec * SECOND_MS),
    roundTripMs: Math.round(now.roundTripSec * SECOND_MS),
  };
}
