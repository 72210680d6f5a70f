import { useEffect, useState } from 'react';
import { useDispatch, useSelector } from 'react-redux';
import { fetchRecords } from '../store/records/thunks';
import { selectConnectedUserId } from '../store/session/selectors';

/**
 * Adds the result of `query` to the cache, for records outside the window of `collection`. `query` must be
 * memoised, and null reads nothing. Returns `{ status, records, retryFetch }`, where `status` is
 * "loaded", "loading", "offline" or "failed".
 */
export function useFetchedRecords(collection, query) {
  const dispatch = useDispatch();
  const isConnected = useSelector(selectConnectedUserId) !== null;
  const [result, setResult] = useState(null);
  const isPending = query !== null && result?.query !== query;

  useEffect(() => {
    if (!isPending || !isConnected) {
      return undefined;
    }
    let isCurrent = true;
    dispatch(fetchRecords(collection, query))
      .then((records) => ({ status: 'loaded', records }))
      .catch(() => ({ status: 'failed', records: [] }))
      .then((outcome) => isCurrent && setResult({ ...outcome, query }));
    return () => {
      isCurrent = false;
    };
  }, [collection, dispatch, isConnected, isPending, query]);

  if (query === null) {
    return { status: 'loaded', records: [] };
  }
  if (isPending) {
    return { status: isConnected ? 'loading' : 'offline', records: [] };
  }
  return { ...result, retryFetch: () => setResult(null) };
}
