import type { EndReason } from '@/contracts/calls';
import type { AudioReading } from '@/src/ports/call-engine.port';

export const CHECKS = ['microphone', 'notifications', 'server', 'registration', 'echo'] as const;
export type Check = (typeof CHECKS)[number];

export const VERDICTS = {
  microphoneAllowed: 'passed',
  microphoneBlocked: 'failed',
  notificationsAllowed: 'passed',
  notificationsBlocked: 'warned',
  serverAnswers: 'passed',
  serverUnreachable: 'failed',
  serverRefuses: 'failed',
  connected: 'passed',
  silenced: 'warned',
  paused: 'failed',
  offline: 'failed',
  connecting: 'failed',
  retrying: 'failed',
  refused: 'failed',
  insecure: 'failed',
  echoHeard: 'passed',
  echoNeedsLine: 'skipped',
  echoDuringCall: 'skipped',
  echoNotAnswered: 'failed',
  noMediaArrives: 'failed',
  microphoneSilent: 'failed',
  echoSilent: 'failed',
} as const;
export type Finding = keyof typeof VERDICTS;

export interface CheckResult {
  finding: Finding;
  /** What was measured, for the report. */
  figures?: Partial<AudioReading> & { ms?: number; reason?: EndReason };
}
export type LineTestResults = Partial<Record<Check, CheckResult>>;

/** WebRTC's energy is level squared times seconds: this is one second at -50 dB, above a quiet room. */
const AUDIBLE_ENERGY = 1e-5;

export function judgeEcho(reading: AudioReading | null): Finding {
  if (!reading?.receivedPackets) return 'noMediaArrives';
  if (reading.sentEnergy < AUDIBLE_ENERGY) return 'microphoneSilent';
  return reading.receivedEnergy < AUDIBLE_ENERGY ? 'echoSilent' : 'echoHeard';
}
