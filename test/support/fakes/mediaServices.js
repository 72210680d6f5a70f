import { addUploadModes } from '../../../dev/fakes/mediaStore';
import { createRandomId } from '../../../dev/seed/buildRecord';
import { PHOTO_MIME_TYPE, VIDEO_MIME_TYPE } from '../../../src/domain/media/limits';
import { buildRemoteId } from '../../../src/domain/media/remoteIds';

export function buildAsset(fields) {
  return { kind: 'photo', uri: 'file:///library/bella', byteCount: 3_000_000, durationSec: null, ...fields };
}

/** Tests can inspect `contentsByUri`, which holds every file on the phone. */
function createMemoryFiles() {
  const contentsByUri = new Map();
  const cachedKeys = new Set();
  const getFileUri = (fileName) => `file:///documents/${fileName}`;
  return {
    contentsByUri,
    getFileUri,
    persistFile(uri, fileName) {
      contentsByUri.set(getFileUri(fileName), contentsByUri.get(uri));
      contentsByUri.delete(uri);
    },
    removeFile: (fileName) => contentsByUri.delete(getFileUri(fileName)),
    async sendFile({ uri, url, mimeType, onProgress }) {
      const body = contentsByUri.get(uri);
      const { status } = await fetch(url, { method: 'PUT', headers: { 'Content-Type': mimeType }, body });
      onProgress(body.length);
      return status;
    },
    cacheImage: async (_fileName, cacheKey) => cachedKeys.add(cacheKey),
    getCachedImageUri: async (cacheKey) => (cachedKeys.has(cacheKey) ? `file:///images/${cacheKey}` : null),
    clearImageCache: async () => cachedKeys.clear(),
  };
}

/** Tests can replace `assets`, which is what the user picks. */
function createMemoryPicker({ contentsByUri }) {
  function createFile(content, mimeType) {
    const uri = `file:///cache/${createRandomId()}`;
    contentsByUri.set(uri, content);
    return { uri, mimeType, byteCount: content.length };
  }

  const mediaPicker = {
    assets: [buildAsset()],
    pickAssets: async () => mediaPicker.assets,
    async prepareAsset({ kind, content = 'file content' }) {
      const display = createFile(content, kind === 'video' ? VIDEO_MIME_TYPE : PHOTO_MIME_TYPE);
      return {
        width: 1600,
        height: 1200,
        files: { display, thumbnail: createFile(content, PHOTO_MIME_TYPE) },
      };
    },
  };
  return mediaPicker;
}

/** Tests can inspect `remoteIds`, which lists the stored files. */
function createMemoryMediaStore(auth) {
  const remoteIds = new Set();
  return addUploadModes({
    remoteIds,
    async upload({ stableId, scope }) {
      const remoteId = buildRemoteId({
        stableId,
        scope,
        authorId: auth.getUserId(),
        randomId: createRandomId(),
      });
      remoteIds.add(remoteId);
      return { remoteId };
    },
    getUrl: async (remoteId) => `https://media.test.example/${remoteId}`,
    remove: async (remoteId) => remoteIds.delete(remoteId),
  });
}

export function createMediaServices({ auth }) {
  const mediaFiles = createMemoryFiles();
  return {
    mediaFiles,
    mediaPicker: createMemoryPicker(mediaFiles),
    mediaStore: createMemoryMediaStore(auth),
  };
}
