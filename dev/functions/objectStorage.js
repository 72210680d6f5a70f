import backendConfig from '../backendConfig.json';
import { MEDIA_BASE_URL } from './publicUrls';

const LOOPBACK_URL = `http://127.0.0.1:${backendConfig.ports.media}`;

/** Returns the functions' object storage on the development media server. */
export function createFakeObjectStorage() {
  async function removeKey(key) {
    await fetch(`${LOOPBACK_URL}/${key}`, { method: 'DELETE' });
  }

  return {
    createUploadUrl: async (key, { mimeType, byteCount }) =>
      `${MEDIA_BASE_URL}/${key}?${new URLSearchParams({ mimeType, byteCount })}`,
    createDownloadUrl: async (key) => `${MEDIA_BASE_URL}/${key}`,
    readObject: (key, range) => fetch(`${LOOPBACK_URL}/${key}`, { headers: range ? { range } : {} }),
    removeObject: removeKey,
    removePrefix: removeKey,
  };
}
