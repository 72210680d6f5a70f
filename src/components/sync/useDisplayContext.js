import { useStore } from 'react-redux';
import { useCalendar } from '../../hooks/useClock';
import { selectRecordTitle } from '../../store/records/selectors';
import { selectMember } from '../../store/team/selectors';

/** Returns the `context` that `describeFields` needs to turn stored values into text. */
export function useDisplayContext() {
  const store = useStore();
  return {
    ...useCalendar(),
    isMember: (userId) => Boolean(selectMember(store.getState(), userId)),
    getRecordTitle: (collection, id) => selectRecordTitle(store.getState(), collection, id),
  };
}
