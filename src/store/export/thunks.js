import { buildWorkbook, EXPORT_SHEETS, XLSX_MIME_TYPE } from '../../domain/export/workbook';
import { applyChange } from '../../domain/records/changes';
import { buildCollectionQuery } from '../../domain/records/queries';
import { parseRecords } from '../../domain/records/records';
import { toFileName } from '../../domain/text/format';
import { toCalendarDate } from '../../domain/time/calendar';
import { selectStableMutations } from '../mutations/selectors';
import { selectStable } from '../session/selectors';

function applyQueuedChanges(state, collection, records) {
  const recordsById = new Map(records.map((record) => [record.id, record]));
  const queuedChanges = selectStableMutations(state).flatMap(({ changes }) => changes);
  for (const change of queuedChanges.filter((queuedChange) => queuedChange.collection === collection)) {
    recordsById.set(change.id, applyChange(recordsById.get(change.id), change));
  }
  return [...recordsById.values()].filter(Boolean);
}

/**
 * Reads all of the stable's records from the server, adds this phone's unsent edits, and shares them as an
 * xlsx file. `onProgress` receives the number of sheets read.
 */
export function exportRecords(onProgress) {
  return async (_dispatch, getState, { database, documents }) => {
    const state = getState();
    const { id: stableId, name, timeZone } = selectStable(state);
    const recordsByCollection = {};
    for (const [index, { collection }] of EXPORT_SHEETS.entries()) {
      const serverDocuments = await database.getDocuments(buildCollectionQuery({ stableId, collection }));
      recordsByCollection[collection] = applyQueuedChanges(
        state,
        collection,
        parseRecords(collection, serverDocuments),
      );
      onProgress(index + 1);
    }
    await documents.shareFile({
      fileName: toFileName(`${name} ${toCalendarDate(Date.now(), timeZone)}`, 'xlsx'),
      bytes: await buildWorkbook(recordsByCollection, timeZone),
      mimeType: XLSX_MIME_TYPE,
    });
  };
}
