import { useNavigation } from '@react-navigation/native';
import Constants from 'expo-constants';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { AppText } from '@/components/ui/app-text/app-text';
import { Button } from '@/components/ui/button/button';
import { Page } from '@/components/ui/page/page';
import { useStyles } from '@/hooks/use-styles.hook';
import { selectAccount, selectCompany } from '@/src/domains/account/account.selectors';
import { UnsentNotice } from '@/src/domains/outbox/components/unsent-notice';
import { useAppSelector } from '@/src/domains/shared/components/use-store.hook';
import { useText } from '@/src/i18n/use-text.hook';

import { OwnAvatar } from '../components/own-avatar/own-avatar';
import { AppearanceSection } from '../components/sections/appearance-section';
import { ExtensionSection } from '../components/sections/extension-section';
import { NotificationsSection } from '../components/sections/notifications-section';
import { PresenceSection } from '../components/sections/presence-section';
import { ReachSection } from '../components/sections/reach-section';
import { SignOutButton } from '../components/sign-out-button/sign-out-button';
import { settingsStyles } from './settings.screen.styles';

export function SettingsScreen(): ReactNode {
  const styles = useStyles(settingsStyles);
  const { settings: words, onboarding } = useText();
  const navigation = useNavigation();
  const { displayName } = useAppSelector(selectAccount);
  const company = useAppSelector(selectCompany);

  return (
    <Page title={words.title} onBack={navigation.goBack}>
      <View style={styles.profile}>
        <OwnAvatar size={56} />
        <View style={styles.names}>
          <AppText variant="heading" maxFontSizeMultiplier={1.6}>
            {displayName}
          </AppText>
          <AppText variant="small" tone="muted">
            {company.name}
          </AppText>
        </View>
      </View>
      <UnsentNotice recordId="presence" />
      <PresenceSection />
      <ExtensionSection />
      <ReachSection />
      <UnsentNotice recordId="settings" />
      <NotificationsSection />
      <AppearanceSection />
      <SignOutButton />
      <View>
        <Button
          look="text"
          label={onboarding.license.title}
          onPress={() => navigation.navigate('Agreement')}
        />
        <AppText variant="caption" tone="muted" centered>
          {words.version(Constants.expoConfig?.version ?? '')}
        </AppText>
      </View>
    </Page>
  );
}
