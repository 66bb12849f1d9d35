import { useNavigationState } from '@react-navigation/native';
import { useLayoutEffect, useState, type ReactNode } from 'react';
import { Provider } from 'react-redux';
import type { AccountStore } from '../store/accountStore';
import { useAccount } from '../store/hooks';
import { Scene } from './Scene';

type StoreView = AccountStore & { refreshState: () => void };

/** Returns a view of `store` whose state changes only on `refreshState`. */
function createStoreView(store: AccountStore): StoreView {
  const listeners = new Set<() => void>();
  let state = store.getState();
  return {
    ...store,
    getState: () => state,
    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
    refreshState() {
      state = store.getState();
      for (const listener of listeners) listener();
    },
  };
}

type PausedWhenHiddenProps = { routeKey: string; children: ReactNode };

/** Unselected tabs stay mounted. This stops their queries, so they add nothing to an edit's cost. */
export function PausedWhenHidden({ routeKey, children }: PausedWhenHiddenProps): ReactNode {
  const { store } = useAccount();
  const [view] = useState(() => createStoreView(store));
  const isSelected = useNavigationState(({ routes, index }) => routes[index]?.key === routeKey);

  useLayoutEffect(() => {
    if (!isSelected) return;
    view.refreshState();
    return store.subscribe(view.refreshState);
  }, [isSelected, store, view]);

  return (
    <Provider store={view}>
      <Scene isVisible={isSelected}>{children}</Scene>
    </Provider>
  );
}
