import type { QuickAddDefaults } from '@nowlane/core';
import { useMemo, useState, type ReactNode } from 'react';
import { useSnackbar } from '../../components/SnackbarProvider';
import { getMainRoute } from '../../config/navigationRef';
import { QuickAddSheet } from './QuickAddSheet';
import { QuickAddContext, type QuickAddControls } from './useQuickAdd';

export function QuickAddProvider({ children }: { children: ReactNode }): ReactNode {
  const { hideSnackbar } = useSnackbar();
  // The id restarts a sheet that is already open, so that it takes the new defaults.
  const [request, setRequest] = useState<{ id: number; defaults: QuickAddDefaults } | null>(null);

  const controls = useMemo((): QuickAddControls => {
    const defaultsByRouteKey = new Map<string, QuickAddDefaults>();
    return {
      openQuickAdd(defaults = defaultsByRouteKey.get(getMainRoute()?.key ?? '') ?? {}) {
        // With the keyboard open, a snackbar would cover the field.
        hideSnackbar();
        setRequest((previous) => ({ id: (previous?.id ?? 0) + 1, defaults }));
      },
      registerRouteDefaults(routeKey, routeDefaults) {
        defaultsByRouteKey.set(routeKey, routeDefaults);
        return () => defaultsByRouteKey.delete(routeKey);
      },
    };
  }, [hideSnackbar]);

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
