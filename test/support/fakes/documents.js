/** Tests set `nextFile` to `{ name, bytes }` and read `sharedFiles`. */
export function createFakeDocuments() {
  const documents = {
    nextFile: null,
    sharedFiles: [],
    async pickFile() {
      const file = documents.nextFile;
      return file && { name: file.name, byteCount: file.bytes.length, readBytes: async () => file.bytes };
    },
    shareFile: async (file) => documents.sharedFiles.push(file),
    sharePdf: async (file) => documents.sharedFiles.push(file),
    getFontUrl: async () => 'data:font/ttf;base64,',
    removeSharedFiles: () => documents.sharedFiles.splice(0),
  };
  return documents;
}
