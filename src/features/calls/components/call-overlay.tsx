import { useEffect, useRef, type ReactNode } from 'react';
import { View } from 'react-native';

import { CrashGuard } from '@/components/ui/crash-guard/crash-guard';
import { DialogHost } from '@/components/ui/dialog/dialog-host';
import { THEMES } from '@/constants/theme';
import { useStyles } from '@/hooks/use-styles.hook';
import { ThemeContext } from '@/hooks/use-theme.hook';
import {
  selectCallScreenShown,
  selectCurrentCall,
  selectOnCall,
  selectOutcome,
  selectRingingCall,
} from '@/src/domains/calling/calling.selectors';
import { useAppSelector } from '@/src/domains/shared/components/use-store.hook';
import { useText } from '@/src/i18n/use-text.hook';

import { useUnloadGuard } from '../hooks/use-unload-guard.hook';
import { CallCrashedScreen } from '../screens/call-crashed.screen';
import { CallEndedScreen } from '../screens/call-ended.screen';
import { InCallScreen } from '../screens/in-call.screen';
import { IncomingCallScreen } from '../screens/incoming-call.screen';
import { CallAnnouncer } from './call-announcer';
import { callFrameStyles } from './call-frame.styles';

function CallScreens(): ReactNode {
  const ringing = useAppSelector(selectRingingCall);
  const current = useAppSelector(selectCurrentCall);
  const outcome = useAppSelector(selectOutcome);
  const styles = useStyles(callFrameStyles);
  const words = useText().calls;
  const callId = (ringing ?? current)?.id;
  const frame = useRef<View>(null);

  useEffect(() => {
    // The frame, not a button: the user may be in the middle of typing a space.
    frame.current?.focus();
  }, [ringing?.id, current?.id]);

  const choose = (): ReactNode => {
    if (ringing) return <IncomingCallScreen call={ringing} current={current} />;
    if (current) return <InCallScreen call={current} />;
    return outcome && <CallEndedScreen call={outcome} />;
  };

  return (
    <View ref={frame} role="dialog" aria-label={words.screen} tabIndex={-1} style={styles.overlay}>
      {/* A call's own questions are dark too, and go when another call takes the screen. */}
      <DialogHost key={callId}>
        <CrashGuard fallback={(retry) => <CallCrashedScreen callId={callId} onRetry={retry} />}>
          {choose()}
        </CrashGuard>
      </DialogHost>
    </View>
  );
}

/** The call screens, dark in both themes, over everything else. */
export function CallOverlay(): ReactNode {
  const shown = useAppSelector(selectCallScreenShown);
  useUnloadGuard(useAppSelector(selectOnCall));
  return (
    <ThemeContext value={THEMES.dark}>
      <CallAnnouncer />
      {shown && <CallScreens />}
    </ThemeContext>
  );
}
