import { defineRecordTrigger } from '../common/recordTrigger';
import { updateTaskNotifications } from '../notifications/taskNotifications';
import { clearStaleReferences } from './clearStaleReferences';

export function createTaskFunctions({ pushTransport }) {
  return {
    handleTaskWrite: defineRecordTrigger({ collection: 'tasks' }, async (write) => {
      await clearStaleReferences(write);
      await updateTaskNotifications({ ...write, pushTransport });
    }),
  };
}
