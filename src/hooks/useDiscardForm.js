import { useEffect, useState } from 'react';
import { useFormContext, useFormState } from 'react-hook-form';

/** Returns `discardForm(leaveScreen)`, which lets `leaveScreen` close the enclosing `FormScreen` without its prompt. */
export function useDiscardForm() {
  const { reset, getValues } = useFormContext();
  const { isDirty } = useFormState();
  const [request, setRequest] = useState(null);

  // The timer lets the screen drop its guard against leaving first.
  useEffect(() => {
    const timer = request && !isDirty ? setTimeout(request.leaveScreen) : undefined;
    return () => clearTimeout(timer);
  }, [isDirty, request]);

  return function discardForm(leaveScreen) {
    reset(getValues());
    setRequest({ leaveScreen });
  };
}
