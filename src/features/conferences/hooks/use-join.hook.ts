import { selectCompany } from '@/src/domains/account/account.selectors';
import { selectLiveCalls } from '@/src/domains/calling/calling.selectors';
import { takeCall } from '@/src/domains/calling/calling.service';
import { happened } from '@/src/domains/calling/calling.slice';
import { usePlaceCall } from '@/src/domains/calling/components/use-place-call.hook';
import { joinTextOf, type ShownConference } from '@/src/domains/conferences/conferences.rules';
import { useAppDispatch, useAppSelector } from '@/src/domains/shared/components/use-store.hook';

/** For someone who is in the room already, Join returns to that call. */
export function useJoin({ saved }: ShownConference): { join(): void; canCall: boolean } {
  const dispatch = useAppDispatch();
  const { call, canCall } = usePlaceCall();
  const { dialplan } = useAppSelector(selectCompany).features;
  const roomCallId = useAppSelector(
    (state) =>
      selectLiveCalls(state).find(({ dialled }) => dialled && dialled.peerNumber === saved?.channelId)?.id,
  );

  const join = (): void => {
    if (roomCallId) {
      dispatch(takeCall(roomCallId));
      dispatch(happened({ type: 'minimised', minimised: false }));
    } else if (saved) {
      void call(joinTextOf(saved, dialplan), { peerName: saved.title });
    }
  };
  return { join, canCall };
}
