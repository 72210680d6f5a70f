import { listCacheWrites, readCache } from './cacheStorage';
import { readQueue } from './queueStorage';
import { getDeviceKey, getUserKey } from './storageKeys';
import { createValueStorage, FORMAT_VERSION } from './valueStorage';
import { createWriteBuffer } from './writeBuffer';

const DEVICE_SLICE_NAMES = ['session', 'preferences'];
const USER_SLICE_NAMES = ['viewState', 'uploadQueue', 'inbox'];

export const PERSISTED_SLICE_NAMES = [...DEVICE_SLICE_NAMES, ...USER_SLICE_NAMES, 'mutationQueue', 'records'];

/**
 * Returns the storage engine for redux-persist. It receives the unserialised state and writes only the
 * slices and cache partitions that changed, each under a key of its device, user or stable.
 */
export function createStateStorage({ storage, createId, onWriteResult, onUnreadableQueue }) {
  const valueStorage = createValueStorage({ storage, createId });
  const writeBuffer = createWriteBuffer({ valueStorage, onResult: onWriteResult });
  const queueKeysByUserId = new Map();
  let storedState = {};

  async function readSlices(sliceNames, getKey) {
    const values = await Promise.all(
      sliceNames.map((name) => valueStorage.readValue(getKey(name)).catch(() => undefined)),
    );
    const entries = sliceNames.map((name, index) => [name, values[index]]);
    return Object.fromEntries(entries.filter(([, value]) => value));
  }

  async function readUserSlices(userId) {
    const { queue, queueKey, hasUnreadableQueue } = await readQueue(valueStorage, userId);
    queueKeysByUserId.set(userId, queueKey);
    if (hasUnreadableQueue) {
      onUnreadableQueue();
    }
    const slices = await readSlices(USER_SLICE_NAMES, (name) => getUserKey(userId, name));
    return { ...slices, mutationQueue: queue };
  }

  function listSliceWrites(state) {
    const userId = state.session.user?.id;
    const keyEntries = DEVICE_SLICE_NAMES.map((name) => [name, getDeviceKey(name)]);
    if (userId) {
      keyEntries.push(['mutationQueue', queueKeysByUserId.get(userId)]);
      keyEntries.push(...USER_SLICE_NAMES.map((name) => [name, getUserKey(userId, name)]));
    }
    return keyEntries
      .filter(([name]) => state[name] !== storedState[name])
      .map(([name, key]) => ({ kind: 'slice', key, value: state[name] }));
  }

  return {
    async getItem() {
      const deviceSlices = await readSlices(DEVICE_SLICE_NAMES, getDeviceKey);
      const userId = deviceSlices.session?.user?.id;
      const userSlices = userId ? await readUserSlices(userId) : {};
      return { ...deviceSlices, ...userSlices, _persist: { version: FORMAT_VERSION } };
    },

    setItem(_key, state) {
      const cacheWrites = state.records.stableId ? listCacheWrites(storedState.records, state.records) : [];
      const writes = [...cacheWrites, ...listSliceWrites(state)];
      storedState = { ...state };
      return writeBuffer.addWrites(writes);
    },

    /** Declares `cache`, which was just read, as the base that the next `setItem` compares against. */
    setStoredCache(cache) {
      storedState = { ...storedState, records: cache };
    },

    readUserSlices: (userId) => writeBuffer.runExclusive(() => readUserSlices(userId)),
    readCache: (cacheKey) => writeBuffer.runExclusive(() => readCache(valueStorage, cacheKey)),
    removePrefix: writeBuffer.removePrefix,
  };
}
