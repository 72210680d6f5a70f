import { useCallback } from 'react';
import { useDispatch, useSelector } from 'react-redux';
import { selectStableId } from '../store/session/selectors';
import { setViewState } from '../store/slices/viewState';

/** Like `useState`, but persisted under `key` for this user and stable. `defaultValue` must be a constant. */
export function useViewState(key, defaultValue) {
  const dispatch = useDispatch();
  const stableId = useSelector(selectStableId);
  const value = useSelector((state) => state.viewState[stableId]?.[key] ?? defaultValue);
  const setValue = useCallback(
    (nextValue) => dispatch(setViewState({ stableId, key, value: nextValue })),
    [dispatch, stableId, key],
  );
  return [value, setValue];
}
