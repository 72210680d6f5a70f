// A scope is the part of a collection that a membership may read: null for all of it, or a list of
// filters, each of which becomes one query that the rules can prove.
import { splitIntoChunks } from '../arrays';
import { isOwner, isStaff } from '../team/roles';

const MAX_IN_FILTER_VALUES = 30;

export const FULL_SCOPE = null;
const EMPTY_SCOPE = [];

/** Staff read everything. A limited member reads records in which one of `fields` is a shared horse. */
export function getSharedHorseScope(membership, fields = ['horseId']) {
  if (isStaff(membership)) {
    return FULL_SCOPE;
  }
  const idChunks = splitIntoChunks(membership.sharedHorseIds, MAX_IN_FILTER_VALUES);
  return fields.flatMap((field) => idChunks.map((horseIds) => [field, 'in', horseIds]));
}

export function getOwnerScope(membership) {
  return isOwner(membership) ? FULL_SCOPE : EMPTY_SCOPE;
}
