import type { ReactNode } from 'react';

import { Fact } from '@/components/ui/fact/fact';
import { formatNumber } from '@/contracts/dialling';
import { selectAccount, selectCompany } from '@/src/domains/account/account.selectors';
import { useAppSelector } from '@/src/domains/shared/components/use-store.hook';
import { useText } from '@/src/i18n/use-text.hook';

import { Section } from '../section/section';

export function ExtensionSection(): ReactNode {
  const words = useText().settings.extension;
  const { extension, callerIdNumber, domain } = useAppSelector(selectAccount);
  const { region } = useAppSelector(selectCompany);
  return (
    <Section title={words.title}>
      <Fact icon="keypad-outline" label={words.number} value={extension} />
      <Fact icon="business-outline" label={words.callerId} value={formatNumber(callerIdNumber, region)} />
      <Fact icon="globe-outline" label={words.domain} value={domain} />
    </Section>
  );
}
