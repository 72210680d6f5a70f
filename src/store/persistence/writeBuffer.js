const RETRY_DELAY_MS = 2000;

/**
 * Serialises storage writes and keeps only the latest value per key. A failed write stays pending and
 * is retried. `onResult(isSuccessful)` runs after each batch.
 */
export function createWriteBuffer({ valueStorage, onResult }) {
  const pendingWrites = new Map();
  let lastOperation = Promise.resolve();
  let retryTimer;

  function runExclusive(operation) {
    const result = lastOperation.then(operation);
    lastOperation = result.catch(() => {});
    return result;
  }

  async function storeWrite(write) {
    await valueStorage.writeValue(write.key, write.value);
    if (pendingWrites.get(write.key) === write) {
      pendingWrites.delete(write.key);
    }
  }

  async function storeWrites(batch, kind) {
    const results = await Promise.allSettled(batch.filter((write) => write.kind === kind).map(storeWrite));
    return results.every(({ status }) => status === 'fulfilled');
  }

  function reportResult(isSuccessful) {
    clearTimeout(retryTimer);
    if (!isSuccessful) {
      retryTimer = setTimeout(() => runExclusive(storeBatch), RETRY_DELAY_MS);
    }
    onResult(isSuccessful);
  }

  // Partitions go first: a stored cursor never skips a record that was not stored, and a committed
  // result is stored before its mutation leaves the stored queue.
  async function storeBatch() {
    const batch = [...pendingWrites.values()];
    if (batch.length > 0) {
      const isCacheStored = (await storeWrites(batch, 'partition')) && (await storeWrites(batch, 'cursors'));
      const areSlicesStored = await storeWrites(batch, 'slice');
      reportResult(isCacheStored && areSlicesStored);
    }
  }

  return {
    runExclusive,

    addWrites(writes) {
      writes.forEach((write) => pendingWrites.set(write.key, write));
      return runExclusive(storeBatch);
    },

    removePrefix(prefix) {
      const keys = [...pendingWrites.keys()].filter((key) => key.startsWith(prefix));
      keys.forEach((key) => pendingWrites.delete(key));
      return runExclusive(() => valueStorage.removePrefix(prefix));
    },
  };
}
