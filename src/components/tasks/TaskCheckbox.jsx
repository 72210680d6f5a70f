import { StyleSheet, View } from 'react-native';
import { SIZES } from '../../theme/tokens';
import { Checkbox, Icon } from '../ui';
import { useMoveTask } from './useMoveTask';

/** Completes or reopens `task`. Without `canMove` it only shows the state. */
export function TaskCheckbox({ task, canMove }) {
  const moveTask = useMoveTask();
  const isDone = task.status === 'done';
  if (!canMove) {
    return (
      <View style={styles.indicator}>
        <Icon name={isDone ? 'check' : 'lock-outline'} color={isDone ? 'primary' : 'textMuted'} />
      </View>
    );
  }
  return (
    <Checkbox
      label={task.title}
      isChecked={isDone}
      onPress={() => moveTask(task, { status: isDone ? 'todo' : 'done' })}
    />
  );
}

const styles = StyleSheet.create({
  indicator: {
    width: SIZES.touchTarget,
    height: SIZES.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
