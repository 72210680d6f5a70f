import { Directory, File, Paths } from 'expo-file-system';
import { Image } from 'expo-image';

const UPLOAD_DIRECTORY_NAME = 'uploads';

// iOS moves the document directory when the app is updated, so the store holds only file names.
function getFile(fileName) {
  return new File(Paths.document, UPLOAD_DIRECTORY_NAME, fileName);
}

/** The photos and videos on the phone: files that wait for their upload, and cached images. */
export const mediaFiles = {
  /** Moves the file at `uri` to `fileName`, where the system does not purge it. Repeating it does nothing. */
  persistFile(uri, fileName) {
    if (!getFile(fileName).exists) {
      new Directory(Paths.document, UPLOAD_DIRECTORY_NAME).create({ idempotent: true });
      new File(uri).moveSync(getFile(fileName));
    }
  },

  getFileUri: (fileName) => getFile(fileName).uri,

  removeFile(fileName) {
    if (getFile(fileName).exists) {
      getFile(fileName).delete();
    }
  },

  /** Streams the file at `uri` from disk in a PUT request to `url`. Resolves to the HTTP status. */
  async sendFile({ uri, url, mimeType, onProgress, signal }) {
    const { status } = await new File(uri).upload(url, {
      httpMethod: 'PUT',
      headers: { 'Content-Type': mimeType },
      onProgress: ({ bytesSent }) => onProgress(bytesSent),
      signal,
    });
    return status;
  },

  cacheImage: (fileName, cacheKey) => Image.writeToCacheAsync(getFile(fileName).uri, cacheKey),

  /** Resolves to the URI of the image that is cached under `cacheKey`, or to null. */
  async getCachedImageUri(cacheKey) {
    const path = await Image.getCachePathAsync(cacheKey);
    return path && `file://${path}`;
  },

  clearImageCache: () => Promise.all([Image.clearDiskCache(), Image.clearMemoryCache()]),
};
