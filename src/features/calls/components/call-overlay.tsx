import { useEffect, useRef, type ReactNode } from 'react';
import { Keyboard, View } from 'react-native';

import { useDialogs } from '@/components/ui/dialog/dialog-host';
import { THEMES } from '@/constants/theme';
import { useStyles } from '@/hooks/use-styles.hook';
import { ThemeContext } from '@/hooks/use-theme.hook';
import {
  selectCallScreenShown,
  selectCurrentCall,
  selectOutcome,
  selectRingingCall,
} from '@/src/domains/calling/calling.selectors';
import { useAppSelector } from '@/src/domains/shared/components/use-store.hook';
import { useText } from '@/src/i18n/use-text.hook';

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
  const dialogs = useDialogs();
  const frame = useRef<View>(null);

  useEffect(() => {
    // Neither may stand between the user and Answer, or outlive the call that it was about.
    Keyboard.dismiss();
    dialogs.dismiss();
    // The frame, not a button: the user may be in the middle of typing a space.
    frame.current?.focus();
  }, [dialogs, ringing?.id, current?.id]);

  const choose = (): ReactNode => {
    if (ringing) return <IncomingCallScreen key={ringing.id} call={ringing} current={current} />;
    if (current) return <InCallScreen key={current.id} call={current} />;
    return outcome && <CallEndedScreen call={outcome} />;
  };

  return (
    <View ref={frame} role="dialog" aria-label={words.screen} tabIndex={-1} style={styles.overlay}>
      {choose()}
    </View>
  );
}

/** The call screens, dark in both themes, over everything else. */
export function CallOverlay(): ReactNode {
  const shown = useAppSelector(selectCallScreenShown);
  return (
    <ThemeContext value={THEMES.dark}>
      <CallAnnouncer />
      {shown && <CallScreens />}
    </ThemeContext>
  );
}
