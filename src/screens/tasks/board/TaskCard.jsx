import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { View } from 'react-native';
import { QueuedBadge } from '../../../components/sync/QueuedBadge';
import { CategoryBadge } from '../../../components/tasks/CategoryBadge';
import { CATEGORY_STYLES } from '../../../components/tasks/categoryStyles';
import { SkipButton } from '../../../components/tasks/SkipButton';
import { TaskCheckbox } from '../../../components/tasks/TaskCheckbox';
import { TaskNotes } from '../../../components/tasks/TaskNotes';
import { TaskTitle } from '../../../components/tasks/TaskTitle';
import { useTaskSummary } from '../../../components/tasks/useTaskSummary';
import { Card, Column, Icon, Row, Text, Touchable } from '../../../components/ui';
import { isOpenTask } from '../../../domain/tasks/schema';
import { getShortName } from '../../../domain/text/format';
import { createStyles, useTheme } from '../../../theme/theme';
import { TaskMenuButton } from './TaskMenuButton';
import { LONG_PRESS_DURATION_MS } from './useBoardDrag';

/** A long press belongs to the board's drag gesture. With this handler, its release is not a press. */
function ignoreLongPress() {}

function ScheduleLine({ task, summary: { horsesText, dueText, isOverdue } }) {
  const styles = useStyles();
  return (
    <Row isWrapping style={styles.schedule}>
      {Boolean(horsesText) && (
        <Text variant="horseNameSmall" numberOfLines={1} style={styles.shrinkable}>
          {horsesText}
        </Text>
      )}
      {Boolean(dueText) && isOpenTask(task) && (
        <Row gap="xs" style={styles.shrinkable}>
          <Text
            variant={isOverdue ? 'captionStrong' : 'caption'}
            color={isOverdue ? 'danger' : 'textMuted'}
            aria-label={`${isOverdue ? 'Overdue since' : 'Due'} ${dueText}`}
            style={styles.shrinkable}
          >
            {dueText}
          </Text>
          {task.recurrence !== 'none' && <Icon name="repeat" size={15} color="textMuted" />}
        </Row>
      )}
    </Row>
  );
}

export const TaskCard = memo(function TaskCard({ task, onOpenMenu }) {
  const styles = useStyles();
  const { colors } = useTheme();
  const navigation = useNavigation();
  const summary = useTaskSummary(task);
  const { assigneeName, completionText, canMove, canSkip } = summary;
  const assigneeText = !canMove && assigneeName ? `${getShortName(assigneeName)}’s task` : null;
  const footnote = completionText ?? assigneeText;

  return (
    <Card style={styles.card}>
      <View style={[styles.stripe, { backgroundColor: colors[CATEGORY_STYLES[task.category].tone] }]} />
      <TaskCheckbox task={task} canMove={canMove} />
      <Touchable
        onPress={() => navigation.navigate('TaskEdit', { taskId: task.id })}
        onLongPress={ignoreLongPress}
        delayLongPress={LONG_PRESS_DURATION_MS}
        style={styles.content}
      >
        <Row gap="xs" isWrapping>
          <Column style={styles.text}>
            <TaskTitle task={task} />
            <ScheduleLine task={task} summary={summary} />
            {Boolean(footnote) && (
              <Text variant="caption" color="textMuted">
                {footnote}
              </Text>
            )}
          </Column>
          <Column gap="xs" align="flex-end">
            {isOpenTask(task) && !canSkip && <CategoryBadge category={task.category} />}
            <QueuedBadge recordId={task.id} />
          </Column>
        </Row>
        <TaskNotes task={task} />
      </Touchable>
      {canSkip && <SkipButton task={task} />}
      <TaskMenuButton
        task={task}
        assigneeName={assigneeName}
        canMove={canMove}
        onPress={() => onOpenMenu(task.id)}
      />
    </Card>
  );
});

const useStyles = createStyles(({ spacing }) => ({
  card: { flexDirection: 'row', alignItems: 'center', padding: 0, overflow: 'hidden' },
  stripe: { width: 5, alignSelf: 'stretch', marginRight: 3 },
  text: { flexGrow: 1, flexShrink: 1 },
  content: { flex: 1, minHeight: 64, justifyContent: 'center', paddingLeft: 2, paddingVertical: spacing.md },
  schedule: { columnGap: spacing.sm },
  shrinkable: { flexShrink: 1 },
}));
