import { breedingCycles, breedingEvents, embryos } from '../breeding/collections';
import { channels, messages } from '../chat/collections';
import { contacts } from '../contacts/collections';
import { horses } from '../horses/collections';
import { media } from '../media/collections';
import { notes } from '../notes/collections';
import { feedLogs, feedPlanItems } from '../nutrition/collections';
import { enquiries, saleListings } from '../sales/collections';
import { tackItems } from '../tack/collections';
import { tasks } from '../tasks/collections';
import { invitations, members } from '../team/collections';

/**
 * The synced collections under `stables/{stableId}`. Each entry has:
 *
 * - `schema`: the content fields and their defaults.
 * - `getScope(membership)`: the part that a member may read (see scopes.js).
 * - `tombstoneFields`: the fields that a deleted record keeps.
 *
 * and optionally:
 *
 * - `partitionField`: an immutable field that partitions the cache. The default is a hash of the id.
 * - `window: { durationMs, getFilters(startAt) }`: only records that match a filter are loaded and kept.
 * - `isLoadedOnDemand`: no listener starts with the stable.
 * - `hasDeterministicIds`: a record can be created over its own tombstone.
 * - `serverTimeFields`: instants that the server sets on create.
 * - `getTitle(record)` and `displayFields`: how the conflict prompt and the Sync screen show a record.
 *   A display field is `{ label, valueLabels?, collection?, formatValue?(value, record) }`.
 * - `getDependentFields(record)`: fields to reset when "Keep mine" merges two edits into an invalid record.
 * - `isSameOutcome(change, serverRecord)`: true drops the whole mutation without a prompt.
 * - `describeDuplicate(serverRecord, context)`: a message for the user whose create lost to `serverRecord`.
 * - `describeObsoleteChange(change, serverRecord)`: a reason that rejects a conflicting change without a prompt.
 * - `refreshCreate(change, serverRecords)`: rebuilds a create that copies another record of its mutation from
 *   the server's version of that record. Null skips the create.
 * - `getLockKey(record)`: mutations of records with the same key keep their order.
 * - `enforceInvariants({ record, previousRecord, readRecord })`: runs in the transaction. It throws a
 *   UserFacingError, or returns writes `{ collection, id, fields }` to unsynced documents (null deletes).
 */
export const COLLECTIONS = {
  members,
  invitations,
  horses,
  tasks,
  feedPlanItems,
  feedLogs,
  media,
  notes,
  tackItems,
  breedingCycles,
  breedingEvents,
  embryos,
  saleListings,
  enquiries,
  contacts,
  channels,
  messages,
};

export const COLLECTION_NAMES = Object.keys(COLLECTIONS);

export const LISTENED_COLLECTION_NAMES = COLLECTION_NAMES.filter(
  (name) => !COLLECTIONS[name].isLoadedOnDemand,
);
