import { useLayoutEffect, useState, type ReactNode } from 'react';
import { Provider, useStore } from 'react-redux';
import { createEmitter } from '../services/emitter';
import type { AccountStore } from '../store/accountStore';

const useAccountStore = useStore.withTypes<AccountStore>();

type StoreView = AccountStore & { refreshState: () => void };

/** Returns a view of `store` whose state changes only on `refreshState`. */
function createStoreView(store: AccountStore): StoreView {
  const emitter = createEmitter();
  let state = store.getState();
  return {
    ...store,
    getState: () => state,
    subscribe: emitter.subscribe,
    refreshState() {
      state = store.getState();
      emitter.emitEvent();
    },
  };
}

type PausableStoreProps = { isPaused: boolean; children: ReactNode };

/** Hidden screens stay mounted. This stops their queries, so they add nothing to an edit's cost. */
export function PausableStore({ isPaused, children }: PausableStoreProps): ReactNode {
  const store = useAccountStore();
  const [view] = useState(() => createStoreView(store));

  useLayoutEffect(() => {
    if (isPaused) return;
    view.refreshState();
    return store.subscribe(view.refreshState);
  }, [isPaused, store, view]);

  return <Provider store={view}>{children}</Provider>;
}
