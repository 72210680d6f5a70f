import { groupByKey } from '../arrays';
import { toSearchKey } from '../text/search';
import { buildNameFields, buildPedigree, getStoredName, isSirePath, PARENT_FIELDS_BY_SIDE } from './tree';

/** Returns the name fields of `horse` with copies from its linked ancestors, which outlast those links. */
export function copyAncestorNames(horse, getHorse) {
  const pedigree = buildPedigree(horse, getHorse);
  return buildNameFields((path) => pedigree[path].name);
}

/** Retyping an unlinked name is a correction. Any other change of name or link means another horse. */
function isParentReplaced(horse, side, { name, horseId }) {
  const previousId = horse[PARENT_FIELDS_BY_SIDE[side].idField];
  if (previousId && horseId) {
    return previousId !== horseId;
  }
  const isNameCompleted = toSearchKey(name ?? '').includes(toSearchKey(getStoredName(horse, side) ?? ''));
  return Boolean(previousId || horseId) && !isNameCompleted;
}

/**
 * Returns the pedigree fields of `horse` with `ancestor`, which is `{ name, horseId }`, at `path`.
 * Only a parent can be linked. Replacing a parent clears the ancestors of the previous one.
 */
export function setAncestor({ horse, path, ancestor, getHorse }) {
  const parentFields = PARENT_FIELDS_BY_SIDE[path];
  const linkFields = parentFields ? { [parentFields.idField]: ancestor.horseId ?? null } : {};
  const isBranchCleared = Boolean(parentFields) && isParentReplaced(horse, path, ancestor);

  const nameFields = buildNameFields((otherPath) => {
    if (otherPath === path) {
      return ancestor.name;
    }
    return isBranchCleared && otherPath.startsWith(path) ? null : getStoredName(horse, otherPath);
  });
  return { ...linkFields, ...copyAncestorNames({ ...horse, ...linkFields, ...nameFields }, getHorse) };
}

/** Returns the name fields of `horse` after its linked ancestor at `path` changed from `previousAncestor`. */
export function applyAncestorChange({ horse, path, ancestor, previousAncestor }) {
  return buildNameFields((otherPath) => {
    const storedName = getStoredName(horse, otherPath);
    if (!otherPath.startsWith(path)) {
      return storedName;
    }
    const relativePath = otherPath.slice(path.length);
    const isCopy = storedName === getStoredName(previousAncestor, relativePath);
    return getStoredName(ancestor, relativePath) ?? (isCopy ? null : storedName);
  });
}

/** Returns a Set of `horseId` and the ids of all its descendants. */
function collectLineageIds(horses, horseId) {
  const horsesBySireId = groupByKey(horses, ({ sireId }) => sireId);
  const horsesByDamId = groupByKey(horses, ({ damId }) => damId);
  const lineageIds = new Set([horseId]);
  // A Set iterator also visits the ids that are added while it runs.
  for (const parentId of lineageIds) {
    horsesBySireId.get(parentId)?.forEach(({ id }) => lineageIds.add(id));
    horsesByDamId.get(parentId)?.forEach(({ id }) => lineageIds.add(id));
  }
  return lineageIds;
}

/** Returns the `horses` that can be the parent of `horseId` on `side`. A gelding can have sired a foal. */
export function listParentCandidates({ horses, horseId, side }) {
  const excludedIds = horseId ? collectLineageIds(horses, horseId) : new Set();
  const sexes = isSirePath(side) ? ['stallion', 'gelding'] : ['mare'];
  return horses.filter(({ id, sex }) => sexes.includes(sex) && !excludedIds.has(id));
}
