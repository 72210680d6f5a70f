import AsyncStorage from '@react-native-async-storage/async-storage';
import { registerRootComponent } from 'expo';
import { App } from './src/App';
import { requireVariables } from './src/domain/environment';
import './src/polyfills';
import { createAuthPersistence } from './src/services/authPersistence';
import { createId } from './src/services/createId';
import { DatePicker } from './src/services/DatePicker';
import { deviceContacts } from './src/services/deviceContacts';
import { documents } from './src/services/documents';
import { createFirebaseClients, createFirebaseServices } from './src/services/firebase';
import { mediaFiles } from './src/services/mediaFiles';
import { mediaPicker } from './src/services/mediaPicker';
import { createMediaStore } from './src/services/mediaStore';
import { network } from './src/services/network';
import { createPush } from './src/services/push';
import { createSocialSignIn } from './src/services/socialSignIn';

// Expo inlines a variable only where it is written out in full.
const variables = {
  EXPO_PUBLIC_FIREBASE_API_KEY: process.env.EXPO_PUBLIC_FIREBASE_API_KEY,
  EXPO_PUBLIC_FIREBASE_PROJECT_ID: process.env.EXPO_PUBLIC_FIREBASE_PROJECT_ID,
  EXPO_PUBLIC_FIREBASE_APP_ID: process.env.EXPO_PUBLIC_FIREBASE_APP_ID,
};
requireVariables(variables);

const config = {
  apiKey: variables.EXPO_PUBLIC_FIREBASE_API_KEY,
  projectId: variables.EXPO_PUBLIC_FIREBASE_PROJECT_ID,
  appId: variables.EXPO_PUBLIC_FIREBASE_APP_ID,
};
const firebaseServices = createFirebaseServices(
  createFirebaseClients({ config, persistence: createAuthPersistence() }),
);

const services = {
  ...firebaseServices,
  storage: AsyncStorage,
  network,
  createId,
  DatePicker,
  mediaFiles,
  mediaPicker,
  mediaStore: createMediaStore({ callFunction: firebaseServices.callFunction, mediaFiles }),
  deviceContacts,
  documents,
  push: createPush(),
  socialSignIn: createSocialSignIn({
    apiKey: config.apiKey,
    googleIosClientId: process.env.EXPO_PUBLIC_GOOGLE_IOS_CLIENT_ID,
    googleAndroidClientId: process.env.EXPO_PUBLIC_GOOGLE_ANDROID_CLIENT_ID,
    appleClientId: process.env.EXPO_PUBLIC_APPLE_CLIENT_ID,
  }),
};

registerRootComponent(() => <App services={services} />);
