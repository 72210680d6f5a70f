/** Returns a value whose `subscribe(listener)` reports it at once and after each `setValue`. */
export function createObservable(initialValue) {
  const listeners = new Set();
  let value = initialValue;
  return {
    getValue: () => value,
    setValue(nextValue) {
      value = nextValue;
      listeners.forEach((listener) => listener(value));
    },
    subscribe(listener) {
      listeners.add(listener);
      listener(value);
      return () => listeners.delete(listener);
    },
  };
}
