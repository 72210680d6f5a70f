import { deleteApp } from 'firebase/app';
import { inMemoryPersistence } from 'firebase/auth';
import backendConfig from '../../dev/backendConfig.json';
import { createEmulatorClients } from '../../dev/emulatorClients';
import { createRandomId } from '../../dev/seed/buildRecord';
import { createFirebaseServices } from '../../src/services/firebase';
import { createDeviceServices } from './fakes/deviceServices';
import { addCleanup } from './setup/cleanup';
import { startTcpProxy } from './tcpProxy';

const EMULATOR_NAMES = ['auth', 'firestore', 'functions'];
const RECONNECT_INTERVAL_MS = 8000;

/**
 * Returns a phone, `{ services, setOnline }`, whose real Firebase adapters reach the emulators through
 * proxies. `setOnline(false)` cuts its connections.
 */
export async function createEmulatorDevice({ roundTripMs } = {}) {
  const proxies = await Promise.all(
    EMULATOR_NAMES.map((name) => startTcpProxy(backendConfig.ports[name], roundTripMs)),
  );
  const ports = Object.fromEntries(EMULATOR_NAMES.map((name, index) => [name, proxies[index].port]));
  const clients = createEmulatorClients({
    host: '127.0.0.1',
    ports,
    persistence: inMemoryPersistence,
    appName: createRandomId(),
  });
  const firebaseServices = createFirebaseServices(clients);
  const services = { ...createDeviceServices(firebaseServices), ...firebaseServices };

  // The emulator's gRPC stream can stall, or miss a write, when another client's stream is cut.
  // Reopening it inside the SDK recovers without restarting the app's listeners.
  const reconnectTimer = setInterval(() => {
    services.database.setNetworkEnabled(false);
    services.database.setNetworkEnabled(services.network.getValue());
  }, RECONNECT_INTERVAL_MS);

  addCleanup(async () => {
    clearInterval(reconnectTimer);
    await deleteApp(clients.app);
    proxies.forEach((proxy) => proxy.stopProxy());
  });

  return {
    services,
    async setOnline(isOnline) {
      proxies.forEach((proxy) => proxy.setConnected(isOnline));
      services.network.setValue(isOnline);
    },
  };
}

/** Returns the `services` of a phone on which `account` is signed in, for calling functions directly. */
export async function signInToEmulator(account) {
  const { services } = await createEmulatorDevice();
  await services.auth.signIn(account);
  return services;
}
