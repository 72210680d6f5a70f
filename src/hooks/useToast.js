import { createContext, useContext } from 'react';

export const ShowToastContext = createContext(null);

/** Returns `showToast({ message, actionLabel?, onAction? })`. */
export function useToast() {
  return useContext(ShowToastContext);
}
