/**
 * Runs `start(value)` while `selectValue(state)` is truthy, and restarts it when the value changes.
 * `start` returns the function that stops it, and so does `watchState`.
 */
export function watchState(store, selectValue, start) {
  let currentValue = null;
  let stopCurrent = null;
  let isRestarting = false;

  function handleChange() {
    // `start` can dispatch, which calls this function again. The outer loop picks that change up.
    if (isRestarting) {
      return;
    }
    isRestarting = true;
    while (selectValue(store.getState()) !== currentValue) {
      currentValue = selectValue(store.getState());
      stopCurrent?.();
      stopCurrent = currentValue ? start(currentValue) : null;
    }
    isRestarting = false;
  }

  const unsubscribe = store.subscribe(handleChange);
  handleChange();
  return () => {
    // Redux still calls a listener that is removed during a dispatch.
    isRestarting = true;
    unsubscribe();
    stopCurrent?.();
  };
}

/** Returns one function that calls each of `stopFunctions`. */
export function combineStops(stopFunctions) {
  return () => stopFunctions.forEach((stop) => stop());
}
