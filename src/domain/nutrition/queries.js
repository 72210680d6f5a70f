import { getCollectionPath } from '../records/paths';

export function buildRecentFeedLogsQuery({ stableId, horseId, startDate }) {
  return {
    path: getCollectionPath(stableId, 'feedLogs'),
    filters: [
      ['horseId', '==', horseId],
      ['date', '>=', startDate],
    ],
  };
}
