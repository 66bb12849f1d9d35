import { createEmitter } from './emitter';

/** A value outside React, in the form that `useSyncExternalStore` reads. */
export type ObservableValue<T> = {
  getValue: () => T;
  setValue: (value: T) => void;
  subscribe: (listener: () => void) => () => void;
};

export function createObservableValue<T>(initialValue: T): ObservableValue<T> {
  const emitter = createEmitter();
  let currentValue = initialValue;
  return {
    getValue: () => currentValue,
    setValue(value) {
      currentValue = value;
      emitter.emitEvent();
    },
    subscribe: emitter.subscribe,
  };
}
