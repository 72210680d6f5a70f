import { sortByKey } from '../arrays';
import { mapBatches } from '../batches';
import { isLiveRecord } from '../records/records';
import { HORSE_SHEETS } from './horseSheets';
import { TEAM_SHEETS } from './teamSheets';
import { createXlsxWriter } from './xlsxWriter';

/** A sheet is `{ name, collection, columns }`. One that grows every day also has an `orderField`. */
export const EXPORT_SHEETS = [...HORSE_SHEETS, ...TEAM_SHEETS];

const ROWS_PER_BATCH = 250;
const WIDE_HEADING_PATTERN = /^(Notes?|Description|Message|Instructions|Task|Page)$/;

function toCellValue(value) {
  if (typeof value === 'boolean') {
    return value ? 'Yes' : 'No';
  }
  return value;
}

function getLayout({ name, columns }) {
  const headings = columns.map(([heading]) => heading);
  return {
    name,
    headings,
    columnWidths: headings.map((heading) => (WIDE_HEADING_PATTERN.test(heading) ? 50 : 18)),
  };
}

function buildRows({ columns }, records, context) {
  return records
    .filter(isLiveRecord)
    .map((record) => columns.map(([, getValue]) => toCellValue(getValue(record, context))));
}

/** Returns the records by id of each sheet without an `orderField`. Tombstones name deleted horses. */
async function readWholeCollections(readPages) {
  const recordsByCollection = {};
  for (const sheet of EXPORT_SHEETS.filter(({ orderField }) => !orderField)) {
    const recordsById = new Map();
    await readPages(sheet, (records) => records.forEach((record) => recordsById.set(record.id, record)));
    recordsByCollection[sheet.collection] = recordsById;
  }
  return recordsByCollection;
}

/**
 * Returns the bytes of an xlsx file. `readPages(sheet, onPage)` supplies each sheet's records. A sheet with an
 * `orderField` is written page by page, and the others in the order of their first two columns.
 * `onProgress` receives the number of finished sheets.
 */
export async function buildWorkbook({ readPages, timeZone, onProgress }) {
  const recordsByCollection = await readWholeCollections(readPages);
  const context = { timeZone, getRecord: (collection, id) => recordsByCollection[collection].get(id) };
  const writer = createXlsxWriter();
  const writeRows = (rows) => mapBatches(rows, { batchSize: ROWS_PER_BATCH, processBatch: writer.addRows });

  for (const [index, sheet] of EXPORT_SHEETS.entries()) {
    writer.openSheet(getLayout(sheet));
    if (sheet.orderField) {
      await readPages(sheet, (records) => writeRows(buildRows(sheet, records, context)));
    } else {
      const rows = buildRows(sheet, [...recordsByCollection[sheet.collection].values()], context);
      await writeRows(sortByKey(rows, ([first, second]) => `${first}\n${second}`.toLowerCase()));
    }
    onProgress?.(index + 1);
  }
  return writer.closeFile();
}
