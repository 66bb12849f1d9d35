import { createContext, useContext } from 'react';
import { COLORS, type Colors, type ColorScheme } from './colors';

export type Theme = {
  scheme: ColorScheme;
  colors: Colors;
  /** The `boxShadow` of floating elements. */
  floatingShadow: string;
  /** When true, animate opacity only. */
  reduceMotion: boolean;
};

export function createTheme(scheme: ColorScheme, reduceMotion: boolean): Theme {
  const floatingShadow = `0 8px 24px ${scheme === 'dark' ? '#00000066' : '#0f17202e'}`;
  return { scheme, colors: COLORS[scheme], floatingShadow, reduceMotion };
}

// The default value lets an error boundary above the provider render its fallback.
export const ThemeContext = createContext(createTheme('light', false));

export function useTheme(): Theme {
  return useContext(ThemeContext);
}
