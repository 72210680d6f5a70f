import { defineRecordTrigger } from '../common/recordTrigger';
import { clearStaleReferences } from './clearStaleReferences';

export function createTaskFunctions() {
  return { clearStaleTaskReferences: defineRecordTrigger({ collection: 'tasks' }, clearStaleReferences) };
}
