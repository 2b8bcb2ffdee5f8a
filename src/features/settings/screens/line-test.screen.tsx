import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';

import { AppText } from '@/components/ui/app-text/app-text';
import { Banner } from '@/components/ui/banner/banner';
import { ButtonPair } from '@/components/ui/button-pair/button-pair';
import { Button } from '@/components/ui/button/button';
import { Page } from '@/components/ui/page/page';
import { useToast } from '@/components/ui/toast/toast';
import { CHECKS, VERDICTS } from '@/src/domains/diagnostics/line-test.rules';
import { shareLineReport } from '@/src/domains/diagnostics/line-test.service';
import { useAppDispatch } from '@/src/domains/shared/components/use-store.hook';
import { useText } from '@/src/i18n/use-text.hook';

import { CheckCard } from '../components/check-card/check-card';
import { useLineTest } from '../hooks/use-line-test.hook';

export function LineTestScreen(): ReactNode {
  const { common, settings } = useText();
  const words = settings.lineTest;
  const navigation = useNavigation();
  const dispatch = useAppDispatch();
  const toast = useToast();
  const { results, running, finished, start } = useLineTest();
  const findings = CHECKS.flatMap((check) =>
    results[check] ? { check, finding: results[check].finding } : [],
  );
  const allWell = findings.every(({ finding }) => VERDICTS[finding] === 'passed');

  const share = async (): Promise<void> => {
    const lines = findings.map(
      ({ check, finding }) =>
        `${words.checks[check]}: ${words.verdicts[VERDICTS[finding]]}. ${words.findings[finding]}`,
    );
    try {
      const how = await dispatch(
        shareLineReport([`${common.appName}: ${words.title}`, ...lines].join('\n'), results),
      );
      if (how === 'copied') toast({ fill: 'green', message: words.copied });
    } catch {
      toast({ fill: 'red', message: common.alerts.unexpected });
    }
  };

  const footer = finished ? (
    <>
      <Banner fill={allWell ? 'green' : 'amber'} message={allWell ? words.allWell : words.someFault} />
      <ButtonPair
        secondary={{ label: words.share, onPress: share }}
        primary={{ label: words.again, onPress: start }}
      />
    </>
  ) : (
    <>
      {running === 'echo' && <Banner message={words.speak} />}
      <Button label={running ? words.verdicts.running : words.start} busy={!!running} onPress={start} />
    </>
  );

  return (
    <Page title={words.title} onBack={navigation.goBack} footer={footer}>
      <AppText tone="muted">{words.intro}</AppText>
      {CHECKS.map((check) => (
        <CheckCard key={check} check={check} result={results[check]} running={check === running} />
      ))}
    </Page>
  );
}
