import type { ReactNode } from 'react';

import { Icon } from '@/components/ui/icon/icon';
import { CHOSEN_PRESENCES } from '@/contracts/presence';
import { PresenceDot } from '@/src/domains/directory/components/presence-dot';
import { selectChosenPresence } from '@/src/domains/mirror/mirror.selectors';
import { useAppSelector } from '@/src/domains/shared/components/use-store.hook';
import { useText } from '@/src/i18n/use-text.hook';

import { useSaveSetting } from '../../hooks/use-save-setting.hook';
import { Section } from '../section/section';
import { SettingRow } from '../setting-row/setting-row';

export function PresenceSection(): ReactNode {
  const { settings, contacts } = useText();
  const chosen = useAppSelector(selectChosenPresence);
  const save = useSaveSetting();

  return (
    <Section role="radiogroup" title={settings.presence.title}>
      {CHOSEN_PRESENCES.map((state) => (
        <SettingRow
          key={state}
          role="radio"
          aria-checked={state === chosen}
          label={contacts.presence[state]}
          hint={settings.presence.hints[state]}
          onPress={() => save({ kind: 'presence', state })}
          leading={<PresenceDot presence={state} size={18} />}
          trailing={
            state === chosen ? (
              <Icon name="radio-button-on" size={24} tone="brand" />
            ) : (
              <Icon name="radio-button-off" size={24} tone="muted" />
            )
          }
        />
      ))}
    </Section>
  );
}
