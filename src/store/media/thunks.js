import { buildMediaCreate, getLocalFileName } from '../../domain/media/drafts';
import { MEDIA_VARIANTS } from '../../domain/media/encoding';
import { getMediaLimitError } from '../../domain/media/limits';
import { commitChanges, saveEdit } from '../mutations/thunks';
import { selectStableId, selectUserId } from '../session/selectors';
import { enqueueUploads, updateUpload } from '../slices/uploadQueue';
import { selectUploads } from './selectors';
import { discardUpload } from './uploadThunks';

async function prepareDraft(asset, { mediaPicker, createId }) {
  const error = getMediaLimitError(asset);
  if (error) {
    return { error };
  }
  try {
    const { width, height, files } = await mediaPicker.prepareAsset(asset);
    return {
      draft: { id: createId(), kind: asset.kind, durationSec: asset.durationSec, width, height, files },
    };
  } catch {
    return { error: `That ${asset.kind} couldn’t be read.` };
  }
}

/**
 * Opens the `source`, "camera" or "library", for up to `maxCount` items of `kinds`.
 * Resolves to `{ drafts, errors }`, with one message in `errors` for each item that was rejected.
 */
export function pickMedia({ source, kinds, maxCount }) {
  return async (_dispatch, _getState, services) => {
    const assets = await services.mediaPicker.pickAssets({ source, kinds, maxCount });
    // Some Android pickers ignore the selection limit.
    const results = assets.slice(maxCount).map(() => ({ error: `There’s room for ${maxCount} more.` }));
    // A decoded photo can take 200 MB of memory, so the assets are prepared one at a time.
    for (const asset of assets.slice(0, maxCount)) {
      results.push(await prepareDraft(asset, services));
    }
    return {
      drafts: results.map(({ draft }) => draft).filter(Boolean),
      errors: results.map(({ error }) => error).filter(Boolean),
    };
  };
}

function buildMediaCreates(state, drafts, scope) {
  const authorId = selectUserId(state);
  return drafts.map((draft) => buildMediaCreate({ draft, scope, authorId, createdAt: Date.now() }));
}

/** Moves the files of `draft` out of the purgeable cache, and returns its upload. */
function persistDraft({ draft, stableId, scope, mediaFiles }) {
  const fileEntries = MEDIA_VARIANTS.map((variant) => {
    const { uri, mimeType, byteCount } = draft.files[variant];
    mediaFiles.persistFile(uri, getLocalFileName(draft, variant));
    return [variant, { mimeType, byteCount, remoteId: null }];
  });
  return { id: draft.id, kind: draft.kind, stableId, scope, files: Object.fromEntries(fileEntries) };
}

/** Like `saveEdit`, but also creates a media record in `scope` for each of `drafts` and queues its upload. */
export function saveEditWithMedia({ label, changes, drafts = [], scope }) {
  return (dispatch, getState, { mediaFiles, flushState }) => {
    const stableId = selectStableId(getState());
    const uploads = drafts.map((draft) => persistDraft({ draft, stableId, scope, mediaFiles }));
    dispatch(saveEdit({ label, changes: [...changes, ...buildMediaCreates(getState(), drafts, scope)] }));
    dispatch(enqueueUploads(uploads));
    flushState();
  };
}

/** Like `saveEditWithMedia`, for an action that needs a connection. If it rejects, `drafts` stay usable. */
export function commitChangesWithMedia({ changes, drafts, scope }) {
  return async (dispatch, getState, { mediaFiles, flushState }) => {
    const stableId = selectStableId(getState());
    await dispatch(commitChanges([...changes, ...buildMediaCreates(getState(), drafts, scope)]));
    dispatch(enqueueUploads(drafts.map((draft) => persistDraft({ draft, stableId, scope, mediaFiles }))));
    flushState();
  };
}

export function retryUpload(mediaId) {
  return updateUpload({ id: mediaId, status: 'pending', percent: 0 });
}

/** Removes the user's unsent files and all cached images from the phone. */
export function clearLocalMedia() {
  return (dispatch, getState, { mediaFiles }) => {
    selectUploads(getState()).forEach((upload) => dispatch(discardUpload(upload)));
    return mediaFiles.clearImageCache();
  };
}
