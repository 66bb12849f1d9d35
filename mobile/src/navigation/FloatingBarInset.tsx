import type { ReactNode } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { BottomInsetContext } from '../components/BottomInsetContext';
import { SPACING } from '../theme';
import { TAB_ICONS } from './tabs';

export const TAB_BAR_HEIGHT = 64;

/** The distance from the bottom edge of the window to the tab bar. */
export function useTabBarOffset(): number {
  return Math.max(useSafeAreaInsets().bottom, SPACING.lg);
}

type FloatingBarInsetProps = { routeName: string | undefined; children: ReactNode };

/** Tells `children` how much of the window the floating bars cover on the route `routeName`. */
export function FloatingBarInset({
  routeName = 'Today',
  children,
}: FloatingBarInsetProps): ReactNode {
  const tabBarInset = useTabBarOffset() + TAB_BAR_HEIGHT;
  return (
    <BottomInsetContext value={routeName in TAB_ICONS ? tabBarInset : 0}>
      {children}
    </BottomInsetContext>
  );
}
