import XLSX from '@e965/xlsx/dist/xlsx.mini.min.js';
import { sortByKey } from '../arrays';
import { mapBatches, yieldToEventLoop } from '../batches';
import { isLiveRecord } from '../records/records';
import { HORSE_SHEETS } from './horseSheets';
import { TEAM_SHEETS } from './teamSheets';

export const EXPORT_SHEETS = [...HORSE_SHEETS, ...TEAM_SHEETS];
export const XLSX_MIME_TYPE = 'application/vnd.openxmlformats-officedocument.spreadsheetml.sheet';

const ROWS_PER_BATCH = 1000;
const MAX_COLUMN_WIDTH = 60;
const TEXT_FORMAT = '@';

/** Text gets the text type and format, so that it is never read as a formula or a number, even when edited. */
function toCell(value) {
  if (typeof value === 'number') {
    return { t: 'n', v: value };
  }
  if (typeof value === 'boolean') {
    return toCell(value ? 'Yes' : 'No');
  }
  return value ? { t: 's', v: value, z: TEXT_FORMAT } : null;
}

function getColumnWidth(rows, columnIndex) {
  const lengths = rows.slice(0, ROWS_PER_BATCH).map((cells) => String(cells[columnIndex]?.v ?? '').length);
  return Math.min(MAX_COLUMN_WIDTH, Math.max(...lengths) + 2);
}

/** Rows are in the order of their first two columns, and then of creation. */
async function buildWorksheet(columns, records, context) {
  const buildRow = (record) => columns.map(([, getValue]) => toCell(getValue(record, context)));
  const batches = await mapBatches(
    sortByKey(records, ({ createdAt = 0 }) => createdAt),
    { batchSize: ROWS_PER_BATCH, processBatch: (batch) => batch.map(buildRow) },
  );
  const dataRows = sortByKey(batches.flat(), ([first, second]) =>
    `${first?.v ?? ''}\n${second?.v ?? ''}`.toLowerCase(),
  );
  const rows = [columns.map(([heading]) => toCell(heading)), ...dataRows];

  const worksheet = XLSX.utils.aoa_to_sheet(rows, { dense: true });
  worksheet['!cols'] = columns.map((_, columnIndex) => ({ wch: getColumnWidth(rows, columnIndex) }));
  worksheet['!autofilter'] = { ref: worksheet['!ref'] };
  return worksheet;
}

/** Returns the bytes of an xlsx file. `recordsByCollection` includes tombstones, which name deleted horses. */
export async function buildWorkbook(recordsByCollection, timeZone) {
  const recordsByPath = new Map(
    Object.entries(recordsByCollection).flatMap(([collection, records]) =>
      records.map((record) => [`${collection}/${record.id}`, record]),
    ),
  );
  const context = { timeZone, getRecord: (collection, id) => recordsByPath.get(`${collection}/${id}`) };

  const workbook = XLSX.utils.book_new();
  for (const { name, collection, columns } of EXPORT_SHEETS) {
    const records = (recordsByCollection[collection] ?? []).filter(isLiveRecord);
    XLSX.utils.book_append_sheet(workbook, await buildWorksheet(columns, records, context), name);
  }
  await yieldToEventLoop();
  return new Uint8Array(
    XLSX.write(workbook, { type: 'array', bookType: 'xlsx', bookSST: true, compression: true }),
  );
}
