import type { ReactNode } from 'react';
import { SafeAreaView } from 'react-native-safe-area-context';

import { useDialogs } from '@/components/ui/dialog/dialog-host';
import { Page } from '@/components/ui/page/page';
import { formatNumber } from '@/contracts/dialling';
import { useFocusArea } from '@/hooks/use-focus-area.hook';
import { useStyles } from '@/hooks/use-styles.hook';
import type { Call } from '@/src/domains/calling/calling.types';
import { usePlaceCall } from '@/src/domains/calling/components/use-place-call.hook';
import { askFirst, transferNow } from '@/src/domains/calling/transfer.service';
import { ColleaguePicker } from '@/src/domains/directory/components/colleague-picker';
import { selectRegion } from '@/src/domains/directory/directory.selectors';
import { useAppDispatch, useAppSelector } from '@/src/domains/shared/components/use-store.hook';
import { useText } from '@/src/i18n/use-text.hook';

import { callFrameStyles } from '../components/call-frame.styles';
import { useCallWords } from '../hooks/use-call-words.hook';

interface CallPickerProps {
  purpose: 'transfer' | 'addCall';
  call: Call;
  onClose(): void;
}

/** Finds the person or number to hand a call to, or to ring beside it. */
export function CallPickerScreen({ purpose, call, onClose }: CallPickerProps): ReactNode {
  const styles = useStyles(callFrameStyles);
  const words = useText().calls;
  const dispatch = useAppDispatch();
  const area = useFocusArea();
  const dialogs = useDialogs();
  const region = useAppSelector(selectRegion);
  const placing = usePlaceCall();
  const { title, status } = useCallWords(call);

  const pick = async (typed: string, name: string): Promise<void> => {
    if (purpose === 'addCall') return void placing.call(typed);
    const way = await dialogs.choose({
      title: words.transferTo(name),
      body: words.transferChoice,
      choices: [
        { value: 'now', label: words.transferNow, icon: 'arrow-redo' },
        { value: 'ask', label: words.askFirst, icon: 'call' },
      ],
    });
    // A new call brings its own screen.
    if (way === 'ask') dispatch(askFirst(call.id, typed));
    if (way === 'now' && dispatch(transferNow(call.id, typed))) onClose();
  };

  return (
    <SafeAreaView ref={area} edges={['top', 'left', 'right']} style={styles.picker}>
      <Page title={words[purpose]} subtitle={`${title} · ${status}`} onBack={onClose} scrolls={false}>
        <ColleaguePicker
          onPick={({ extension, name }) => pick(extension, name)}
          onPickNumber={(typed) => pick(typed, formatNumber(typed, region))}
        />
      </Page>
    </SafeAreaView>
  );
}
