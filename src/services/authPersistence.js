import AsyncStorage from '@react-native-async-storage/async-storage';
// Only the React Native build of firebase/auth has this export, and ESLint resolves another build.
// eslint-disable-next-line import/named
import { getReactNativePersistence } from 'firebase/auth';

export function createAuthPersistence() {
  return getReactNativePersistence(AsyncStorage);
}
