import { useEffect, useRef, type ReactNode } from 'react';
import { View } from 'react-native';

import { AppText } from '@/components/ui/app-text/app-text';
import { useStyles } from '@/hooks/use-styles.hook';
import { useWidth } from '@/hooks/use-width.hook';
import { hangUp, takeCall } from '@/src/domains/calling/calling.service';
import type { Call } from '@/src/domains/calling/calling.types';
import { useHardwareKeys } from '@/src/domains/calling/components/use-hardware-keys.hook';
import { useAppDispatch } from '@/src/domains/shared/components/use-store.hook';
import { useText } from '@/src/i18n/use-text.hook';

import { CallControl } from '../components/call-control';
import { CallFrame } from '../components/call-frame';
import { callFrameStyles } from '../components/call-frame.styles';
import { CallParty } from '../components/call-party';
import { OtherCall } from '../components/other-call';
import { useBackButton } from '../hooks/use-back-button.hook';

/** Someone who is typing a message when the call comes must not answer it with the Enter that was to send it. */
const TYPING_PAUSE_MS = 700;

export function IncomingCallScreen({ call, current }: { call: Call; current: Call | undefined }): ReactNode {
  const styles = useStyles(callFrameStyles);
  const words = useText().calls;
  const dispatch = useAppDispatch();
  const isDesktop = useWidth() === 'desktop';
  const typedAt = useRef(0);
  const answer = (): void => dispatch(takeCall(call.id));
  const decline = (): void => dispatch(hangUp(call.id));

  useEffect(() => {
    typedAt.current = Date.now();
  }, []);
  useHardwareKeys((key) => {
    if (key.length === 1) typedAt.current = Date.now();
    if (Date.now() - typedAt.current < TYPING_PAUSE_MS) return;
    if (key === 'Enter') answer();
    if (key === 'Escape') decline();
  });
  // Back neither declines the call nor moves the screens under it.
  useBackButton(() => undefined);

  const consequence = current?.state === 'connecting' ? words.answerCancels : words.answerHolds;
  const hint = current ? consequence : isDesktop && words.answerKeys;

  return (
    <CallFrame
      footer={
        <>
          <CallControl icon="call" fill="red" label={words.decline} onPress={decline} />
          <View style={styles.emptyPlace} />
          <CallControl icon="call" fill="green" label={words.answer} onPress={answer} />
        </>
      }
    >
      {current && (
        <OtherCall
          call={current}
          action={{ label: words.end, accent: 'red', onPress: () => dispatch(hangUp(current.id)) }}
        />
      )}
      <CallParty call={call} />
      {hint && (
        <AppText variant="small" tone="muted" centered>
          {hint}
        </AppText>
      )}
    </CallFrame>
  );
}
