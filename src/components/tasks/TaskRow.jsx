import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { StyleSheet } from 'react-native';
import { joinDetails } from '../../domain/text/format';
import { SPACING } from '../../theme/tokens';
import { QueuedBadge } from '../sync/QueuedBadge';
import { Badge, Column, Row, Text, Touchable } from '../ui';
import { CategoryBadge } from './CategoryBadge';
import { SkipButton } from './SkipButton';
import { TaskNotes } from './TaskNotes';
import { TaskCheckbox } from './TaskCheckbox';
import { TaskTitle } from './TaskTitle';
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
  const navigation = useNavigation();
  const { horsesText, dueText, completionText, isOverdue, canMove, canSkip } = useTaskSummary(task);
  const details = joinDetails([horsesText, completionText ?? dueText]);

  return (
    <Row gap="xs" style={styles.row}>
      <TaskCheckbox task={task} canMove={canMove} />
      <Touchable onPress={() => navigation.navigate('TaskEdit', { taskId: task.id })} style={styles.content}>
        <Row gap="xs" isWrapping>
          <Column style={styles.text}>
            <TaskTitle task={task} />
            {Boolean(details) && (
              <Text variant="caption" color="textMuted" numberOfLines={2}>
                {details}
              </Text>
            )}
          </Column>
          <Column gap="xs" align="flex-end">
            {!canSkip && <StateBadge task={task} isOverdue={isOverdue} />}
            <QueuedBadge recordId={task.id} />
          </Column>
        </Row>
        <TaskNotes task={task} />
      </Touchable>
      {canSkip && (
        <Column style={styles.skip}>
          <StateBadge task={task} isOverdue />
          <SkipButton task={task} />
        </Column>
      )}
    </Row>
  );
});

const styles = StyleSheet.create({
  row: { paddingLeft: 6, paddingRight: SPACING.inset },
  skip: { paddingTop: SPACING.md },
  text: { flexGrow: 1, flexShrink: 1 },
  content: { flex: 1, minHeight: 56, justifyContent: 'center', paddingVertical: SPACING.sm },
});
