import type { LineSettings } from '@/contracts/line';

import type { Lifetime } from '../lifetime';

export type IceServers = LineSettings['iceServers'];

/** Counted from the start of gathering. A later candidate still works, as peer-reflexive (RFC 8445 §7.3.1.3). */
const EVERY_KIND_WITHIN_MS = 350;
/** With no candidate at all there is nothing to send, so a slow device or relay gets longer. */
const ANY_KIND_WITHIN_MS = 3000;

/** RFC 8445 §5.1.1. */
function expectedKinds(servers: IceServers): string[] {
  const has = (scheme: RegExp): boolean => servers.some(({ urls }) => urls.some((url) => scheme.test(url)));
  return ['host', ...(has(/^stuns?:/i) ? ['srflx'] : []), ...(has(/^turns?:/i) ? ['relay'] : [])];
}

/** RFC 8839 §5.1. Phone systems take no TCP candidates. */
export const hasCandidate = (sdp: string, kind = ''): boolean =>
  new RegExp(`^a=candidate:\\S+ 1 udp .* typ ${kind}`, 'im').test(sdp);

/** The local description, once it has each kind of candidate that is set up. Gathering's own end can be 40 s away. */
export function gatheredDescription(
  life: Lifetime,
  connection: RTCPeerConnection,
  servers: IceServers,
  startedAt: number,
): Promise<string> {
  return new Promise((resolve) => {
    const waiting = life.child();
    let kinds = expectedKinds(servers);
    const check = (): void => {
      const sdp = connection.localDescription?.sdp ?? '';
      const isComplete = connection.iceGatheringState === 'complete';
      if (!isComplete && !kinds.every((kind) => hasCandidate(sdp, kind))) return;
      waiting.end();
      resolve(sdp);
    };
    const settleFor =
      (fewer: string[]): (() => void) =>
      () => {
        kinds = fewer;
        check();
      };
    connection.addEventListener('icecandidate', check);
    waiting.keep(() => connection.removeEventListener('icecandidate', check));
    waiting.after(Math.max(startedAt + EVERY_KIND_WITHIN_MS - Date.now(), 0), settleFor(['']));
    waiting.after(ANY_KIND_WITHIN_MS, settleFor([]));
    check();
  });
}
