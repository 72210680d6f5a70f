import { Share } from 'react-native';

/** Android shares only `message`, so the address is part of it. */
export function shareListing({ horseName, url }) {
  return Share.share({ title: horseName, message: `${horseName}: ${url}` });
}
