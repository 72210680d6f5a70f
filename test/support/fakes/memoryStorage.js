const ANDROID_MAX_READABLE_BYTES = 2 * 1024 * 1024;
const CONFIGURED_CAPACITY_BYTES = 200 * 1024 * 1024;

/** Returns an AsyncStorage with Android's limits. Tests can inspect `values` and lower `capacityBytes`. */
export function createMemoryStorage(initialEntries = []) {
  const values = new Map(initialEntries);
  const getByteCount = (key) => Buffer.byteLength(values.get(key) ?? '');
  let usedBytes = [...values.keys()].reduce((sum, key) => sum + getByteCount(key), 0);

  const storage = {
    values,
    capacityBytes: CONFIGURED_CAPACITY_BYTES,

    async getItem(key) {
      if (getByteCount(key) > ANDROID_MAX_READABLE_BYTES) {
        throw new Error('Row too big to fit into CursorWindow');
      }
      return values.get(key) ?? null;
    },

    async setItem(key, value) {
      const nextUsedBytes = usedBytes - getByteCount(key) + Buffer.byteLength(value);
      if (nextUsedBytes > storage.capacityBytes) {
        throw new Error('database or disk is full');
      }
      usedBytes = nextUsedBytes;
      // Native storage holds UTF-8, which cannot represent half of a surrogate pair.
      values.set(key, value.toWellFormed());
    },

    async multiSet(entries) {
      for (const [key, value] of entries) {
        await storage.setItem(key, value);
      }
    },

    async multiRemove(keys) {
      for (const key of keys) {
        usedBytes -= getByteCount(key);
        values.delete(key);
      }
    },

    getAllKeys: async () => [...values.keys()],
  };
  return storage;
}
