import { groupByKey, sortByKey } from '../arrays';
import { toSearchKey } from '../text/search';

const PLACEHOLDER_NAME_KEYS = ['', '?', 'unknown', 'na'];

function getNameKey(ancestor) {
  return toSearchKey(ancestor?.name ?? '');
}

/** Different horses share names, so different links or different known parents mean different horses. */
function isOneHorse(ancestors, pedigree) {
  const hasOneValue = (getValue) => new Set(ancestors.map(getValue).filter(Boolean)).size <= 1;
  return (
    hasOneValue(({ horseId }) => horseId) &&
    hasOneValue(({ path }) => getNameKey(pedigree[`${path}s`])) &&
    hasOneValue(({ path }) => getNameKey(pedigree[`${path}d`]))
  );
}

function describeSides(paths) {
  const sides = new Set(paths.map((path) => path[0]));
  if (sides.size > 1) {
    return 'Appears on both sides';
  }
  return `Repeated on the ${sides.has('s') ? 'sire' : 'dam'}’s side`;
}

/**
 * Returns `{ name, paths, notation, description }` for each ancestor that `pedigree` holds more than once.
 * `notation` lists the generations, sire's side first. The parents of a repeated ancestor are implied.
 */
export function listRepeatedAncestors(pedigree) {
  const namedAncestors = Object.values(pedigree).filter(
    (ancestor) => !PLACEHOLDER_NAME_KEYS.includes(getNameKey(ancestor)),
  );
  const sireSideFirst = sortByKey(namedAncestors, ({ path }) => (path.startsWith('s') ? 0 : 1));
  const namesakeGroups = groupByKey(
    sireSideFirst,
    (ancestor) => `${ancestor.path.at(-1)}/${getNameKey(ancestor)}`,
  );
  const pathGroups = [...namesakeGroups.values()]
    .filter((ancestors) => ancestors.length > 1 && isOneHorse(ancestors, pedigree))
    .map((ancestors) => ancestors.map(({ path }) => path));
  const isImplied = (paths) =>
    pathGroups.some((childPaths) => paths.every((path) => childPaths.includes(path.slice(0, -1))));

  return pathGroups
    .filter((paths) => !isImplied(paths))
    .map((paths) => ({
      name: pedigree[paths[0]].name,
      paths,
      notation: paths.map((path) => path.length).join(' × '),
      description: describeSides(paths),
    }));
}
