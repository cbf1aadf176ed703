import { createContext, useContext, type ReactElement, type ReactNode } from 'react';
import { useColorScheme } from 'react-native';

import { DARK_COLORS, LIGHT_COLORS, type Palette } from '../constants/colors';
import type { ThemePreference } from '../types/settings';

type ColorScheme = 'light' | 'dark';

const SchemeContext = createContext<ColorScheme>('light');

/** Provides the colour scheme for `preference`. Nest it to force a scheme on one screen. */
export function ThemeProvider({
  preference,
  children,
}: {
  preference: ThemePreference;
  children: ReactNode;
}): ReactElement {
  const systemScheme = useColorScheme() === 'dark' ? 'dark' : 'light';
  return (
    <SchemeContext value={preference === 'system' ? systemScheme : preference}>
      {children}
    </SchemeContext>
  );
}

export function useScheme(): ColorScheme {
  return useContext(SchemeContext);
}

export function useColors(): Palette {
  return useScheme() === 'dark' ? DARK_COLORS : LIGHT_COLORS;
}
