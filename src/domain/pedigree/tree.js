// A path locates an ancestor with one letter per generation: "s" is the sire and "ds" the dam's sire.

const SIDES = ['s', 'd'];
const PATH_LABELS = { s: 'Sire', d: 'Dam', ds: 'Damsire' };
// The other eleven paths are keys of `ancestorNames`.
const NAME_FIELD_BY_PATH = { s: 'sireName', d: 'damName', ds: 'damsireName' };

/** The ancestors whose relation is printed in a tree. */
export const CAPTIONED_PATHS = Object.keys(PATH_LABELS);

export const PARENT_FIELDS_BY_SIDE = {
  s: { idField: 'sireId', nameField: 'sireName' },
  d: { idField: 'damId', nameField: 'damName' },
};

function listParentPaths(paths) {
  return paths.flatMap((path) => SIDES.map((side) => path + side));
}

export const PATHS_BY_GENERATION = [SIDES, listParentPaths(SIDES), listParentPaths(listParentPaths(SIDES))];
export const ANCESTOR_PATHS = PATHS_BY_GENERATION.flat();

export function isSirePath(path) {
  return path.endsWith('s');
}

/** Returns "Sire", "Damsire" or "Sire’s dam’s sire". */
export function formatPathLabel(path) {
  return PATH_LABELS[path] ?? `${formatPathLabel(path.slice(0, -1))}’s ${isSirePath(path) ? 'sire' : 'dam'}`;
}

/** Returns the name that `horse` itself stores for `path`, or null. The empty path is the horse. */
export function getStoredName(horse, path) {
  if (path === '') {
    return horse.name;
  }
  return (path in NAME_FIELD_BY_PATH ? horse[NAME_FIELD_BY_PATH[path]] : horse.ancestorNames?.[path]) || null;
}

/** Returns the horse fields that store `getName(path)` for every ancestor. */
export function buildNameFields(getName) {
  const ancestorEntries = ANCESTOR_PATHS.filter((path) => !(path in NAME_FIELD_BY_PATH))
    .map((path) => [path, getName(path)])
    .filter(([, name]) => name);
  return {
    sireName: getName('s'),
    damName: getName('d'),
    damsireName: getName('ds'),
    ancestorNames: Object.fromEntries(ancestorEntries),
  };
}

/**
 * Returns `horse` and each linked ancestor along `path`, so that index N is generation N.
 * The chain ends at a parent that `getHorse` does not return, or that would close a cycle.
 */
export function listLinkedHorses(horse, path, getHorse) {
  const linkedHorses = [horse];
  for (const side of path) {
    const parentId = linkedHorses.at(-1)[PARENT_FIELDS_BY_SIDE[side].idField];
    const parent = parentId && getHorse(parentId);
    if (!parent || linkedHorses.some(({ id }) => id === parentId)) {
      break;
    }
    linkedHorses.push(parent);
  }
  return linkedHorses;
}

/** The linked horse nearest to the ancestor has the original name. The others hold copies of it. */
function resolveAncestor(horse, path, getHorse) {
  const linkedHorses = listLinkedHorses(horse, path, getHorse);
  const names = linkedHorses.map((linkedHorse, generation) =>
    getStoredName(linkedHorse, path.slice(generation)),
  );
  return { path, name: names.filter(Boolean).at(-1) ?? null, horseId: linkedHorses[path.length]?.id ?? null };
}

/** Returns `{ path, name, horseId }` by path for the 14 ancestors. `getHorse(id)` returns a live horse. */
export function buildPedigree(horse, getHorse) {
  return Object.fromEntries(ANCESTOR_PATHS.map((path) => [path, resolveAncestor(horse, path, getHorse)]));
}
