import { buildCreate, buildUpdate } from '../../domain/records/changes';
import { saveEdit } from '../mutations/thunks';

/** Saves `fields` over `baseRecord`, or as a new horse when that is undefined. Returns the horse's id. */
export function saveHorse({ baseRecord, fields }) {
  return (dispatch, _getState, { createId }) => {
    const change = baseRecord
      ? buildUpdate('horses', baseRecord, fields)
      : buildCreate('horses', createId(), fields);
    dispatch(saveEdit({ label: `${baseRecord ? 'Edit' : 'Add'} ${fields.name}`, changes: [change] }));
    return change.id;
  };
}
