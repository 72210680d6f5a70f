import { groupByKey } from '../../domain/arrays';
import { buildExportQuery } from '../../domain/export/queries';
import { buildWorkbook } from '../../domain/export/workbook';
import { XLSX_MIME_TYPE } from '../../domain/export/xlsxParts';
import { applyChange } from '../../domain/records/changes';
import { parseRecords } from '../../domain/records/records';
import { toFileName } from '../../domain/text/format';
import { getToday } from '../../domain/time/calendar';
import { selectStableMutations } from '../mutations/selectors';
import { selectStable, selectStableId } from '../session/selectors';

/** Returns the `readPages` that gives the server's records with this phone's queued changes. */
function createPageReader(state, database) {
  const queuedChanges = selectStableMutations(state).flatMap(({ changes }) => changes);

  return async function readPages({ collection, orderField }, onPage) {
    const unappliedChanges = groupByKey(
      queuedChanges.filter((change) => change.collection === collection),
      ({ id }) => id,
    );

    function applyQueuedChanges(id, record) {
      const changes = unappliedChanges.get(id) ?? [];
      unappliedChanges.delete(id);
      return changes.reduce(applyChange, record);
    }

    const query = buildExportQuery({ stableId: selectStableId(state), collection, orderField });
    await database.readPages(query, (documents) =>
      onPage(parseRecords(collection, documents).map((record) => applyQueuedChanges(record.id, record))),
    );
    const queuedRecords = [...unappliedChanges.keys()].map((id) => applyQueuedChanges(id, undefined));
    await onPage(queuedRecords.filter(Boolean));
  };
}

/** Shares all of the stable's records as an xlsx file. `onProgress` receives the number of finished sheets. */
export function exportRecords(onProgress) {
  return async (_dispatch, getState, { database, documents }) => {
    const { name, timeZone } = selectStable(getState());
    await documents.shareFile({
      fileName: toFileName(`${name} ${getToday(timeZone)}`, 'xlsx'),
      bytes: await buildWorkbook({ readPages: createPageReader(getState(), database), timeZone, onProgress }),
      mimeType: XLSX_MIME_TYPE,
    });
  };
}
