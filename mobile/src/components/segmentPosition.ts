export type SegmentPosition = 'only' | 'first' | 'middle' | 'last';

/** Returns the `CardSegment` position of the row at `index` in a group of `rowCount` rows. */
export function getSegmentPosition(index: number, rowCount: number): SegmentPosition {
  if (rowCount === 1) return 'only';
  if (index === 0) return 'first';
  return index === rowCount - 1 ? 'last' : 'middle';
}
