import type { LocalDate, QuickAddDefaults } from '@nowlane/core';
import { useMemo, useState, type ReactNode } from 'react';
import { useSnackbar } from '../../components/SnackbarProvider';
import { navigationRef } from '../../config/navigationRef';
import type { StackParamList } from '../../config/routes';
import { useAccount } from '../../store/hooks';
import { QuickAddSheet } from './QuickAddSheet';
import { QuickAddContext, type QuickAddControls } from './useQuickAdd';

function getRouteDefaults(
  defaultsByRouteKey: ReadonlyMap<string, QuickAddDefaults>,
  today: LocalDate,
): QuickAddDefaults {
  const route = navigationRef.isReady() ? navigationRef.getCurrentRoute() : undefined;
  if (!route) return {};
  const routeName: string = route.name;
  return {
    ...(routeName === 'Today' && { plannedDate: today }),
    ...(routeName === 'ProjectDetail' && {
      projectId: (route.params as StackParamList['ProjectDetail']).projectId,
    }),
    ...defaultsByRouteKey.get(route.key),
  };
}

export function QuickAddProvider({ children }: { children: ReactNode }): ReactNode {
  const account = useAccount();
  const { hideSnackbar } = useSnackbar();
  // The id restarts a sheet that is already open, so that it takes the new defaults.
  const [request, setRequest] = useState<{ id: number; defaults: QuickAddDefaults } | null>(null);

  const controls = useMemo((): QuickAddControls => {
    const defaultsByRouteKey = new Map<string, QuickAddDefaults>();
    return {
      openQuickAdd(callerDefaults) {
        const defaults =
          callerDefaults ?? getRouteDefaults(defaultsByRouteKey, account.getContext().today);
        // With the keyboard open, a snackbar would cover the field.
        hideSnackbar();
        setRequest((previous) => ({ id: (previous?.id ?? 0) + 1, defaults }));
      },
      registerRouteDefaults(routeKey, routeDefaults) {
        defaultsByRouteKey.set(routeKey, routeDefaults);
        return () => defaultsByRouteKey.delete(routeKey);
      },
    };
  }, [account, hideSnackbar]);

  return (
    <QuickAddContext value={controls}>
      {children}
      {request && (
        <QuickAddSheet
          key={request.id}
          defaults={request.defaults}
          onClose={() => setRequest(null)}
        />
      )}
    </QuickAddContext>
  );
}
