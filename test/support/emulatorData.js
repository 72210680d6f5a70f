import { readFileSync } from 'node:fs';
import { readLiveRecords, readRecord } from '../../functions/src/common/records';
import { buildCollectionQuery } from '../../src/domain/records/queries';

export {
  seedAccount,
  seedMember,
  seedRecords,
  seedStable,
  writeDocument,
} from '../../dev/seed/emulatorAdmin';
export { readDocument, readDocuments } from '../../functions/src/common/documents';

/** Returns the record or its tombstone as the server has it, or null. */
export function readServerRecord(stableId, collection, id) {
  return readRecord({ stableId, collection, id });
}

export function listServerRecords(stableId, collection) {
  return readLiveRecords(collection, buildCollectionQuery({ stableId, collection }));
}

/** Returns the mails that the local SMTP sink has received for `address`. */
export function listMails(address) {
  const lines = readFileSync('dev/.build/mailbox.jsonl', 'utf8').split('\n').slice(0, -1);
  return lines.map((line) => JSON.parse(line)).filter(({ to }) => to === address);
}
