import { useCalendars, useLocales } from 'expo-localization';
import { useMemo, type PropsWithChildren, type ReactNode } from 'react';
import { useColorScheme } from 'react-native';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';

import { DialogHost } from '@/components/ui/dialog/dialog-host';
import { ToastHost } from '@/components/ui/toast/toast';
import { THEMES } from '@/constants/theme';
import { KitWordsContext } from '@/hooks/use-kit-words.hook';
import { ThemeContext } from '@/hooks/use-theme.hook';
import { selectPreferences } from '@/src/domains/account/preferences.slice';
import { useAppSelector } from '@/src/domains/shared/components/use-store.hook';
import { chooseWording, WordingContext } from '@/src/i18n/use-text.hook';

/** Gives every screen its theme, its language, dialogs and toasts. */
export function Look({ children }: PropsWithChildren): ReactNode {
  const { theme, language } = useAppSelector(selectPreferences);
  const systemMode = useColorScheme() === 'dark' ? 'dark' : 'light';
  const locales = useLocales();
  const [{ uses24hourClock }] = useCalendars();
  const wording = useMemo(
    () => chooseWording(language, locales, uses24hourClock ?? null),
    [language, locales, uses24hourClock],
  );

  return (
    <SafeAreaProvider initialMetrics={initialWindowMetrics}>
      <ThemeContext value={THEMES[theme === 'system' ? systemMode : theme]}>
        <WordingContext value={wording}>
          <KitWordsContext value={wording.text.common}>
            <DialogHost>
              <ToastHost>{children}</ToastHost>
            </DialogHost>
          </KitWordsContext>
        </WordingContext>
      </ThemeContext>
    </SafeAreaProvider>
  );
}
