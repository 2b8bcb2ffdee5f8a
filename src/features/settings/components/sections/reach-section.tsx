import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';

import { formatNumber } from '@/contracts/dialling';
import { selectAccount, selectCompany, selectPaused } from '@/src/domains/account/account.selectors';
import { changeSession } from '@/src/domains/account/session.service';
import { useAppDispatch, useAppSelector } from '@/src/domains/shared/components/use-store.hook';
import { useText } from '@/src/i18n/use-text.hook';

import { Section } from '../section/section';
import { LinkRow, ToggleRow } from '../setting-row/setting-row';

export function ReachSection(): ReactNode {
  const { reach, mobile, lineTest } = useText().settings;
  const navigation = useNavigation();
  const dispatch = useAppDispatch();
  const paused = useAppSelector(selectPaused);
  const { mobileNumber } = useAppSelector(selectAccount);
  const { features, region } = useAppSelector(selectCompany);

  return (
    <Section title={reach.title}>
      <ToggleRow
        icon="pause-circle-outline"
        label={reach.pause}
        hint={reach.pauseHint}
        on={paused}
        onChange={(on) => dispatch(changeSession({ paused: on }))}
      />
      {features.dialplan && features.mobileFallback && (
        <LinkRow
          icon="phone-portrait-outline"
          label={mobile.title}
          hint={mobileNumber ? mobile.on(formatNumber(mobileNumber, region)) : mobile.off}
          onPress={() => navigation.navigate('MobileFallback')}
        />
      )}
      <LinkRow
        icon="pulse-outline"
        label={lineTest.title}
        hint={lineTest.hint}
        onPress={() => navigation.navigate('LineTest')}
      />
    </Section>
  );
}
