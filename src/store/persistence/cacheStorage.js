import { COLLECTIONS } from '../../domain/records/collections';
import { getCursorsKey, getPartitionsPrefix } from './storageKeys';

/** Reads the cache of one stable. A collection with an unreadable partition loses its cursor and reloads. */
export async function readCache(valueStorage, { userId, stableId }) {
  const prefix = getPartitionsPrefix({ userId, stableId });
  const readOrNull = (key) => valueStorage.readValue(key).catch(() => null);
  const keys = await valueStorage.listKeys(prefix);
  const [header, ...partitions] = await Promise.all(
    [getCursorsKey({ userId, stableId }), ...keys].map(readOrNull),
  );

  const cursors = { ...header?.cursors };
  const collections = {};
  keys.forEach((key, index) => {
    const [collection, partitionKey] = key.slice(prefix.length).split('/');
    if (!partitions[index]) {
      delete cursors[collection];
    } else if (collection in COLLECTIONS) {
      collections[collection] ??= {};
      collections[collection][partitionKey] = partitions[index];
    }
  });
  return { userId, stableId, accessKey: header?.accessKey ?? null, cursors, collections };
}

function listChangedKeys(previous, next) {
  return Object.keys(next).filter((key) => next[key] !== previous[key]);
}

/** Returns the writes `{ kind, key, value }` from `previousCache` to `cache`. An empty partition is removed. */
export function listCacheWrites(previousCache, cache) {
  const prefix = getPartitionsPrefix(cache);
  const writes = listChangedKeys(previousCache.collections, cache.collections).flatMap((collection) => {
    const partitions = cache.collections[collection];
    return listChangedKeys(previousCache.collections[collection] ?? {}, partitions).map((partitionKey) => ({
      kind: 'partition',
      key: `${prefix}${collection}/${partitionKey}`,
      value: Object.keys(partitions[partitionKey]).length > 0 ? partitions[partitionKey] : undefined,
    }));
  });
  if (cache.cursors !== previousCache.cursors) {
    const { accessKey, cursors } = cache;
    writes.push({ kind: 'cursors', key: getCursorsKey(cache), value: { accessKey, cursors } });
  }
  return writes;
}
