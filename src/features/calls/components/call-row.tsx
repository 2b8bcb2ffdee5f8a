import { memo, type ReactNode } from 'react';

import { Avatar } from '@/components/ui/avatar/avatar';
import { Badge } from '@/components/ui/badge/badge';
import { Icon } from '@/components/ui/icon/icon';
import { IconButton } from '@/components/ui/icon-button/icon-button';
import { ListRow } from '@/components/ui/list-row/list-row';
import { SwipeRow } from '@/components/ui/swipe-row/swipe-row';
import type { CallRecord } from '@/contracts/calls';
import { usePeer } from '@/src/domains/history/components/use-peer.hook';
import { canCallBack, formatDuration } from '@/src/domains/history/history.rules';
import { selectUnsentFor } from '@/src/domains/outbox/outbox.selectors';
import { useAppSelector } from '@/src/domains/shared/components/use-store.hook';
import { useDates, useText } from '@/src/i18n/use-text.hook';

import { kindOf } from './call-kind';

interface CallRowProps {
  call: CallRecord;
  current: boolean;
  onCallBack(call: CallRecord): void;
  onOpen(call: CallRecord): void;
  onDelete(call: CallRecord): void;
}

export const CallRow = memo(function CallRow({
  call,
  current,
  onCallBack,
  onOpen,
  onDelete,
}: CallRowProps): ReactNode {
  const { calls, common } = useText();
  const dates = useDates();
  const { title, avatar, person } = usePeer(call);
  const { kind, icon, accent } = kindOf(call);
  const isUnsent = useAppSelector((state) => selectUnsentFor(state, call.id)?.status === 'failed');
  const wentWell = call.answeredAt !== null && call.state !== 'failed';
  const result = wentWell || !call.reason ? formatDuration(call.durationSec) : calls.reasons[call.reason];
  const remove = (): void => onDelete(call);

  return (
    <SwipeRow action={{ icon: 'trash', label: common.delete, fill: 'red', run: remove }}>
      <ListRow
        leading={<Avatar {...avatar} />}
        title={title}
        titleTone={kind === 'missed' ? 'red' : 'plain'}
        detailMark={<Icon name={icon} size={14} tone={accent} />}
        detail={`${calls.history[kind]} · ${result}`}
        time={dates.brief(call.startedAt)}
        status={isUnsent && <Badge icon="alert-circle" accent="red" label={calls.history.unsent} />}
        current={current}
        onPress={() =>
          canCallBack(call) ? onCallBack({ ...call, peerName: person?.name ?? call.peerName }) : onOpen(call)
        }
        onLongPress={remove}
        action={
          <IconButton
            icon="information-circle-outline"
            tone="brand"
            label={calls.history.details}
            onPress={() => onOpen(call)}
          />
        }
      />
    </SwipeRow>
  );
});
