import type { ReactNode } from 'react';

import { AppText } from '@/components/ui/app-text/app-text';
import { Card } from '@/components/ui/card/card';
import { happened } from '@/src/domains/calling/calling.slice';
import type { FinishedCall } from '@/src/domains/calling/calling.types';
import { useHardwareKeys } from '@/src/domains/calling/components/use-hardware-keys.hook';
import { useAppDispatch } from '@/src/domains/shared/components/use-store.hook';
import { useText } from '@/src/i18n/use-text.hook';

import { CallControl } from '../components/call-control';
import { CallFrame } from '../components/call-frame';
import { CallParty } from '../components/call-party';
import { useBackButton } from '../hooks/use-back-button.hook';
import { useRedial } from '../hooks/use-redial.hook';

/** An ordinary ending shows for a moment, so that a late tap on End hits nothing underneath. A failure stays. */
export function CallEndedScreen({ call }: { call: FinishedCall }): ReactNode {
  const { calls, common } = useText();
  const dispatch = useAppDispatch();
  const redial = useRedial(call);
  const hasFailed = call.state === 'failed';
  const close = (): void => void dispatch(happened({ type: 'outcomeDismissed' }));

  useBackButton(close);
  useHardwareKeys((key) => key === 'Escape' && close());

  return (
    <CallFrame
      footer={
        hasFailed && (
          <>
            <CallControl icon="close" label={common.close} onPress={close} />
            {redial && <CallControl icon="call" fill="green" {...redial} />}
          </>
        )
      }
    >
      <CallParty call={call} />
      {hasFailed && (
        <Card role="alert">
          <AppText variant="subheading" centered>
            {calls.reasons[call.reason]}
          </AppText>
          <AppText variant="small" centered>
            {calls.advice[call.reason]}
          </AppText>
        </Card>
      )}
    </CallFrame>
  );
}
