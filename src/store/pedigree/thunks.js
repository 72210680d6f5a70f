import { buildAncestorChanges } from '../../domain/pedigree/changes';
import { saveEdit } from '../mutations/thunks';
import { selectHorseLookup } from './selectors';

/** Sets `ancestor`, which is `{ name, horseId }`, at `path` in the pedigree of `horse`. */
export function saveAncestor({ horse, path, ancestor }) {
  return (dispatch, getState) => {
    const changes = buildAncestorChanges({ horse, path, ancestor, getHorse: selectHorseLookup(getState()) });
    dispatch(saveEdit({ label: `Edit the pedigree of ${horse.name}`, changes }));
  };
}
