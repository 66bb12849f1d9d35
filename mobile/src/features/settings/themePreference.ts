import type { DeviceValue } from '../../store/deviceValues';
import type { ThemePreference } from '../../theme';

export const THEME_PREFERENCE: DeviceValue<ThemePreference> = {
  key: 'themePreference',
  defaultValue: 'system',
};
