import { isActiveCycle } from '../../../src/domain/breeding/cycles';
import { getScopePrefix } from '../../../src/domain/media/remoteIds';
import { getHorseScope } from '../../../src/domain/media/scopes';
import { getRecordPath } from '../../../src/domain/records/paths';
import { buildCollectionQuery } from '../../../src/domain/records/queries';
import { isOpenTask } from '../../../src/domain/tasks/schema';
import { getReference } from '../common/documents';
import { updateRecords } from '../common/records';

const TOMBSTONE = { deleted: true };
const OWNED_COLLECTIONS = ['feedPlanItems', 'tackItems', 'notes', 'messages', 'channels', 'media'];

function unlinkHorse(record, field, horseId) {
  return { [field]: record[field].filter((id) => id !== horseId) };
}

function getTaskChange(task, field, horseId) {
  if (!isOpenTask(task) || !task.horseIds.includes(horseId)) {
    return null;
  }
  const changedFields = unlinkHorse(task, field, horseId);
  return changedFields.horseIds.length === 0 ? TOMBSTONE : changedFields;
}

/** Emptying `mediaIds` makes the listing's trigger delete its own photos and videos. */
function getListingChange({ status, mediaIds }) {
  const nextStatus = status === 'sold' ? 'sold' : 'withdrawn';
  return status === nextStatus && mediaIds.length === 0 ? null : { status: nextStatus, mediaIds: [] };
}

function getCycleChange(cycle) {
  return isActiveCycle(cycle) ? { status: 'closed' } : null;
}

// `getChange(record, field, horseId)` runs for each record whose `field` holds the horse. Null skips it.
const CASCADE_STEPS = [
  { collection: 'saleListings', field: 'horseId', getChange: getListingChange },
  { collection: 'tasks', field: 'horseIds', getChange: getTaskChange },
  { collection: 'breedingCycles', field: 'mareId', getChange: getCycleChange },
  { collection: 'contacts', field: 'horseIds', getChange: unlinkHorse },
  { collection: 'members', field: 'sharedHorseIds', getChange: unlinkHorse },
  { collection: 'invitations', field: 'sharedHorseIds', getChange: unlinkHorse },
  ...OWNED_COLLECTIONS.map((collection) => ({ collection, field: 'horseId', getChange: () => TOMBSTONE })),
];

/** Removes what belongs to the deleted horse `horseId`. A second run changes nothing. */
export async function deleteHorseRecords({ stableId, horseId, objectStorage }) {
  for (const { collection, field, getChange } of CASCADE_STEPS) {
    const filter = [field, field.endsWith('Ids') ? 'array-contains' : '==', horseId];
    await updateRecords({
      stableId,
      collection,
      query: buildCollectionQuery({ stableId, collection, filter }),
      getChangedFields: (record) => getChange(record, field, horseId),
    });
  }
  await getReference(getRecordPath(stableId, 'mareLocks', horseId)).delete();
  await objectStorage.removePrefix(getScopePrefix(stableId, getHorseScope(horseId)));
}
