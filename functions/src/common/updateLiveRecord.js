import { isLiveRecord } from '../../../src/domain/records/records';
import { runTransaction } from './documents';
import { readRecord, writeRecord } from './records';

/** Writes `changedFields` in a transaction of its own. Resolves to false if there is no live record to write. */
export function updateLiveRecord({ changedFields, userId, ...location }) {
  return runTransaction(async (transaction) => {
    const previousRecord = await readRecord(location, transaction);
    if (isLiveRecord(previousRecord)) {
      writeRecord(transaction, { ...location, previousRecord, changedFields, userId });
    }
    return isLiveRecord(previousRecord);
  });
}
