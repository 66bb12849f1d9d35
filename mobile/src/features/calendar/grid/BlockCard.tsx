import { clampNumber } from '@nowlane/core';
import type { ReactNode } from 'react';
import { StyleSheet, View, type ViewStyle } from 'react-native';
import { Touchable } from '../../../components/Touchable';
import { t } from '../../../i18n';
import { applyOpacity, BORDER_WIDTH, useTheme, type Colors } from '../../../theme';
import { useGrid } from './gridContext';
import { BLOCK_RADIUS } from './gridMetrics';
import { GridText } from './GridText';
import type { BlockVariant, GridBlock } from './gridTypes';
import { NARROW_LINE_HEIGHT, NarrowTitle } from './NarrowTitle';

const NARROW_WIDTH = 72;
const LINE_HEIGHT = 15;
const NARROW_PADDING = 2;
const MAX_VERTICAL_PADDING = 4;

type BlockCardProps = Pick<GridBlock, 'title' | 'color' | 'variant'> & {
  width: number;
  height: number;
  /** Shown below the title, where it fits. */
  caption?: string;
  /** The date and time in the accessible name. */
  timeLabel: string;
  onPress?: () => void;
};

function getFillStyle(variant: BlockVariant, color: string, colors: Colors): ViewStyle {
  switch (variant) {
    case 'open':
      return { backgroundColor: applyOpacity(color, 0.22), borderColor: applyOpacity(color, 0.6) };
    case 'done':
      return { backgroundColor: applyOpacity(color, 0.08), borderColor: 'transparent' };
    case 'preview':
      return { borderColor: applyOpacity(color, 0.5), borderStyle: 'dashed' };
    case 'event':
      return { backgroundColor: colors.surfaceRaised, borderColor: 'transparent' };
  }
}

/** Draws a block with as much of its text as `width` and `height` hold. */
export function BlockCard({
  title,
  color,
  variant = 'open',
  width,
  height,
  caption,
  timeLabel,
  onPress,
}: BlockCardProps): ReactNode {
  const { colors } = useTheme();
  const { scale } = useGrid();
  const isNarrow = width < NARROW_WIDTH * scale;
  const lineHeight = (isNarrow ? NARROW_LINE_HEIGHT : LINE_HEIGHT) * scale;
  const innerHeight = height - 2 * BORDER_WIDTH;
  const lineCount = Math.max(1, Math.floor(innerHeight / lineHeight));
  const remainingHeight = innerHeight - Math.min(lineCount, 3) * lineHeight;
  const paddingTop = clampNumber(remainingHeight / 2, 0, MAX_VERTICAL_PADDING);
  const visibleLineCount = Math.max(1, Math.floor((innerHeight - paddingTop) / lineHeight));
  const hasCaption = Boolean(caption) && !isNarrow && visibleLineCount > 1;
  const textProps = {
    color: variant === 'open' ? 'text' : 'textSecondary',
    weight: variant === 'open' ? 'semibold' : 'medium',
  } as const;
  const doneStyle = variant === 'done' && styles.doneTitle;
  const borderRadius = isNarrow || lineCount === 1 ? BLOCK_RADIUS - 2 : BLOCK_RADIUS;
  const frameStyle = { width, height, borderRadius, backgroundColor: colors.background };
  const label = t(`calendar.itemLabels.${variant}`, { title, time: timeLabel });

  const content = (
    <View
      style={[
        styles.card,
        isNarrow && styles.narrowCard,
        getFillStyle(variant, color ?? colors.accent, colors),
        { paddingTop, borderRadius },
      ]}
    >
      {isNarrow ? (
        <NarrowTitle
          {...textProps}
          title={title}
          width={width - 2 * BORDER_WIDTH - NARROW_PADDING}
          height={innerHeight - paddingTop}
          style={doneStyle}
        />
      ) : (
        <GridText
          {...textProps}
          numberOfLines={visibleLineCount - Number(hasCaption)}
          style={[styles.title, doneStyle]}
        >
          {title}
        </GridText>
      )}
      {hasCaption && (
        <GridText color={textProps.color} style={variant === 'open' && styles.tintedCaption}>
          {caption}
        </GridText>
      )}
    </View>
  );

  return onPress ? (
    <Touchable aria-label={label} style={frameStyle} onPress={onPress}>
      {content}
    </Touchable>
  ) : (
    <View accessible role="group" aria-label={label} style={frameStyle}>
      {content}
    </View>
  );
}

const styles = StyleSheet.create({
  card: { flex: 1, borderWidth: BORDER_WIDTH, paddingHorizontal: 7, overflow: 'hidden' },
  narrowCard: { paddingLeft: NARROW_PADDING, paddingRight: 0 },
  title: { fontSize: 12, lineHeight: LINE_HEIGHT },
  doneTitle: { textDecorationLine: 'line-through' },
  // `textSecondary` has too little contrast on a project tint.
  tintedCaption: { opacity: 0.72 },
});
