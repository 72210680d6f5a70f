import { useSelector } from 'react-redux';
import { useDisplayContext } from '../../components/sync/useDisplayContext';
import { joinDetails } from '../../domain/text/format';
import { formatInstant } from '../../domain/time/format';
import { selectStableId, selectStables } from '../../store/session/selectors';

/** Returns when `mutation` was made, and its stable unless that is the open one. */
export function useMutationCaption({ stableId, createdAt }) {
  const otherStableName = useSelector((state) =>
    stableId === selectStableId(state) ? null : selectStables(state)[stableId]?.name,
  );
  return joinDetails([otherStableName, formatInstant(createdAt, useDisplayContext())]);
}
