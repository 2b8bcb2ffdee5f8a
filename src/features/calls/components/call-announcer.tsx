import { useEffect, type ReactNode } from 'react';
import { AccessibilityInfo, Text, View } from 'react-native';

import { CrashGuard } from '@/components/ui/crash-guard/crash-guard';
import { useStyles } from '@/hooks/use-styles.hook';
import { selectAnnouncedCall } from '@/src/domains/calling/calling.selectors';
import type { Call } from '@/src/domains/calling/calling.types';
import { useAppSelector } from '@/src/domains/shared/components/use-store.hook';

import { useCallWords } from '../hooks/use-call-words.hook';
import { callFrameStyles } from './call-frame.styles';

function Announcement({ call }: { call: Call }): ReactNode {
  const { status, title } = useCallWords(call);
  const message = `${status}, ${title}`;
  // Browsers read a status region out by themselves; phones have to be asked.
  useEffect(() => {
    AccessibilityInfo.announceForAccessibility(message);
  }, [message]);
  return <Text>{message}</Text>;
}

/** Always there, since a screen reader follows only a region that it already knows. */
export function CallAnnouncer(): ReactNode {
  const styles = useStyles(callFrameStyles);
  const call = useAppSelector(selectAnnouncedCall);
  return (
    <View role="status" style={styles.unseen}>
      {call && (
        <CrashGuard key={call.id}>
          <Announcement call={call} />
        </CrashGuard>
      )}
    </View>
  );
}
