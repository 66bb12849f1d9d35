import { useEffect, useSyncExternalStore } from 'react';
import { useQuickAdd } from '../quickAdd/useQuickAdd';
import { pendingQuickAdd } from './pendingEntries';

/** Opens Quick add for a link, a widget, an app icon action or shared text. */
export function PendingQuickAddOpener(): null {
  const { openQuickAdd } = useQuickAdd();
  const defaults = useSyncExternalStore(pendingQuickAdd.subscribe, pendingQuickAdd.getValue);

  useEffect(() => {
    if (!defaults) return;
    pendingQuickAdd.setValue(null);
    openQuickAdd(defaults);
  }, [defaults, openQuickAdd]);

  return null;
}
