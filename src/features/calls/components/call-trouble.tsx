import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Banner } from '@/components/ui/banner/banner';
import { IconButton } from '@/components/ui/icon-button/icon-button';
import { useStyles } from '@/hooks/use-styles.hook';
import { happened } from '@/src/domains/calling/calling.slice';
import type { Call, FinishedCall } from '@/src/domains/calling/calling.types';
import { useAppDispatch } from '@/src/domains/shared/components/use-store.hook';
import { useText } from '@/src/i18n/use-text.hook';

import { useCallWords } from '../hooks/use-call-words.hook';
import { useRedial } from '../hooks/use-redial.hook';
import { callFrameStyles } from './call-frame.styles';

function OtherFailure({ failed }: { failed: FinishedCall }): ReactNode {
  const styles = useStyles(callFrameStyles);
  const { calls, common } = useText();
  const dispatch = useAppDispatch();
  const { title } = useCallWords(failed);
  const redial = useRedial(failed);
  return (
    <View style={styles.row}>
      <View style={styles.fill}>
        <Banner fill="red" message={`${title}: ${calls.reasons[failed.reason]}`} action={redial} />
      </View>
      <IconButton
        icon="close"
        label={common.close}
        onPress={() => dispatch(happened({ type: 'outcomeDismissed' }))}
      />
    </View>
  );
}

/** The most pressing thing that is wrong: with this call, or with another that has just failed. */
export function CallTrouble({ call, failed }: { call: Call; failed: FinishedCall | null }): ReactNode {
  const words = useText().calls;
  const styles = useStyles(callFrameStyles);
  const warning = call.reconnecting
    ? words.reconnecting
    : call.silent && call.state === 'active' && words.noAudio;
  const trouble = warning ? (
    <Banner fill="amber" message={warning} />
  ) : (
    failed && <OtherFailure failed={failed} />
  );
  return trouble && <View style={styles.aboveControls}>{trouble}</View>;
}
