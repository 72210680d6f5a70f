import { useWatch } from 'react-hook-form';
import { useSelector } from 'react-redux';
import { SelectField } from '../../../components/ui';
import { canReadHorse } from '../../../domain/team/roles';
import { formatCount } from '../../../domain/text/format';
import { selectHorseName } from '../../../store/horses/selectors';
import { selectMember } from '../../../store/team/selectors';
import { useAssigneeOptions } from '../useAssigneeOptions';

function selectSharingWarning(state, assignee, horseIds) {
  const unsharedIds = assignee ? horseIds.filter((horseId) => !canReadHorse(assignee, horseId)) : [];
  if (unsharedIds.length === 0) {
    return undefined;
  }
  const subject =
    unsharedIds.length === 1
      ? `${selectHorseName(state, unsharedIds[0])} isn’t`
      : `${formatCount(unsharedIds.length, 'horse')} on it aren’t`;
  return `${assignee.displayName} will see this task, but ${subject} shared with them. The manager shares horses in Team.`;
}

export function AssigneeField() {
  const [assigneeId, horseIds] = useWatch({ name: ['assigneeId', 'horseIds'] });
  const assignee = useSelector((state) => selectMember(state, assigneeId));
  const warning = useSelector((state) => selectSharingWarning(state, assignee, horseIds));
  const hint =
    assignee?.role === 'limited' ? `This shares the task with ${assignee.displayName}.` : undefined;
  return (
    <SelectField
      name="assigneeId"
      label="Assignee"
      options={useAssigneeOptions()}
      warning={warning}
      hint={hint}
    />
  );
}
