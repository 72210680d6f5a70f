export const FORMAT_VERSION = 1;

// A UTF-16 code unit takes at most 3 bytes of UTF-8, so a chunk stays under 1 MB.
// Android can write, but not read, a value over about 2 MB.
const MAX_CHUNK_LENGTH = 330_000;
const CHUNK_SEPARATOR = '#';

function splitText(text) {
  const chunks = [];
  let startIndex = 0;
  while (startIndex < text.length) {
    const isInsideSurrogatePair = text.codePointAt(startIndex + MAX_CHUNK_LENGTH - 1) > 0xffff;
    const endIndex = startIndex + MAX_CHUNK_LENGTH + (isInsideSurrogatePair ? 1 : 0);
    chunks.push(text.slice(startIndex, endIndex));
    startIndex = endIndex;
  }
  return chunks;
}

/**
 * Stores versioned JSON values of any size in `storage`, which has the AsyncStorage interface.
 * A large value is written to new chunk keys before its own key points at them, so an interrupted
 * write leaves the previous value readable.
 */
export function createValueStorage({ storage, createId }) {
  const chunkKeysByKey = new Map();

  async function parseValue(key, text) {
    const { formatVersion, value, chunkKeys } = JSON.parse(text);
    if (formatVersion !== FORMAT_VERSION) {
      throw new Error(`formatVersion of "${key}" must be ${FORMAT_VERSION}, received ${formatVersion}`);
    }
    if (!chunkKeys) {
      return value;
    }
    chunkKeysByKey.set(key, chunkKeys);
    const chunks = await Promise.all(chunkKeys.map((chunkKey) => storage.getItem(chunkKey)));
    return parseValue(key, chunks.join(''));
  }

  async function replaceChunks(key, chunkKeys) {
    const obsoleteKeys = chunkKeysByKey.get(key) ?? [];
    chunkKeysByKey.set(key, chunkKeys);
    await removeKeys(obsoleteKeys);
  }

  async function removeKeys(keys) {
    if (keys.length > 0) {
      await storage.multiRemove(keys);
    }
  }

  async function listAllKeys(prefix) {
    return (await storage.getAllKeys()).filter((key) => key.startsWith(prefix));
  }

  return {
    /** Resolves to undefined for an absent `key`, and rejects for an unreadable one. */
    async readValue(key) {
      const text = await storage.getItem(key);
      return text === null ? undefined : parseValue(key, text);
    },

    /** A `value` of undefined removes `key`. */
    async writeValue(key, value) {
      if (value === undefined) {
        await removeKeys([key]);
        return replaceChunks(key, []);
      }
      const text = JSON.stringify({ formatVersion: FORMAT_VERSION, value });
      if (text.length <= MAX_CHUNK_LENGTH) {
        await storage.setItem(key, text);
        return replaceChunks(key, []);
      }
      const chunkPrefix = `${key}${CHUNK_SEPARATOR}${createId()}`;
      const chunkEntries = splitText(text).map((chunk, index) => [`${chunkPrefix}.${index}`, chunk]);
      const chunkKeys = chunkEntries.map(([chunkKey]) => chunkKey);
      await storage.multiSet(chunkEntries);
      await storage.setItem(key, JSON.stringify({ formatVersion: FORMAT_VERSION, chunkKeys }));
      return replaceChunks(key, chunkKeys);
    },

    async listKeys(prefix) {
      return (await listAllKeys(prefix)).filter((key) => !key.includes(CHUNK_SEPARATOR));
    },

    async removePrefix(prefix) {
      await removeKeys(await listAllKeys(prefix));
    },
  };
}
