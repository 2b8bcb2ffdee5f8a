import type { ReactNode } from 'react';
import { View } from 'react-native';

import { useFocusArea } from '@/hooks/use-focus-area.hook';
import { useStyles } from '@/hooks/use-styles.hook';
import { takeCall } from '@/src/domains/calling/calling.service';
import { happened } from '@/src/domains/calling/calling.slice';
import type { Call } from '@/src/domains/calling/calling.types';
import { useAppDispatch } from '@/src/domains/shared/components/use-store.hook';
import { useText } from '@/src/i18n/use-text.hook';

import { useSpeaker } from '../hooks/use-speaker.hook';
import { CallControl } from './call-control';
import { callFrameStyles } from './call-frame.styles';

export type CallPanel = 'keys' | 'transfer' | 'addCall';

export function CallControls({ call, onOpen }: { call: Call; onOpen(panel: CallPanel): void }): ReactNode {
  const styles = useStyles(callFrameStyles);
  const words = useText().calls;
  const dispatch = useAppDispatch();
  const area = useFocusArea();
  const speaker = useSpeaker();
  const { id: callId, muted } = call;
  const isHeld = call.hold !== null;
  const disabled = call.answeredAt === null || call.transferring;

  return (
    <View ref={area} style={styles.controls}>
      <CallControl
        icon="mic-off"
        label={words.mute}
        isSwitch
        on={muted}
        onPress={() => dispatch(happened({ type: 'muted', callId, muted: !muted }))}
      />
      <CallControl icon="keypad" label={words.keys} onPress={() => onOpen('keys')} />
      <CallControl {...speaker} />
      {/* While a colleague is asked, Swap, Take back and Complete transfer stand in for these. */}
      {(call.consultFor === null || isHeld) && (
        <>
          <CallControl
            icon={isHeld ? 'play' : 'pause'}
            label={isHeld ? words.resume : words.hold}
            on={isHeld}
            disabled={disabled}
            onPress={() =>
              isHeld ? dispatch(takeCall(callId)) : dispatch(happened({ type: 'holdAsked', callId }))
            }
          />
          <CallControl
            icon="arrow-redo"
            label={words.transfer}
            disabled={disabled}
            onPress={() => onOpen('transfer')}
          />
          <CallControl
            icon="person-add"
            label={words.addCall}
            disabled={disabled}
            onPress={() => onOpen('addCall')}
          />
        </>
      )}
    </View>
  );
}
