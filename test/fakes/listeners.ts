export interface Listeners<Value> {
  /** Returns a function that removes the listener. */
  addListener: (listener: (value: Value) => void) => () => void;
  emit: (value: Value) => void;
  getListenerCount: () => number;
}

export function createListeners<Value = void>(): Listeners<Value> {
  const listeners = new Set<(value: Value) => void>();
  return {
    addListener: (listener) => {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
    emit: (value) => [...listeners].forEach((listener) => listener(value)),
    getListenerCount: () => listeners.size,
  };
}
