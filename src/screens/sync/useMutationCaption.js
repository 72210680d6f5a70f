import { useSelector } from 'react-redux';
import { useDisplayContext } from '../../components/sync/useDisplayContext';
import { joinDetails } from '../../domain/text/format';
import { formatInstant } from '../../domain/time/format';
import { selectOtherStableName } from '../../store/stables/selectors';

/** Returns when `mutation` was made, and its stable unless that is the open one. */
export function useMutationCaption({ stableId, createdAt }) {
  const otherStableName = useSelector((state) => selectOtherStableName(state, stableId));
  return joinDetails([otherStableName, formatInstant(createdAt, useDisplayContext())]);
}
