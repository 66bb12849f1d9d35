import { Platform, StyleSheet } from 'react-native';

/** The browser paints with the fallback families until `family` has loaded. */
function buildFontStack(family: string): string {
  return Platform.OS === 'web' ? `${family}, system-ui, sans-serif` : family;
}

/** One family per weight: set `fontFamily`, never `fontWeight`. */
export const FONT_FAMILIES = {
  medium: buildFontStack('Manrope_500Medium'),
  semibold: buildFontStack('Manrope_600SemiBold'),
  bold: buildFontStack('Manrope_700Bold'),
  wordmark: buildFontStack('Unbounded_700Bold'),
};

const { medium, semibold, bold } = FONT_FAMILIES;

export const FONT_WEIGHTS = StyleSheet.create({
  medium: { fontFamily: medium },
  semibold: { fontFamily: semibold },
  bold: { fontFamily: bold },
});

export const TYPOGRAPHY = StyleSheet.create({
  timer: {
    fontFamily: bold,
    fontSize: 58,
    lineHeight: 70,
    letterSpacing: -1.5,
    fontVariant: ['tabular-nums'],
  },
  title: { fontFamily: bold, fontSize: 28, lineHeight: 34, letterSpacing: -0.5 },
  heading: { fontFamily: bold, fontSize: 20, lineHeight: 26, letterSpacing: -0.3 },
  row: { fontFamily: semibold, fontSize: 15, lineHeight: 21 },
  body: { fontFamily: medium, fontSize: 15, lineHeight: 22 },
  button: { fontFamily: bold, fontSize: 15, lineHeight: 20 },
  input: { fontFamily: medium, fontSize: 16 },
  label: { fontFamily: semibold, fontSize: 13, lineHeight: 18 },
  caption: { fontFamily: medium, fontSize: 13, lineHeight: 18 },
  small: { fontFamily: medium, fontSize: 11, lineHeight: 15 },
  overline: {
    fontFamily: bold,
    fontSize: 11,
    lineHeight: 16,
    letterSpacing: 1.2,
    textTransform: 'uppercase',
  },
});

/** At this scale, a heading is still as large as body text at 200%. */
export const MAX_HEADING_FONT_SCALE = 1.5;

export type TextVariant = keyof typeof TYPOGRAPHY;
export type FontWeight = keyof typeof FONT_WEIGHTS;
