import type { QuickAddDefaults } from '@nowlane/core';
import { useRoute } from '@react-navigation/native';
import { createContext, useContext, useEffect } from 'react';

export type { QuickAddDefaults };

export type QuickAddControls = {
  /** Without `defaults`, those of the current route apply. */
  openQuickAdd: (defaults?: QuickAddDefaults) => void;
  /** Returns the function that removes the registration. */
  registerRouteDefaults: (routeKey: string, defaults: QuickAddDefaults) => () => void;
};

export const QuickAddContext = createContext<QuickAddControls | null>(null);

/** The returned object is stable, so opening the sheet does not render its callers again. */
export function useQuickAdd(): QuickAddControls {
  const controls = useContext(QuickAddContext);
  if (!controls) throw new Error('useQuickAdd requires a QuickAddProvider ancestor.');
  return controls;
}

/** Sets the defaults that apply while the calling screen is the current route. */
export function useQuickAddDefaults(defaults: QuickAddDefaults): void {
  const { registerRouteDefaults } = useQuickAdd();
  const { key } = useRoute();
  useEffect(() => registerRouteDefaults(key, defaults), [registerRouteDefaults, key, defaults]);
}
