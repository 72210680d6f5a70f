const getStorageKey = (fileName) => `forelock-preview/uploads/${fileName}`;

/** Keeps each file's URL in localStorage. A photo is a data URL, and so survives a reload. */
export const browserMediaFiles = {
  persistFile: (uri, fileName) => localStorage.setItem(getStorageKey(fileName), uri),
  getFileUri: (fileName) => localStorage.getItem(getStorageKey(fileName)),
  removeFile: (fileName) => localStorage.removeItem(getStorageKey(fileName)),

  async sendFile({ uri, url, mimeType, onProgress, signal }) {
    const body = await (await fetch(uri)).blob();
    const { status } = await fetch(url, {
      method: 'PUT',
      headers: { 'Content-Type': mimeType },
      body,
      signal,
    });
    onProgress(body.size);
    return status;
  },

  // The browser's HTTP cache replaces the image cache.
  cacheImage: async () => {},
  getCachedImageUri: async () => null,
  clearImageCache: async () => {},
};
