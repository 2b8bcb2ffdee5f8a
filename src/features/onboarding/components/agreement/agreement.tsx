import type { ReactNode } from 'react';
import { View } from 'react-native';

import { AppText } from '@/components/ui/app-text/app-text';
import { useStyles } from '@/hooks/use-styles.hook';
import { useText } from '@/src/i18n/use-text.hook';

import { agreementStyles } from './agreement.styles';

export function Agreement(): ReactNode {
  const styles = useStyles(agreementStyles);
  return useText().onboarding.license.agreement.map(({ heading, body }, index) => (
    <View key={heading} style={styles.clause}>
      <AppText variant="strong">{`${index + 1}. ${heading}`}</AppText>
      <AppText variant="small" tone="muted" selectable>
        {body}
      </AppText>
    </View>
  ));
}
