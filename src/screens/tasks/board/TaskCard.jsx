import { memo } from 'react';
import { View } from 'react-native';
import { CategoryBadge } from '../../../components/tasks/CategoryBadge';
import { CATEGORY_STYLES } from '../../../components/tasks/categoryStyles';
import { SkipButton } from '../../../components/tasks/SkipButton';
import { TaskLayout } from '../../../components/tasks/TaskLayout';
import { useTaskSummary } from '../../../components/tasks/useTaskSummary';
import { Card, Icon, Row, Text } from '../../../components/ui';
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

  const summary = useTaskSummary(task);
  const { assigneeName, completionText, canMove, canSkip } = summary;
  const assigneeText = !canMove && assigneeName ? `${getShortName(assigneeName)}’s task` : null;
  const footnote = completionText ?? assigneeText;
  const controls = (
    <>
      {canSkip && <SkipButton task={task} />}
      <TaskMenuButton
        task={task}
        assigneeName={assigneeName}
        canMove={canMove}
        onPress={() => onOpenMenu(task.id)}
      />
    </>
  );

  return (
    <Card style={styles.card}>
      <View style={[styles.stripe, { backgroundColor: colors[CATEGORY_STYLES[task.category].tone] }]} />
      <TaskLayout
        task={task}
        canMove={canMove}
        badge={isOpenTask(task) && !canSkip && <CategoryBadge category={task.category} />}
        controls={controls}
        onLongPress={ignoreLongPress}
        delayLongPress={LONG_PRESS_DURATION_MS}
        style={styles.content}
      >
        <ScheduleLine task={task} summary={summary} />
        {Boolean(footnote) && (
          <Text variant="caption" color="textMuted">
            {footnote}
          </Text>
        )}
      </TaskLayout>
    </Card>
  );
});

const useStyles = createStyles(({ spacing }) => ({
  card: { flexDirection: 'row', padding: 0, overflow: 'hidden' },
  stripe: { width: 5, marginRight: 2 },
  content: { flex: 1 },
  schedule: { columnGap: spacing.sm },
  shrinkable: { flexShrink: 1 },
}));
