import { openURL } from 'expo-linking';
import { useToast } from './useToast';

/** Returns `openUrl(url)`, which tells the user if no app can open `url`, as on a tablet for "tel:". */
export function useOpenUrl() {
  const showToast = useToast();
  return async function openUrl(url) {
    try {
      await openURL(url);
    } catch {
      showToast({ message: 'That couldn’t be opened on this device.' });
    }
  };
}
