import { useDeferredValue, useState, type ReactNode } from 'react';
import { View } from 'react-native';

import { IconButton } from '@/components/ui/icon-button/icon-button';
import { useStyles } from '@/hooks/use-styles.hook';
import { selectLiveCalls, selectOutcome } from '@/src/domains/calling/calling.selectors';
import { hangUp, takeCall } from '@/src/domains/calling/calling.service';
import { happened } from '@/src/domains/calling/calling.slice';
import type { Call } from '@/src/domains/calling/calling.types';
import { useHardwareKeys } from '@/src/domains/calling/components/use-hardware-keys.hook';
import { useAppDispatch, useAppSelector } from '@/src/domains/shared/components/use-store.hook';
import { useText } from '@/src/i18n/use-text.hook';

import { CallControl } from '../components/call-control';
import { CallControls, type CallPanel } from '../components/call-controls';
import { CallFrame } from '../components/call-frame';
import { callFrameStyles } from '../components/call-frame.styles';
import { CallKeys } from '../components/call-keys';
import { CallParty } from '../components/call-party';
import { CallTrouble } from '../components/call-trouble';
import { OtherCall } from '../components/other-call';
import { QualityBadge } from '../components/quality-badge';
import { TransferChoice } from '../components/transfer-choice';
import { useBackButton } from '../hooks/use-back-button.hook';
import { CallPickerScreen } from './call-picker.screen';

export function InCallScreen({ call }: { call: Call }): ReactNode {
  const styles = useStyles(callFrameStyles);
  const words = useText().calls;
  const dispatch = useAppDispatch();
  const others = useAppSelector(selectLiveCalls).filter(({ id }) => id !== call.id);
  const outcome = useAppSelector(selectOutcome);
  const [panel, setPanel] = useState<CallPanel | null>(null);
  // The engine needs the thread to set the call up, so the controls are drawn a moment after the rest.
  const isSettled = useDeferredValue(true, false);

  const failed = outcome?.state === 'failed' ? outcome : null;
  const isBusy = call.answeredAt === null || others.some(({ transferring }) => transferring);
  // An End that was meant for the call that has just ended must not cut this one off.
  const mayEnd = !outcome || !!failed;
  const showsKeys = panel === 'keys';
  const closePanel = (): void => setPanel(null);
  const end = (): void => dispatch(hangUp(call.id));
  const leave = (): void => void dispatch(happened({ type: 'minimised', minimised: true }));

  useBackButton(panel ? closePanel : leave);
  useHardwareKeys((key) => key === 'Escape' && (panel ? closePanel() : mayEnd && end()));

  if (panel && !showsKeys) return <CallPickerScreen purpose={panel} call={call} onClose={closePanel} />;

  return (
    <CallFrame
      bar={
        <>
          <IconButton icon="chevron-down" label={words.minimise} onPress={leave} />
          {call.quality && !call.reconnecting && !call.silent && (
            <QualityBadge quality={call.quality.latest} />
          )}
        </>
      }
      footer={
        <>
          {showsKeys && <View style={styles.emptyPlace} />}
          <CallControl icon="call" fill="red" label={words.end} disabled={!mayEnd} onPress={end} />
          {showsKeys && <CallControl icon="keypad" on label={words.hideKeys} onPress={closePanel} />}
        </>
      }
    >
      {others.map((other) => (
        <OtherCall
          key={other.id}
          call={other}
          action={{
            icon: 'swap-vertical',
            label: words.swap,
            disabled: isBusy,
            onPress: () => dispatch(takeCall(other.id)),
          }}
        />
      ))}
      <CallParty
        call={call}
        crowded={showsKeys || others.length > 0 || call.reconnecting || call.silent || !!failed}
      />
      <CallTrouble call={call} failed={failed} />
      {!showsKeys && <TransferChoice callId={call.id} />}
      {showsKeys ? (
        <CallKeys callId={call.id} />
      ) : (
        isSettled && <CallControls call={call} onOpen={setPanel} />
      )}
    </CallFrame>
  );
}
