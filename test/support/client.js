// The real store and sync code without screens.
import { LISTENED_COLLECTION_NAMES } from '../../src/domain/records/collections';
import { createStore } from '../../src/store/createStore';
import { selectQueuedCount } from '../../src/store/mutations/selectors';
import { selectIsLoaded } from '../../src/store/records/selectors';
import { selectIsRehydrated, selectSessionStatus } from '../../src/store/session/selectors';
import { signIn } from '../../src/store/session/thunks';
import { startSync } from '../../src/sync/startSync';
import { createMemoryDevice, getMemoryAccount } from './memoryStable';
import { addCleanup } from './setup/cleanup';
import { waitUntil } from './waitUntil';

function selectIsStableLoaded(state) {
  return (
    selectSessionStatus(state) === 'ready' &&
    LISTENED_COLLECTION_NAMES.every((name) => selectIsLoaded(state, name))
  );
}

/** Launches the app's store on `device`, with whatever its storage holds. */
export async function launchClient(device) {
  const store = createStore(device.services);
  const stopSync = startSync({ store, services: device.services });
  addCleanup(stopSync);

  const select = (selector, ...parameters) => selector(store.getState(), ...parameters);
  const waitForState = (selector, ...parameters) =>
    waitUntil(() => select(selector, ...parameters), { intervalMs: 5 });
  await waitForState(selectIsRehydrated);

  async function closeApp() {
    stopSync();
    await store.persistor.flush();
  }

  return {
    ...device,
    store,
    dispatch: store.dispatch,
    select,
    waitForState,
    waitForEmptyQueue: () => waitForState((state) => selectQueuedCount(state) === 0),
    waitForStable: () => waitForState(selectIsStableLoaded),

    closeApp,

    /** Returns the client of the next launch. */
    async restartApp() {
      await closeApp();
      return launchClient(device);
    },
  };
}

/** Launches a client on `device`, signs in as `account` and waits until its stable has loaded. */
export async function startClient(device, account) {
  const client = await launchClient(device);
  await client.dispatch(signIn(account));
  await client.waitForStable();
  return client;
}

export function startMemoryClient(stable, userId = 'anna') {
  return startClient(createMemoryDevice(stable.server), getMemoryAccount(userId));
}
