import { setBackgroundColorAsync } from 'expo-system-ui';
import { Appearance } from 'react-native';
import type { Colors, ColorScheme } from './colors';

/** Themes what the system draws: keyboard, dialogs and root view. A null `override` follows it. */
export function applyPlatformTheme(colors: Colors, override: ColorScheme | null): void {
  Appearance.setColorScheme(override ?? 'unspecified');
  void setBackgroundColorAsync(colors.background);
}
