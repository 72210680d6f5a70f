import { useSelector } from 'react-redux';
import { getShortName, joinNames } from '../../domain/text/format';
import { toClockTime } from '../../domain/time/calendar';
import { selectTimeZone } from '../../store/session/selectors';
import { selectMemberName } from '../../store/team/selectors';

function selectGivenByText(state, logs) {
  const authorIds = [...new Set(logs.map(({ givenBy }) => givenBy))];
  const names = joinNames(authorIds.map((userId) => getShortName(selectMemberName(state, userId))));
  const lastGivenAt = Math.max(...logs.map(({ givenAt }) => givenAt));
  return `${names} at ${toClockTime(lastGivenAt, selectTimeZone(state))}`;
}

/** Returns "Tom at 06:52": who gave `logs` and when the last was given. The result is null without logs. */
export function useGivenByText(logs) {
  return useSelector((state) => (logs.length > 0 ? selectGivenByText(state, logs) : null));
}
