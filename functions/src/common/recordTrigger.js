import { onDocumentWritten } from 'firebase-functions/firestore';
import { decodeSnapshot } from '../../../src/domain/records/instants';
import { parseRecord } from '../../../src/domain/records/records';

/**
 * Defines a trigger that runs `handleWrite({ stableId, record, previousRecord })` after each write to
 * `collection`. Either record can be a tombstone, and `previousRecord` is null on the first write.
 * Delivery is at least once and unordered, so `handleWrite` must be idempotent.
 */
export function defineRecordTrigger({ collection, ...functionOptions }, handleWrite) {
  const options = { document: `stables/{stableId}/${collection}/{id}`, retry: true, ...functionOptions };
  return onDocumentWritten(options, async ({ data, params }) => {
    const record = parseRecord(collection, decodeSnapshot(data.after));
    if (record) {
      const previousRecord = parseRecord(collection, decodeSnapshot(data.before));
      await handleWrite({ stableId: params.stableId, record, previousRecord });
    }
  });
}
