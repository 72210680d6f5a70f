import { buildUpdate, markOptional } from '../records/changes';
import { applyAncestorChange, setAncestor } from './edits';
import { buildNameFields, getStoredName, listLinkedHorses } from './tree';

/** Returns the linked horse whose record holds the ancestor at `path`, and the path from that `owner`. */
export function findAncestorOwner({ horse, path, getHorse }) {
  const descendants = listLinkedHorses(horse, path.slice(0, -1), getHorse);
  const owner = descendants.pop();
  return { owner, ownerPath: path.slice(descendants.length), descendants };
}

/** Returns the changes that set `ancestor` at `path` on its owner, and update the copies down to `horse`. */
export function buildAncestorChanges({ horse, path, ancestor, getHorse }) {
  const { owner, ownerPath, descendants } = findAncestorOwner({ horse, path, getHorse });
  const ownerFields = setAncestor({ horse: owner, path: ownerPath, ancestor, getHorse });

  const copyChanges = descendants.map((descendant, generation) => {
    const otherNames = buildNameFields((otherPath) =>
      otherPath === path.slice(generation) ? null : getStoredName(descendant, otherPath),
    );
    const fields = applyAncestorChange({
      horse: otherNames,
      path: path.slice(generation, descendants.length),
      ancestor: { ...owner, ...ownerFields },
      previousAncestor: owner,
    });
    return markOptional(buildUpdate('horses', descendant, fields));
  });
  return [buildUpdate('horses', owner, ownerFields), ...copyChanges];
}
