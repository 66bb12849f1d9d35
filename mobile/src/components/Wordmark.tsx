import { Unbounded_700Bold } from '@expo-google-fonts/unbounded/700Bold';
import { useFonts } from 'expo-font';
import type { ReactNode } from 'react';
import { t } from '../i18n';
import { FONT_FAMILIES } from '../theme';
import { Text, type TextProps } from './Text';

type WordmarkProps = Pick<TextProps, 'role' | 'style'> & { size?: number };

/** Loads its own font, so that the app does not wait for it at start. */
export function Wordmark({ size = 30, style, ...props }: WordmarkProps): ReactNode {
  const [isLoaded, error] = useFonts({ Unbounded_700Bold });
  const fontStyle = isLoaded ? { fontFamily: FONT_FAMILIES.wordmark } : { opacity: error ? 1 : 0 };
  return (
    <Text
      {...props}
      variant="title"
      allowFontScaling={false}
      style={[
        fontStyle,
        { fontSize: size, lineHeight: size * 1.3, letterSpacing: size * -0.02 },
        style,
      ]}
    >
      {t('common.appName')}
    </Text>
  );
}
