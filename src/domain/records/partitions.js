import { COLLECTIONS } from './collections';

// Stored keys depend on this count: changing it needs a new format version.
const HASH_PARTITION_COUNT = 64;

function hashId(id) {
  let hash = 0;
  for (let index = Math.max(0, id.length - 6); index < id.length; index += 1) {
    hash = (hash * 37 + id.charCodeAt(index)) % 65521;
  }
  return hash;
}

/** Returns the key of the cache partition that holds `record`. */
export function getPartitionKey(collection, record) {
  const { partitionField } = COLLECTIONS[collection];
  return partitionField ? record[partitionField] : String(hashId(record.id) % HASH_PARTITION_COUNT);
}
