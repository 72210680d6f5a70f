import '../src/polyfills';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { registerRootComponent } from 'expo';
import { Platform } from 'react-native';
import { App } from '../src/App';
import { createId } from '../src/services/createId';
import { createFirebaseServices } from '../src/services/firebase';
import { createEmulatorClients } from './emulatorClients';
import { createFakeMediaStore } from './fakes/mediaStore';
import { createFakePush } from './fakes/push';
import { createFakeSocialSignIn } from './fakes/socialSignIn';

// Some native modules throw when a browser imports them, so only one of the two files is evaluated.
const { authPersistence, platformServices } =
  Platform.OS === 'web' ? require('./browserServices') : require('./phoneServices');

const host = process.env.EXPO_PUBLIC_BACKEND_HOST ?? '127.0.0.1';
const firebaseServices = createFirebaseServices(
  createEmulatorClients({ host, persistence: authPersistence }),
);

const services = {
  ...firebaseServices,
  ...platformServices,
  storage: AsyncStorage,
  createId,
  mediaStore: createFakeMediaStore({ ...firebaseServices, ...platformServices }),
  push: createFakePush(),
  socialSignIn: createFakeSocialSignIn(),
};

registerRootComponent(() => <App services={services} />);
