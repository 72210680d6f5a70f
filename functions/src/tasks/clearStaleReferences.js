import { isLiveRecord } from '../../../src/domain/records/records';
import { isOpenTask } from '../../../src/domain/tasks/schema';
import { runTransaction } from '../common/documents';
import { readRecord, SERVER_USER_ID, writeRecord } from '../common/records';

/** A done task is history and keeps its references, so only those of an open task count. */
function getOpenReferences(task) {
  return isLiveRecord(task) && isOpenTask(task) ? task : { assigneeId: null, horseIds: [] };
}

function hasNewReference(record, previousRecord) {
  const { assigneeId, horseIds } = getOpenReferences(record);
  const previous = getOpenReferences(previousRecord);
  return (
    (assigneeId !== null && assigneeId !== previous.assigneeId) ||
    horseIds.some((horseId) => !previous.horseIds.includes(horseId))
  );
}

async function listStaleIds(stableId, { assigneeId, horseIds }) {
  const [assignee, ...horses] = await Promise.all([
    assigneeId && readRecord({ stableId, collection: 'members', id: assigneeId }),
    ...horseIds.map((id) => readRecord({ stableId, collection: 'horses', id })),
  ]);
  const staleHorseIds = horseIds.filter((_, index) => !isLiveRecord(horses[index]));
  return assigneeId && assignee?.status !== 'active' ? [assigneeId, ...staleHorseIds] : staleHorseIds;
}

/** A task that was queued offline can arrive after the clean-up for its assignee or its horse has run. */
export async function clearStaleReferences({ stableId, record, previousRecord }) {
  if (record.updatedBy === SERVER_USER_ID || !hasNewReference(record, previousRecord)) {
    return;
  }
  const staleIds = await listStaleIds(stableId, record);
  if (staleIds.length === 0) {
    return;
  }
  const location = { stableId, collection: 'tasks', id: record.id };
  await runTransaction(async (transaction) => {
    const task = await readRecord(location, transaction);
    const { assigneeId, horseIds } = getOpenReferences(task);
    if ([assigneeId, ...horseIds].some((id) => staleIds.includes(id))) {
      const changedFields = {
        assigneeId: staleIds.includes(assigneeId) ? null : assigneeId,
        horseIds: horseIds.filter((id) => !staleIds.includes(id)),
      };
      writeRecord(transaction, { ...location, previousRecord: task, changedFields });
    }
  });
}
