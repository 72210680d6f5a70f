import { useEffect, useEffectEvent, useState } from 'react';
import { useSelector } from 'react-redux';
import { getLocalFileName } from '../../domain/media/drafts';
import { REMOTE_ID_FIELD_BY_VARIANT } from '../../domain/media/remoteIds';
import { useServices } from '../../hooks/useServices';
import { selectUpload } from '../../store/media/selectors';
import { selectConnectedUserId } from '../../store/session/selectors';

/** A URL expires, so an image is cached by `remoteId`. A cached one needs no request. */
async function resolveSource({ mediaFiles, mediaStore }, remoteId) {
  const uri = (await mediaFiles.getCachedImageUri(remoteId)) ?? (await mediaStore.getUrl(remoteId));
  return { uri, cacheKey: remoteId };
}

/** A source that failed is resolved again when the connection changes. */
function useRemoteSource(remoteId) {
  const services = useServices();
  const connectedUserId = useSelector(selectConnectedUserId);
  const [attemptCount, setAttemptCount] = useState(0);
  const [result, setResult] = useState(null);
  // A list reuses a row for another record, which must not show the previous image.
  const { source = null, hasFailed = false } = result && result.remoteId === remoteId ? result : {};
  const hasSource = useEffectEvent(() => source !== null);

  useEffect(() => {
    if (!remoteId || hasSource()) {
      return undefined;
    }
    let isCurrent = true;
    resolveSource(services, remoteId).then(
      (resolvedSource) => isCurrent && setResult({ remoteId, source: resolvedSource }),
      () => isCurrent && setResult({ remoteId, hasFailed: true }),
    );
    return () => {
      isCurrent = false;
    };
  }, [services, remoteId, connectedUserId, attemptCount]);

  function reloadSource() {
    setResult(null);
    setAttemptCount(attemptCount + 1);
  }

  return { source, hasFailed, reloadSource, reportFailure: () => setResult({ remoteId, hasFailed: true }) };
}

/**
 * Returns `{ source, hasFailed, reloadSource, reportFailure }` for `variant`, "display" or "thumbnail", of a
 * media record or draft. `source` is null while it resolves, and for a teammate's file that is not uploaded.
 */
export function useMediaSource(media, variant) {
  const { mediaFiles } = useServices();
  const isUploading = useSelector((state) => Boolean(selectUpload(state, media.id)));
  const localUri = isUploading
    ? mediaFiles.getFileUri(getLocalFileName(media, variant))
    : media.files?.[variant].uri;
  const remote = useRemoteSource(localUri ? null : media[REMOTE_ID_FIELD_BY_VARIANT[variant]]);
  return localUri ? { ...remote, source: { uri: localUri } } : remote;
}
