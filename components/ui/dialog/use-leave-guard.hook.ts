import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useRef } from 'react';

import { useKitWords } from '@/hooks/use-kit-words.hook';

import { useDialogs } from './dialog-host';

/** Asks before a changed form is left in any way. Returns the way out that does not ask, for after a save. */
export function useLeaveGuard(changed: boolean, onLeave?: () => void): () => void {
  const navigation = useNavigation();
  const dialogs = useDialogs();
  const words = useKitWords();
  const released = useRef(false);

  usePreventRemove(changed, async ({ data }) => {
    const mayLeave =
      released.current ||
      (await dialogs.confirm({
        title: words.discardTitle,
        body: words.discardBody,
        confirmLabel: words.discard,
        cancelLabel: words.keepEditing,
        destructive: true,
      }));
    if (!mayLeave) return;
    onLeave?.();
    navigation.dispatch(data.action);
  });

  return () => {
    released.current = true;
    navigation.goBack();
  };
}
