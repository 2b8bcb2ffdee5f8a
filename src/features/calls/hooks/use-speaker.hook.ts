import { useDialogs } from '@/components/ui/dialog/dialog-host';
import { useToast } from '@/components/ui/toast/toast';
import { selectAudioRoutes } from '@/src/domains/calling/calling.selectors';
import { chooseAudioRoute } from '@/src/domains/calling/calling.service';
import { useAppDispatch, useAppSelector } from '@/src/domains/shared/components/use-store.hook';
import { useText } from '@/src/i18n/use-text.hook';

import type { CallControlProps } from '../components/call-control';

const ICONS = {
  earpiece: 'phone-portrait-outline',
  speaker: 'volume-high',
  wired: 'headset',
  bluetooth: 'bluetooth',
  device: 'volume-high',
} as const;

/** A switch while the phone has only its two outputs, and a menu with a headset or in a browser. */
export function useSpeaker(): CallControlProps {
  const words = useText().calls;
  const dispatch = useAppDispatch();
  const dialogs = useDialogs();
  const toast = useToast();
  const { available, currentId } = useAppSelector(selectAudioRoutes);
  const kind = available.find(({ id }) => id === currentId)?.kind;
  const isSwitch = available.every((route) => route.kind === 'earpiece' || route.kind === 'speaker');
  const shown = kind === 'wired' || kind === 'bluetooth' ? kind : 'speaker';

  const ask = (): Promise<string | null> =>
    dialogs.choose({
      title: words.audio,
      choices: available.map((route) => ({
        value: route.id,
        label: route.label ?? words.routes[route.kind],
        icon: route.id === currentId ? 'checkmark' : ICONS[route.kind],
        look: route.id === currentId ? 'solid' : 'outline',
      })),
    });

  const onPress = async (): Promise<void> => {
    if (available.length < 2) return toast({ message: words.onlyOutput });
    const other = available.find((route) => route.kind === (kind === 'speaker' ? 'earpiece' : 'speaker'));
    const routeId = isSwitch ? other?.id : await ask();
    if (typeof routeId === 'string') await dispatch(chooseAudioRoute(routeId));
  };

  return { icon: ICONS[shown], label: words.routes[shown], on: kind === shown, isSwitch, onPress };
}
