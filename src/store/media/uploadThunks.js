import { getLocalFileName } from '../../domain/media/drafts';
import { MEDIA_VARIANTS } from '../../domain/media/encoding';
import { PHOTO_MIME_TYPE } from '../../domain/media/limits';
import { buildUpdate, markOptional } from '../../domain/records/changes';
import { getRecordPath } from '../../domain/records/paths';
import { isLiveRecord, parseRecord } from '../../domain/records/records';
import { saveEdit } from '../mutations/thunks';
import { removeUpload, updateUpload } from '../slices/uploadQueue';
import { selectUpload } from './selectors';

// Each step is a store update and a write to storage.
const PERCENT_STEP = 4;

export function discardUpload(upload) {
  return (dispatch, _getState, { mediaFiles }) => {
    dispatch(removeUpload(upload.id));
    MEDIA_VARIANTS.forEach((variant) => mediaFiles.removeFile(getLocalFileName(upload, variant)));
  };
}

/** Returns the live media record of `upload`, or null. It is read from the server, as its stable may be closed. */
async function fetchMedia(database, upload) {
  try {
    const media = parseRecord(
      'media',
      await database.getDocument(getRecordPath(upload.stableId, 'media', upload.id)),
    );
    return isLiveRecord(media) ? media : null;
  } catch (error) {
    if (error.code === 'permission-denied') {
      return null;
    }
    throw error;
  }
}

/** Uploads each file that has no remote id yet. Only the display file is large enough to report progress. */
function sendFiles(upload, signal) {
  return async (dispatch, _getState, { mediaFiles, mediaStore }) => {
    const { id, stableId, scope } = upload;
    const reportProgress = (fraction) =>
      dispatch(updateUpload({ id, percent: Math.floor((fraction * 100) / PERCENT_STEP) * PERCENT_STEP }));

    let { files } = upload;
    for (const variant of MEDIA_VARIANTS.filter((name) => !upload.files[name].remoteId)) {
      const { mimeType, byteCount } = files[variant];
      const uri = mediaFiles.getFileUri(getLocalFileName(upload, variant));
      const onProgress = variant === 'display' ? reportProgress : undefined;
      const { remoteId } = await mediaStore.upload(
        { uri, mimeType, byteCount, stableId, scope },
        onProgress,
        signal,
      );
      files = { ...files, [variant]: { mimeType, byteCount, remoteId } };
      dispatch(updateUpload({ id, files }));
    }
    return files;
  };
}

function saveUploadResult(upload, media, fields) {
  const changes = [markOptional(buildUpdate('media', media, fields))];
  return saveEdit({ label: `Upload a ${media.kind}`, stableId: upload.stableId, changes });
}

/** Copies the images of `upload` to the image cache, so that its author need not download them. */
function cacheImages(upload, mediaFiles) {
  const imageVariants = MEDIA_VARIANTS.filter(
    (variant) => upload.files[variant].mimeType === PHOTO_MIME_TYPE,
  );
  return Promise.allSettled(
    imageVariants.map((variant) =>
      mediaFiles.cacheImage(getLocalFileName(upload, variant), upload.files[variant].remoteId),
    ),
  );
}

/**
 * Takes the upload of `mediaId` one step further. Rejects when that step has to be tried again.
 * An upload leaves the queue only once the server's record is complete or gone, so no file is orphaned.
 */
export function advanceUpload(mediaId, signal) {
  return async (dispatch, getState, { database, mediaFiles, mediaStore }) => {
    const upload = selectUpload(getState(), mediaId);
    const media = await fetchMedia(database, upload);
    if (signal.aborted) {
      return;
    }
    if (!media) {
      const sentFiles = Object.values(upload.files).filter(({ remoteId }) => remoteId);
      await Promise.allSettled(sentFiles.map(({ remoteId }) => mediaStore.remove(remoteId)));
      dispatch(discardUpload(upload));
    } else if (media.uploadState === 'uploaded') {
      await cacheImages(upload, mediaFiles);
      dispatch(discardUpload(upload));
    } else if (upload.status === 'submitted') {
      // The server rejected the mutation that held the remote ids.
      dispatch(updateUpload({ id: mediaId, status: 'failed' }));
    } else {
      const { display, thumbnail } = await dispatch(sendFiles(upload, signal));
      if (!signal.aborted) {
        const remoteIds = { remoteId: display.remoteId, thumbnailRemoteId: thumbnail.remoteId };
        dispatch(saveUploadResult(upload, media, { ...remoteIds, uploadState: 'uploaded' }));
        dispatch(updateUpload({ id: mediaId, status: 'submitted' }));
      }
    }
  };
}

/** Stops retrying the upload of `mediaId`, and marks its media record as failed for the rest of the team. */
export function failUpload(mediaId, signal) {
  return async (dispatch, getState, { database }) => {
    const upload = selectUpload(getState(), mediaId);
    const media = await fetchMedia(database, upload);
    if (signal.aborted) {
      return;
    }
    if (media) {
      dispatch(saveUploadResult(upload, media, { uploadState: 'failed' }));
      dispatch(updateUpload({ id: mediaId, status: 'failed' }));
    } else {
      await dispatch(advanceUpload(mediaId, signal));
    }
  };
}
