import type { ReactNode } from 'react';

import { AppText } from '@/components/ui/app-text/app-text';
import { Icon } from '@/components/ui/icon/icon';
import { Touchable } from '@/components/ui/touchable/touchable';
import { useStyles } from '@/hooks/use-styles.hook';
import { selectCallScreenShown, selectCurrentCall } from '@/src/domains/calling/calling.selectors';
import { happened } from '@/src/domains/calling/calling.slice';
import type { Call } from '@/src/domains/calling/calling.types';
import { useAppDispatch, useAppSelector } from '@/src/domains/shared/components/use-store.hook';
import { useText } from '@/src/i18n/use-text.hook';

import { useCallWords } from '../hooks/use-call-words.hook';
import { callBarStyles } from './call-bar.styles';
import { CallStatus } from './call-status';

function Bar({ call }: { call: Call }): ReactNode {
  const styles = useStyles(callBarStyles);
  const words = useText().calls;
  const dispatch = useAppDispatch();
  const { title, status } = useCallWords(call);
  return (
    <Touchable
      aria-label={[words.returnToCall, title, call.muted ? words.muted : status].join(', ')}
      onPress={() => dispatch(happened({ type: 'minimised', minimised: false }))}
      style={[styles.bar, (call.state === 'held' || call.reconnecting || call.silent) && styles.troubled]}
    >
      <Icon name={call.muted ? 'mic-off' : 'call'} size={18} tone="onFill" />
      <AppText
        variant="label"
        tone="onFill"
        numberOfLines={1}
        maxFontSizeMultiplier={1.4}
        style={styles.name}
      >
        {title}
      </AppText>
      <CallStatus
        call={call}
        variant="small"
        tone="onFill"
        numberOfLines={1}
        maxFontSizeMultiplier={1.4}
        style={styles.status}
      />
      <Icon name="chevron-up" size={18} tone="onFill" />
    </Touchable>
  );
}

/** Stays above the other screens while the user has left a call's own. */
export function CallBar(): ReactNode {
  const call = useAppSelector((state) =>
    selectCallScreenShown(state) ? undefined : selectCurrentCall(state),
  );
  return call && <Bar call={call} />;
}
