import { MAX_URLS_PER_REQUEST, MEDIA_URL_LIFETIME_MS, parseRemoteId } from '../domain/media/remoteIds';

// The rows of one screen ask for their images within this time.
const BATCH_DELAY_MS = 30;
// The rest of the lifetime lets a video that has started play to its end.
const URL_REUSE_MS = MEDIA_URL_LIFETIME_MS / 2;

/** Returns `requestUrl(remoteId)`, which shares one call of `getMediaUrls` between simultaneous requests. */
function createUrlBatcher(callFunction) {
  let openBatch = null;

  function startBatch(stableId) {
    const batch = { stableId, remoteIds: [], isSent: false };
    batch.response = new Promise((resolve) => setTimeout(resolve, BATCH_DELAY_MS)).then(() => {
      batch.isSent = true;
      return callFunction('getMediaUrls', { stableId, remoteIds: batch.remoteIds });
    });
    return batch;
  }

  return async function requestUrl(remoteId) {
    const { stableId } = parseRemoteId(remoteId);
    const canJoinBatch =
      openBatch?.stableId === stableId &&
      !openBatch.isSent &&
      openBatch.remoteIds.length < MAX_URLS_PER_REQUEST;
    if (!canJoinBatch) {
      openBatch = startBatch(stableId);
    }
    openBatch.remoteIds.push(remoteId);
    const { urls } = await openBatch.response;
    if (!urls[remoteId]) {
      throw new Error(`getMediaUrls returned no URL for remoteId ${remoteId}`);
    }
    return urls[remoteId];
  };
}

/** Returns the MediaStore: files in a private S3 bucket, reached through URLs that the functions presign. */
export function createMediaStore({ callFunction, mediaFiles }) {
  const requestUrl = createUrlBatcher(callFunction);
  const urlsByRemoteId = new Map();

  return {
    /** `onProgress` receives the fraction that was sent, and `signal` aborts the transfer. */
    async upload({ uri, mimeType, byteCount, stableId, scope }, onProgress, signal) {
      const { remoteId, url } = await callFunction('createUploadUrl', {
        stableId,
        scope,
        mimeType,
        byteCount,
      });
      const reportBytes = (sentByteCount) => onProgress?.(sentByteCount / byteCount);
      const status = await mediaFiles.sendFile({ uri, url, mimeType, onProgress: reportBytes, signal });
      if (status !== 200) {
        throw new Error(`Upload of remoteId ${remoteId} failed with HTTP status ${status}`);
      }
      return { remoteId };
    },

    async getUrl(remoteId) {
      const cachedUrl = urlsByRemoteId.get(remoteId);
      if (cachedUrl && Date.now() < cachedUrl.expiresAt) {
        return cachedUrl.url;
      }
      const url = await requestUrl(remoteId);
      urlsByRemoteId.set(remoteId, { url, expiresAt: Date.now() + URL_REUSE_MS });
      return url;
    },

    async remove(remoteId) {
      urlsByRemoteId.delete(remoteId);
      await callFunction('removeMedia', { stableId: parseRemoteId(remoteId).stableId, remoteId });
    },
  };
}
