import type { ReactNode, Ref } from 'react';
import { ScrollView, StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { MAX_CONTENT_WIDTH, SCREEN_PADDING, SPACING, useTheme } from '../theme';
import { useBottomInset } from './BottomInsetContext';
import { KeyboardAvoidingArea } from './KeyboardAvoidingArea';
import { ScreenFooter } from './ScreenFooter';

type ScreenProps = {
  /** Pinned above the content; usually a `ScreenHeader`. */
  header?: ReactNode;
  /** Pinned below the content, above the keyboard and the floating bars. */
  footer?: ReactNode;
  /** When false, the content extends under the floating bars: see `useScrollContentStyle`. */
  scrollable?: boolean;
  /** Applies the horizontal screen padding to the content. */
  padded?: boolean;
  fullWidth?: boolean;
  contentStyle?: StyleProp<ViewStyle>;
  scrollRef?: Ref<ScrollView>;
  testID?: string;
  children?: ReactNode;
};

export function Screen({
  header,
  footer,
  scrollable = true,
  padded = true,
  fullWidth = false,
  contentStyle,
  scrollRef,
  testID,
  children,
}: ScreenProps): ReactNode {
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const bottomInset = useBottomInset();
  const widthStyle = !fullWidth && styles.centered;
  const columnStyle = [widthStyle, padded && styles.padded];
  const frameStyle = {
    backgroundColor: colors.background,
    paddingTop: Math.max(insets.top + SPACING.xs, SCREEN_PADDING),
    paddingLeft: insets.left,
    paddingRight: insets.right,
  };

  return (
    <KeyboardAvoidingArea
      testID={testID}
      bottomInset={bottomInset}
      style={[styles.fill, frameStyle]}
    >
      {header ? <View style={[widthStyle, styles.padded]}>{header}</View> : null}
      {scrollable ? (
        <ScrollView
          ref={scrollRef}
          keyboardShouldPersistTaps="handled"
          style={styles.fill}
          contentContainerStyle={[
            styles.scrollContent,
            columnStyle,
            { paddingBottom: SCREEN_PADDING + (footer ? 0 : bottomInset) },
            contentStyle,
          ]}
        >
          {children}
        </ScrollView>
      ) : (
        <View style={[styles.fill, columnStyle, contentStyle]}>{children}</View>
      )}
      {footer ? (
        <ScreenFooter style={[widthStyle, { marginBottom: bottomInset }]}>{footer}</ScreenFooter>
      ) : null}
    </KeyboardAvoidingArea>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  centered: { width: '100%', maxWidth: MAX_CONTENT_WIDTH, alignSelf: 'center' },
  padded: { paddingHorizontal: SCREEN_PADDING },
  scrollContent: { flexGrow: 1 },
});
