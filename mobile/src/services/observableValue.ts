/** A value outside React, in the form that `useSyncExternalStore` reads. */
export type ObservableValue<T> = {
  getValue: () => T;
  setValue: (value: T) => void;
  subscribe: (listener: () => void) => () => void;
};

export function createObservableValue<T>(initialValue: T): ObservableValue<T> {
  const listeners = new Set<() => void>();
  let currentValue = initialValue;
  return {
    getValue: () => currentValue,
    setValue(value) {
      currentValue = value;
      for (const listener of listeners) listener();
    },
    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
  };
}
