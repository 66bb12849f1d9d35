import { clampNumber } from '@nowlane/core';
import { useLayout } from '../../../theme';

/** Grid text and the grid itself scale together, up to this factor. */
export const MAX_GRID_FONT_SCALE = 1.5;

/** Space above the first hour line, for its label. */
export const GRID_PADDING = 10;

export const BLOCK_RADIUS = 8;

/** A block of `minLengthMin` holds one line of text. */
const REGULAR_DENSITY = { hourHeight: 72, minLengthMin: 15 };
const COMPACT_DENSITY = { hourHeight: 51, minLengthMin: 20 };
const GUTTER_WIDTH = 40;

export type GridMetrics = {
  scale: number;
  minuteHeight: number;
  minLengthMin: number;
  gutterWidth: number;
};

export function useGridMetrics(isCompact: boolean): GridMetrics {
  const scale = clampNumber(useLayout().fontScale, 1, MAX_GRID_FONT_SCALE);
  const { hourHeight, minLengthMin } = isCompact ? COMPACT_DENSITY : REGULAR_DENSITY;
  return {
    scale,
    minuteHeight: (hourHeight * scale) / 60,
    minLengthMin,
    gutterWidth: GUTTER_WIDTH * scale,
  };
}
