import { useSelector, useStore } from 'react-redux';
import { useToday } from '../../hooks/useClock';
import { selectRecordTitle } from '../../store/records/selectors';
import { selectTimeZone } from '../../store/session/selectors';
import { selectMember } from '../../store/team/selectors';

/** Returns the `context` that `describeFields` needs to turn stored values into text. */
export function useDisplayContext() {
  const store = useStore();
  return {
    timeZone: useSelector(selectTimeZone),
    today: useToday(),
    isMember: (userId) => Boolean(selectMember(store.getState(), userId)),
    getRecordTitle: (collection, id) => selectRecordTitle(store.getState(), collection, id),
  };
}
