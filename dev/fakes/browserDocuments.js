import { Asset } from 'expo-asset';
import { getDocumentAsync } from 'expo-document-picker';

function downloadFile(fileName, blob) {
  Object.assign(document.createElement('a'), { href: URL.createObjectURL(blob), download: fileName }).click();
}

export const browserDocuments = {
  async pickFile() {
    const { assets } = await getDocumentAsync({ base64: false });
    if (!assets) {
      return null;
    }
    const [{ file }] = assets;
    return {
      name: file.name,
      byteCount: file.size,
      readBytes: async () => new Uint8Array(await file.arrayBuffer()),
    };
  },

  shareFile: async ({ fileName, bytes, mimeType }) =>
    downloadFile(fileName, new Blob([bytes], { type: mimeType })),

  /** Opens the page in a new tab, from which the browser prints it. */
  async sharePdf({ html }) {
    window.open(URL.createObjectURL(new Blob([html], { type: 'text/html' })));
  },

  getFontUrl: async (fontModule) => new URL(Asset.fromModule(fontModule).uri, window.location.href).href,

  removeSharedFiles() {},
};
