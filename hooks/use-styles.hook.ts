import type { Theme } from '@/constants/theme';

import { useTheme } from './use-theme.hook';

const sheets = { light: new WeakMap<object, unknown>(), dark: new WeakMap<object, unknown>() };

function sheetFor<Styles>(factory: (theme: Theme) => Styles, theme: Theme): Styles {
  const made = sheets[theme.mode];
  if (!made.has(factory)) made.set(factory, factory(theme));
  return made.get(factory) as Styles;
}

/** Runs a style factory once for each theme, however many rows use it. */
export function useStyles<Styles>(factory: (theme: Theme) => Styles): Styles {
  return sheetFor(factory, useTheme());
}
