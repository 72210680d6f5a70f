import { Asset } from 'expo-asset';
import { getDocumentAsync } from 'expo-document-picker';
import { Directory, File, Paths } from 'expo-file-system';
import { printToFileAsync } from 'expo-print';
import { shareAsync } from 'expo-sharing';

// A4 in points. iOS takes its margins from here, and Android from the @page rule.
const PAGE_OPTIONS = { width: 595, height: 842, margins: { top: 40, right: 40, bottom: 40, left: 40 } };

function getSharedDirectory() {
  return new Directory(Paths.cache, 'shared');
}

async function shareFile({ fileName, bytes, mimeType }) {
  const file = new File(getSharedDirectory(), fileName);
  file.create({ intermediates: true, overwrite: true });
  file.write(bytes);
  await shareAsync(file.uri, { mimeType, dialogTitle: fileName });
}

/** Files that enter and leave the app: spreadsheets and PDFs. */
export const documents = {
  shareFile,

  /** Resolves to `{ name, byteCount, readBytes }`, or null if the user cancels. */
  async pickFile() {
    // Android reports CSV files under many MIME types, so the picker is not filtered.
    const { assets } = await getDocumentAsync({ copyToCacheDirectory: true });
    if (!assets) {
      return null;
    }
    const file = new File(assets[0].uri);
    return { name: assets[0].name, byteCount: file.size, readBytes: () => file.bytes() };
  },

  async sharePdf({ fileName, html }) {
    const renderedFile = new File((await printToFileAsync({ html, ...PAGE_OPTIONS })).uri);
    const bytes = await renderedFile.bytes();
    renderedFile.delete();
    await shareFile({ fileName, bytes, mimeType: 'application/pdf' });
  },

  /** The print renderer cannot load local files, so a bundled font is embedded as a data URL. */
  async getFontUrl(fontModule) {
    const { localUri } = await Asset.fromModule(fontModule).downloadAsync();
    return `data:font/ttf;base64,${await new File(localUri).base64()}`;
  },

  /** The receiving app can read a file after the share sheet has closed, so files stay until sign-out. */
  removeSharedFiles() {
    const directory = getSharedDirectory();
    if (directory.exists) {
      directory.delete();
    }
  },
};
