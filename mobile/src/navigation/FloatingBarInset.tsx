import { getRunningSession } from '@nowlane/core';
import { useContext, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { BottomInsetContext } from '../components/BottomInsetContext';
import { SideInsetsContext } from '../components/SideInsetsContext';
import { useCurrentRouteName } from '../config/navigationRef';
import { TIMER_PILL_HEIGHT, TimerPill } from '../features/focus/TimerPill';
import { useAccountQuery } from '../store/hooks';
import { SPACING, useLayout } from '../theme';
import { BottomFade } from './BottomFade';
import { TAB_ICONS } from './tabs';

export const TAB_BAR_HEIGHT = 64;

/** The distance from the bottom edge of the window to the tab bar. */
export function useTabBarOffset(): number {
  return Math.max(useSafeAreaInsets().bottom, SPACING.lg);
}

/** The numbers are distances from the bottom edge of the window. */
type FloatingBarLayout = {
  /** `null` while the timer pill is hidden. */
  pillOffset: number | null;
  inset: number;
  hasTabBar: boolean;
};

export function useFloatingBarLayout(routeName = 'Today'): FloatingBarLayout {
  const tabBarOffset = useTabBarOffset();
  const hasSession = useAccountQuery(({ rows }) => getRunningSession(rows) !== undefined);
  const hasTabBar = !useLayout().hasSidebar && routeName in TAB_ICONS;
  const tabBarInset = hasTabBar ? tabBarOffset + TAB_BAR_HEIGHT : 0;
  if (!hasSession || routeName === 'Focus')
    return { pillOffset: null, inset: tabBarInset, hasTabBar };
  const pillOffset = hasTabBar ? tabBarInset + SPACING.md : tabBarOffset;
  return { pillOffset, inset: pillOffset + TIMER_PILL_HEIGHT, hasTabBar };
}

type FloatingBarInsetProps = { routeName: string | undefined; children: ReactNode };

/** Tells `children` how much of the window the floating bars cover on the route `routeName`. */
export function FloatingBarInset({ routeName, children }: FloatingBarInsetProps): ReactNode {
  const { inset } = useFloatingBarLayout(routeName);
  return <BottomInsetContext value={inset}>{children}</BottomInsetContext>;
}

/** Shows the running timer above the tab bar or, on a screen without one, in its position. */
export function FloatingTimerPill(): ReactNode {
  const routeName = useCurrentRouteName();
  const { pillOffset, inset, hasTabBar } = useFloatingBarLayout(routeName);
  const sideInsets = useContext(SideInsetsContext);
  const session = useAccountQuery(({ rows }) => getRunningSession(rows));
  if (!session || pillOffset === null) return null;
  return (
    <>
      {!hasTabBar && <BottomFade inset={inset} style={sideInsets} />}
      <View style={[styles.pillContainer, sideInsets, { bottom: pillOffset }]}>
        <TimerPill session={session} />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  pillContainer: {
    position: 'absolute',
    paddingHorizontal: SPACING.lg,
    alignItems: 'center',
    pointerEvents: 'box-none',
  },
});
