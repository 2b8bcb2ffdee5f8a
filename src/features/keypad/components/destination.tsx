import type { ReactNode } from 'react';

import { AppText } from '@/components/ui/app-text/app-text';
import { countryOf, formatNumber, type Dialled } from '@/contracts/dialling';
import { useStyles } from '@/hooks/use-styles.hook';
import { usePresence } from '@/src/domains/directory/components/use-presence.hook';
import { selectRegion } from '@/src/domains/directory/directory.selectors';
import { usePeer } from '@/src/domains/history/components/use-peer.hook';
import { useAppSelector } from '@/src/domains/shared/components/use-store.hook';
import { useText } from '@/src/i18n/use-text.hook';

import { keypadStyles } from '../screens/keypad.styles';

function PresenceWord({ colleagueId }: { colleagueId: string }): ReactNode {
  const words = useText().contacts.presence;
  const presence = usePresence(colleagueId);
  return presence && ` · ${words[presence.state]}`;
}

/** Says what the typed number will reach. */
export function Destination({ dialled }: { dialled: Dialled }): ReactNode {
  const styles = useStyles(keypadStyles);
  const words = useText().calls;
  const region = useAppSelector(selectRegion);
  const number = 'number' in dialled ? dialled.number : '';
  const { title, person } = usePeer({ peerNumber: number, peerName: null });

  const describe = (): string => {
    switch (dialled.kind) {
      case 'emergency':
        return words.emergency.number;
      case 'extension':
        return title;
      case 'code':
        return title === number ? words.keypad.serviceCode : title;
      case 'external': {
        const place = words.countries[countryOf(number) ?? ''] ?? words.keypad.outsideCall;
        return `${person?.name ?? place} · ${formatNumber(number, region)}`;
      }
      default:
        return '';
    }
  };

  return (
    <AppText
      aria-live="polite"
      variant="label"
      tone={dialled.kind === 'emergency' ? 'red' : 'brand'}
      centered
      numberOfLines={1}
      maxFontSizeMultiplier={1.6}
      style={styles.destination}
    >
      {describe()}
      {dialled.kind === 'extension' && person && <PresenceWord colleagueId={person.id} />}
    </AppText>
  );
}
