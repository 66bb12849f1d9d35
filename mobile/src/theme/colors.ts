export type ColorScheme = 'light' | 'dark';

/** Returns `color` (`#rrggbb` or `#rrggbbaa`) with its alpha channel set to `opacity` (0 to 1). */
export function applyOpacity(color: string, opacity: number): string {
  const alpha = Math.round(opacity * 255);
  return `${color.slice(0, 7)}${alpha.toString(16).padStart(2, '0')}`;
}

const DARK_ACCENT = '#7fd4f5';
const LIGHT_ACCENT = '#086d96';

const DARK_COLORS = {
  background: '#0a0d11',
  surface: '#12171d',
  surfaceRaised: '#1a2129',
  border: '#ffffff14',
  text: '#f3f6f8',
  textSecondary: '#94a0ab',
  accent: DARK_ACCENT,
  onAccent: '#06151c',
  accentBackground: applyOpacity(DARK_ACCENT, 0.12),
  accentBorder: applyOpacity(DARK_ACCENT, 0.4),
  warning: '#f5c15c',
  danger: '#fb8080',
  success: '#86dfae',
  hovered: '#ffffff08',
  pressed: '#ffffff12',
  scrim: '#000000a6',
};

export type ColorToken = keyof typeof DARK_COLORS;
export type Colors = Record<ColorToken, string>;

const LIGHT_COLORS: Colors = {
  background: '#f7f9fb',
  surface: '#ffffff',
  surfaceRaised: '#edf1f5',
  border: '#0f172019',
  text: '#0f1720',
  textSecondary: '#5a6773',
  accent: LIGHT_ACCENT,
  onAccent: '#ffffff',
  accentBackground: applyOpacity(LIGHT_ACCENT, 0.08),
  accentBorder: applyOpacity(LIGHT_ACCENT, 0.4),
  warning: '#955c00',
  danger: '#c62828',
  success: '#17754a',
  hovered: '#0f172008',
  pressed: '#0f172012',
  scrim: '#0f172066',
};

export const COLORS: Record<ColorScheme, Colors> = { light: LIGHT_COLORS, dark: DARK_COLORS };

export type Tone = 'neutral' | 'accent' | 'warning' | 'danger' | 'success';

/** Returns a text token and a tinted background with a contrast ratio of at least 4.5. */
export function getToneColors(
  colors: Colors,
  tone: Tone,
): { foreground: ColorToken; backgroundColor: string } {
  if (tone === 'neutral')
    return { foreground: 'textSecondary', backgroundColor: colors.surfaceRaised };
  if (tone === 'accent') return { foreground: tone, backgroundColor: colors.accentBackground };
  // The light palette's tones are dark and turn grey at low opacity.
  return { foreground: tone, backgroundColor: applyOpacity(DARK_COLORS[tone], 0.14) };
}
