import { getRunningSession } from '@nowlane/core';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { BottomInsetContext } from '../components/BottomInsetContext';
import { useCurrentRouteName } from '../config/navigationRef';
import { TIMER_PILL_HEIGHT, TimerPill } from '../features/focus/TimerPill';
import { useAccountQuery } from '../store/hooks';
import { SPACING } from '../theme';
import { TAB_ICONS } from './tabs';

export const TAB_BAR_HEIGHT = 64;

/** The distance from the bottom edge of the window to the tab bar. */
export function useTabBarOffset(): number {
  return Math.max(useSafeAreaInsets().bottom, SPACING.lg);
}

/** Both values are distances from the bottom edge of the window. */
type FloatingBarLayout = {
  /** `null` while the timer pill is hidden. */
  pillOffset: number | null;
  inset: number;
};

function useFloatingBarLayout(routeName = 'Today'): FloatingBarLayout {
  const tabBarOffset = useTabBarOffset();
  const hasSession = useAccountQuery(({ rows }) => getRunningSession(rows) !== undefined);
  const hasTabBar = routeName in TAB_ICONS;
  const tabBarInset = hasTabBar ? tabBarOffset + TAB_BAR_HEIGHT : 0;
  if (!hasSession || routeName === 'Focus') return { pillOffset: null, inset: tabBarInset };
  const pillOffset = hasTabBar ? tabBarInset + SPACING.md : tabBarOffset;
  return { pillOffset, inset: pillOffset + TIMER_PILL_HEIGHT };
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
  const { pillOffset } = useFloatingBarLayout(routeName);
  const session = useAccountQuery(({ rows }) => getRunningSession(rows));
  if (!session || pillOffset === null) return null;
  return (
    <View style={[styles.pillContainer, { bottom: pillOffset }]}>
      <TimerPill session={session} />
    </View>
  );
}

const styles = StyleSheet.create({
  pillContainer: {
    position: 'absolute',
    left: SPACING.lg,
    right: SPACING.lg,
    alignItems: 'center',
    pointerEvents: 'box-none',
  },
});
