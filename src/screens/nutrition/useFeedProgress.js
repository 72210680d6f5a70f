import { useSelector } from 'react-redux';
import { formatCount } from '../../domain/text/format';
import { selectFeedings, selectIncompleteFeedings } from '../../store/nutrition/selectors';

export function useFeedProgress(date, slot) {
  const horseCount = useSelector((state) => selectFeedings(state, date, slot).length);
  const fedCount = horseCount - useSelector((state) => selectIncompleteFeedings(state, date, slot).length);
  const progressText =
    horseCount > 0 ? `${fedCount} of ${formatCount(horseCount, 'horse')} fed` : 'Nothing planned';
  return { fedCount, horseCount, progressText };
}
