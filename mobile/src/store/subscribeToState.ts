import type { AccountState, AccountStore } from './accountStore';

/** Calls `onChange` whenever the selected value changes. Returns the function that unsubscribes. */
export function subscribeToState<T>(
  store: AccountStore,
  selectValue: (state: AccountState) => T,
  onChange: (value: T) => void,
): () => void {
  let value = selectValue(store.getState());
  return store.subscribe(() => {
    const nextValue = selectValue(store.getState());
    if (nextValue === value) return;
    value = nextValue;
    onChange(nextValue);
  });
}
