import { shallowEqual, useSelector } from 'react-redux';
import { selectMedia } from '../../store/media/selectors';

/** Returns the record, or one of `drafts`, for each of `mediaIds`. Deleted media is omitted. */
export function useMediaList(mediaIds, drafts = []) {
  return useSelector(
    (state) =>
      mediaIds
        .map((mediaId) => drafts.find(({ id }) => id === mediaId) ?? selectMedia(state, mediaId))
        .filter(Boolean),
    shallowEqual,
  );
}
