type Emitter<T> = {
  emitEvent: (event: T) => void;
  /** Returns the function that unsubscribes `listener`. */
  subscribe: (listener: (event: T) => void) => () => void;
};

export function createEmitter<T = void>(): Emitter<T> {
  const listeners = new Set<(event: T) => void>();
  return {
    emitEvent(event) {
      for (const listener of listeners) listener(event);
    },
    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
  };
}
