import { useNavigation } from '@react-navigation/native';
import { useState, type ReactNode } from 'react';

import { AppText } from '@/components/ui/app-text/app-text';
import { Button } from '@/components/ui/button/button';
import { useLeaveGuard } from '@/components/ui/dialog/use-leave-guard.hook';
import { Field } from '@/components/ui/field/field';
import { FormPanel } from '@/components/ui/form-panel/form-panel';
import { formatNumber, toE164 } from '@/contracts/dialling';
import { selectAccount, selectCompany } from '@/src/domains/account/account.selectors';
import { setMobileNumber } from '@/src/domains/account/session.service';
import { useFailureWords } from '@/src/domains/shared/components/use-failure-words.hook';
import { useAppDispatch, useAppSelector } from '@/src/domains/shared/components/use-store.hook';
import { useText } from '@/src/i18n/use-text.hook';

export function MobileFallbackScreen(): ReactNode {
  const { common, settings } = useText();
  const words = settings.mobile;
  const describe = useFailureWords(words.failures);
  const navigation = useNavigation();
  const dispatch = useAppDispatch();
  const { region } = useAppSelector(selectCompany);
  const { mobileNumber } = useAppSelector(selectAccount);
  const saved = mobileNumber ? formatNumber(mobileNumber, region) : '';
  const [typed, setTyped] = useState(saved);
  const [outcome, setOutcome] = useState<{ busy?: true; invalid?: true; failure?: string }>({});
  const leave = useLeaveGuard(typed !== saved);

  const store = (number: string | null): void => {
    setOutcome({ busy: true });
    dispatch(setMobileNumber(number)).then(leave, (error: unknown) =>
      setOutcome({ failure: describe(error) }),
    );
  };
  const save = (): void => {
    const number = toE164(typed, region);
    if (!number) setOutcome({ invalid: true });
    else if (!outcome.busy) store(number);
  };

  return (
    <FormPanel
      title={words.title}
      error={outcome.failure}
      onCancel={navigation.goBack}
      submit={{ label: common.save, busy: outcome.busy, onPress: save }}
    >
      <AppText tone="muted">{words.body}</AppText>
      <Field
        label={words.number}
        icon="phone-portrait-outline"
        inputMode="tel"
        autoComplete="tel"
        value={typed}
        onChangeText={setTyped}
        onSubmitEditing={save}
        error={outcome.invalid && !toE164(typed, region) ? words.invalid : undefined}
      />
      {mobileNumber && (
        <Button
          look="text"
          accent="red"
          label={words.stop}
          disabled={outcome.busy}
          onPress={() => store(null)}
        />
      )}
    </FormPanel>
  );
}
