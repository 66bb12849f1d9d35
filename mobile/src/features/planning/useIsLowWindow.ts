import { useLayout } from '../../theme';

/** At the default text size. */
const MIN_REGULAR_HEIGHT = 640;

/** Whether pinned content would leave too little room, on a small phone or with large text. */
export function useIsLowWindow(): boolean {
  const { height, fontScale } = useLayout();
  return height / fontScale < MIN_REGULAR_HEIGHT;
}
