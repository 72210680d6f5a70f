import { useRef } from 'react';

/** Closes a modal first and runs the chosen action once it is hidden, so the action can present anything. */
export function useDeferredAction(onClose) {
  const actionRef = useRef(null);

  function closeThenRun(action) {
    actionRef.current = action;
    onClose();
  }

  function handleHidden() {
    const action = actionRef.current;
    actionRef.current = null;
    action?.();
  }

  return { closeThenRun, handleHidden };
}
