import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { AppText } from '@/components/ui/app-text/app-text';
import { Banner } from '@/components/ui/banner/banner';
import type { BannerProps } from '@/components/ui/banner/banner.types';
import { Icon } from '@/components/ui/icon/icon';
import { Logo } from '@/components/ui/logo/logo';
import { TopBar } from '@/components/ui/top-bar/top-bar';
import { Touchable } from '@/components/ui/touchable/touchable';
import { useStyles } from '@/hooks/use-styles.hook';
import { selectAccount, selectSignInLost } from '@/src/domains/account/account.selectors';
import { changeSession } from '@/src/domains/account/session.service';
import { selectLineCondition } from '@/src/domains/diagnostics/diagnostics.selectors';
import { useAppDispatch, useAppSelector } from '@/src/domains/shared/components/use-store.hook';
import { OwnAvatar } from '@/src/features/settings';
import { useText } from '@/src/i18n/use-text.hook';

import { shellStyles } from './shell.styles';

const MARKS = {
  connected: { name: 'checkmark-circle', tone: 'green' },
  silenced: { name: 'remove-circle', tone: 'red' },
  connecting: { name: 'sync-circle', tone: 'amber' },
  paused: { name: 'pause-circle', tone: 'amber' },
  offline: { name: 'close-circle', tone: 'grey' },
  retrying: { name: 'alert-circle', tone: 'red' },
  refused: { name: 'alert-circle', tone: 'red' },
  insecure: { name: 'alert-circle', tone: 'red' },
} as const;

/** What the user has to do before this phone can ring, if anything. */
function useLineNotice(): BannerProps | null {
  const words = useText().settings.line;
  const navigation = useNavigation();
  const dispatch = useAppDispatch();
  const condition = useAppSelector(selectLineCondition);
  const signInLost = useAppSelector(selectSignInLost);

  if (condition === 'refused' || signInLost) {
    return {
      fill: 'red',
      message: words.signInNeeded,
      action: { label: words.signIn, onPress: () => navigation.navigate('NewPassword') },
    };
  }
  if (condition === 'paused') {
    return {
      fill: 'amber',
      message: words.pausedNotice,
      action: { label: words.resume, onPress: () => dispatch(changeSession({ paused: false })) },
    };
  }
  return condition === 'insecure' ? { fill: 'red', message: words.insecureNotice } : null;
}

export function AppBar(): ReactNode {
  const styles = useStyles(shellStyles);
  const { common, settings } = useText();
  const navigation = useNavigation();
  const { extension } = useAppSelector(selectAccount);
  const condition = useAppSelector(selectLineCondition);
  const notice = useLineNotice();

  return (
    <>
      <TopBar
        leading={<Logo />}
        title={common.appName}
        subtitle={
          <View role="status" aria-live="polite" style={styles.lineStatus}>
            <Icon {...MARKS[condition]} size={14} />
            <AppText variant="caption" tone="muted" maxFontSizeMultiplier={1.4} style={styles.lineWords}>
              {settings.line.conditions[condition]}
            </AppText>
          </View>
        }
        actions={
          <>
            <AppText variant="tag" tone="muted" numeric maxFontSizeMultiplier={1.3}>
              {settings.shortExtension(extension)}
            </AppText>
            <Touchable
              aria-label={settings.title}
              onPress={() => navigation.navigate('Settings')}
              style={styles.settings}
            >
              <OwnAvatar size={36} />
            </Touchable>
          </>
        }
      />
      {notice && (
        <View style={styles.lineNotice}>
          <Banner {...notice} />
        </View>
      )}
    </>
  );
}
