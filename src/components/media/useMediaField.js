import { useController, useFormContext, useWatch } from 'react-hook-form';
import { shallowEqual, useSelector } from 'react-redux';
import { selectRecordOrTombstone } from '../../store/records/selectors';
import { useMediaList } from './useMediaList';

/** Edits the ordered media ids in the form field `name`, and the picked files in the form's `mediaDrafts`. */
export function useMediaField(name) {
  const { getValues, setValue } = useFormContext();
  const { field, fieldState } = useController({ name });
  const drafts = useWatch({ name: 'mediaDrafts' });
  const mediaList = useMediaList(field.value, drafts);
  // An id whose record has not synced yet is kept, because saving without it would delete that photo.
  const hiddenIds = field.value.filter((mediaId) => !mediaList.some(({ id }) => id === mediaId));
  const deletedIds = useSelector(
    (state) => hiddenIds.filter((mediaId) => selectRecordOrTombstone(state, 'media', mediaId)?.deleted),
    shallowEqual,
  );

  // The form can change while picked files are prepared, so each edit reads its current values.
  function listIdsExcept(excludedId) {
    return getValues(name).filter((id) => id !== excludedId && !deletedIds.includes(id));
  }

  return {
    mediaList,
    drafts,
    mediaCount: field.value.length - deletedIds.length,
    error: fieldState.error?.message,

    addDrafts(newDrafts) {
      setValue('mediaDrafts', [...getValues('mediaDrafts'), ...newDrafts]);
      field.onChange([...listIdsExcept(null), ...newDrafts.map(({ id }) => id)]);
    },

    removeMedia(mediaId) {
      setValue(
        'mediaDrafts',
        getValues('mediaDrafts').filter(({ id }) => id !== mediaId),
      );
      field.onChange(listIdsExcept(mediaId));
    },

    moveMedia(mediaId, index) {
      const otherIds = listIdsExcept(mediaId);
      field.onChange([...otherIds.slice(0, index), mediaId, ...otherIds.slice(index)]);
    },
  };
}
