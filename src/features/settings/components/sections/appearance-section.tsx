import type { ReactNode } from 'react';
import { View } from 'react-native';

import { AppText } from '@/components/ui/app-text/app-text';
import { FilterPills } from '@/components/ui/filter-pills/filter-pills';
import type { Preferences } from '@/contracts/stored-account';
import { selectPreferences } from '@/src/domains/account/preferences.slice';
import { changePreferences } from '@/src/domains/account/session.service';
import { useAppDispatch, useAppSelector } from '@/src/domains/shared/components/use-store.hook';
import { useText } from '@/src/i18n/use-text.hook';

import { Section } from '../section/section';

interface PreferenceProps<Name extends 'theme' | 'language'> {
  name: Name;
  label: string;
  choices: Record<Preferences[Name], string>;
}

function Preference<Name extends 'theme' | 'language'>({
  name,
  label,
  choices,
}: PreferenceProps<Name>): ReactNode {
  const dispatch = useAppDispatch();
  const chosen: string = useAppSelector(selectPreferences)[name];
  const options = Object.entries<string>(choices).map(([value, words]) => ({ value, label: words }));
  return (
    <View>
      <AppText variant="caption" tone="muted">
        {label}
      </AppText>
      <FilterPills
        role="radio"
        label={label}
        options={options}
        value={chosen}
        onChange={(value) => dispatch(changePreferences({ [name]: value }))}
      />
    </View>
  );
}

export function AppearanceSection(): ReactNode {
  const words = useText().settings.appearance;
  return (
    <Section title={words.title}>
      <Preference name="theme" label={words.theme} choices={words.themes} />
      <Preference name="language" label={words.language} choices={words.languages} />
    </Section>
  );
}
