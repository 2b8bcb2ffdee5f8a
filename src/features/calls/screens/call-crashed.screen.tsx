import type { ReactNode } from 'react';

import { EmptyState } from '@/components/ui/empty-state/empty-state';
import { hangUp } from '@/src/domains/calling/calling.service';
import { happened } from '@/src/domains/calling/calling.slice';
import { useAppDispatch } from '@/src/domains/shared/components/use-store.hook';
import { useText } from '@/src/i18n/use-text.hook';

import { CallControl } from '../components/call-control';
import { CallFrame } from '../components/call-frame';

/** Draws nothing of the call itself, so that it can be ended whatever broke its screen. */
export function CallCrashedScreen({ callId, onRetry }: { callId?: string; onRetry(): void }): ReactNode {
  const { calls, common } = useText();
  const dispatch = useAppDispatch();
  const wayOut = callId ? (
    <CallControl icon="call" fill="red" label={calls.end} onPress={() => dispatch(hangUp(callId))} />
  ) : (
    <CallControl
      icon="close"
      label={common.close}
      onPress={() => dispatch(happened({ type: 'outcomeDismissed' }))}
    />
  );
  return (
    <CallFrame footer={wayOut}>
      <EmptyState
        icon="bandage-outline"
        title={common.crashTitle}
        hint={common.crashHint}
        action={{ label: common.retry, onPress: onRetry }}
      />
    </CallFrame>
  );
}
