import { createSelector } from '@reduxjs/toolkit';
import { getHorseScope } from '../../domain/media/scopes';
import { selectHorse } from '../horses/selectors';
import { selectMutations } from '../mutations/selectors';
import { selectPartitionRecords, selectRecord, selectRecords } from '../records/selectors';

const selectMediaById = createSelector(
  [(state) => selectRecords(state, 'media')],
  (mediaList) => new Map(mediaList.map((media) => [media.id, media])),
);

/** Passing `scope` avoids indexing all of the stable's media. */
export function selectMedia(state, mediaId, scope) {
  return scope ? selectRecord(state, 'media', mediaId, scope) : selectMediaById(state).get(mediaId);
}

/** Returns the photos of `horseId` in their order, the cover first. */
export const selectHorsePhotos = createSelector(
  [
    (state, horseId) => selectHorse(state, horseId)?.photoIds,
    (state, horseId) => selectPartitionRecords(state, 'media', getHorseScope(horseId)),
  ],
  (photoIds = [], mediaList) =>
    photoIds.map((photoId) => mediaList.find(({ id }) => id === photoId)).filter(Boolean),
);

export const selectUpload = (state, mediaId) => state.uploadQueue[mediaId];
export const selectUploads = createSelector([(state) => state.uploadQueue], Object.values);
export const selectUploadCount = (state) => selectUploads(state).length;

export const selectFailedUploadCount = (state) =>
  selectUploads(state).filter(({ status }) => status === 'failed').length;

/** Returns the ids of the uploads that have not failed and whose media record has no unsent change. */
export const selectReadyUploadIds = createSelector([selectUploads, selectMutations], (uploads, mutations) =>
  uploads
    .filter(({ status }) => status !== 'failed')
    .map(({ id }) => id)
    .filter((id) => !mutations.some(({ changes }) => changes.some((change) => change.id === id))),
);
