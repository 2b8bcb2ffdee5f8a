import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';

import { Page } from '@/components/ui/page/page';
import { selectPreferences } from '@/src/domains/account/preferences.slice';
import { useAppSelector } from '@/src/domains/shared/components/use-store.hook';
import { useDates, useText } from '@/src/i18n/use-text.hook';

import { Agreement } from '../components/agreement/agreement';

export function AgreementScreen(): ReactNode {
  const words = useText().onboarding.license;
  const dates = useDates();
  const navigation = useNavigation();
  const { licenseAcceptedAt } = useAppSelector(selectPreferences);
  const accepted = licenseAcceptedAt !== null && words.acceptedOn(dates.dayAndTime(licenseAcceptedAt));
  return (
    <Page title={words.title} subtitle={accepted} onBack={navigation.goBack}>
      <Agreement />
    </Page>
  );
}
