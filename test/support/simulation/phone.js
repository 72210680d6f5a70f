import { createConnectionError } from '../../../src/services/requests';
import { createStore } from '../../../src/store/createStore';
import { startSync } from '../../../src/sync/startSync';

const STORAGE_WRITE_MS = 1;

/**
 * Returns a phone on `device` that can be killed between any two storage writes and can lose the reply of a
 * commit. `storedMutations` collects every mutation that reached storage, by id.
 */
export function createSimulatedPhone(device) {
  const { storage, database } = device.services;
  const phone = {
    device,
    store: null,
    storedMutations: new Map(),
    shouldLoseReply: false,
    launchApp,
    killApp: null,
  };

  function recordStoredMutations(key, text) {
    if (key.includes('/mutationQueue/')) {
      JSON.parse(text).value.mutations.forEach((mutation) =>
        phone.storedMutations.set(mutation.id, mutation),
      );
    }
  }

  function launchApp() {
    let isKilled = false;
    let lastWrite = Promise.resolve();
    // The code of a killed app never continues.
    const haltIfKilled = () => (isKilled ? new Promise(() => {}) : undefined);

    function delayWrite(write) {
      lastWrite = lastWrite
        .then(() => new Promise((resolve) => setTimeout(resolve, STORAGE_WRITE_MS)))
        .then(haltIfKilled)
        .then(write);
      return lastWrite;
    }

    async function runTransaction(update) {
      await haltIfKilled();
      const result = await database.runTransaction(update);
      if (phone.shouldLoseReply) {
        phone.shouldLoseReply = false;
        throw createConnectionError();
      }
      return result;
    }

    const services = {
      ...device.services,
      database: { ...database, runTransaction },
      storage: {
        ...storage,
        setItem: (key, text) =>
          delayWrite(() => storage.setItem(key, text)).then(() => recordStoredMutations(key, text)),
        multiRemove: (keys) => delayWrite(() => storage.multiRemove(keys)),
      },
    };
    // A new process starts with the SDK's network enabled.
    database.setNetworkEnabled(true);
    phone.store = createStore(services);
    const stopSync = startSync({ store: phone.store, services });
    phone.killApp = () => {
      isKilled = true;
      stopSync();
    };
  }

  launchApp();
  return phone;
}
