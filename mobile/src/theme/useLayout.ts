import { useWindowDimensions } from 'react-native';
import { BREAKPOINTS } from './tokens';

export type Layout = {
  width: number;
  height: number;
  fontScale: number;
  /** Content is centred and sheets are cards. */
  isWide: boolean;
  /** A sidebar replaces the tab bar. */
  hasSidebar: boolean;
};

export function useLayout(): Layout {
  const { width, height, fontScale } = useWindowDimensions();
  return {
    width,
    height,
    fontScale,
    isWide: width >= BREAKPOINTS.wide,
    hasSidebar: width >= BREAKPOINTS.sidebar,
  };
}
