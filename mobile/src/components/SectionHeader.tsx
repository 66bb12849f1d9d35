import type { ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { MIN_TOUCH_SIZE, SPACING, type ColorToken } from '../theme';
import { Dot } from './Dot';
import { InlineButton } from './InlineButton';
import { Text } from './Text';

type SectionHeaderProps = {
  title: string;
  /** Appended to the title, as in "Overdue · 3". */
  count?: number;
  color?: ColorToken;
  dotColor?: string;
  detail?: string;
  actionLabel?: string;
  onAction?: () => void;
  /** A control at the end of the row, such as a plain `IconButton`. */
  trailing?: ReactNode;
  style?: StyleProp<ViewStyle>;
};

/** Includes the spacing to the cards above and below it. */
export function SectionHeader({
  title,
  count,
  color = 'textSecondary',
  dotColor,
  detail,
  actionLabel,
  onAction,
  trailing,
  style,
}: SectionHeaderProps): ReactNode {
  return (
    <View style={[styles.header, detail && actionLabel ? styles.wrapping : null, style]}>
      {dotColor ? (
        <View style={styles.dot}>
          <Dot color={dotColor} />
        </View>
      ) : null}
      <Text role="heading" aria-level={2} variant="overline" color={color} style={styles.title}>
        {count === undefined ? title : `${title} · ${count}`}
      </Text>
      {detail ? (
        <Text variant="caption" color="textSecondary" align="right" style={styles.detail}>
          {actionLabel ? `${detail} ·` : detail}
        </Text>
      ) : null}
      {actionLabel ? <InlineButton label={actionLabel} onPress={onAction} /> : null}
      {trailing}
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    minHeight: MIN_TOUCH_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.xs,
    // Places the title nearer to its own section than to the previous one.
    marginTop: SPACING.xs,
    marginBottom: -SPACING.xs,
    paddingHorizontal: 2,
  },
  // Three labels do not fit in one line with large text.
  wrapping: { flexWrap: 'wrap', alignContent: 'center', rowGap: 0 },
  dot: { marginRight: SPACING.xs },
  title: { flexGrow: 1, flexShrink: 1, paddingVertical: SPACING.md },
  detail: { flexShrink: 1 },
});
