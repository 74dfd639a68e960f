export function createListeners<Value, Answer = void>() {
  const listeners = new Set<(value: Value) => Answer>();
  return {
    add(listener: (value: Value) => Answer) {
      listeners.add(listener);
      return () => void listeners.delete(listener);
    },
    emit: (value: Value) => [...listeners].map((listener) => listener(value)),
    count: () => listeners.size,
    clear: () => listeners.clear(),
  };
}
