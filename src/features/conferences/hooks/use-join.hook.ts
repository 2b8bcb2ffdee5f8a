import { selectCompany } from '@/src/domains/account/account.selectors';
import { usePlaceCall } from '@/src/domains/calling/components/use-place-call.hook';
import { joinTextOf, type ShownConference } from '@/src/domains/conferences/conferences.rules';
import { useAppSelector } from '@/src/domains/shared/components/use-store.hook';

export function useJoin({ saved }: ShownConference): { join(): void; canCall: boolean } {
  const { call, canCall } = usePlaceCall();
  const { dialplan } = useAppSelector(selectCompany).features;
  return { canCall, join: () => saved && void call(joinTextOf(saved, dialplan), { peerName: saved.title }) };
}
