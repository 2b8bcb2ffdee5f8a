import { DarkTheme, DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { useMemo, type PropsWithChildren, type ReactNode } from 'react';

import { useTheme } from '@/hooks/use-theme.hook';

export function NavigationRoot({ children }: PropsWithChildren): ReactNode {
  const { mode, colors } = useTheme();
  const theme = useMemo(() => {
    const base = mode === 'dark' ? DarkTheme : DefaultTheme;
    return { ...base, colors: { ...base.colors, background: colors.page } };
  }, [mode, colors]);

  return (
    <NavigationContainer theme={theme} documentTitle={{ enabled: false }}>
      {children}
    </NavigationContainer>
  );
}
