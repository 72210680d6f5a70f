// SheetJS holds every cell in memory: 1.5 GB for one year of a typical stable's feed logs.
// This writer compresses rows as they arrive.
import { strToU8, Zip, ZipDeflate } from 'fflate';
import { buildPackageFiles, buildRowXml, buildSheetStart, SHEET_END } from './xlsxParts';

const EXCEL_MAX_ROW_COUNT = 1_048_576;

function joinChunks(chunks) {
  const bytes = new Uint8Array(chunks.reduce((sum, chunk) => sum + chunk.length, 0));
  let offset = 0;
  for (const chunk of chunks) {
    bytes.set(chunk, offset);
    offset += chunk.length;
  }
  return bytes;
}

/** Returns a writer of one xlsx file. A sheet that reaches `maxRowCount` continues on a numbered one. */
export function createXlsxWriter(maxRowCount = EXCEL_MAX_ROW_COUNT) {
  const chunks = [];
  const zip = new Zip((error, chunk) => {
    if (error) {
      throw error;
    }
    chunks.push(chunk);
  });
  const sheetNames = [];
  let sheet;

  function openFile(path) {
    const file = new ZipDeflate(path, { level: 1 });
    zip.add(file);
    return file;
  }

  function closeSheet() {
    sheet?.file.push(strToU8(SHEET_END), true);
  }

  /** `layout` is `{ name, headings, columnWidths }`. */
  function openSheet(layout, partNumber = 1) {
    closeSheet();
    sheetNames.push(partNumber === 1 ? layout.name : `${layout.name} ${partNumber}`);
    sheet = {
      layout,
      partNumber,
      rowCount: 1,
      file: openFile(`xl/worksheets/sheet${sheetNames.length}.xml`),
    };
    sheet.file.push(strToU8(buildSheetStart(layout)));
  }

  /** Each of `rows` is a list of text, numbers and nulls. */
  function addRows(rows) {
    const sheetRows = rows.slice(0, maxRowCount - sheet.rowCount);
    sheet.file.push(
      strToU8(sheetRows.map((values, index) => buildRowXml(values, sheet.rowCount + index + 1)).join('')),
    );
    sheet.rowCount += sheetRows.length;
    if (sheetRows.length < rows.length) {
      openSheet(sheet.layout, sheet.partNumber + 1);
      addRows(rows.slice(sheetRows.length));
    }
  }

  /** Returns the bytes of the file. */
  function closeFile() {
    closeSheet();
    for (const [path, xml] of Object.entries(buildPackageFiles(sheetNames))) {
      openFile(path).push(strToU8(xml), true);
    }
    zip.end();
    return joinChunks(chunks);
  }

  return { openSheet, addRows, closeFile };
}
