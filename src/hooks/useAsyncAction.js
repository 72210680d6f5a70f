import { useState } from 'react';
import { getUserMessage } from '../domain/errors';
import { useToast } from './useToast';

/** Wraps the async `action` of a button. A failure shows as a toast, and `isPending` drives its spinner. */
export function useAsyncAction(action) {
  const showToast = useToast();
  const [isPending, setIsPending] = useState(false);

  async function runAction(...parameters) {
    setIsPending(true);
    try {
      await action(...parameters);
    } catch (error) {
      showToast({ message: getUserMessage(error) });
    }
    setIsPending(false);
  }

  return [runAction, isPending];
}
