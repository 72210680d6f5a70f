import { connectAuthEmulator } from 'firebase/auth';
import { connectFirestoreEmulator } from 'firebase/firestore';
import { connectFirestoreEmulator as connectLiteFirestoreEmulator } from 'firebase/firestore/lite';
import { connectFunctionsEmulator } from 'firebase/functions';
import { createFirebaseClients } from '../src/services/firebase';
import backendConfig from './backendConfig.json';

/** Returns the app's Firebase clients, connected to the emulators at `host`. */
export function createEmulatorClients({ host, ports = backendConfig.ports, persistence, appName }) {
  const config = { apiKey: 'demo-api-key', projectId: backendConfig.projectId };
  const clients = createFirebaseClients({ config, persistence, appName });
  connectAuthEmulator(clients.auth, `http://${host}:${ports.auth}`, { disableWarnings: true });
  connectFirestoreEmulator(clients.firestore, host, ports.firestore);
  connectLiteFirestoreEmulator(clients.liteFirestore, host, ports.firestore);
  connectFunctionsEmulator(clients.functions, host, ports.functions);
  return clients;
}
