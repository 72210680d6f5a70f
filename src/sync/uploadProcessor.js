import { selectReadyUploadIds, selectUploads } from '../store/media/selectors';
import { retryUpload } from '../store/media/thunks';
import { advanceUpload, failUpload } from '../store/media/uploadThunks';
import { selectRecordOrTombstone } from '../store/records/selectors';
import { getBackoffDelayMs } from './retry';
import { combineStops, watchState } from './watchState';

const MAX_CONCURRENT_UPLOADS = 2;
const MAX_FAILURE_COUNT = 5;

/** Returns the id of a failed upload whose photo or video has since been deleted. */
function selectObsoleteUploadId(state) {
  return selectUploads(state).find(
    ({ id, scope, status }) =>
      status === 'failed' && selectRecordOrTombstone(state, 'media', id, scope)?.deleted,
  )?.id;
}

/** Sends queued uploads and retries them with backoff. Stopping it aborts the transfers in progress. */
export function startUploadProcessor({ store }) {
  const abortController = new AbortController();
  const { signal } = abortController;
  const activeIds = new Set();
  const retryTimers = new Map();

  async function processUpload(mediaId, { attemptCount, failureCount }) {
    const runStep = failureCount < MAX_FAILURE_COUNT ? advanceUpload : failUpload;
    try {
      await store.dispatch(runStep(mediaId, signal));
      activeIds.delete(mediaId);
      startReadyUploads();
    } catch (error) {
      // A weak signal is not a fault of the upload, so it does not count towards the limit.
      const nextFailureCount = error.code === 'unavailable' ? failureCount : failureCount + 1;
      scheduleRetry(mediaId, { attemptCount: attemptCount + 1, failureCount: nextFailureCount });
    }
  }

  function scheduleRetry(mediaId, counts) {
    if (!signal.aborted) {
      const timer = setTimeout(() => processUpload(mediaId, counts), getBackoffDelayMs(counts.attemptCount));
      retryTimers.set(mediaId, timer);
    }
  }

  function startReadyUploads() {
    for (const mediaId of selectReadyUploadIds(store.getState())) {
      if (!signal.aborted && !activeIds.has(mediaId) && activeIds.size < MAX_CONCURRENT_UPLOADS) {
        activeIds.add(mediaId);
        processUpload(mediaId, { attemptCount: 0, failureCount: 0 });
      }
    }
  }

  return combineStops([
    () => abortController.abort(),
    () => retryTimers.forEach((timer) => clearTimeout(timer)),
    watchState(store, selectReadyUploadIds, startReadyUploads),
    // Its next step finds the tombstone and removes the files.
    watchState(store, selectObsoleteUploadId, (mediaId) => {
      store.dispatch(retryUpload(mediaId));
    }),
  ]);
}
