import type { Call, FinishedCall } from '@/src/domains/calling/calling.types';
import { usePeer, type PeerWords } from '@/src/domains/history/components/use-peer.hook';
import type { Dictionary } from '@/src/i18n/en';
import { useText } from '@/src/i18n/use-text.hook';

function statusOf(call: Call | FinishedCall): keyof Dictionary['calls']['status'] {
  if ('reason' in call) {
    if (call.state === 'failed') return 'failed';
    return call.reason === 'transferred' ? 'transferred' : 'ended';
  }
  if (!call.taken) return 'incoming';
  if (call.reconnecting) return 'reconnecting';
  if (call.transferring) return 'transferring';
  if (call.state === 'held') return call.hold === 'interruption' ? 'interrupted' : 'held';
  if (call.state === 'active') return 'active';
  return call.ringback ? 'ringing' : 'connecting';
}

/** Who a call is with and how it stands, in the same words on every screen. */
export function useCallWords(call: Call): PeerWords & { status: string } {
  const words = useText().calls.status;
  return { ...usePeer(call.peer, call.direction === 'out'), status: words[statusOf(call)] };
}
