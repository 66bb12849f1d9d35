import { useWindowDimensions } from 'react-native';
import { BREAKPOINTS } from './tokens';

/** At the default text size. */
const MIN_REGULAR_HEIGHT = 640;

export type Layout = {
  width: number;
  height: number;
  fontScale: number;
  /** Content is centred and sheets are cards. */
  isWide: boolean;
  /** A sidebar replaces the tab bar. */
  hasSidebar: boolean;
  /** Pinned content would leave too little room, on a small phone or with large text. */
  isShort: boolean;
};

export function useLayout(): Layout {
  const { width, height, fontScale } = useWindowDimensions();
  return {
    width,
    height,
    fontScale,
    isWide: width >= BREAKPOINTS.wide,
    hasSidebar: width >= BREAKPOINTS.sidebar,
    isShort: height / fontScale < MIN_REGULAR_HEIGHT,
  };
}
