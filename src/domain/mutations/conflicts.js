import { applyChange, getIntendedRecord, isCreate, isDelete } from '../records/changes';
import { COLLECTIONS } from '../records/collections';
import { rebaseChange } from './rebaseChange';

/** True when `change` edits or deletes the record that `conflict` is about. */
export function isConflictingChange(change, conflict) {
  return (
    change.collection === conflict.collection &&
    change.id === conflict.serverRecord.id &&
    !isCreate(change) &&
    !change.isPrecondition
  );
}

/** Two valid edits can merge into an invalid record, such as a breeding-only gelding. */
function addDependentFields(change) {
  const { getDependentFields } = COLLECTIONS[change.collection];
  if (!getDependentFields || isDelete(change)) {
    return change;
  }
  const dependentFields = getDependentFields(getIntendedRecord(change));
  return { ...change, changedFields: { ...change.changedFields, ...dependentFields } };
}

/** Answers `conflict` with "Keep mine" for every queued edit of its record. */
export function rebaseMutations(mutations, conflict) {
  let currentRecord = conflict.serverRecord;

  function rebaseIfConflicting(change) {
    if (!isConflictingChange(change, conflict)) {
      return change;
    }
    const rebasedChange = addDependentFields(rebaseChange(change, currentRecord));
    currentRecord = applyChange(currentRecord, rebasedChange);
    return rebasedChange;
  }

  return mutations.map((mutation) =>
    mutation.changes.some((change) => isConflictingChange(change, conflict))
      ? { ...mutation, changes: mutation.changes.map(rebaseIfConflicting), conflict: null }
      : mutation,
  );
}

/** Answers `conflict` with "Use theirs". A mutation is atomic, so its other changes are dropped too. */
export function dropConflictingMutations(mutations, conflict) {
  return mutations.filter(({ changes }) => !changes.some((change) => isConflictingChange(change, conflict)));
}
