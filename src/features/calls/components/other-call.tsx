import type { ReactNode } from 'react';
import { View } from 'react-native';

import { AppText } from '@/components/ui/app-text/app-text';
import { Button } from '@/components/ui/button/button';
import type { ButtonProps } from '@/components/ui/button/button.types';
import { useStyles } from '@/hooks/use-styles.hook';
import type { Call } from '@/src/domains/calling/calling.types';

import { useCallWords } from '../hooks/use-call-words.hook';
import { callFrameStyles } from './call-frame.styles';
import { CallStatus } from './call-status';

/** A call beside the one that fills the screen. */
export function OtherCall({ call, action }: { call: Call; action: ButtonProps }): ReactNode {
  const styles = useStyles(callFrameStyles);
  const { title } = useCallWords(call);
  return (
    <View role="group" aria-label={title} style={styles.otherCall}>
      <View style={styles.fill}>
        <AppText variant="label" numberOfLines={1} maxFontSizeMultiplier={1.4}>
          {title}
        </AppText>
        <CallStatus call={call} variant="caption" maxFontSizeMultiplier={1.4} />
      </View>
      <Button look="text" {...action} />
    </View>
  );
}
