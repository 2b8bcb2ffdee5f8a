import type { ReactNode } from 'react';
import { View } from 'react-native';

import { ButtonPair } from '@/components/ui/button-pair/button-pair';
import { useStyles } from '@/hooks/use-styles.hook';
import { selectLiveCalls } from '@/src/domains/calling/calling.selectors';
import { completeTransfer, takeBack } from '@/src/domains/calling/transfer.service';
import { useAppDispatch, useAppSelector } from '@/src/domains/shared/components/use-store.hook';
import { useText } from '@/src/i18n/use-text.hook';

import { callFrameStyles } from './call-frame.styles';

/** The two ends of an attended transfer, whichever of its calls the user is on. */
export function TransferChoice({ callId }: { callId: string }): ReactNode {
  const styles = useStyles(callFrameStyles);
  const words = useText().calls;
  const dispatch = useAppDispatch();
  const calls = useAppSelector(selectLiveCalls);
  const consult = calls.filter(({ id, consultFor }) => consultFor && [id, consultFor].includes(callId)).pop();
  const busy = calls.some(({ transferring }) => transferring);
  if (!consult) return null;
  return (
    <View style={styles.aboveControls}>
      <ButtonPair
        secondary={{ label: words.takeBack, disabled: busy, onPress: () => dispatch(takeBack(consult.id)) }}
        primary={{
          label: words.completeTransfer,
          disabled: consult.answeredAt === null,
          busy,
          onPress: () => dispatch(completeTransfer(consult.id)),
        }}
      />
    </View>
  );
}
