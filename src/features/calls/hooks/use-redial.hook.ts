import type { FinishedCall } from '@/src/domains/calling/calling.types';
import { usePlaceCall } from '@/src/domains/calling/components/use-place-call.hook';
import { canCallBack } from '@/src/domains/history/history.rules';
import { useText } from '@/src/i18n/use-text.hook';

/** Undefined when the call left no number to ring. */
export function useRedial({
  direction,
  peer,
  consultFor,
}: FinishedCall): { label: string; disabled: boolean; onPress(): void } | undefined {
  const label = useText().calls.callAgain;
  const { call, canCall } = usePlaceCall();
  if (!canCallBack({ direction, ...peer })) return undefined;
  return {
    label,
    disabled: !canCall,
    onPress: () => call(peer.peerNumber, { peerName: peer.peerName, consultFor }),
  };
}
