import { getQueuePrefix } from './storageKeys';

function mergeById(lists) {
  return [...new Map(lists.flat().map((entry) => [entry.id, entry])).values()];
}

function isQueue(value) {
  return Array.isArray(value?.mutations) && Array.isArray(value?.rejections);
}

/**
 * Reads the mutation queue of `userId` and returns it with the key to write it to.
 * An unreadable queue is never overwritten: later edits go to the next numbered key, and the two are
 * merged if a later launch can read both.
 */
export async function readQueue(valueStorage, userId) {
  const prefix = getQueuePrefix(userId);
  const keys = (await valueStorage.listKeys(prefix)).sort();
  const values = await Promise.all(keys.map((key) => valueStorage.readValue(key).catch(() => null)));
  const readableKeys = keys.filter((_, index) => isQueue(values[index]));
  const queues = values.filter(isQueue);

  const queue = {
    mutations: mergeById(queues.map(({ mutations }) => mutations)),
    rejections: mergeById(queues.map(({ rejections }) => rejections)),
  };
  const nextIndex = Math.max(-1, ...keys.map((key) => Number(key.slice(prefix.length)))) + 1;
  const [queueKey = `${prefix}${nextIndex}`, ...mergedKeys] = readableKeys;
  if (mergedKeys.length > 0) {
    await valueStorage.writeValue(queueKey, queue);
    await Promise.all(mergedKeys.map((key) => valueStorage.writeValue(key, undefined)));
  }
  return { queue, queueKey, hasUnreadableQueue: readableKeys.length < keys.length };
}
