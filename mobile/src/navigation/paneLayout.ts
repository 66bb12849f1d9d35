import { VIEW_MODE } from '../features/views/viewMode';
import { useDeviceValue } from '../store/hooks';
import { useLayout } from '../theme';

export const SIDEBAR_WIDTH = 220;

const DETAIL_PANE_FRACTION = 0.485;
const MAX_DETAIL_PANE_WIDTH = 680;

const FULL_SCREEN_ROUTES = new Set(['Focus', 'PlanDay', 'WrapUp', 'Paywall']);
const LIST_ROUTES = new Set(['Today', 'Views', 'Search', 'ProjectDetail']);

export function useIsSidebarVisible(routeName: string): boolean {
  return useLayout().hasSidebar && !FULL_SCREEN_ROUTES.has(routeName);
}

export function useDetailPaneWidth(): number {
  const contentWidth = useLayout().width - SIDEBAR_WIDTH;
  return Math.min(Math.round(contentWidth * DETAIL_PANE_FRACTION), MAX_DETAIL_PANE_WIDTH);
}

/**
 * Returns whether the screen `routeName` leaves room for the detail pane. A list always does, so
 * that opening a task moves no row. Board and Calendar never do: the pane overlays them.
 */
export function useIsSplit(routeName: string, hasOpenTask: boolean): boolean {
  const { hasSidebar } = useLayout();
  const [viewMode] = useDeviceValue(VIEW_MODE);
  const isFullWidth = routeName === 'Calendar' || (routeName === 'Views' && viewMode === 'board');
  return hasSidebar && !isFullWidth && (hasOpenTask || LIST_ROUTES.has(routeName));
}
