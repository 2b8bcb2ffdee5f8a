import { useIsFocused, useNavigation } from '@react-navigation/native';
import { FlashList } from '@shopify/flash-list';
import { useCallback, useEffect, useState, type ReactNode } from 'react';

import { Banner } from '@/components/ui/banner/banner';
import { FilterPills } from '@/components/ui/filter-pills/filter-pills';
import { ListCell } from '@/components/ui/list-cell/list-cell';
import { ListPage } from '@/components/ui/list-page/list-page';
import type { CallRecord } from '@/contracts/calls';
import { useWidth } from '@/hooks/use-width.hook';
import { selectCompany } from '@/src/domains/account/account.selectors';
import { selectCallScreenShown, selectVoicemailCount } from '@/src/domains/calling/calling.selectors';
import { usePlaceCall } from '@/src/domains/calling/components/use-place-call.hook';
import { EmptyList } from '@/src/domains/directory/components/empty-list';
import {
  selectHistory,
  selectMissedCalls,
  selectUnseenMissedCount,
} from '@/src/domains/history/history.selectors';
import { markMissedCallsSeen } from '@/src/domains/history/history.service';
import { selectCalls } from '@/src/domains/mirror/mirror.selectors';
import { loadOlderCalls } from '@/src/domains/mirror/mirror.service';
import { useAppDispatch, useAppSelector } from '@/src/domains/shared/components/use-store.hook';
import { selectForeground } from '@/src/domains/shared/surroundings.slice';
import { useText } from '@/src/i18n/use-text.hook';

import { CallDetail } from '../components/call-detail';
import { CallRow } from '../components/call-row';
import { OlderCalls } from '../components/older-calls';
import { useDeleteCall } from '../hooks/use-delete-call.hook';

function useMarkSeen(): void {
  const dispatch = useAppDispatch();
  const isFocused = useIsFocused();
  const inView = useAppSelector((state) =>
    isFocused && selectForeground(state) && !selectCallScreenShown(state)
      ? selectUnseenMissedCount(state)
      : 0,
  );
  useEffect(() => {
    if (inView > 0) dispatch(markMissedCallsSeen());
  }, [dispatch, inView]);
}

export function CallsScreen(): ReactNode {
  const { calls, common } = useText();
  const words = calls.history;
  const dispatch = useAppDispatch();
  const navigation = useNavigation();
  const isWide = useWidth() !== 'phone';
  const [filter, setFilter] = useState<'all' | 'missed'>('all');
  const [openId, setOpenId] = useState('');
  const records = useAppSelector(filter === 'all' ? selectHistory : selectMissedCalls);
  const opened = useAppSelector((state) => (isWide ? (selectCalls(state)[openId] ?? records[0]) : undefined));
  const unheard = useAppSelector(selectVoicemailCount);
  const { serviceCodes } = useAppSelector(selectCompany);
  const { call, canCall } = usePlaceCall();
  const remove = useDeleteCall();
  useMarkSeen();

  const listen = (): void => void call(serviceCodes.voicemail);
  const callBack = useCallback(
    ({ peerNumber, peerName }: CallRecord) => call(peerNumber, { peerName }),
    [call],
  );
  const open = useCallback(
    ({ id }: CallRecord) => (isWide ? setOpenId(id) : navigation.navigate('CallDetail', { callId: id })),
    [isWide, navigation],
  );

  const openKeypad = {
    label: words.openKeypad,
    onPress: () => navigation.navigate('Tabs', { screen: 'Keypad' }),
  };
  const empty =
    filter === 'all'
      ? { title: words.empty, hint: words.emptyHint, action: openKeypad }
      : { title: words.noneMissed, hint: words.noneMissedHint };

  return (
    <ListPage
      icon="call"
      title={common.tabs.Calls}
      subtitle={words.subtitle}
      action={{ icon: 'recording-outline', label: calls.voicemail, disabled: !canCall, onPress: listen }}
      controls={
        <>
          {unheard > 0 && (
            <Banner
              message={words.newVoicemail(unheard)}
              action={canCall ? { label: words.listen, onPress: listen } : undefined}
            />
          )}
          <FilterPills<typeof filter>
            label={words.filter}
            value={filter}
            onChange={setFilter}
            options={[
              { value: 'all', label: words.all },
              { value: 'missed', label: words.missedOnly },
            ]}
          />
        </>
      }
      detail={opened && <CallDetail call={opened} />}
    >
      {records.length === 0 ? (
        <EmptyList collection="calls" icon="call-outline" {...empty} />
      ) : (
        <FlashList
          // A new call starts the list afresh, so that it is in view.
          key={`${filter} ${records[0]?.id}`}
          data={records}
          CellRendererComponent={ListCell}
          keyExtractor={({ id }) => id}
          onEndReached={() => dispatch(loadOlderCalls())}
          ListFooterComponent={OlderCalls}
          renderItem={({ item }) => (
            <CallRow
              call={item}
              current={item === opened}
              onCallBack={callBack}
              onOpen={open}
              onDelete={remove}
            />
          )}
        />
      )}
    </ListPage>
  );
}
