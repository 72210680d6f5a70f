import './src/polyfills';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { registerRootComponent } from 'expo';
import { App } from './src/App';
import { createAuthPersistence } from './src/services/authPersistence';
import { createId } from './src/services/createId';
import { DatePicker } from './src/services/DatePicker';
import { createFirebaseClients, createFirebaseServices } from './src/services/firebase';
import { validateFirebaseConfig } from './src/services/firebaseConfig';
import { network } from './src/services/network';

const config = validateFirebaseConfig({
  apiKey: process.env.EXPO_PUBLIC_FIREBASE_API_KEY,
  projectId: process.env.EXPO_PUBLIC_FIREBASE_PROJECT_ID,
  appId: process.env.EXPO_PUBLIC_FIREBASE_APP_ID,
});
const firebaseServices = createFirebaseServices(
  createFirebaseClients({ config, persistence: createAuthPersistence() }),
);

const services = {
  ...firebaseServices,
  storage: AsyncStorage,
  network,
  createId,
  DatePicker,
};

registerRootComponent(() => <App services={services} />);
