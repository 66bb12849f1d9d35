import { Manrope_500Medium } from '@expo-google-fonts/manrope/500Medium';
import { Manrope_600SemiBold } from '@expo-google-fonts/manrope/600SemiBold';
import { Manrope_700Bold } from '@expo-google-fonts/manrope/700Bold';
import Feather from '@expo/vector-icons/Feather';
import { FontDisplay, useFonts, type FontSource } from 'expo-font';
import { Platform } from 'react-native';

/** Native text is measured once, so only the browser can swap a font in after the first paint. */
const CAN_SWAP_FONTS = Platform.OS === 'web';

function toFontSource(asset: number): FontSource {
  return CAN_SWAP_FONTS ? { uri: asset, display: FontDisplay.SWAP } : asset;
}

const FONT_SOURCES = {
  ...Feather.font,
  Manrope_500Medium: toFontSource(Manrope_500Medium),
  Manrope_600SemiBold: toFontSource(Manrope_600SemiBold),
  Manrope_700Bold: toFontSource(Manrope_700Bold),
};

/** Loads the text and icon fonts, and returns whether the app can render. */
export function useAppFonts(): boolean {
  const [isLoaded, error] = useFonts(FONT_SOURCES);
  return CAN_SWAP_FONTS || isLoaded || error !== null;
}
