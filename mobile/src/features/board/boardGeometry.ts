import { SCREEN_PADDING, SPACING } from '../../theme/tokens';

export const COLUMN_GAP = SPACING.md;
export const CARD_GAP = SPACING.sm;
export const CARD_RADIUS = 16;

const MIN_FITTED_COLUMN_WIDTH = 210;
/** Leaves the next column partly visible on a phone. */
const SCROLLED_COLUMN_WIDTH = 250;

/** The vertical bounds of a card within its list, including half of `CARD_GAP` on each side. */
export type CardBounds = { y: number; height: number };

export function getColumnWidth(boardWidth: number, columnCount: number): number {
  const width = (boardWidth - 2 * SCREEN_PADDING - (columnCount - 1) * COLUMN_GAP) / columnCount;
  return width >= MIN_FITTED_COLUMN_WIDTH ? Math.floor(width) : SCROLLED_COLUMN_WIDTH;
}

/**
 * Returns the gap between cards that is nearest to `y`. Gap `index` is above the card at `index`.
 *
 * @param getBounds Returns `undefined` past the last card.
 */
export function findNearestGap(
  getBounds: (index: number) => CardBounds | undefined,
  y: number,
): { index: number; y: number } {
  const gap = { index: 0, y: 0 };
  for (
    let bounds = getBounds(0);
    bounds && bounds.y + bounds.height / 2 < y;
    bounds = getBounds(gap.index)
  ) {
    gap.index++;
    gap.y = bounds.y + bounds.height;
  }
  return gap;
}
