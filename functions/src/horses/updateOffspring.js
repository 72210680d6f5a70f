import isEqual from 'fast-deep-equal';
import { applyAncestorChange } from '../../../src/domain/pedigree/edits';
import { ANCESTOR_PATHS, getStoredName, PARENT_FIELDS_BY_SIDE } from '../../../src/domain/pedigree/tree';
import { buildCollectionQuery } from '../../../src/domain/records/queries';
import { readLiveRecord, updateRecords } from '../common/records';

function hasSameNames(firstHorse, secondHorse) {
  const listNames = (horse) => ['', ...ANCESTOR_PATHS].map((path) => getStoredName(horse, path));
  return isEqual(listNames(firstHorse), listNames(secondHorse));
}

/**
 * Refreshes the names that the offspring of `record` copied from it, which are all that a limited member
 * sees of an unshared parent. Their own triggers continue to the next generation.
 */
export async function updateOffspring({ stableId, record, previousRecord }) {
  if (hasSameNames(record, previousRecord)) {
    return;
  }
  const ancestor = await readLiveRecord({ stableId, collection: 'horses', id: record.id });
  if (!ancestor) {
    return;
  }
  for (const [path, { idField }] of Object.entries(PARENT_FIELDS_BY_SIDE)) {
    await updateRecords({
      stableId,
      collection: 'horses',
      query: buildCollectionQuery({ stableId, collection: 'horses', filter: [idField, '==', record.id] }),
      getChangedFields(horse) {
        const fields = applyAncestorChange({ horse, path, ancestor, previousAncestor: previousRecord });
        return hasSameNames(horse, { ...horse, ...fields }) ? null : fields;
      },
    });
  }
}
