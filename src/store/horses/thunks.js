import { getHorseScope } from '../../domain/media/scopes';
import { buildCreate, buildDelete, buildUpdate } from '../../domain/records/changes';
import { buildTackChanges } from '../../domain/tack/changes';
import { saveEditWithMedia } from '../media/thunks';
import { saveEdit } from '../mutations/thunks';

/**
 * Saves the `fields` of Horse Edit over `baseRecord` and `baseTackItems`, or as a new horse when
 * `baseRecord` is undefined. The horse, its tack and its photos commit together. Returns the horse's id.
 */
export function saveHorse({
  baseRecord,
  baseTackItems = [],
  fields: { tackRows = [], mediaDrafts, ...fields },
}) {
  return (dispatch, _getState, { createId }) => {
    const change = baseRecord
      ? buildUpdate('horses', baseRecord, fields)
      : buildCreate('horses', createId(), fields);
    const horseId = change.id;
    dispatch(
      saveEditWithMedia({
        label: `${baseRecord ? 'Edit' : 'Add'} ${fields.name}`,
        changes: [
          change,
          ...buildTackChanges({ horseId, baseItems: baseTackItems, rows: tackRows, createId }),
        ],
        drafts: mediaDrafts,
        scope: getHorseScope(horseId),
      }),
    );
    return horseId;
  };
}

/** A function removes the horse's other records once the deletion has reached the server. */
export function deleteHorse(horse) {
  return saveEdit({ label: `Delete ${horse.name}`, changes: [buildDelete('horses', horse)] });
}
