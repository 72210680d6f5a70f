import { memo } from 'react';
import { StyleSheet } from 'react-native';
import { joinDetails } from '../../domain/text/format';
import { SPACING } from '../../theme/tokens';
import { Badge, Text } from '../ui';
import { CategoryBadge } from './CategoryBadge';
import { SkipButton } from './SkipButton';
import { TaskLayout } from './TaskLayout';
import { useTaskSummary } from './useTaskSummary';

function StateBadge({ task, isOverdue }) {
  if (isOverdue) {
    return <Badge label="Overdue" tone="danger" />;
  }
  if (task.status === 'inProgress') {
    return <Badge label="In progress" tone="accent" />;
  }
  return task.status === 'todo' ? <CategoryBadge category={task.category} /> : null;
}

/** A task with its checkbox, as a row of a `CardList`. */
export const TaskRow = memo(function TaskRow({ task }) {
  const { horsesText, dueText, completionText, isOverdue, canMove, canSkip } = useTaskSummary(task);
  const details = joinDetails([horsesText, completionText ?? dueText]);

  return (
    <TaskLayout
      task={task}
      canMove={canMove}
      badge={<StateBadge task={task} isOverdue={isOverdue} />}
      controls={canSkip && <SkipButton task={task} />}
      style={styles.row}
    >
      {Boolean(details) && (
        <Text variant="caption" color="textMuted" numberOfLines={2}>
          {details}
        </Text>
      )}
    </TaskLayout>
  );
});

const styles = StyleSheet.create({
  row: { paddingLeft: 6, paddingRight: SPACING.inset, paddingVertical: SPACING.sm },
});
