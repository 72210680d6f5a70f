import { useRef } from 'react';
import { getUserMessage } from '../domain/errors';

/**
 * Returns the press handler that validates `form` and calls `onSubmit(fields)`, once at a time.
 * If `onSubmit` rejects, its message becomes the form's root error, which `FormError` displays.
 */
export function useFormSubmit(form, onSubmit) {
  const isSubmittingRef = useRef(false);

  return async function submitForm() {
    if (isSubmittingRef.current) {
      return;
    }
    isSubmittingRef.current = true;
    try {
      await form.handleSubmit((fields) => onSubmit(fields))();
    } catch (error) {
      form.setError('root', { message: getUserMessage(error) });
    }
    isSubmittingRef.current = false;
  };
}
