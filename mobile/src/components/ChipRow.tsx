import type { ReactNode } from 'react';
import { ScrollView, StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { SCREEN_PADDING, SPACING } from '../theme';
import { CHIP_OVERFLOW } from './Chip';

type ChipRowProps = {
  /** Scrolls on one line, through the screen's padding, instead of wrapping. */
  scrollable?: boolean;
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
};

export function ChipRow({ scrollable = false, style, children }: ChipRowProps): ReactNode {
  if (!scrollable) return <View style={[styles.row, styles.wrapped, style]}>{children}</View>;
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="always"
      style={[styles.scrollView, style]}
      contentContainerStyle={[styles.row, styles.scrollContent]}
    >
      {children}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', columnGap: SPACING.sm },
  wrapped: { flexWrap: 'wrap' },
  scrollView: {
    flexGrow: 0,
    flexShrink: 0,
    marginHorizontal: -SCREEN_PADDING,
    marginVertical: -CHIP_OVERFLOW,
  },
  scrollContent: { paddingHorizontal: SCREEN_PADDING, paddingVertical: CHIP_OVERFLOW },
});
