import { useState, type ReactNode } from 'react';

import { Banner } from '@/components/ui/banner/banner';
import { ButtonPair } from '@/components/ui/button-pair/button-pair';
import { changePreferences } from '@/src/domains/account/session.service';
import { useAppDispatch } from '@/src/domains/shared/components/use-store.hook';
import { useText } from '@/src/i18n/use-text.hook';

import { Agreement } from '../components/agreement/agreement';
import { FirstRunPage } from '../components/first-run-page/first-run-page';

export function LicenseScreen(): ReactNode {
  const words = useText().onboarding.license;
  const dispatch = useAppDispatch();
  const [declined, setDeclined] = useState(false);

  return (
    <FirstRunPage
      icon="document-text"
      title={words.title}
      subtitle={words.subtitle}
      footer={
        <>
          {declined && <Banner fill="amber" message={words.declined} />}
          <ButtonPair
            secondary={{ label: words.decline, onPress: () => setDeclined(true) }}
            primary={{
              label: words.accept,
              onPress: () => dispatch(changePreferences({ licenseAcceptedAt: Date.now() })),
            }}
          />
        </>
      }
    >
      <Agreement />
    </FirstRunPage>
  );
}
