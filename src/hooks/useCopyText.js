import { setStringAsync } from 'expo-clipboard';
import { useToast } from './useToast';

/** Returns `copyText(text, name)`, which copies `text` and shows a toast that begins with `name`. */
export function useCopyText() {
  const showToast = useToast();

  return async function copyText(text, name) {
    await setStringAsync(text);
    showToast({ message: `${name} copied` });
  };
}
