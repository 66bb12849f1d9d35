import { useMemo, type ReactNode } from 'react';
import { SideInsetsContext } from '../components/SideInsetsContext';
import { useCurrentRouteName, useMainRouteName } from '../config/navigationRef';
import { FloatingBarInset } from './FloatingBarInset';
import { SIDEBAR_WIDTH, useDetailPaneWidth, useIsSidebarVisible, useIsSplit } from './paneLayout';

/** Tells the overlays that all screens share which edges of the window the current route covers. */
export function WindowInsets({ children }: { children: ReactNode }): ReactNode {
  const routeName = useCurrentRouteName();
  const mainRouteName = useMainRouteName();
  const paneWidth = useDetailPaneWidth();
  const left = useIsSidebarVisible(mainRouteName) ? SIDEBAR_WIDTH : 0;
  const hasDetailPane = useIsSplit(mainRouteName, routeName === 'TaskDetail');
  const right = hasDetailPane ? paneWidth : 0;
  const sideInsets = useMemo(() => ({ left, right }), [left, right]);

  return (
    <SideInsetsContext value={sideInsets}>
      <FloatingBarInset routeName={routeName}>{children}</FloatingBarInset>
    </SideInsetsContext>
  );
}
