import { Easing, Platform } from 'react-native';

export const DURATIONS_MS = { short: 200, medium: 260, long: 320 } as const;

export const EASE_OUT = Easing.out(Easing.cubic);

/** The value for `useNativeDriver`; the browser has no native animation module. */
export const HAS_NATIVE_DRIVER = Platform.OS !== 'web';
