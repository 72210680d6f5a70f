import { useState } from 'react';
import { useDispatch } from 'react-redux';
import { IconButton, OptionSheet, Text } from '../../../components/ui';
import { formatCount } from '../../../domain/text/format';
import { useToast } from '../../../hooks/useToast';
import { updateTasks } from '../../../store/tasks/thunks';
import { useAssigneeOptions } from '../useAssigneeOptions';

/** Gives all `tasks` to one person in one step. */
export function ReassignButton({ tasks }) {
  const dispatch = useDispatch();
  const showToast = useToast();
  const options = useAssigneeOptions();
  const [isOpen, setIsOpen] = useState(false);
  const countText = formatCount(tasks.length, 'task');

  function assignTasks(getAssigneeId) {
    const updates = tasks.map((task) => ({ taskId: task.id, fields: { assigneeId: getAssigneeId(task) } }));
    dispatch(updateTasks('Reassign', updates));
  }

  function handleChange(assigneeId) {
    assignTasks(() => assigneeId);
    showToast({
      message: `${countText} reassigned`,
      actionLabel: 'Undo',
      onAction: () => assignTasks((task) => task.assigneeId),
    });
  }

  return (
    <>
      <IconButton
        icon="account-switch-outline"
        label="Reassign these tasks"
        onPress={() => setIsOpen(true)}
      />
      <OptionSheet
        isVisible={isOpen}
        title={`Reassign ${countText}`}
        header={
          <Text color="textMuted">
            Every open task that the filters show goes to the person you choose. A repeating task stays with
            them until you change it back.
          </Text>
        }
        options={options}
        onChange={handleChange}
        onClose={() => setIsOpen(false)}
      />
    </>
  );
}
