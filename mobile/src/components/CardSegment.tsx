import type { ReactNode } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';
import { BORDER_WIDTH, RADII, ROW_PADDING, useTheme } from '../theme';
import { Divider } from './Divider';
import type { SegmentPosition } from './segmentPosition';

type CardSegmentProps = ViewProps & { position: SegmentPosition };

/** Wraps one row of a virtualised list, so that consecutive rows look like one `ListCard`. */
export function CardSegment({ position, style, children, ...props }: CardSegmentProps): ReactNode {
  const { colors } = useTheme();
  const isFirst = position === 'first' || position === 'only';
  const isLast = position === 'last' || position === 'only';
  return (
    <View
      {...props}
      style={[
        styles.segment,
        isFirst && styles.first,
        isLast ? styles.last : styles.overlapping,
        { backgroundColor: colors.surface, borderColor: colors.border },
        style,
      ]}
    >
      {children}
      {!isLast && <Divider inset={ROW_PADDING} />}
    </View>
  );
}

const styles = StyleSheet.create({
  segment: { borderLeftWidth: BORDER_WIDTH, borderRightWidth: BORDER_WIDTH, overflow: 'hidden' },
  first: {
    borderTopWidth: BORDER_WIDTH,
    borderTopLeftRadius: RADII.card,
    borderTopRightRadius: RADII.card,
  },
  // In a browser, FlashList can place the next row one point too low, which would leave a gap.
  overlapping: { paddingBottom: 1, marginBottom: -1 },
  last: {
    borderBottomWidth: BORDER_WIDTH,
    borderBottomLeftRadius: RADII.card,
    borderBottomRightRadius: RADII.card,
  },
});
