import type { ReactNode } from 'react';
import { ErrorBoundary } from '../components/ErrorBoundary';
import { TopLevelScreenContext } from '../components/ScreenHeader';
import { isDetailRoute } from '../config/routes';
import { DESTINATIONS } from '../features/more/destinations';
import { FloatingBarInset } from './FloatingBarInset';
import { ListDetailLayout } from './ListDetailLayout';
import { useIsSidebarVisible } from './paneLayout';

const SIDEBAR_ROUTES = new Set<string>([
  'ProjectDetail',
  ...DESTINATIONS.map(({ route }) => route),
]);

export type ScreenLayoutProps = { route: { key: string; name: string }; children: ReactNode };

/** Wraps every tab and stack screen. */
export function ScreenLayout({ route, children }: ScreenLayoutProps): ReactNode {
  const isTopLevel = useIsSidebarVisible(route.name) && SIDEBAR_ROUTES.has(route.name);
  const screen = <TopLevelScreenContext value={isTopLevel}>{children}</TopLevelScreenContext>;

  return (
    <FloatingBarInset routeName={route.name}>
      <ErrorBoundary>
        {route.name === 'Tabs' || isDetailRoute(route) ? (
          screen
        ) : (
          <ListDetailLayout routeName={route.name}>{screen}</ListDetailLayout>
        )}
      </ErrorBoundary>
    </FloatingBarInset>
  );
}
