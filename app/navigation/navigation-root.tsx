import { DarkTheme, DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { useMemo, type PropsWithChildren, type ReactNode } from 'react';
import { Platform } from 'react-native';

import { useTheme } from '@/hooks/use-theme.hook';

/** Lets a browser's Back close a screen. All screens share one address, so no name or number enters its history. */
const BROWSER_HISTORY = {
  enabled: Platform.OS === 'web',
  prefixes: [],
  getPathFromState: (): string => '/',
  getStateFromPath: (): undefined => undefined,
};

export function NavigationRoot({ children }: PropsWithChildren): ReactNode {
  const { mode, colors } = useTheme();
  const theme = useMemo(() => {
    const base = mode === 'dark' ? DarkTheme : DefaultTheme;
    return { ...base, colors: { ...base.colors, background: colors.page } };
  }, [mode, colors]);

  return (
    <NavigationContainer theme={theme} linking={BROWSER_HISTORY} documentTitle={{ enabled: false }}>
      {children}
    </NavigationContainer>
  );
}
