import { getHorseScope } from '../../../src/domain/media/scopes';
import { isLiveRecord } from '../../../src/domain/records/records';
import { defineRecordTrigger } from '../common/recordTrigger';
import { releaseMedia } from '../media/releaseMedia';
import { deleteHorseRecords } from './deleteHorseRecords';
import { updateOffspring } from './updateOffspring';

export function createHorseFunctions({ objectStorage }) {
  async function handleHorseWrite({ stableId, record, previousRecord }) {
    if (record.deleted) {
      await deleteHorseRecords({ stableId, horseId: record.id, objectStorage });
    } else if (isLiveRecord(previousRecord)) {
      await releaseMedia({
        stableId,
        scopes: [getHorseScope(record.id)],
        previousIds: previousRecord.photoIds,
        currentIds: record.photoIds,
      });
      await updateOffspring({ stableId, record, previousRecord });
    }
  }

  return {
    handleHorseWrite: defineRecordTrigger({ collection: 'horses', timeoutSeconds: 540 }, handleHorseWrite),
  };
}
