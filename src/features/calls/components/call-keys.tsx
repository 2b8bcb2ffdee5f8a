import { useCallback, useState, type ReactNode } from 'react';

import { AppText } from '@/components/ui/app-text/app-text';
import { useFocusArea } from '@/hooks/use-focus-area.hook';
import { useStyles } from '@/hooks/use-styles.hook';
import { sendKey } from '@/src/domains/calling/calling.service';
import { DialPad } from '@/src/domains/calling/components/dial-pad';
import { useHardwareKeys } from '@/src/domains/calling/components/use-hardware-keys.hook';
import { useAppDispatch } from '@/src/domains/shared/components/use-store.hook';

import { callFrameStyles } from './call-frame.styles';

const MOST_DOTS = 16;

/** Each key shows as a dot, since it may be part of a PIN. */
export function CallKeys({ callId }: { callId: string }): ReactNode {
  const styles = useStyles(callFrameStyles);
  const dispatch = useAppDispatch();
  const area = useFocusArea();
  const [sent, setSent] = useState(0);
  const send = useCallback(
    (key: string) => {
      dispatch(sendKey(callId, key));
      setSent((count) => count + 1);
    },
    [callId, dispatch],
  );
  useHardwareKeys((key) => /^[\d*#]$/.test(key) && send(key));

  return (
    <>
      <AppText aria-hidden variant="heading" centered allowFontScaling={false} style={styles.sentKeys}>
        {'•'.repeat(Math.min(sent, MOST_DOTS))}
      </AppText>
      <DialPad ref={area} onKey={send} />
    </>
  );
}
