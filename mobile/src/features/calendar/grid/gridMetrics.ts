import { useLayout } from '../../../theme';

/** Grid text and the grid itself scale together, up to this factor. */
export const MAX_GRID_FONT_SCALE = 1.5;

/** Space above the first hour line, for its label. */
export const GRID_PADDING = 10;

export const BLOCK_RADIUS = 8;

/** At this height, a 15-minute block holds one line of text. */
const HOUR_HEIGHT = 72;
const GUTTER_WIDTH = 40;

export type GridMetrics = { scale: number; minuteHeight: number; gutterWidth: number };

export function useGridMetrics(): GridMetrics {
  const scale = Math.max(1, Math.min(useLayout().fontScale, MAX_GRID_FONT_SCALE));
  return { scale, minuteHeight: (HOUR_HEIGHT * scale) / 60, gutterWidth: GUTTER_WIDTH * scale };
}
