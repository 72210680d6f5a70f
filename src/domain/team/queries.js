import { getCollectionPath } from '../records/paths';
import { OPEN_TASK_STATUSES } from '../tasks/schema';

export function buildReceivedInvitationsQuery({ email }) {
  return { path: 'invitations', isCollectionGroup: true, filters: [['inviteEmail', '==', email]] };
}

export function buildMemberOpenTasksQuery({ stableId, userId }) {
  return {
    path: getCollectionPath(stableId, 'tasks'),
    filters: [
      ['assigneeId', '==', userId],
      ['status', 'in', OPEN_TASK_STATUSES],
    ],
  };
}
