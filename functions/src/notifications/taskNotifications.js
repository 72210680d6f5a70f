import { isLiveRecord } from '../../../src/domain/records/records';
import { isOpenTask } from '../../../src/domain/tasks/schema';
import { getShortName } from '../../../src/domain/text/format';
import { SERVER_USER_ID } from '../common/records';
import { readMemberName } from './names';
import { createNotifications, removeNotifications } from './notifications';

function getAssigneeId(task) {
  return isLiveRecord(task) ? task.assigneeId : null;
}

function isAssignedByTeammate(task, previousTask) {
  const isRecurrence = !isLiveRecord(previousTask) && task.parentTaskId !== null;
  return !isRecurrence && isOpenTask(task) && ![SERVER_USER_ID, task.assigneeId].includes(task.updatedBy);
}

/** Notifies the new assignee of the task `record`, and withdraws the notification of the previous one. */
export async function updateTaskNotifications({ pushTransport, stableId, record, previousRecord }) {
  const assigneeId = getAssigneeId(record);
  const previousAssigneeId = getAssigneeId(previousRecord);
  if (assigneeId === previousAssigneeId) {
    return;
  }

  const subject = { stableId, type: 'task', recordId: record.id };
  if (previousAssigneeId) {
    await removeNotifications({ ...subject, beforeVersion: record.version });
  }
  if (assigneeId && isAssignedByTeammate(record, previousRecord)) {
    await createNotifications({
      ...subject,
      pushTransport,
      recipientIds: [assigneeId],
      isCurrent: (task) => task.assigneeId === assigneeId,
      recordVersion: record.version,
      actorId: record.updatedBy,
      title: `${getShortName(await readMemberName(stableId, record.updatedBy))} assigned you a task`,
      body: record.title,
    });
  }
}
