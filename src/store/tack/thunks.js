import { buildCreate, buildDelete, buildUpdate } from '../../domain/records/changes';
import { saveEdit } from '../mutations/thunks';

/** Adds an item to `horseId` for each of `fieldsList`. */
export function addTackItems(horseId, fieldsList) {
  return (dispatch, _getState, { createId }) => {
    const changes = fieldsList.map((fields) => buildCreate('tackItems', createId(), { ...fields, horseId }));
    dispatch(saveEdit({ label: 'Add tack', changes }));
  };
}

export function updateTackItem({ baseRecord, fields }) {
  return saveEdit({
    label: `Edit ${fields.description}`,
    changes: [buildUpdate('tackItems', baseRecord, fields)],
  });
}

export function deleteTackItem(tackItem) {
  return saveEdit({ label: `Delete ${tackItem.description}`, changes: [buildDelete('tackItems', tackItem)] });
}
