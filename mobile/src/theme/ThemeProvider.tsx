import { StatusBar } from 'expo-status-bar';
import { useLayoutEffect, useMemo, type ReactNode } from 'react';
import { useColorScheme } from 'react-native';
import type { ColorScheme } from './colors';
import { applyPlatformTheme } from './platformTheme';
import { useSystemReduceMotion } from './useSystemReduceMotion';
import { createTheme, ThemeContext } from './useTheme';

export type ThemePreference = ColorScheme | 'system';

type ThemeProviderProps = { preference: ThemePreference; children: ReactNode };

export function ThemeProvider({ preference, children }: ThemeProviderProps): ReactNode {
  const systemScheme = useColorScheme() === 'dark' ? 'dark' : 'light';
  const reduceMotion = useSystemReduceMotion();
  const override = preference === 'system' ? null : preference;
  const scheme = override ?? systemScheme;
  const theme = useMemo(() => createTheme(scheme, reduceMotion), [scheme, reduceMotion]);

  useLayoutEffect(() => applyPlatformTheme(theme.colors, override), [theme.colors, override]);

  return (
    <ThemeContext value={theme}>
      <StatusBar style={scheme === 'dark' ? 'light' : 'dark'} />
      {children}
    </ThemeContext>
  );
}
