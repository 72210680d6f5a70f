import { buildWorkbook } from '../../src/domain/export/workbook';

/** Returns the bytes of the export of `recordsByCollection`. */
export function exportWorkbook(recordsByCollection, timeZone = 'UTC') {
  return buildWorkbook({
    timeZone,
    readPages: ({ collection }, onPage) => onPage(recordsByCollection[collection] ?? []),
  });
}
