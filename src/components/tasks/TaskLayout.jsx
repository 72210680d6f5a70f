import { useNavigation } from '@react-navigation/native';
import { Pressable, StyleSheet, View } from 'react-native';
import { isOpenTask } from '../../domain/tasks/schema';
import { SIZES, SPACING } from '../../theme/tokens';
import { HorseAlertLine } from '../horses/HorseAlertLine';
import { QueuedBadge } from '../sync/QueuedBadge';
import { Column, Row, Text, Touchable } from '../ui';
import { TaskCheckbox } from './TaskCheckbox';

function TaskTitle({ task }) {
  const isDone = task.status === 'done';
  return (
    <Text
      variant="bodyStrong"
      color={isDone ? 'textMuted' : 'text'}
      numberOfLines={3}
      style={isDone && styles.done}
    >
      {task.title}
    </Text>
  );
}

/** The first line of the notes of `task`, and the alerts of its horses. */
function TaskNotes({ task }) {
  return (
    <View style={styles.notes}>
      {task.notes !== null && (
        <Text variant="caption" color="textMuted" numberOfLines={1}>
          {task.notes}
        </Text>
      )}
      <HorseAlertLine horseIds={task.horseIds} />
    </View>
  );
}

/**
 * A task's checkbox, title, `children`, `badge` and `controls` in one row, above its notes. A press anywhere
 * else than on a control opens the task. Only the inner button is accessible, so the controls stay reachable.
 */
export function TaskLayout({ task, canMove, badge, controls, style, children, ...longPressProps }) {
  const navigation = useNavigation();
  const pressProps = {
    onPress: () => navigation.navigate('TaskEdit', { taskId: task.id }),
    ...longPressProps,
  };

  return (
    <Pressable accessible={false} tabIndex={-1} style={[styles.container, style]} {...pressProps}>
      <Row>
        <TaskCheckbox task={task} canMove={canMove} />
        <Touchable style={styles.button} {...pressProps}>
          <Row gap="xs" isWrapping>
            <Column style={styles.text}>
              <TaskTitle task={task} />
              {children}
            </Column>
            <Column gap="xs" align="flex-end">
              {badge}
              <QueuedBadge recordId={task.id} />
            </Column>
          </Row>
        </Touchable>
        {controls}
      </Row>
      {isOpenTask(task) && <TaskNotes task={task} />}
    </Pressable>
  );
}

const styles = StyleSheet.create({
  container: { paddingVertical: 10 },
  button: { flex: 1, minHeight: SIZES.touchTarget, justifyContent: 'center', paddingLeft: SPACING.xs },
  text: { flexGrow: 1, flexShrink: 1 },
  done: { textDecorationLine: 'line-through' },
  notes: { paddingLeft: SIZES.touchTarget + SPACING.xs, paddingRight: SPACING.sm },
});
